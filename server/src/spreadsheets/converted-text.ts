// CSV does not mark text as text, so a spreadsheet that opens it turns 007 into 7, and 3/4 into 4-Mar.
import type { Section } from '@warraq/domain/menu';
import { toLatinDigits } from '@warraq/domain/text';

import type { MenuRow } from './read-row';
import type { SheetProduct } from './sheet-product';
import { cellIn, textColumns, textOf } from './table';
import type { MatchedTable, Row, TextColumn } from './table';

const NUMBER = /^-?[\d,]+(\.\d+)?(E[+-]\d+|%)?$/i;
const DATE = /^(\d{1,2}-\p{L}{3,6}|\p{L}{3}-\d\d|\d{1,4}[/-]\d{1,2}[/-]\d{1,4})$/u;
const DIGITS_THAT_EXCEL_KEEPS = 15;

/** The row's text columns that hold what a spreadsheet may have made of other text. */
export function convertedColumnsIn(table: MatchedTable, row: Row): TextColumn[] {
  return textColumns.filter((column) => {
    const cell = cellIn(table, row, column);
    if (!table.sheet.delimiter) return typeof cell === 'number';
    return NUMBER.test(textOf(cell)) || DATE.test(textOf(cell));
  });
}

/** True of 7 and 007, and of 9.78123E+12 and the barcode that it was rounded from. */
function isNumberOf(cell: string, text: string): boolean {
  const [figure = '', exponent] = cell.split(/E/i);
  const shownDigits = exponent ? figure.replace(/\D/g, '').length : Infinity;
  const digits = Math.min(shownDigits, DIGITS_THAT_EXCEL_KEEPS);
  const rounded = (typed: string): string => Number(toLatinDigits(typed)).toPrecision(digits);
  return Number.isFinite(Number(cell)) && rounded(cell) === rounded(text);
}

/** The row with its product's own text in each cell that holds just the number made of it. */
export function withTextRestored(row: MenuRow, product: SheetProduct, section?: Section): MenuRow {
  const restored = { ...row, fields: { ...row.fields } };
  for (const column of row.convertedColumns) {
    const cell = column === 'section' ? row.section : row.fields[column];
    const held = column === 'section' ? [section?.nameAr, section?.nameEn] : [product[column]];
    const original = held.find((text) => cell && text && isNumberOf(cell, text));
    if (!original) continue;
    if (column === 'section') restored.section = original;
    else restored.fields[column] = original;
  }
  return restored;
}
