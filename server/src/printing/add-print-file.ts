import { randomUUID } from 'node:crypto';

import { printFileTypes } from '@warraq/domain/printing';
import type { PrintFileType } from '@warraq/domain/printing';

import type { Context } from '../context';
import type { FileWorker } from '../gateways/file-worker';
import { invalid, Refusal } from '../http/errors';
import type { Upload } from '../uploads/receive-upload';
import { storeFile } from '../uploads/stored-files';
import { printFileKey } from './print-file-key';
import { printFileName } from './print-file-name';

interface AddedPrintFile {
  fileId: string;
  fileName: string;
  pages: number;
}

function tooHeavy(): Refusal {
  const message = 'This file takes too much memory or time to open. Send a simpler or smaller one.';
  return new Refusal(413, { code: 'file_too_heavy', message });
}

async function countPages(
  fileWorker: FileWorker,
  path: string,
  type: PrintFileType,
): Promise<number> {
  // sharp is built without HEIC, so such a picture is taken on its signature alone.
  if (type === 'image/heic') return 1;
  const task = type === 'application/pdf' ? 'countPdfPages' : 'countImagePages';
  const pages = await fileWorker.run(task, path);
  if (pages === 'too_heavy') throw tooHeavy();
  if (typeof pages === 'string') throw invalid({ file: pages });
  return pages;
}

export async function addPrintFile(context: Context, upload: Upload): Promise<AddedPrintFile> {
  const { db, fileWorker, now } = context;
  const { path, name } = upload;
  const type = printFileTypes.find((printable) => printable === upload.type);
  if (!type) throw invalid({ file: 'file_unsupported' });
  const pages = await countPages(fileWorker, path, type);

  const id = randomUUID();
  const fileName = printFileName(name, type);
  // The row comes first, so that the purge knows of every file, even after a crash here.
  await db
    .insertInto('print_files')
    .values({ id, fileName, mimeType: type, pages, createdAt: now() })
    .execute();
  await storeFile(context, printFileKey(id), { path });
  return { fileId: id, fileName, pages };
}
