import { text } from 'node:stream/consumers';

import { MEGABYTE } from '@warraq/domain/limits';
import type { SheetRefusal } from '@warraq/domain/spreadsheet';
import { fromBufferPromise } from 'yauzl';
import type { Entry } from 'yauzl';

import { readWorkbook } from './read-workbook';
import type { Sheet } from './table';

/** A full menu with the longest Arabic names and descriptions unpacks to about 32 MB. */
const MAX_UNPACKED_BYTES = 40 * MEGABYTE;

/** Whether each sheet of an .ods file is hidden. A style says so, and SheetJS does not read it. */
function hiddenOdsSheets(content: string): boolean[] {
  const hiding = /style:name="([^"]+)"[^<]*<style:table-properties[^>]*table:display="false"/g;
  const hiddenStyles = Array.from(content.matchAll(hiding), ([, name]) => name);
  return Array.from(content.matchAll(/<table:table [^>]*>/g), ([tag]) =>
    hiddenStyles.includes(/table:style-name="([^"]+)"/.exec(tag)?.[1]),
  );
}

async function readArchive(bytes: Buffer): Promise<Sheet[] | SheetRefusal> {
  const archive = await fromBufferPromise(bytes);
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  // From the archive's own list of contents, before anything is unpacked.
  const size = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (size > MAX_UNPACKED_BYTES) return 'sheet_too_heavy';

  const sheets = readWorkbook(bytes);
  const odsContent = entries.find((entry) => entry.fileName === 'content.xml');
  if (typeof sheets === 'string' || !odsContent) return sheets;
  const hidden = hiddenOdsSheets(await text(await archive.openReadStreamPromise(odsContent)));
  return sheets.map((sheet, at) => ({ ...sheet, isHidden: hidden[at] }));
}

/** An .xlsx or .ods file. */
export function readZippedWorkbook(bytes: Buffer): Promise<Sheet[] | SheetRefusal> {
  return readArchive(bytes).catch(() => 'sheet_damaged');
}
