import type { FastifyReply } from 'fastify';

/** Answers 304 if the caller already has this version, and only otherwise loads the body. */
export async function sendVersioned(
  reply: FastifyReply,
  version: string,
  load: () => Promise<unknown>,
): Promise<FastifyReply> {
  const tag = `"${version}"`;
  void reply.headers({ etag: `W/${tag}`, 'cache-control': 'private, no-cache' });
  if (reply.request.headers['if-none-match']?.includes(tag)) return reply.status(304).send();
  return reply.send(await load());
}
