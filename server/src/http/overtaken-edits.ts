import { EDIT_NUMBER_HEADER } from '@warraq/domain/api';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Database } from '../database/connect';
import { Refusal, unauthorized } from './errors';

/** A request that a phone gave up on can arrive after its next edit, and must not undo that. */
export function refuseOvertakenEdits(app: FastifyInstance, db: Database): void {
  app.addHook('preHandler', async (request) => {
    const number = Number(request.headers[EDIT_NUMBER_HEADER]);
    if (!Number.isSafeInteger(number) || request.is404 || request.routeOptions.config.access)
      return;

    const { lastEditNumber } = await db
      .updateTable('sessions')
      .set({ lastEditNumber: sql`greatest("lastEditNumber", ${number})` })
      .where('tokenHash', '=', request.session.tokenHash)
      .returning('lastEditNumber')
      .executeTakeFirstOrThrow(() => unauthorized());
    if (number === lastEditNumber) return;
    throw new Refusal(412, {
      code: 'edit_overtaken',
      message: 'A later edit from this phone arrived first.',
      current: lastEditNumber,
    });
  });
}
