import type { FastifyReply } from 'fastify';

import type { Context } from '../context';
import type { FileContent } from '../gateways/file-store';
import { notFound, Refusal } from '../http/errors';

function refuseWhileAway({ log }: Context, error: unknown): never {
  log.error({ err: error }, 'the file store failed');
  throw new Refusal(502, {
    code: 'file_store_unavailable',
    message: 'The file store is away. Try again shortly.',
  });
}

export function storeFile(context: Context, key: string, content: FileContent): Promise<void> {
  return context.files.put(key, content).catch((error: unknown) => refuseWhileAway(context, error));
}

export async function sendStoredFile(
  context: Context,
  reply: FastifyReply,
  key: string,
  headers: Record<string, string>,
): Promise<unknown> {
  const file = await context.files
    .get(key)
    .catch((error: unknown) => refuseWhileAway(context, error));
  if (!file) throw notFound('file');
  return reply
    .headers({ ...headers, 'content-length': file.size, 'x-content-type-options': 'nosniff' })
    .send(file.stream);
}
