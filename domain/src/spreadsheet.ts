import { formatAmount } from './amount';
import type { FieldErrorCode } from './field-errors';
import type { Language } from './language';
import { limits } from './limits';

/** In the order of an export. */
export const sheetColumns = [
  'name',
  'section',
  'price',
  'type',
  'stage',
  'grade',
  'branch',
  'description',
  'soldOut',
  'hidden',
  'id',
] as const;
export type SheetColumn = (typeof sheetColumns)[number];

export const columnHeadings: Record<Language, Record<SheetColumn, string>> = {
  ar: {
    name: 'الاسم',
    section: 'القسم',
    price: 'السعر',
    type: 'النوع',
    stage: 'المرحلة',
    grade: 'الصف',
    branch: 'الفرع',
    description: 'الوصف',
    soldOut: 'نفدت الكمية',
    hidden: 'مخفي',
    id: 'المعرّف',
  },
  en: {
    name: 'Name',
    section: 'Section',
    price: 'Price',
    type: 'Type',
    stage: 'Stage',
    grade: 'Grade',
    branch: 'Branch',
    description: 'Description',
    soldOut: 'Sold out',
    hidden: 'Hidden',
    id: 'ID',
  },
};

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Why a whole file is refused: the error's `code`, and the words of the API and the English app. */
export const sheetRefusalMessages = {
  sheet_encoding: 'The encoding of this file is not UTF-8. Save it as .xlsx or CSV UTF-8.',
  sheet_old_or_locked:
    'This is an old .xls file, or it has a password. Save it as .xlsx with no password.',
  sheet_damaged: 'This file is damaged or is not a workbook. Save it again as .xlsx or CSV UTF-8.',
  sheet_no_headings:
    'No row of headings with a Name column was found. Put Name, Section and Price above the products.',
  sheet_several_menus: 'Several sheets of this workbook list products. Keep them all on one sheet.',
  sheet_too_many_rows: `A file has at most ${formatAmount(limits.productsPerShop)} rows of products.`,
  sheet_too_heavy: 'This file is too large once unpacked. Copy the products alone into a new file.',
};
export type SheetRefusal = keyof typeof sheetRefusalMessages;

/** What can be wrong with a row, beside what the product editor would refuse too. */
export const rowProblemMessages = {
  type_unknown: 'Write Book, Study notes, Stationery or Other',
  stage_unknown: 'Write Primary, Intermediate, Preparatory or University',
  grade_unknown: 'Write the grade as a number from 1 to 6',
  branch_unknown: 'Write Scientific or Literary',
  yes_or_no: 'Write Yes or No',
  date_cell: 'The spreadsheet made this a date. Format the cell as text and type it again',
  several_matches: 'Several of your products match this row. Copy the right ID from an export',
  several_sections: 'Several of your sections have this name. Rename one of them',
  repeated_product: 'An earlier row has the same product',
  repeated_id: 'An earlier row has the same ID. Leave it empty for a new product',
  repeated_column: 'An earlier column means the same. Keep one of them',
  extra_cells: 'This row has more cells than headings. Put quotes around a value with a comma',
  split_price: 'A comma may have split the price. Remove it, or save as .xlsx if the row is right',
  broken_quotes: 'A quotation mark in this row is out of place or never closed',
};
export type RowProblemCode = keyof typeof rowProblemMessages;

export interface ImportProblem {
  /** As the spreadsheet numbers it, counting titles and empty rows. */
  row: number;
  /** Null when the problem is with the row as a whole. */
  column: SheetColumn | null;
  code: RowProblemCode | FieldErrorCode;
  /** What the cell holds. */
  value: string;
}

export interface ImportAddition {
  row: number;
  name: string;
  section: string;
  price: number;
}

export interface ImportUpdate {
  row: number;
  name: string;
  changes: { column: SheetColumn; from: string; to: string }[];
}

/** The answer to `POST /products/import`. The counts are whole; a long list gives only its start. */
export interface ImportReport {
  added: number;
  updated: number;
  unchanged: number;
  problemCount: number;
  problems: ImportProblem[];
  additions: ImportAddition[];
  updates: ImportUpdate[];
  newSections: string[];
  /** Headings that name no column of ours, so that a misspelt one does not pass unseen. */
  ignoredHeadings: string[];
}

export function isSheetRefusal(code: string): code is SheetRefusal {
  return Object.keys(sheetRefusalMessages).includes(code);
}
