import type { SheetColumn } from '@warraq/domain/spreadsheet';

import { textOf } from './table';
import type { Table, TableRow } from './table';
import { columnNamed } from './words';

/** Titles and notes may come above the headings, but not pages of them. */
export const HEADER_SEARCH_ROWS = 50;

export interface Header extends TableRow {
  /** What each cell names; undefined for a heading that is not ours. */
  columns: (SheetColumn | undefined)[];
}

/** The row that names the most columns: one to tell products by, and at least one more. */
export function findHeader(table: Table): Header | undefined {
  let header: Header | undefined;
  let mostColumns = 1;
  for (const row of table.slice(0, HEADER_SEARCH_ROWS)) {
    const columns = row.cells.map((cell) => columnNamed(textOf(cell)));
    const known = new Set(columns.filter((column) => column !== undefined));
    if (known.size > mostColumns && (known.has('name') || known.has('id'))) {
      header = { ...row, columns };
      mostColumns = known.size;
    }
  }
  return header;
}
