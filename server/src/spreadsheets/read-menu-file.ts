import { limits } from '@warraq/domain/limits';
import type { ImportProblem, LeftOut, SheetRefusal, TableLayout } from '@warraq/domain/spreadsheet';
import { parseColumnMatches } from '@warraq/domain/spreadsheet-choices';
import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';

import { withDittosFilled } from './dittos';
import { findTables } from './find-tables';
import { hasLostLetters } from './lost-letters';
import { matchColumns } from './match-columns';
import { pickProductRows } from './pick-product-rows';
import type { PickedTable } from './pick-product-rows';
import { priceUnitProblems } from './price-units';
import type { MenuRow } from './read-row';
import { readSheets } from './read-sheets';
import { readTable } from './read-table';
import { leaveOut, placeOf } from './table';
import type { MatchedTable, Sheet } from './table';

/** A file's contents, checked as far as they can be without the shop's menu. */
export interface MenuFile {
  sheets: Sheet[];
  tables: MatchedTable[];
  layouts: TableLayout[];
  rows: MenuRow[];
  leftOut: LeftOut[];
  problems: ImportProblem[];
  offStepPrices: number;
}

/** Notes what a sheet holds outside its tables, so that nothing vanishes unseen. */
function addSurroundings(file: MenuFile, sheet: Sheet): void {
  const tables = file.tables.filter((table) => table.sheet === sheet);
  if (tables.length === 0) {
    const reason = sheet.isHidden ? 'hidden_sheet' : 'no_table';
    file.leftOut.push({ sheet: sheet.name, reason, text: '' });
    return;
  }
  const headers = new Set(tables.map((table) => table.header.number));
  const inTables = new Set(tables.flatMap((table) => table.rows.map((row) => row.number)));
  for (const row of sheet.rows.filter(({ number }) => !inTables.has(number))) {
    if (row.hasBrokenQuotes) {
      file.problems.push({
        ...placeOf(sheet, row),
        column: null,
        code: 'broken_quotes',
        value: '',
      });
    } else if (!headers.has(row.number)) {
      file.leftOut.push(leaveOut(sheet, row, 'title'));
    }
  }
}

function layoutOf(tables: PickedTable[], columns: TableLayout['columns']): TableLayout {
  const products = tables.flatMap((table) => table.products);
  const unmatched = tables
    .flatMap((table) => table.leftOut)
    .filter(({ reason }) => reason === 'no_columns');
  const sheets = new Set(tables.flatMap((table) => table.sheet.name ?? []));
  return { sheets: [...sheets], productRows: products.length + unmatched.length, columns };
}

export async function readMenuFile(
  bytes: Buffer,
  choices: ImportChoices,
): Promise<MenuFile | SheetRefusal> {
  const sheets = await readSheets(bytes, choices.encoding);
  if (typeof sheets === 'string') return sheets;

  const groups = matchColumns(
    sheets.filter((sheet) => !sheet.isHidden).flatMap(findTables),
    choices.columns ? parseColumnMatches(choices.columns) : [],
  ).map((group) => ({ ...group, tables: group.tables.map(withDittosFilled).map(pickProductRows) }));
  const tables = groups.flatMap((group) => group.tables);
  if (tables.length === 0) return 'sheet_no_headings';
  if (tables.some(hasLostLetters)) return 'sheet_lost_letters';
  if (tables.flatMap((table) => table.products).length > limits.productsPerShop) {
    return 'sheet_too_many_rows';
  }

  const readings = tables.map((table) => readTable(table, choices));
  const file: MenuFile = {
    sheets,
    tables,
    layouts: groups.map((group) => layoutOf(group.tables, group.columns)),
    rows: readings.flatMap((reading) => reading.rows),
    leftOut: tables.flatMap((table) => table.leftOut),
    problems: readings.flatMap((reading) => reading.problems),
    offStepPrices: readings.reduce((sum, reading) => sum + reading.offStepPrices, 0),
  };
  for (const sheet of sheets) addSurroundings(file, sheet);
  file.problems.push(...priceUnitProblems(tables, file.leftOut));
  return file;
}
