import { isDeepStrictEqual } from 'node:util';

import { limits } from '@warraq/domain/limits';
import type { Section } from '@warraq/domain/menu';
import type { ImportProblem } from '@warraq/domain/spreadsheet';

import { matchRows } from './match-rows';
import type { MatchedRow } from './match-rows';
import { planRow, problemIn } from './plan-row';
import { planSections } from './plan-sections';
import type { MenuSheet } from './read-menu-sheet';
import type { Menu, SheetProduct } from './sheet-product';

export interface ImportPlan {
  newSections: Section[];
  additions: { row: number; product: SheetProduct }[];
  updates: { row: number; before: SheetProduct; product: SheetProduct }[];
  unchanged: number;
  problems: ImportProblem[];
  ignoredHeadings: string[];
}

function repetitionIn(row: MatchedRow): ImportProblem {
  return row.id === row.identity
    ? problemIn(row, 'id', 'repeated_id')
    : problemIn(row, 'name', 'repeated_product');
}

/** What importing the sheet would do to the menu. A preview shows it, and applying stores it. */
export function planImport(sheet: MenuSheet, menu: Menu): ImportPlan {
  const plan: ImportPlan = {
    newSections: planSections(sheet.rows, menu),
    additions: [],
    updates: [],
    unchanged: 0,
    problems: [...sheet.problems],
    ignoredHeadings: sheet.ignoredHeadings,
  };
  const sections = [...menu.sections, ...plan.newSections];
  const seen = new Set<string>();

  for (const row of matchRows(sheet, { ...menu, sections })) {
    const [before] = row.matches;
    const product = planRow(row);
    if ('code' in product) plan.problems.push(product);
    else if (seen.has(row.identity)) plan.problems.push(repetitionIn(row));
    else if (!before) plan.additions.push({ row: row.number, product });
    else if (isDeepStrictEqual(before, product)) plan.unchanged += 1;
    else plan.updates.push({ row: row.number, before, product });
    seen.add(row.identity);
  }

  const oneTooMany = plan.additions[limits.productsPerShop - menu.products.length];
  if (oneTooMany) {
    const { row, product } = oneTooMany;
    plan.problems.push({ row, column: 'name', code: 'too_many_products', value: product.name });
  }
  plan.problems.sort((first, second) => first.row - second.row);
  return plan;
}
