import { read, set_cptable } from '@e965/xlsx';
import type { CellObject, Range, WorkBook, WorkSheet } from '@e965/xlsx';
import { parseFigure, withoutDinars } from '@warraq/domain/amount';
import type { SheetRefusal } from '@warraq/domain/spreadsheet';

import { isFilled, textCell } from './table';
import type { Cell, Row, Sheet } from './table';

/** A format may only dress a number, or say what it means: 250 may show as 250 ألف, or as $250. */
function numberCell(value: number, { w = '', z }: CellObject): Cell {
  const format = String(z);
  // The library shows a dollar sign for a format that only asks for Arabic digits.
  const shown = format.includes('[$-') ? w.replace('$', '') : w;
  // Excel keeps 15 digits, so a formula's 2750.0000000000005 is 2750 to the seller.
  const stored = Number(value.toPrecision(15));
  const figure = parseFigure(shown);
  if (figure !== null) return figure >= stored * 1000 && stored > 0 ? figure : stored;
  const hasUnit = /(?!E[+-])[\p{L}\p{Sc}%]/u.test(withoutDinars(shown));
  return hasUnit || /"\.000/.test(format) ? textCell(shown) : stored;
}

function toCell(cell: CellObject | undefined): Cell {
  if (cell?.t === 'e') return cell.w ?? '#N/A';
  if (typeof cell?.v === 'number') return numberCell(cell.v, cell);
  return cell?.v instanceof Date ? cell.v : textCell(String(cell?.v ?? ''));
}

/** A merged cell's value is stored in its first row alone, and is meant for each of its rows. */
function spreadMerge({ s: start, e: end }: Range, rowsByIndex: (Row | undefined)[]): void {
  const [first, ...others] = rowsByIndex.slice(start.r, end.r + 1);
  const value = first?.cells[start.c];
  if (!first || !value) return;
  if (end.c > start.c) first.isMergedAcross = true;
  for (const row of others) if (row) row.cells[start.c] = value;
}

function rowsOf(sheet: WorkSheet): Row[] {
  const rowsByIndex = (sheet['!data'] ?? []).map((stored, index): Row | undefined => {
    const cells = Array.from(stored, toCell);
    const isHidden = sheet['!rows']?.[index]?.hidden;
    return cells.some(isFilled) ? { number: index + 1, cells, isHidden } : undefined;
  });
  for (const merge of sheet['!merges'] ?? []) spreadMerge(merge, rowsByIndex);
  return rowsByIndex.filter((row) => row !== undefined);
}

function sheetsOf({ SheetNames, Sheets, Workbook }: WorkBook): Sheet[] | SheetRefusal {
  const sheets: Sheet[] = [];
  for (const [at, name] of SheetNames.entries()) {
    const sheet = Sheets[name];
    // The library passes over a sheet that it cannot read, and its products would vanish.
    if (!sheet) return 'sheet_damaged';
    const isHidden = Boolean(Workbook?.Sheets?.[at]?.Hidden);
    // A chart sheet holds a copy of the cells that it draws.
    const rows = sheet['!type'] === 'chart' ? [] : rowsOf(sheet);
    sheets.push({ name: textCell(name), isHidden, rows });
  }
  return sheets;
}

/** Reads a workbook's bytes, or its HTML or XML text. */
export function readWorkbook(
  content: Buffer | string,
  { withStyles = true } = {},
): Sheet[] | SheetRefusal {
  try {
    const workbook = read(content, {
      type: typeof content === 'string' ? 'string' : 'buffer',
      dense: true,
      // Leaves the text of an HTML cell as it is, where the library would guess at 1.500.
      raw: true,
      cellDates: true,
      cellNF: true,
      // The library tells which rows are hidden only along with the styles.
      cellStyles: withStyles,
      cellFormula: false,
      cellHTML: false,
    });
    return sheetsOf(workbook);
  } catch (error) {
    // The library has no error class for a missing password.
    const isLocked = error instanceof Error && /password|encrypt/i.test(error.message);
    return isLocked ? 'sheet_old_or_locked' : 'sheet_damaged';
  }
}

/** An .xls file. The oldest ones hold their text in a code page that they name. */
export async function readOldWorkbook(bytes: Buffer): Promise<Sheet[] | SheetRefusal> {
  set_cptable(await import('@e965/xlsx/dist/cpexcel'));
  return readWorkbook(bytes);
}
