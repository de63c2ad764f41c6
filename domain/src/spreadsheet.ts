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
  'subject',
  'author',
  'description',
  'soldOut',
  'hidden',
  'id',
  'exportCode',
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
    subject: 'المادة الدراسية',
    author: 'المدرّس أو المؤلف',
    description: 'الوصف',
    soldOut: 'نفدت الكمية',
    hidden: 'مخفي',
    id: 'المعرّف',
    exportCode: 'رمز التصدير',
  },
  en: {
    name: 'Name',
    section: 'Section',
    price: 'Price',
    type: 'Type',
    stage: 'Stage',
    grade: 'Grade',
    branch: 'Branch',
    subject: 'Subject',
    author: 'Teacher or author',
    description: 'Description',
    soldOut: 'Sold out',
    hidden: 'Hidden',
    id: 'ID',
    exportCode: 'Export code',
  },
};

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Why a whole file is refused: the error's `code`, and the words of the API and the English app. */
export const sheetRefusalMessages = {
  sheet_encoding: 'The encoding of this file is not UTF-8. Save it as .xlsx or CSV UTF-8.',
  sheet_lost_letters:
    'This file was saved in an encoding with no Arabic, so its words became question marks. Save the original as .xlsx or CSV UTF-8.',
  sheet_old_or_locked: 'This workbook has a password. Save it with no password.',
  sheet_damaged: 'This file is damaged or is not a workbook. Save it again as .xlsx or CSV UTF-8.',
  sheet_no_headings:
    'No table of products was found. Write one product a row, under the headings Name and Price.',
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
  converted_text:
    'The spreadsheet may have made this a number or a date. Format the cell as text, type it again and save as .xlsx',
  ditto_mark: 'Write the value itself in place of the ditto mark',
  price_unit:
    'This says that prices are in thousands or dollars. Write them in full in dinars, then remove these words',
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

/** Why a filled row or sheet is not imported. None of these holds up the rest of the file. */
export const leftOutMessages = {
  title: 'A title, or headings again',
  section: 'Names the section of the rows below',
  total: 'A total',
  no_name: 'Has no name',
  no_price: 'Has no price',
  no_columns: 'Its columns are not matched',
  deleted: 'Deleted since the export. To add it again, empty its ID',
  hidden_row: 'A hidden row',
  hidden_sheet: 'A hidden sheet',
  no_table: 'A sheet with no table of products',
};
export type LeftOutReason = keyof typeof leftOutMessages;

export interface RowPlace {
  /** Only in a workbook with several filled sheets. */
  sheet?: string;
  /** As the spreadsheet numbers it, counting titles and empty rows. */
  row: number;
}

export interface ImportProblem extends RowPlace {
  /** Null when the problem is with the row as a whole. */
  column: SheetColumn | null;
  code: RowProblemCode | FieldErrorCode;
  /** What the cell holds. */
  value: string;
}

interface ReportedProduct extends RowPlace {
  name: string;
  /** Its stage, grade and branch, as its badge will read. */
  school?: string;
}

export interface ImportAddition extends ReportedProduct {
  section: string;
  price: number;
  /** A product of the menu that this may be a second copy of. */
  resembles?: { name: string; section: string };
}

export interface ImportUpdate extends ReportedProduct {
  changes: { column: SheetColumn; from: string; to: string }[];
}

/** A whole sheet has no `row`. */
export interface LeftOut extends Partial<RowPlace> {
  reason: LeftOutReason;
  text: string;
}

/** The tables of a file that have the same headings. Their columns are matched once. */
export interface TableLayout {
  sheets: string[];
  productRows: number;
  columns: { heading: string; samples: string[]; column: SheetColumn | null }[];
}

/** The answer to `POST /products/import`. The counts are whole; a long list gives only its start. */
export interface ImportReport {
  added: number;
  updated: number;
  unchanged: number;
  leftOutCount: number;
  problemCount: number;
  additions: ImportAddition[];
  updates: ImportUpdate[];
  leftOut: LeftOut[];
  problems: ImportProblem[];
  newSections: string[];
  /** Headings that name no column of ours, so that a misspelt one does not pass unseen. */
  ignoredHeadings: string[];

  layouts: TableLayout[];
  /** Columns that the rows need and the file lacks. Each is one of the problems too. */
  missingColumns: SheetColumn[];
  /** New products whose section no cell gives, so that the seller may choose it. */
  withoutSection: number;
  /** Changed products whose rows have an id and no export code, so that every cell applies. */
  withoutExportCode: number;
  /** Products that keep their Sold out and Hidden, being newer than an export of release 1.0. */
  stockKept: number;
  /** Prices that the choice `prices=rounded` rounds. Without it, each is a problem. */
  offStepPrices: number;
  /** Rows that are like a product of the menu: taken as that product, or as a new one. */
  similar: { same: number; new: number };
}

export function isSheetRefusal(code: string): code is SheetRefusal {
  return Object.keys(sheetRefusalMessages).includes(code);
}
