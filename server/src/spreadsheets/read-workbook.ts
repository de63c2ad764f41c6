import { MEGABYTE } from '@warraq/domain/limits';
import type { SheetRefusal } from '@warraq/domain/spreadsheet';
import readXlsxFile from 'read-excel-file/node';
import type { CellValue, SheetData } from 'read-excel-file/node';
import { fromBufferPromise } from 'yauzl';

import { isFilled } from './table';
import type { Cell, Table } from './table';

/** A full menu with the longest Arabic names and descriptions unpacks to about 30 MB. */
const MAX_UNPACKED_BYTES = 40 * MEGABYTE;

/** From the archive's own list of contents, without unpacking anything. */
async function unpackedSize(bytes: Buffer): Promise<number> {
  const archive = await fromBufferPromise(bytes);
  let size = 0;
  for await (const entry of archive.eachEntry()) size += entry.uncompressedSize;
  return size;
}

function toCell(value: CellValue | null): Cell {
  if (value instanceof Date) return value;
  // Excel shows 15 digits, so a formula's 2750.0000000000005 is 2750 to the seller.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return String(value ?? '');
}

function toTable(rows: SheetData): Table {
  return rows
    .map((values, index) => ({ number: index + 1, cells: values.map(toCell) }))
    .filter((row) => row.cells.some(isFilled));
}

/** A table for each sheet. */
export async function readWorkbook(bytes: Buffer): Promise<Table[] | SheetRefusal> {
  try {
    if ((await unpackedSize(bytes)) > MAX_UNPACKED_BYTES) return 'sheet_too_heavy';
    const sheets = await readXlsxFile(bytes);
    return sheets.map((sheet) => toTable(sheet.data));
  } catch {
    return 'sheet_damaged';
  }
}
