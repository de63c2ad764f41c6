import { crashReportSchema } from '@warraq/domain/crash-report';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Context } from '../context';
import { forAnyone, forAnyoneWithinReason } from '../http/guard';
import { parse } from '../http/input';

export function monitoringRoutes(app: FastifyInstance, { db }: Context): void {
  app.get('/health', forAnyone, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });

  // No session, so that a report cannot be tied to a shop.
  app.post('/crash-reports', forAnyoneWithinReason, (request, reply) => {
    request.log.error({ crash: parse(crashReportSchema, request.body) }, 'app crashed');
    return reply.status(204).send();
  });
}
