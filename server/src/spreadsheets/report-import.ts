import type { Language } from '@warraq/domain/language';
import { limits } from '@warraq/domain/limits';
import { sectionName } from '@warraq/domain/menu';
import { sheetColumns } from '@warraq/domain/spreadsheet';
import type { ImportReport, ImportUpdate, SheetColumn } from '@warraq/domain/spreadsheet';
import { cleanText } from '@warraq/domain/text';

import type { ImportPlan } from './plan-import';
import { cellsOf } from './sheet-product';
import type { Menu, SheetProduct } from './sheet-product';

/** More than anyone reads on a phone, and still small on a weak network. */
const LISTED_ROWS = 500;

type Cells = Record<SheetColumn, string>;

function excerpt(text: string): string {
  return text.length > limits.nameLength ? `${cleanText(text.slice(0, limits.nameLength))}…` : text;
}

function changesBetween(before: Cells, after: Cells): ImportUpdate['changes'] {
  return sheetColumns
    .filter((column) => before[column] !== after[column])
    .map((column) => ({ column, from: excerpt(before[column]), to: excerpt(after[column]) }));
}

export function reportImport(plan: ImportPlan, menu: Menu, language: Language): ImportReport {
  const sections = [...menu.sections, ...plan.newSections];
  const names = new Map(sections.map((section) => [section.id, sectionName(section, language)]));
  const cells = (product: SheetProduct): Cells =>
    cellsOf(product, names.get(product.sectionId) ?? '', language);

  return {
    added: plan.additions.length,
    updated: plan.updates.length,
    unchanged: plan.unchanged,
    problemCount: plan.problems.length,
    problems: plan.problems
      .slice(0, LISTED_ROWS)
      .map((problem) => ({ ...problem, value: excerpt(problem.value) })),
    additions: plan.additions.slice(0, LISTED_ROWS).map(({ row, product }) => ({
      row,
      name: product.name,
      section: cells(product).section,
      price: product.price,
    })),
    updates: plan.updates.slice(0, LISTED_ROWS).map(({ row, before, product }) => ({
      row,
      name: product.name,
      changes: changesBetween(cells(before), cells(product)),
    })),
    newSections: plan.newSections.map((section) => section.nameAr),
    ignoredHeadings: plan.ignoredHeadings.slice(0, LISTED_ROWS).map(excerpt),
  };
}
