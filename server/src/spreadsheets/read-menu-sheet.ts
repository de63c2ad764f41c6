import { limits } from '@warraq/domain/limits';
import type { ImportProblem, SheetColumn, SheetRefusal } from '@warraq/domain/spreadsheet';

import { fileTypeOf } from '../uploads/file-type';
import { findHeader } from './header';
import type { Header } from './header';
import { readCsv } from './read-csv';
import { readRow } from './read-row';
import type { MenuRow } from './read-row';
import { readWorkbook } from './read-workbook';
import { isFilled, textOf } from './table';
import type { Table, TableRow } from './table';

/** A file's contents, checked as far as they can be without the shop's menu. */
export interface MenuSheet {
  columns: SheetColumn[];
  ignoredHeadings: string[];
  rows: MenuRow[];
  problems: ImportProblem[];
}

async function readTables(bytes: Buffer): Promise<Table[] | SheetRefusal> {
  const type = fileTypeOf(bytes);
  if (type === null) return readCsv(bytes);
  if (type === 'application/zip') return readWorkbook(bytes);
  return type === 'application/x-cfb' ? 'sheet_old_or_locked' : 'sheet_damaged';
}

/** Leaves out titles, notes beside the table, and headings repeated on each printed page. */
function isProductRow(row: TableRow, header: Header): boolean {
  if (row.number <= header.number) return false;
  return (
    row.fault !== undefined ||
    row.cells.some((cell, at) => header.columns[at] && isFilled(cell) && cell !== header.cells[at])
  );
}

function headerProblems({ number, cells, columns, fault }: Header): ImportProblem[] {
  if (fault) return [{ row: number, column: null, code: fault, value: '' }];
  return cells.flatMap((cell, at) => {
    const column = columns[at];
    if (column === undefined || columns.indexOf(column) === at) return [];
    return { row: number, column, code: 'repeated_column', value: textOf(cell) };
  });
}

function readTable(table: Table, header: Header): MenuSheet | SheetRefusal {
  const productRows = table.filter((row) => isProductRow(row, header));
  if (productRows.length > limits.productsPerShop) return 'sheet_too_many_rows';

  const sheet: MenuSheet = {
    columns: header.columns.filter((column) => column !== undefined),
    ignoredHeadings: header.cells.map(textOf).filter((text, at) => text && !header.columns[at]),
    rows: [],
    problems: headerProblems(header),
  };
  if (sheet.problems.length > 0) return sheet;

  for (const tableRow of productRows) {
    const row = readRow(tableRow, header);
    if (Array.isArray(row)) sheet.problems.push(...row);
    else sheet.rows.push(row);
  }
  return sheet;
}

/** Reads an .xlsx or CSV file, whatever its name says. */
export async function readMenuSheet(bytes: Buffer): Promise<MenuSheet | SheetRefusal> {
  const tables = await readTables(bytes);
  if (typeof tables === 'string') return tables;

  const menus = tables.flatMap((table) => {
    const header = findHeader(table);
    return header ? { table, header } : [];
  });
  if (menus.length > 1) return 'sheet_several_menus';
  const [menu] = menus;
  return menu ? readTable(menu.table, menu.header) : 'sheet_no_headings';
}
