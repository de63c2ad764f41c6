// An export of release 1.0 has no export codes, so nothing tells which of its cells were edited.
import { sheetColumns } from '@warraq/domain/spreadsheet';
import type { SheetColumn } from '@warraq/domain/spreadsheet';

import type { MenuRow } from './read-row';
import type { MenuProduct } from './sheet-product';
import type { MatchedTable } from './table';

export interface OldRow extends MenuRow {
  /** Its Sold out or Hidden cell differs from the product, and does not apply. */
  keepsStock?: boolean;
}

const laterColumns: SheetColumn[] = ['subject', 'author', 'exportCode'];

function isOldExport({ columns }: MatchedTable): boolean {
  return sheetColumns.every((column) => columns.includes(column) !== laterColumns.includes(column));
}

/** A product that changed after the server left 1.0 is surely newer than its row in such a file. */
export function keepingNewerStock(row: MenuRow, product: MenuProduct): OldRow {
  if (!product.changedSinceUpgrade || !isOldExport(row.table)) return row;
  const { soldOut, hidden, ...fields } = row.fields;
  return { ...row, fields, keepsStock: soldOut !== product.soldOut || hidden !== product.hidden };
}
