import { cellIn, countFilled, isWords, priceIn, textOf } from './table';
import type { MatchedTable, Row } from './table';
import { wordsOf } from './words';

/** What is known of the products above a row. */
export interface ProductsAbove {
  /** What a total might add up: the whole table so far, or the products since the last break. */
  tablePrices: number[];
  groupPrices: number[];
  /** Of the last product, since a total may be labelled with it. */
  section: string;
  fewestCells: number;
  /** Whether a total has come since the last of them. */
  areTotalled: boolean;
}

const TOTAL_WORDS = wordsOf('Total Totals Subtotal Sum المجموع الإجمالي');
const SUMMARY_WORDS = [
  ...TOTAL_WORDS,
  ...wordsOf('Amount Discount Count Shipping Freight Tax VAT Paid Balance Remaining'),
  ...wordsOf(
    'المبلغ الخصم الصافي عدد أجور أجرة الضريبة الواصل المدفوع المسدد الباقي المتبقي الرصيد',
  ),
];
const WORDS_BESIDE_THEM = [
  ...wordsOf('Grand Sub Net Of Price Items Due Previous Fee Cost'),
  ...wordsOf('الكلي العام النهائي الفرعي السعر الأسعار المواد القائمة الفاتورة الحساب'),
  ...wordsOf('المطلوب المستحق السابق الحالي النقل الشحن التوصيل التحميل'),
];

function addsUp(prices: number[], total: number): boolean {
  return prices.length > 1 && Math.abs(prices.reduce((sum, price) => sum + price) - total) < 1;
}

/** Under a total, an invoice goes on with fees and payments, each a label and an amount. */
function continuesSummary(row: Row, [firstWord = '']: string[], above: ProductsAbove): boolean {
  if (!above.areTotalled || countFilled(row) !== 2) return false;
  return above.fewestCells > 2 || [...SUMMARY_WORDS, ...WORDS_BESIDE_THEM].includes(firstWord);
}

/** "Total English" and مجموع الفتاوى are books, so a label with other words must also add up. */
export function isSummaryRow(table: MatchedTable, row: Row, above: ProductsAbove): boolean {
  const name = textOf(cellIn(table, row, 'name'));
  const words = wordsOf(name || textOf(row.cells.find(isWords)));
  const price = priceIn(table, row);
  if (price > 0 && continuesSummary(row, words, above)) return true;
  if (!words.some((word) => SUMMARY_WORDS.includes(word))) return false;

  const labelWords = [...SUMMARY_WORDS, ...WORDS_BESIDE_THEM, ...wordsOf(above.section)];
  const isInSection = name !== '' && isWords(cellIn(table, row, 'section'));
  if (!isInSection && words.every((word) => labelWords.includes(word))) return true;

  const saysTotal = words.some((word) => TOTAL_WORDS.includes(word));
  return saysTotal && (addsUp(above.groupPrices, price) || addsUp(above.tablePrices, price));
}
