import { EDIT_ID_HEADER, EDIT_NUMBER_HEADER } from '@warraq/domain/api';
import { idField, recordOf } from '@warraq/domain/fields';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { batched } from '../database/batched';
import { Refusal, unauthorized } from '../http/errors';
import { parse } from '../http/input';
import type { OwnId } from '../http/input';
import { recordArrivals, recordTaken } from './record-edits';
import type { EditTry } from './record-edits';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set while a queued edit is being carried out for the first time. */
    newEditId: string | null;
  }
}

const idSchema = recordOf({ [EDIT_ID_HEADER]: idField });

function readEditTry({ headers, session }: FastifyRequest): EditTry {
  const number = Number(headers[EDIT_NUMBER_HEADER]);
  return {
    ...session,
    id: EDIT_ID_HEADER in headers ? parse(idSchema, headers)[EDIT_ID_HEADER] : null,
    number: Number.isSafeInteger(number) ? number : null,
  };
}

/**
 * Neither of these may undo a later change: an edit sent again because its reply was lost, and a
 * request that the phone gave up on, which arrives after its next edit.
 */
export function guardQueuedEdits(app: FastifyInstance, { db, now }: Context): void {
  app.decorateRequest('newEditId', null);
  const arrive = batched((tries: readonly EditTry[]) => recordArrivals(db, tries));
  const markTaken = batched((edits: readonly OwnId[]) => recordTaken(db, edits, now()));

  app.addHook('preHandler', async (request, reply) => {
    if (request.is404 || request.routeOptions.config.access) return;
    const editTry = readEditTry(request);
    const { id, number } = editTry;
    if (id === null && number === null) return;

    const { lastEditNumber, isTaken } = await arrive(editTry);
    if (lastEditNumber === null) throw unauthorized();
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
    await markTaken({ id, shopId: session.shopId });
  });
}
