import type { FastifyBaseLogger } from 'fastify';

import type { Database } from './database/connect';
import type { Courier } from './gateways/courier';
import type { FileStore } from './gateways/file-store';
import type { FileWorker } from './gateways/file-worker';
import type { CappedSms } from './gateways/sms-ceiling';
import type { LiveLink } from './live/live-link';
import type { ShopTermsFinder } from './orders/shop-terms';

/** Everything that an action may use. */
export interface Context {
  db: Database;
  findShopTerms: ShopTermsFinder;
  now: () => Date;
  sms: CappedSms;
  courier: Courier;
  files: FileStore;
  fileWorker: FileWorker;
  live: LiveLink;
  log: FastifyBaseLogger;
}
