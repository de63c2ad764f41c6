import { columnHeadings, sheetColumns } from '@warraq/domain/spreadsheet';
import type { SheetColumn } from '@warraq/domain/spreadsheet';
import type { ColumnMatch } from '@warraq/domain/spreadsheet-choices';

import { isBlank, isDitto, isFilled, isWords, textOf } from './table';
import type { Cell, Row, Table } from './table';
import { keyOf, kindNamed, namesOf, subjectNamed, vocabulary } from './words';

const MAX_HEADING_LENGTH = 40;

const priceHeadings = [
  ...['Price', 'Unit price', 'Retail', 'Retail price', 'Selling price', 'Sale price'],
  ...['السعر', 'سعر البيع', 'سعر المفرد', 'المفرد', 'سعر الوحدة', 'سعر القطعة', 'سعر النسخة'],
];
const currencies = [
  '',
  'IQD',
  'in IQD',
  'د.ع',
  'دينار',
  'دينار عراقي',
  'بالدينار',
  'بالدينار العراقي',
];

/** Headings with one meaning. Two of them for one column leave the choice to the seller. */
const sureColumnNamed = vocabulary(
  namesOf(sheetColumns, columnHeadings, {
    name: ['Product name', 'اسم المنتج'],
    section: ['اسم القسم'],
    price: priceHeadings.flatMap((price) => currencies.map((currency) => `${price} ${currency}`)),
    type: ['Kind', 'نوع المنتج'],
    stage: ['School stage', 'المرحلة الدراسية'],
    grade: ['الصف الدراسي'],
    author: ['Teacher', 'المؤلف', 'المدرس', 'الأستاذ', 'اسم المؤلف', 'اسم المدرس', 'اسم الأستاذ'],
    soldOut: ['نفذت الكمية', 'نفد', 'نفدت'],
    hidden: ['مخفية'],
  }),
);

/** Headings that count when no better one does, best first: الصنف is a name, or beside one a section. */
const likelyHeadings: [SheetColumn, string[]][] = [
  ['name', ['اسم المادة', 'اسم الصنف', 'اسم الكتاب', 'عنوان الكتاب', 'اسم الملزمة', 'اسم السلعة']],
  ['name', ['المنتج', 'الكتاب', 'الملزمة', 'المادة', 'السلعة', 'البيان', 'الصنف']],
  ['name', ['Item name', 'Book name', 'Book title', 'Product', 'Title', 'Item']],
  ['section', ['التصنيف', 'الفئة', 'المجموعة', 'الصنف', 'Category', 'Group']],
];
const likelyColumnNamed = vocabulary(likelyHeadings.toReversed());

/** The column that a cell would name if it were a heading. */
export function columnNamed(cell: Cell): SheetColumn | undefined {
  const text = textOf(cell);
  if (text.length > MAX_HEADING_LENGTH) return undefined;
  return sureColumnNamed(text) ?? likelyColumnNamed(text);
}

/** Such as "Name:", "Al-Noor", "Type:", "Shop". */
function isFilledInForm({ cells }: Row): boolean {
  const texts = cells.map(textOf).filter(isFilled);
  return texts.every((text, at) => text.endsWith(':') === (at % 2 === 0));
}

/** Whether a row names two columns that we know, with a name, an id or a price among them. */
export function isHeader(row: Row): boolean {
  if (isFilledInForm(row)) return false;
  const known = new Set(row.cells.map(columnNamed).filter((column) => column !== undefined));
  return known.size > 1 && (known.has('name') || known.has('id') || known.has('price'));
}

/** Whether at least half of a column's values fit its heading. Item often only numbers the rows. */
function mostlyFits({ rows }: Table, at: number, fits: (text: string) => unknown): boolean {
  const texts = rows
    .map((row) => textOf(row.cells[at]))
    .filter((text) => !isBlank(text) && !isDitto(text));
  return texts.filter(fits).length >= texts.length / 2;
}

/** A supplier's Type or Subject may hold words of their own, such as صيني or Fiction. */
function isFreeText(table: Table, at: number, column: SheetColumn | null): boolean {
  if (column === 'type') return !mostlyFits(table, at, kindNamed);
  return column === 'subject' && !mostlyFits(table, at, subjectNamed);
}

/** What each column of a table holds, as far as its headings tell. */
export function columnsByHeading(table: Table): ColumnMatch {
  const headings = Array.from(table.header.cells, textOf);
  const keys = headings.map(keyOf);
  const columns = headings.map((heading) => sureColumnNamed(heading) ?? null);
  for (const [column, words] of likelyHeadings) {
    for (const word of words) {
      const at = keys.indexOf(keyOf(word));
      const isOpen = columns[at] === null && !columns.includes(column);
      if (isOpen && mostlyFits(table, at, isWords)) columns[at] = column;
    }
  }
  // Beside a better name and a grade, المادة is the school subject.
  const subjectAt = keys.indexOf(keyOf('المادة'));
  const isForSchool = columns.includes('stage') || columns.includes('grade');
  if (isForSchool && columns[subjectAt] === null && !columns.includes('subject')) {
    columns[subjectAt] = 'subject';
  }
  return columns.map((column, at) => (isFreeText(table, at, column) ? null : column));
}
