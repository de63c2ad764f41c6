import { randomUUID } from 'node:crypto';

import { read, utils, write } from '@e965/xlsx';
import type { BookType } from '@e965/xlsx';
import { PRODUCT_DEFAULTS } from '@warraq/domain/menu';
import type { Section } from '@warraq/domain/menu';
import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';
import { planImport } from '@warraq/server/spreadsheets/plan-import';
import { readMenuFile } from '@warraq/server/spreadsheets/read-menu-file';
import { reportImport } from '@warraq/server/spreadsheets/report-import';
import type { Menu, SheetProduct } from '@warraq/server/spreadsheets/sheet-product';

type File = string | Uint8Array;

const shopId = randomUUID();

export function aSection(nameAr: string, nameEn: string | null = null): Section {
  return { id: randomUUID(), shopId, nameAr, nameEn, sortOrder: 0 };
}

export const pens = aSection('الأقلام', 'Pens');
export const offers = aSection('Offers');

export function aProduct(details: Partial<SheetProduct> = {}): SheetProduct {
  return {
    id: randomUUID(),
    sectionId: pens.id,
    name: 'Pen',
    price: 500,
    kind: 'stationery',
    ...PRODUCT_DEFAULTS,
    ...details,
  };
}

export const physics = (grade: number | null) =>
  aProduct({ name: 'Physics', kind: 'book', stage: 'preparatory', grade, branch: 'scientific' });

export function menuOf(products: SheetProduct[], sections = [pens, offers]): Menu {
  return { shopId, sections, products, deletedIds: [], formerNames: [] };
}

interface SheetContent {
  rows: unknown[][];
  name?: string;
  merges?: string[];
  hidden?: boolean;
  /** Numbered from 1. */
  hiddenRows?: number[];
}

export function aWorkbook(sheets: SheetContent[], bookType: BookType = 'xlsx'): Buffer {
  const workbook = utils.book_new();
  for (const [at, { rows, name, merges = [], hidden, hiddenRows = [] }] of sheets.entries()) {
    const sheet = { ...utils.aoa_to_sheet(rows), '!merges': merges.map(utils.decode_range) };
    sheet['!rows'] = [];
    for (const number of hiddenRows) sheet['!rows'][number - 1] = { hidden: true };
    utils.book_append_sheet(workbook, sheet, name);
    if (hidden) utils.book_set_sheet_visibility(workbook, at, 1);
  }
  return write(workbook, { type: 'buffer', bookType });
}

/** The cells of a workbook's first sheet. */
export function rowsIn(workbook: Buffer): unknown[][] {
  return utils.sheet_to_json(Object.values(read(workbook).Sheets)[0], { header: 1 });
}

export const asCsv = (workbook: Buffer) =>
  rowsIn(workbook)
    .map((row) => row.join(','))
    .join('\n');

/** An export with new cells, by heading, in the row of the product with this name. */
export function edited(workbook: Buffer, name: string, cells: Record<string, unknown>) {
  const [headings, ...rows] = rowsIn(workbook);
  const edit = (row: unknown[]) => headings.map((heading, at) => cells[heading] ?? row[at]);
  return aWorkbook([
    { rows: [headings, ...rows.map((row) => (row[0] === name ? edit(row) : row))] },
  ]);
}

export function withoutColumns(workbook: Buffer, headings: unknown[]) {
  const rows = rowsIn(workbook);
  const isKept = (_cell: unknown, at: number) => !headings.includes(rows[0][at]);
  return aWorkbook([{ rows: rows.map((row) => Array.from(row).filter(isKept)) }]);
}

export const asRelease1Export = (workbook: Buffer) =>
  withoutColumns(workbook, ['Subject', 'Teacher or author', 'Export code']);

export const refusalOf = (file: File, choices: ImportChoices = {}) =>
  readMenuFile(Buffer.from(file), choices);

export async function contentsOf(file: File, choices: ImportChoices = {}) {
  const contents = await readMenuFile(Buffer.from(file), choices);
  if (typeof contents === 'string') throw new Error(contents);
  return contents;
}

export async function plan(file: File, menu = menuOf([]), choices: ImportChoices = {}) {
  return planImport(await contentsOf(file, choices), menu, choices);
}

export async function preview(file: File, menu = menuOf([]), choices: ImportChoices = {}) {
  const contents = await contentsOf(file, choices);
  return reportImport(contents, planImport(contents, menu, choices), menu, 'en');
}

/** What a file with no problems adds to an empty menu, each as "name, section, price". */
export async function addedBy(file: File, choices: ImportChoices = {}) {
  const { additions, problems } = await preview(file, menuOf([], []), choices);
  if (problems.length > 0) throw new Error(JSON.stringify(problems));
  return additions.map(({ name, section, price }) => `${name}, ${section}, ${price}`);
}

export async function updatedBy(file: File, menu: Menu, choices: ImportChoices = {}) {
  return (await plan(file, menu, choices)).updates.map((update) => update.product);
}

export async function problemsOf(file: File, menu = menuOf([])) {
  return (await preview(file, menu)).problems.map(({ row, column, code }) => [row, column, code]);
}
