// SheetJS reads the cells of an HTML table, but not which of its rows are hidden.
import type { SheetRefusal } from '@warraq/domain/spreadsheet';

import { readWorkbook } from './read-workbook';
import type { Row, Sheet } from './table';

function withHiddenMarked(rows: Row[], tableHtml: string): Row[] {
  const rowTags = tableHtml.replace(/<!--[^]*?-->/g, '').match(/<tr[^<>]*>/gi) ?? [];
  return rows.map((row) =>
    /display:\s*none/i.test(rowTags[row.number - 1] ?? '') ? { ...row, isHidden: true } : row,
  );
}

/** The HTML or XML text that accounting programs save as ".xls". Each table is a sheet. */
export function readMarkup(text: string): Sheet[] | SheetRefusal {
  const sheets = readWorkbook(text);
  if (typeof sheets === 'string') return sheets;
  const tables = text.match(/<table[^]*?<\/table>/gi) ?? [];
  return sheets.map((sheet, at) => ({
    ...sheet,
    rows: withHiddenMarked(sheet.rows, tables[at] ?? ''),
  }));
}
