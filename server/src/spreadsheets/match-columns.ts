import { formatAmount } from '@warraq/domain/amount';
import type { TableLayout } from '@warraq/domain/spreadsheet';
import type { ColumnMatch } from '@warraq/domain/spreadsheet-choices';

import { headingsKey } from './find-tables';
import { columnsByHeading } from './headings';
import { indexBy } from './index-by';
import { isFilled, loneWords, looksLikePrice, textOf } from './table';
import type { Cell, MatchedTable, Row, Table } from './table';

const SAMPLES = 3;

/** Tables with the same headings, and their columns as the seller is shown them. */
interface TableGroup {
  tables: MatchedTable[];
  columns: TableLayout['columns'];
}

function sampleOf(cell: Cell = ''): string {
  const isAmount = typeof cell === 'number' && Number.isInteger(cell) && looksLikePrice(cell);
  return isAmount ? formatAmount(cell) : textOf(cell);
}

/** The positions of the columns that hold something, from the first. */
function filledPositions(rows: Row[]): number[] {
  const positions = new Set<number>();
  for (const { cells } of rows) {
    for (const [at, cell] of cells.entries()) if (isFilled(cell)) positions.add(at);
  }
  return [...positions].sort((first, second) => first - second);
}

function matchGroup(tables: [Table, ...Table[]], chosen?: ColumnMatch): TableGroup {
  const all: Table = { ...tables[0], rows: tables.flatMap((table) => table.rows) };
  const positions = filledPositions([all.header, ...all.rows]);
  const columns: ColumnMatch = chosen ? [] : columnsByHeading(all);
  if (chosen)
    for (const [listedAt, at] of positions.entries()) columns[at] = chosen[listedAt] ?? null;

  const fullRows = all.rows.filter((row) => !loneWords(row));
  return {
    tables: tables.map((table) => ({ ...table, columns })),
    columns: positions.map((at) => ({
      heading: textOf(all.header.cells[at]),
      samples: fullRows
        .map((row) => row.cells[at])
        .filter(isFilled)
        .slice(0, SAMPLES)
        .map(sampleOf),
      column: columns[at] ?? null,
    })),
  };
}

/** Says what each column holds: as the seller chose, group by group, or else by its heading. */
export function matchColumns(tables: Table[], chosen: ColumnMatch[]): TableGroup[] {
  const groups = indexBy(tables, (table) => [headingsKey(table)]);
  return [...groups.values()].map((group, at) => matchGroup(group, chosen[at]));
}
