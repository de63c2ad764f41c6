import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';

import type { FieldErrorCode } from '@warraq/domain/field-errors';

import type { Context } from '../context';
import type { FileWorker } from '../gateways/file-worker';
import { invalid } from '../http/errors';
import { decodeImage } from '../images/decode-image';
import type { Upload } from '../uploads/receive-upload';
import { printFileKey } from './print-file-key';
import { printFileName } from './print-file-name';

interface AddedPrintFile {
  fileId: string;
  fileName: string;
  pages: number;
}

async function pagesOfPdf(fileWorker: FileWorker, path: string): Promise<number | FieldErrorCode> {
  const pages = await fileWorker.run('countPages', path);
  return pages === 'too_heavy' ? 'file_damaged' : pages;
}

async function pagesOfImage(path: string): Promise<number | FieldErrorCode> {
  // Shrinking it reads it to the end, which shows that it is whole.
  const shrunk = await decodeImage(path, (image) =>
    image.resize(500, 500, { fit: 'fill' }).raw().toBuffer(),
  );
  if (typeof shrunk !== 'string') return 1;
  return shrunk === 'image_unreadable' ? 'file_damaged' : shrunk;
}

export async function addPrintFile(
  { db, files, fileWorker, now }: Context,
  { path, name, size, type }: Upload,
): Promise<AddedPrintFile> {
  if (type !== 'application/pdf' && type !== 'image/jpeg' && type !== 'image/png') {
    throw invalid({ file: 'file_unsupported' });
  }
  const pages = await (type === 'application/pdf'
    ? pagesOfPdf(fileWorker, path)
    : pagesOfImage(path));
  if (typeof pages === 'string') throw invalid({ file: pages });

  const id = randomUUID();
  const fileName = printFileName(name, type);
  // The row comes first, so that the purge knows of every file, even after a crash here.
  await db
    .insertInto('print_files')
    .values({ id, fileName, mimeType: type, pages, createdAt: now() })
    .execute();
  const file = await open(path);
  await files
    .put(printFileKey(id), { stream: file.createReadStream(), size })
    .finally(() => file.close());
  return { fileId: id, fileName, pages };
}
