import type { FastifyInstance } from 'fastify';

import { accountRoutes } from './accounts/routes';
import { createSessionFinder } from './accounts/sessions';
import { Backlog } from './backlog';
import { cashRoutes } from './cash/routes';
import type { Context } from './context';
import { connectDatabase } from './database/connect';
import { migrate } from './database/migrate';
import { deliveryRoutes } from './deliveries/routes';
import { guardQueuedEdits } from './edits/guard-queued-edits';
import type { SmsGateway } from './gateways/sms';
import { withHourlyCeiling } from './gateways/sms-ceiling';
import { acceptConnectionsFirst } from './http/accept-connections-first';
import { createApp } from './http/create-app';
import type { HttpSettings } from './http/create-app';
import { guardRoutes } from './http/guard';
import type { ApiKeys } from './http/guard';
import { shedLoad } from './http/shed-load';
import { imageRoutes } from './images/routes';
import { openLiveLink } from './live/live-link';
import { syncRoutes } from './live/routes';
import { menuRoutes } from './menu/routes';
import { monitoringRoutes } from './monitoring/routes';
import { notificationRoutes } from './notifications/routes';
import { orderRoutes } from './orders/routes';
import { createShopTermsFinder } from './orders/shop-terms';
import { printingRoutes } from './printing/routes';
import { shopRoutes } from './shops/routes';
import { spreadsheetRoutes } from './spreadsheets/routes';

interface ServerParts
  extends HttpSettings, Pick<Context, 'now' | 'courier' | 'files' | 'fileWorker'> {
  databaseUrl: string;
  keys: ApiKeys;
  sms: SmsGateway;
  smsPerHour: number;
}

export interface WarraqServer {
  app: FastifyInstance;
  context: Context;
}

const subjects = [
  accountRoutes,
  shopRoutes,
  menuRoutes,
  imageRoutes,
  spreadsheetRoutes,
  orderRoutes,
  printingRoutes,
  deliveryRoutes,
  notificationRoutes,
  cashRoutes,
  syncRoutes,
  monitoringRoutes,
];

/** Migrates the database and builds a server that is ready to listen. */
export async function buildServer(parts: ServerParts): Promise<WarraqServer> {
  const { databaseUrl, keys, smsPerHour, log, trustedProxies, now, ...gateways } = parts;
  await migrate(databaseUrl);

  const backlog = new Backlog();
  const db = connectDatabase(databaseUrl, { backlog });
  const app = await createApp({ log, trustedProxies });
  app.addHook('onClose', () => db.destroy());
  const findSession = createSessionFinder(db, now);
  const context: Context = {
    ...gateways,
    db,
    findShopTerms: createShopTermsFinder(db),
    now,
    sms: withHourlyCeiling(gateways.sms, { db, now, perHour: smsPerHour }),
    live: openLiveLink(app, databaseUrl, findSession),
    log: app.log,
  };

  shedLoad(app, backlog);
  acceptConnectionsFirst(app, backlog);
  guardRoutes(app, findSession, keys);
  guardQueuedEdits(app, context);
  for (const addRoutes of subjects) addRoutes(app, context);
  return { app, context };
}
