import type { Page } from '@warraq/domain/api';
import type { FastifyReply } from 'fastify';

/** A record that is JSON text already. */
export interface JsonRow {
  json: string;
}

export function sendJson(reply: FastifyReply, { json }: JsonRow): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}

export function sendJsonPage(reply: FastifyReply, page: Page<JsonRow>): FastifyReply {
  const items = page.items.map(({ json }) => json).join();
  return sendJson(reply, {
    json: `{"items":[${items}],"nextCursor":${JSON.stringify(page.nextCursor)}}`,
  });
}
