import { limits } from '@warraq/domain/limits';
import { parsePhone } from '@warraq/domain/phone';
import type { LeftOut, LeftOutReason } from '@warraq/domain/spreadsheet';
import { isImportable } from '@warraq/domain/spreadsheet-choices';
import { cleanLine } from '@warraq/domain/text';

import { cellIn, figureIn, isBlank, isWords, leaveOut, loneWords, textOf } from './table';
import type { MatchedTable, Row } from './table';
import { wordsOf } from './words';

export interface ProductRow extends Row {
  /** The words of the nearest heading row above. */
  heading?: string;
}

export interface PickedTable extends MatchedTable {
  products: ProductRow[];
  leftOut: LeftOut[];
}

/** What a total might add up: the whole table so far, or the products since the last break. */
interface Sums {
  ofTable: number[];
  ofGroup: number[];
  /** Of the last product, since a total may be labelled with it. */
  section: string;
}

const UUID_LENGTH = 36;
const TOTAL_WORDS = wordsOf('Total Totals Subtotal Sum المجموع الإجمالي');
const SUMMARY_WORDS = [...TOTAL_WORDS, ...wordsOf('Discount Count الخصم الصافي عدد')];
const WORDS_BESIDE_THEM = wordsOf(
  'Grand Sub Net Of Price Amount Items الكلي العام النهائي الفرعي المبلغ السعر الأسعار المواد القائمة',
);

function priceIn(table: MatchedTable, row: Row): number {
  const cell = cellIn(table, row, 'price');
  const figure = figureIn(cell) ?? 0;
  return figure > limits.price.max && parsePhone(textOf(cell)) ? 0 : figure;
}

function addsUp(prices: number[], total: number): boolean {
  return prices.length > 1 && Math.abs(prices.reduce((sum, price) => sum + price) - total) < 1;
}

/** "Total English" and مجموع الفتاوى are books, so a label with other words must also add up. */
function isTotal(table: MatchedTable, row: Row, { ofTable, ofGroup, section }: Sums): boolean {
  const name = textOf(cellIn(table, row, 'name'));
  const words = wordsOf(name || textOf(row.cells.find(isWords)));
  if (!words.some((word) => SUMMARY_WORDS.includes(word))) return false;

  const labelWords = [...SUMMARY_WORDS, ...WORDS_BESIDE_THEM, ...wordsOf(section)];
  const isInSection = name !== '' && isWords(cellIn(table, row, 'section'));
  if (!isInSection && words.every((word) => labelWords.includes(word))) return true;

  const price = priceIn(table, row);
  const saysTotal = words.some((word) => TOTAL_WORDS.includes(word));
  return saysTotal && (addsUp(ofGroup, price) || addsUp(ofTable, price));
}

/** Such as "Prepared by:", "Ali", or a phone number under the prices. */
function isRemark(table: MatchedTable, row: Row): boolean {
  const isLabel = textOf(row.cells.find(isWords)).endsWith(':');
  return isLabel || parsePhone(textOf(cellIn(table, row, 'price'))) !== null;
}

/**
 * Words alone in the name column could be a product with no price. So they are a heading only
 * when merged across the table, or when the table opens with just such a row.
 */
function headingIn(table: MatchedTable, row: Row): string | undefined {
  const words = loneWords(row);
  if (!words || words.length > limits.nameLength) return undefined;

  const { columns, rows } = table;
  const nameAt = columns.indexOf('name');
  const isBareName = (other?: Row): boolean =>
    other !== undefined && !other.isMergedAcross && other.cells[nameAt] === loneWords(other);
  const opening = rows.find(({ cells }) => isWords(cells[nameAt]));
  const at = row.cells.indexOf(words);
  const isHeading = isBareName(row)
    ? isBareName(opening)
    : at <= nameAt || columns[at] === 'section';
  return isHeading ? cleanLine(words.replace(/:$/, '')) : undefined;
}

/** Undefined for a product, which may still have problems. */
function whyLeftOut(
  table: MatchedTable,
  row: Row,
  sums: Sums,
  isFooter: boolean,
): LeftOutReason | undefined {
  const isExported = textOf(cellIn(table, row, 'id')).length === UUID_LENGTH;
  if (isExported || row.hasBrokenQuotes) return undefined;
  if (isTotal(table, row, sums)) return 'total';

  const hasPrice = priceIn(table, row) > 0;
  if (isBlank(cellIn(table, row, 'name'))) {
    const lacksOnlyName = hasPrice && !isBlank(cellIn(table, row, 'section'));
    return lacksOnlyName ? undefined : 'no_name';
  }
  if (hasPrice || !table.columns.includes('price')) return undefined;

  const hasMistypedPrice = /^\P{L}*\p{N}/u.test(textOf(cellIn(table, row, 'price')));
  const isNote = row.cells.filter((cell) => !isBlank(cell)).length === 1 || isRemark(table, row);
  return isNote || (isFooter && !hasMistypedPrice) ? 'no_price' : undefined;
}

function leaveOutUnmatched({ sheet, rows }: MatchedTable): LeftOut[] {
  return rows.map((row) => leaveOut(sheet, row, loneWords(row) ? 'no_price' : 'no_columns'));
}

/** Tells a table's products from its heading rows, totals, footers and unused rows. */
export function pickProductRows(table: MatchedTable): PickedTable {
  if (!isImportable(table.columns))
    return { ...table, products: [], leftOut: leaveOutUnmatched(table) };

  const products: ProductRow[] = [];
  const leftOut: LeftOut[] = [];
  const sums: Sums = { ofTable: [], ofGroup: [], section: '' };
  const lastPriced = table.rows.findLast((row) => priceIn(table, row) > 0)?.number;
  let heading: string | undefined;

  for (const row of table.rows) {
    const isBelowPrices = lastPriced !== undefined && row.number > lastPriced;
    const isFooter = isBelowPrices && products.at(-1)?.number !== row.number - 1;
    const newHeading = lastPriced && !isBelowPrices ? headingIn(table, row) : undefined;
    const reason = whyLeftOut(table, row, sums, isFooter);
    if (reason) {
      leftOut.push(leaveOut(table.sheet, row, newHeading ? 'section' : reason));
      heading = newHeading ?? heading;
      sums.ofGroup = [];
    } else {
      products.push({ ...row, heading });
      const price = priceIn(table, row);
      sums.ofTable.push(price);
      sums.ofGroup.push(price);
      sums.section = heading ?? (textOf(cellIn(table, row, 'section')) || sums.section);
    }
  }
  return { ...table, products, leftOut };
}
