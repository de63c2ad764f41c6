import { parseFigure } from '@warraq/domain/amount';
import { limits } from '@warraq/domain/limits';
import { parsePhone } from '@warraq/domain/phone';
import type { LeftOut, LeftOutReason, RowPlace, SheetColumn } from '@warraq/domain/spreadsheet';
import type { ColumnMatch } from '@warraq/domain/spreadsheet-choices';
import { cleanLine, cleanText } from '@warraq/domain/text';

/** A date stays one, because no column can tell what was typed before Excel converted it. */
export type Cell = string | number | Date;

export interface Row {
  /** From 1, as a spreadsheet program shows it. */
  number: number;
  cells: Cell[];
  isHidden?: boolean;
  isMergedAcross?: boolean;
  /** It stood above its table's headings, and names the table's section. */
  isTitle?: boolean;
  hasBrokenQuotes?: boolean;
}

/** A workbook's sheet, or a whole CSV file, which has a delimiter and no name. */
export interface Sheet {
  name?: string;
  isHidden?: boolean;
  delimiter?: string;
  /** Only those that hold something. */
  rows: Row[];
}

/** A row of headings and the rows under it. A bare list has a header with no cells. */
export interface Table {
  sheet: Sheet;
  header: Row;
  rows: Row[];
}

export interface MatchedTable extends Table {
  columns: ColumnMatch;
}

export const textColumns = ['name', 'section', 'author', 'description'] as const;
export type TextColumn = (typeof textColumns)[number];

const LOWEST_WHOLESALE_PRICE = 50;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;
const DITTO = /^(\/ ?\/+|\\\\|=+|["“”„″〃]+|''|,,|،،|ditto|كذلك|نفسه)$/i;
const NOTE = /^(page|note|continued)\b|^((ال)?صفحة|ملاحظة|تنبيه|تنويه|يتبع)|prices are|ال[أا]سعار/i;

export function textCell(text: string): string {
  return cleanText(text).normalize();
}

export function textOf(cell: Cell = ''): string {
  return cell instanceof Date ? '' : String(cell);
}

export function isFilled(cell: Cell = ''): boolean {
  return cell !== '';
}

export function isDitto(cell: Cell): boolean {
  return DITTO.test(textOf(cell));
}

export function figureIn(cell: Cell = ''): number | null {
  return typeof cell === 'number' ? cell : parseFigure(textOf(cell));
}

/** Tells a price from a grade, a year or a phone number, without knowing the cell's column. */
export function looksLikePrice(cell: Cell): boolean {
  const figure = figureIn(cell) ?? 0;
  const isYear = figure > 2000 && figure < 2050;
  return figure >= LOWEST_WHOLESALE_PRICE && figure <= limits.price.max && !isYear;
}

export function isWords(cell: Cell = ''): boolean {
  return /[\p{L}?]/u.test(textOf(cell)) && figureIn(cell) === null;
}

/** Also true of what a formula filled down or an unticked box leaves in an unused row. */
export function isBlank(cell: Cell): boolean {
  return !(cell instanceof Date) && /^(0|false|-)?$/i.test(textOf(cell));
}

/** The words of a row that holds nothing else, as a title does. */
export function loneWords({ cells }: Pick<Row, 'cells'>): string | undefined {
  const [first, second] = cells.filter((cell) => !isBlank(cell));
  return second === undefined && isWords(first) ? textOf(first) : undefined;
}

/** Lone words that could name a section, as a note or a page number could not. */
export function titleIn(cells: Cell[]): string | undefined {
  const words = loneWords({ cells });
  if (!words || words.length > limits.nameLength || NOTE.test(words)) return undefined;
  return cleanLine(words.replace(/:$/, ''));
}

export function countFilled({ cells }: Row): number {
  return cells.filter((cell) => !isBlank(cell)).length;
}

/** A formula's error counts as an empty cell, but as a price it is shown to the seller. */
export function cellIn({ columns }: MatchedTable, { cells }: Row, column: SheetColumn): Cell {
  const cell = cells[columns.indexOf(column)] ?? '';
  return column !== 'price' && FORMULA_ERROR.test(textOf(cell)) ? '' : cell;
}

/** Zero for a row with no figure as its price, or with a phone number there. */
export function priceIn(table: MatchedTable, row: Row): number {
  const cell = cellIn(table, row, 'price');
  const figure = figureIn(cell) ?? 0;
  return figure > limits.price.max && parsePhone(textOf(cell)) ? 0 : figure;
}

export function placeOf(sheet: Sheet, row: Row): RowPlace {
  return { sheet: sheet.name, row: row.number };
}

export function leaveOut(sheet: Sheet, row: Row, reason: LeftOutReason): LeftOut {
  const text = row.cells.map(textOf).filter(isFilled).join(' · ');
  return { ...placeOf(sheet, row), reason, text };
}
