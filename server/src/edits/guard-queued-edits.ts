import { EDIT_ID_HEADER, EDIT_NUMBER_HEADER } from '@warraq/domain/api';
import { idField, recordOf } from '@warraq/domain/fields';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import type { Session } from '../accounts/sessions';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { Refusal, unauthorized } from '../http/errors';
import { parse } from '../http/input';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set while a queued edit is being carried out for the first time. */
    newEditId: string | null;
  }
}

interface EditTry {
  id: string | null;
  number: number | null;
}

const idSchema = recordOf({ [EDIT_ID_HEADER]: idField });

function readEditTry({ headers }: FastifyRequest): EditTry {
  const number = Number(headers[EDIT_NUMBER_HEADER]);
  return {
    id: EDIT_ID_HEADER in headers ? parse(idSchema, headers)[EDIT_ID_HEADER] : null,
    number: Number.isSafeInteger(number) ? number : null,
  };
}

function recordArrival(
  db: Database,
  { tokenHash, shopId }: Session,
  { id, number }: EditTry,
): Promise<{ lastEditNumber: number; isTaken: boolean }> {
  const isTaken = sql<boolean>`exists (
    select from taken_edits where "shopId" = ${shopId} and id = ${id}
  )`;
  return db
    .updateTable('sessions')
    .set({ lastEditNumber: sql`greatest("lastEditNumber", ${number})` })
    .where('tokenHash', '=', tokenHash)
    .returning(['lastEditNumber', isTaken.as('isTaken')])
    .executeTakeFirstOrThrow(() => unauthorized());
}

/**
 * Neither of these may undo a later change: an edit sent again because its reply was lost, and a
 * request that the phone gave up on, which arrives after its next edit.
 */
export function guardQueuedEdits(app: FastifyInstance, { db, now }: Context): void {
  app.decorateRequest('newEditId', null);

  app.addHook('preHandler', async (request, reply) => {
    if (request.is404 || request.routeOptions.config.access) return;
    const { id, number } = readEditTry(request);
    if (id === null && number === null) return;

    const { lastEditNumber, isTaken } = await recordArrival(db, request.session, { id, number });
    if (isTaken) return reply.status(204).send();
    if (number !== null && number < lastEditNumber) {
      throw new Refusal(412, {
        code: 'edit_overtaken',
        message: 'A later edit from this phone arrived first.',
        current: lastEditNumber,
      });
    }
    request.newEditId = id;
  });

  // Only after the edit itself: a crash in between then repeats the edit, and never loses it.
  app.addHook('onSend', async ({ newEditId: id, session }, reply) => {
    if (id === null || reply.statusCode >= 300) return;
    await db
      .insertInto('taken_edits')
      .values({ shopId: session.shopId, id, takenAt: now().toISOString() })
      .onConflict((anotherTry) => anotherTry.doNothing())
      .execute();
  });
}
