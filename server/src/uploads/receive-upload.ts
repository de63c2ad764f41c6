import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import type { FastifyRequest } from 'fastify';

import { invalid, Refusal, tooLarge } from '../http/errors';
import { fileTypeOf, SIGNATURE_BYTES } from './file-type';
import type { FileType } from './file-type';
import { paced } from './paced';
import { withTemporaryFile } from './temporary-file';

export interface Upload {
  /** A temporary file, removed when the request has been handled. */
  path: string;
  /** As the sender named it, without any folders. */
  name: string;
  size: number;
  type: FileType | null;
}

interface UploadLimit {
  /** What the refusal calls the file. */
  subject: string;
  maxBytes: number;
}

/** Room for a form's boundaries, headers and stray fields. */
const FORM_BYTES = 64 * 1024;

function isDiskFailure(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/** Writes the form's `file` to the path, and returns the name that it came with, if any. */
async function saveFile(
  request: FastifyRequest,
  limit: UploadLimit,
  path: string,
): Promise<string | undefined> {
  const refusal = tooLarge(limit.subject, limit.maxBytes);
  const expectedBytes = Number(request.headers['content-length'] ?? limit.maxBytes);
  if (expectedBytes > limit.maxBytes + FORM_BYTES) throw refusal;
  // The form's parser would wait for ever on a sender that has already left.
  if (request.raw.destroyed) throw invalid({ file: 'required' });
  try {
    const part = await request.file({
      limits: { fileSize: limit.maxBytes, fields: 20, fieldSize: 1024 },
    });
    if (part?.fieldname !== 'file') throw invalid({ file: 'required' });
    // A sender that states no length is stopped here, and not at the end of its file.
    part.file.once('limit', () => part.file.destroy(refusal));
    await pipeline(part.file, (chunks) => paced(chunks, expectedBytes), createWriteStream(path));
    return part.filename;
  } catch (error) {
    if (error instanceof Refusal || isDiskFailure(error)) throw error;
    throw invalid({ file: 'required' });
  } finally {
    // What is left of the body is dropped, or the sender could wait for ever to finish sending.
    request.raw.unpipe().resume();
  }
}

/** Hands the multipart `file` to `handle`. It waits on disk, so that uploads take no memory. */
export function receiveUpload<Result>(
  request: FastifyRequest,
  limit: UploadLimit,
  handle: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  return withTemporaryFile(async (path) => {
    const name = (await saveFile(request, limit, path)) ?? '';
    const { size } = await stat(path);
    const type = fileTypeOf(await buffer(createReadStream(path, { end: SIGNATURE_BYTES })));
    return handle({ path, name, size, type });
  });
}
