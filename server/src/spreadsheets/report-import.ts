import type { Language } from '@warraq/domain/language';
import { limits } from '@warraq/domain/limits';
import { sectionName } from '@warraq/domain/menu';
import { schoolLabel } from '@warraq/domain/school-words';
import { sheetColumns } from '@warraq/domain/spreadsheet';
import type { ImportReport, ImportUpdate, RowPlace, TableLayout } from '@warraq/domain/spreadsheet';
import { cleanText } from '@warraq/domain/text';

import type { ImportPlan } from './plan-import';
import type { MenuFile } from './read-menu-file';
import { cellsOf } from './sheet-product';
import type { Menu, ProductCells, SheetProduct } from './sheet-product';

/** More than anyone reads on a phone, and still small on a weak network. */
const LISTED = { rows: 500, layouts: 20, columns: 50 };

function excerpt(text: string): string {
  return text.length > limits.nameLength ? `${cleanText(text.slice(0, limits.nameLength))}…` : text;
}

function changesBetween(before: ProductCells, after: ProductCells): ImportUpdate['changes'] {
  return sheetColumns
    .filter((column) => column !== 'exportCode')
    .filter((column) => before[column] !== after[column])
    .map((column) => ({ column, from: excerpt(before[column]), to: excerpt(after[column]) }));
}

function shortened({ sheets, productRows, columns }: TableLayout): TableLayout {
  return {
    sheets: sheets.slice(0, LISTED.layouts).map(excerpt),
    productRows,
    columns: columns.slice(0, LISTED.columns).map(({ heading, samples, column }) => ({
      heading: excerpt(heading),
      samples: samples.map(excerpt),
      column,
    })),
  };
}

/** The start of a list, in the file's order. A sheet is named only if the file has several. */
function listed<Entry extends Partial<RowPlace>>(entries: Entry[], { sheets }: MenuFile): Entry[] {
  const order = new Map(sheets.map((sheet, at) => [sheet.name, at]));
  const sheetAt = ({ sheet }: Entry): number => order.get(sheet) ?? 0;
  return entries
    .toSorted((one, other) => sheetAt(one) - sheetAt(other) || (one.row ?? 0) - (other.row ?? 0))
    .slice(0, LISTED.rows)
    .map((entry) => (sheets.length > 1 ? entry : { ...entry, sheet: undefined }));
}

export function reportImport(
  file: MenuFile,
  plan: ImportPlan,
  menu: Menu,
  language: Language,
): ImportReport {
  const sections = [...menu.sections, ...plan.newSections];
  const names = new Map(sections.map((section) => [section.id, sectionName(section, language)]));
  const sectionOf = (product: SheetProduct): string => names.get(product.sectionId) ?? '';
  const cells = (product: SheetProduct): ProductCells =>
    cellsOf(product, sectionOf(product), language);

  const additions = plan.additions.map(({ row: { place, similar }, product }) => ({
    ...place,
    name: product.name,
    school: schoolLabel(product, language) ?? undefined,
    section: sectionOf(product),
    price: product.price,
    resembles: similar && { name: similar.name, section: sectionOf(similar) },
  }));
  const lookalikes = additions.filter(({ resembles }) => resembles);
  const plainlyNew = additions.filter(({ resembles }) => !resembles);
  const updates = plan.updates.slice(0, LISTED.rows).map(({ row, before, product }) => ({
    ...row.place,
    name: product.name,
    school: schoolLabel(product, language) ?? undefined,
    changes: changesBetween(cells(before), cells(product)),
  }));
  const layouts = file.layouts.slice(0, LISTED.layouts).map(shortened);
  const ignoredHeadings = layouts
    .flatMap((layout) => layout.columns)
    .flatMap(({ heading, column }) => (heading && !column ? heading : []));

  return {
    added: plan.additions.length,
    updated: plan.updates.length,
    unchanged: plan.unchanged,
    leftOutCount: plan.leftOut.length,
    problemCount: plan.problems.length,
    // Lookalikes come first, so that a long list cannot hide one.
    additions: [...listed(lookalikes, file), ...listed(plainlyNew, file)].slice(0, LISTED.rows),
    updates: listed(updates, file),
    leftOut: listed(plan.leftOut, file).map((entry) => ({ ...entry, text: excerpt(entry.text) })),
    problems: listed(plan.problems, file).map((entry) => ({
      ...entry,
      value: excerpt(entry.value),
    })),
    newSections: plan.newSections.map((section) => section.nameAr),
    ignoredHeadings: [...new Set(ignoredHeadings)],
    layouts,
    missingColumns: plan.missingColumns,
    withoutSection: plan.rows.filter((row) => row.matches.length === 0 && !row.section).length,
    withoutExportCode: plan.updates.filter(({ row }) => row.lacksCode).length,
    stockKept: plan.rows.filter((row) => row.keepsStock).length,
    offStepPrices: file.offStepPrices,
    similar: {
      same: plan.rows.filter((row) => row.similar && row.matches.length > 0).length,
      new: lookalikes.length,
    },
  };
}
