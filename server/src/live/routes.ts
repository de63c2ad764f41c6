import { recordOf } from '@warraq/domain/fields';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { parse, queryFlag } from '../http/input';
import { readerFields } from '../notifications/read-notifications';
import { readSyncState } from './read-sync-state';
import { sinceSchema } from './sync-cursor';

const syncQuery = recordOf({ ...readerFields, ifChanged: queryFlag });

export function syncRoutes(app: FastifyInstance, context: Context): void {
  app.get('/sync', async ({ session, query }, reply) => {
    const { since } = parse(sinceSchema, query);
    const { language, ifChanged } = parse(syncQuery, query);
    const state = await readSyncState(context, { since, language, shopId: session.shopId });
    return ifChanged && state.changes.length === 0 ? reply.status(204).send() : state;
  });
}
