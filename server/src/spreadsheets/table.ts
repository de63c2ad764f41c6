import type { RowProblemCode } from '@warraq/domain/spreadsheet';
import { cleanText } from '@warraq/domain/text';

/** A date stays one, because no column can tell what was typed before Excel converted it. */
export type Cell = string | Date;

/** A row of a CSV file or of a workbook's sheet. */
export interface TableRow {
  /** From 1, as a spreadsheet program shows it. */
  number: number;
  cells: Cell[];
  /** Set when the cells cannot be trusted to lie under their headings. */
  fault?: RowProblemCode;
}

/** The rows that hold something. */
export type Table = TableRow[];

export function textOf(cell: Cell): string {
  return typeof cell === 'string' ? cleanText(cell) : '';
}

export function isFilled(cell: Cell): boolean {
  return cell instanceof Date || textOf(cell) !== '';
}
