import { text } from 'node:stream/consumers';

import { MEGABYTE } from '@warraq/domain/limits';
import type { SheetRefusal } from '@warraq/domain/spreadsheet';
import { fromBufferPromise } from 'yauzl';
import type { Entry } from 'yauzl';

import { readOds } from './read-ods';
import { readWorkbook } from './read-workbook';
import type { Sheet } from './table';

/** A full menu with the longest Arabic names and descriptions unpacks to about 32 MB. */
const MAX_UNPACKED_BYTES = 40 * MEGABYTE;

async function readArchive(bytes: Buffer): Promise<Sheet[] | SheetRefusal> {
  const archive = await fromBufferPromise(bytes);
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  // From the archive's own list of contents, before anything is unpacked.
  const size = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (size > MAX_UNPACKED_BYTES) return 'sheet_too_heavy';

  const odsContent = entries.find((entry) => entry.fileName === 'content.xml');
  if (!odsContent) return readWorkbook(bytes);
  return readOds(bytes, await text(await archive.openReadStreamPromise(odsContent)));
}

/** An .xlsx or .ods file. */
export function readZippedWorkbook(bytes: Buffer): Promise<Sheet[] | SheetRefusal> {
  return readArchive(bytes).catch(() => 'sheet_damaged');
}
