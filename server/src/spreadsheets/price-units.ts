// A list may say once, in a title or a heading, that its prices are not plain dinars.
import type { ImportProblem, LeftOut, LeftOutReason } from '@warraq/domain/spreadsheet';
import { foldText } from '@warraq/domain/text';

import type { PickedTable } from './pick-product-rows';
import { textOf } from './table';

/** In folded spelling. With a figure after it, as in $5, it is an amount and not a unit. */
const UNIT = String.raw`(الف|الاف|الوف|دولار|دولارات|thousands?|(us ?)?(dollars?|\$)|usd|1?[,']?000s?)(?!\p{L}| ?\d)`;
const UNIT_IN_HEADING = new RegExp(String.raw`${UNIT}|\bk\b`, 'u');
/** Such as بالدولار, "in thousands", "(USD)" or "Currency: USD", but not سعر الدولار or 50 ألف. */
const UNIT_IN_SENTENCE = new RegExp(
  String.raw`((?<!\p{L})(ب|بال|in|(اسعار|الاسعار|السعر|العمله|prices?|currency)[ :·-]*)|\() ?${UNIT}`,
  'u',
);
/** A supplier who takes payment in dollars still lists dinars. */
const PAYMENT = /دفع|تسديد|\bpay/;

const NOTE_REASONS: LeftOutReason[] = ['title', 'section', 'no_name', 'no_price'];

function statesUnit(sentence: string): boolean {
  const folded = foldText(sentence);
  return UNIT_IN_SENTENCE.test(folded) && !PAYMENT.test(folded);
}

function problemAt(sheet: string | undefined, row: number, value: string): ImportProblem {
  return { sheet, row, column: 'price', code: 'price_unit', value };
}

function headingProblems({ sheet, header, columns }: PickedTable): ImportProblem[] {
  const heading = textOf(header.cells[columns.indexOf('price')]);
  if (UNIT_IN_HEADING.test(foldText(heading)))
    return [problemAt(sheet.name, header.number, heading)];
  return sheet.name && statesUnit(sheet.name)
    ? [problemAt(sheet.name, header.number, sheet.name)]
    : [];
}

/** One for each heading, title, note or sheet name that puts prices in thousands or dollars. */
export function priceUnitProblems(tables: PickedTable[], leftOut: LeftOut[]): ImportProblem[] {
  const priced = tables.filter(
    ({ columns, products }) => columns.includes('price') && products.length > 0,
  );
  const pricedSheets = new Set(priced.map(({ sheet }) => sheet.name));
  const inNotes = leftOut.flatMap(({ sheet, row, reason, text }) => {
    const isNote = row !== undefined && pricedSheets.has(sheet) && NOTE_REASONS.includes(reason);
    return isNote && statesUnit(text) ? problemAt(sheet, row, text) : [];
  });
  return [...inNotes, ...priced.flatMap(headingProblems)];
}
