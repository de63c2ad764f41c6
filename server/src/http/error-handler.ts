import { limits } from '@warraq/domain/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseAway } from '../database/errors';
import { CourierUnreachable } from '../gateways/courier';
import { Refusal, tooLarge } from './errors';

function toRefusal(error: FastifyError): Refusal {
  if (error.statusCode === 413) return tooLarge('JSON body', limits.jsonBytes);
  // Fastify's own refusals: broken JSON, a content type that it does not read, a malformed path.
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(422, { code: 'unreadable_request', message: error.message });
  }
  if (error instanceof CourierUnreachable) {
    return new Refusal(504, {
      code: 'courier_unreachable',
      message: 'The delivery company did not answer.',
    });
  }
  if (isDatabaseAway(error)) {
    return new Refusal(503, {
      code: 'unavailable',
      message: 'The database is away. Try again shortly.',
    });
  }
  return new Refusal(500, { code: 'internal', message: 'Something went wrong on our side.' });
}

export function handleError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body, headers } = error instanceof Refusal ? error : toRefusal(error);
  if (status >= 500) request.log.error({ err: error }, body.code);
  void reply.status(status).headers(headers).send(body);
}
