import { parseAmount } from '@warraq/domain/amount';
import { limits } from '@warraq/domain/limits';
import type { RowProblemCode } from '@warraq/domain/spreadsheet';

import type { PickedTable } from './pick-product-rows';
import { figureIn, isFilled, textOf } from './table';
import type { Row } from './table';
import { wordsOf } from './words';

const FIGURE_HEADINGS = wordsOf(
  'سعر جملة كلفة تكلفة شراء كمية عدد Price Wholesale Cost Quantity Qty Stock',
);

/** Whether the column is meant for numbers of its own, such as wholesale prices. */
function holdsFigures({ header, products: rows }: PickedTable, at: number): boolean {
  const saysSo = wordsOf(textOf(header.cells[at])).some((word) => FIGURE_HEADINGS.includes(word));
  const figures = rows.filter((row) => figureIn(row.cells[at]) !== null);
  return saysSo || (figures.length > 1 && figures.length > rows.length / 2);
}

/** An unquoted 250,000 makes two cells, and would be read as a price of 250. */
function isSplitPrice(price: string, next: string, isBesideFigures: boolean): boolean {
  const joined = parseAmount(`${price},${next}`);
  if (joined === null || joined % limits.price.step !== 0) return false;
  const makeSenseApart = (parseAmount(price) ?? 0) >= limits.price.min && !/^[0٠]/.test(next);
  return !(isBesideFigures && makeSenseApart);
}

/** Gives the reason, if any, why a row's cells cannot be trusted to lie under their headings. */
export function csvFaultFinder(table: PickedTable): (row: Row) => RowProblemCode | undefined {
  const { sheet, header, columns, products } = table;
  if (!sheet.delimiter) return () => undefined;

  const narrowest = Math.min(...products.map((row) => row.cells.length));
  // Some programs end every row with a delimiter, and a bare list has no headings to count.
  const usualWidth = Math.max(header.cells.length, narrowest);
  const filledWidth = header.cells.length || narrowest;
  const priceAt = columns.indexOf('price');
  const isBesideFigures = holdsFigures(table, priceAt + 1);

  return ({ cells, hasBrokenQuotes }) => {
    if (hasBrokenQuotes) return 'broken_quotes';
    // An unquoted delimiter in a value moves the cells after it under the wrong headings.
    if (cells.length > usualWidth || cells.slice(filledWidth).some(isFilled)) return 'extra_cells';
    if (sheet.delimiter !== ',') return undefined;
    const isSplit = isSplitPrice(
      textOf(cells[priceAt]),
      textOf(cells[priceAt + 1]),
      isBesideFigures,
    );
    return isSplit ? 'split_price' : undefined;
  };
}
