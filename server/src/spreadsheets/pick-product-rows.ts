import { parsePhone } from '@warraq/domain/phone';
import type { LeftOut, LeftOutReason } from '@warraq/domain/spreadsheet';
import { isImportable } from '@warraq/domain/spreadsheet-choices';

import { isExportedRow } from './export-code';
import { findHeadingRows } from './heading-rows';
import { isSummaryRow } from './summary-rows';
import type { ProductsAbove } from './summary-rows';
import {
  cellIn,
  countFilled,
  isBlank,
  isWords,
  leaveOut,
  loneWords,
  priceIn,
  textOf,
} from './table';
import type { MatchedTable, Row } from './table';
import { wordsOf } from './words';

export interface ProductRow extends Row {
  /** The words of the nearest heading row above. */
  heading?: string;
}

export interface PickedTable extends MatchedTable {
  products: ProductRow[];
  /** A hidden row may still give its section to the rows below. */
  productsWithHidden: ProductRow[];
  leftOut: LeftOut[];
}

/** A supplier writes غير متوفر or "Out of stock" in place of a price. */
const STOCK_WORDS = wordsOf(
  'متوفر متوفرة موجود يوجد نفد نفذ نفدت نفذت نافد نافذ Available Unavailable Stock Sold',
);

/** Such as "Prepared by:", "Ali", or a phone number under the prices. */
function isRemark(table: MatchedTable, row: Row): boolean {
  const isLabel = textOf(row.cells.find(isWords)).endsWith(':');
  return isLabel || parsePhone(textOf(cellIn(table, row, 'price'))) !== null;
}

/** Undefined for a product, which may still have problems. */
function whyLeftOut(
  table: MatchedTable,
  row: Row,
  above: ProductsAbove,
  isFooter: boolean,
): LeftOutReason | undefined {
  if (isExportedRow(table, row) || row.hasBrokenQuotes) return undefined;
  if (isSummaryRow(table, row, above)) return 'total';

  const hasPrice = priceIn(table, row) > 0;
  if (isBlank(cellIn(table, row, 'name'))) {
    const lacksOnlyName = hasPrice && !isBlank(cellIn(table, row, 'section'));
    return lacksOnlyName ? undefined : 'no_name';
  }
  if (hasPrice || !table.columns.includes('price')) return undefined;

  const price = cellIn(table, row, 'price');
  const isUnpriced = isBlank(price) && isBlank(cellIn(table, row, 'section'));
  if (isUnpriced || isRemark(table, row)) return 'no_price';
  const isMistyped = /^\P{L}*\p{N}/u.test(textOf(price));
  const tellsOfStock = wordsOf(textOf(price)).some((word) => STOCK_WORDS.includes(word));
  return !isMistyped && (isFooter || tellsOfStock) ? 'no_price' : undefined;
}

function leaveOutUnmatched({ sheet, rows }: MatchedTable): LeftOut[] {
  return rows.map((row) => leaveOut(sheet, row, loneWords(row) ? 'no_price' : 'no_columns'));
}

/** An exported row counts even when hidden, since a filter may hide it after it was edited. */
function withoutHiddenRows(
  table: MatchedTable,
  products: ProductRow[],
  leftOut: LeftOut[],
): PickedTable {
  const isKept = (row: Row): boolean => !row.isHidden || isExportedRow(table, row);
  const hidden = products.filter((row) => !isKept(row));
  return {
    ...table,
    products: products.filter(isKept),
    productsWithHidden: products,
    leftOut: [...leftOut, ...hidden.map((row) => leaveOut(table.sheet, row, 'hidden_row'))],
  };
}

/** Tells a table's products from its heading rows, totals, footers and unused rows. */
export function pickProductRows(table: MatchedTable): PickedTable {
  if (!isImportable(table.columns))
    return { ...table, products: [], productsWithHidden: [], leftOut: leaveOutUnmatched(table) };

  const products: ProductRow[] = [];
  const leftOut: LeftOut[] = [];
  const above: ProductsAbove = {
    tablePrices: [],
    groupPrices: [],
    section: '',
    fewestCells: Infinity,
    areTotalled: false,
  };
  const lastPriced = table.rows.findLast((row) => priceIn(table, row) > 0)?.number;
  const headings = findHeadingRows(
    table,
    table.rows.filter((row) => row.number <= (lastPriced ?? 0)),
  );
  let heading: string | undefined;

  for (const row of table.rows) {
    const isBelowPrices = lastPriced !== undefined && row.number > lastPriced;
    const isFooter = isBelowPrices && products.at(-1)?.number !== row.number - 1;
    const isHeading = headings.has(row) && !row.hasBrokenQuotes;
    const reason = isHeading ? 'section' : whyLeftOut(table, row, above, isFooter);
    if (reason) {
      leftOut.push(leaveOut(table.sheet, row, reason));
      heading = headings.get(row) ?? heading;
      above.groupPrices = [];
      if (reason === 'total') above.areTotalled = products.length > 0;
      if (reason === 'section') above.areTotalled = false;
    } else {
      products.push({ ...row, heading });
      const price = priceIn(table, row);
      above.tablePrices.push(price);
      above.groupPrices.push(price);
      above.section = heading ?? (textOf(cellIn(table, row, 'section')) || above.section);
      above.fewestCells = Math.min(above.fewestCells, countFilled(row));
      above.areTotalled = false;
    }
  }
  return withoutHiddenRows(table, products, leftOut);
}
