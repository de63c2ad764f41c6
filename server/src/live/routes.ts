import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { parse } from '../http/input';
import { readSyncState } from './read-sync-state';
import { sinceSchema } from './sync-cursor';

export function syncRoutes(app: FastifyInstance, { db }: Context): void {
  app.get('/sync', (request) =>
    readSyncState(db, request.session.shopId, parse(sinceSchema, request.query).since),
  );
}
