import { limits } from '@warraq/domain/limits';
import type { SheetRefusal } from '@warraq/domain/spreadsheet';

import { fileTypeOf } from '../uploads/file-type';
import { readCsv } from './read-csv';
import { readMarkup } from './read-markup';
import { readOldWorkbook } from './read-workbook';
import { readZippedWorkbook } from './read-zipped-workbook';
import type { Sheet } from './table';

/** Leaves room beside a full menu for titles, totals and formulas filled down. */
const MAX_FILLED_ROWS = 10 * limits.productsPerShop;

/** The seller names any encoding but UTF-8: a guess misreads files that mix Arabic and English. */
function decode(bytes: Buffer, encoding = 'utf-8'): string | null {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

async function readAnyFormat(bytes: Buffer, encoding?: string): Promise<Sheet[] | SheetRefusal> {
  const type = fileTypeOf(bytes);
  if (type === 'application/zip') return readZippedWorkbook(bytes);
  if (type === 'application/x-cfb') return readOldWorkbook(bytes);
  if (type !== null) return 'sheet_damaged';

  const text = decode(bytes, encoding);
  if (text === null) return 'sheet_encoding';
  const isMarkup = /^\s*<[^]*<table/i.test(text);
  return isMarkup ? readMarkup(text) : [readCsv(text, MAX_FILLED_ROWS + 1)];
}

/** The sheets of a file that hold something, whatever the file's name says that it is. */
export async function readSheets(
  bytes: Buffer,
  encoding?: string,
): Promise<Sheet[] | SheetRefusal> {
  const sheets = await readAnyFormat(bytes, encoding);
  if (typeof sheets === 'string') return sheets;
  if (sheets.some(({ rows }) => rows.length > MAX_FILLED_ROWS)) return 'sheet_too_many_rows';
  return sheets.filter(({ rows }) => rows.length > 0);
}
