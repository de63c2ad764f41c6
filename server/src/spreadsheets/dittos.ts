import { isExportedRow } from './export-code';
import { isDitto, isFilled } from './table';
import type { MatchedTable, Row } from './table';

function filledFrom(above: Row, row: Row): Row {
  const cells = row.cells.map((cell, at) => {
    const cellAbove = above.cells[at] ?? '';
    return isDitto(cell) && isFilled(cellAbove) ? cellAbove : cell;
  });
  return { ...row, cells };
}

/** Gives each ditto mark the value above it. In an exported row, the mark may be a real name. */
export function withDittosFilled(table: MatchedTable): MatchedTable {
  const rows: Row[] = [];
  for (const row of table.rows) {
    const above = rows.at(-1);
    const repeatsAbove = above && row.cells.some(isDitto) && !isExportedRow(table, row);
    rows.push(repeatsAbove ? filledFrom(above, row) : row);
  }
  return { ...table, rows };
}
