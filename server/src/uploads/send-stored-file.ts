import type { FastifyReply } from 'fastify';

import type { FileStream } from '../gateways/file-store';
import { notFound } from '../http/errors';

export function sendStoredFile(
  reply: FastifyReply,
  file: FileStream | null,
  headers: Record<string, string>,
): FastifyReply {
  if (!file) throw notFound('file');
  return reply
    .headers({ ...headers, 'content-length': file.size, 'x-content-type-options': 'nosniff' })
    .send(file.stream);
}
