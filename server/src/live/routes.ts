import { recordOf } from '@warraq/domain/fields';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { parse } from '../http/input';
import { readerFields } from '../notifications/read-notifications';
import { readSyncState } from './read-sync-state';
import { sinceSchema } from './sync-cursor';

const readerSchema = recordOf(readerFields);

export function syncRoutes(app: FastifyInstance, context: Context): void {
  app.get('/sync', ({ session, query }) =>
    readSyncState(context, {
      ...parse(sinceSchema, query),
      ...parse(readerSchema, query),
      shopId: session.shopId,
    }),
  );
}
