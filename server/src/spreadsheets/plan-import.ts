import { limits } from '@warraq/domain/limits';
import type { Section } from '@warraq/domain/menu';
import type { ImportProblem, LeftOut, SheetColumn } from '@warraq/domain/spreadsheet';
import { isImportable } from '@warraq/domain/spreadsheet-choices';
import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';
import { twinKey } from '@warraq/domain/twins';

import { matchRows } from './match-rows';
import type { MatchedRow } from './match-rows';
import { planRow, problemIn } from './plan-row';
import { planSections } from './plan-sections';
import type { MenuFile } from './read-menu-file';
import { changedFields } from './sheet-product';
import type { Menu, SheetProduct } from './sheet-product';
import { placeOf } from './table';
import type { MatchedTable } from './table';

export interface ImportPlan {
  rows: MatchedRow[];
  newSections: Section[];
  additions: { row: MatchedRow; product: SheetProduct }[];
  updates: { row: MatchedRow; before: SheetProduct; product: SheetProduct }[];
  unchanged: number;
  leftOut: LeftOut[];
  problems: ImportProblem[];
  missingColumns: SheetColumn[];
}

/** A missing column is one problem, on the headings, however many rows need it. */
function addMissingColumn(plan: ImportPlan, table: MatchedTable, column: SheetColumn): void {
  if (plan.missingColumns.includes(column)) return;
  plan.missingColumns.push(column);
  plan.problems.push({
    ...placeOf(table.sheet, table.header),
    column,
    code: 'required',
    value: '',
  });
}

function addProblem(plan: ImportPlan, { table }: MatchedRow, problem: ImportProblem): void {
  const { code, column } = problem;
  const isNeeded = code === 'required' || code === 'stage_required';
  if (isNeeded && column && !table.columns.includes(column)) {
    addMissingColumn(plan, table, column);
  } else {
    plan.problems.push(problem);
  }
}

/** A table with unknown columns is only left out, unless the file has nothing else. */
function requireOneTable(plan: ImportPlan, tables: MatchedTable[]): void {
  const [first] = tables;
  if (!first || tables.some((table) => isImportable(table.columns))) return;
  for (const column of ['name', 'price'] as const) {
    if (!first.columns.includes(column)) addMissingColumn(plan, first, column);
  }
}

/** The same for two rows that would add one product twice. */
function identityOf(product: SheetProduct): string {
  return `${product.sectionId}\n${twinKey(product)}`;
}

function repetitionIn(row: MatchedRow): ImportProblem {
  if (row.id !== row.matches[0]?.id) return problemIn(row, 'name', 'repeated_product');
  return problemIn(row, row.table.columns.includes('id') ? 'id' : 'exportCode', 'repeated_id');
}

/** What importing the file would do to the menu. A preview shows it, and applying stores it. */
export function planImport(file: MenuFile, menu: Menu, choices: ImportChoices): ImportPlan {
  const deletedIds = new Set(menu.deletedIds);
  const liveRows = file.rows.filter((row) => !deletedIds.has(row.id));
  const deleted = file.rows
    .filter((row) => deletedIds.has(row.id))
    .map((row): LeftOut => ({ ...row.place, reason: 'deleted', text: row.fields.name ?? '' }));
  const sections = planSections(liveRows, menu);
  const plan: ImportPlan = {
    rows: matchRows(liveRows, menu, sections, choices.similar),
    newSections: sections.added,
    additions: [],
    updates: [],
    unchanged: 0,
    leftOut: [...deleted, ...file.leftOut],
    problems: [...file.problems],
    missingColumns: [],
  };
  requireOneTable(plan, file.tables);

  const seen = new Set<string>();
  for (const row of plan.rows) {
    const product = planRow(row, sections);
    if ('code' in product) {
      addProblem(plan, row, product);
      continue;
    }
    const [before] = row.matches;
    const identity = before?.id ?? identityOf(product);
    if (seen.has(identity)) plan.problems.push(repetitionIn(row));
    else if (!before) plan.additions.push({ row, product });
    else if (changedFields(before, product).length === 0) plan.unchanged += 1;
    else plan.updates.push({ row, before, product });
    seen.add(identity);
  }

  const oneTooMany = plan.additions[limits.productsPerShop - menu.products.length];
  if (oneTooMany) plan.problems.push(problemIn(oneTooMany.row, 'name', 'too_many_products'));
  return plan;
}
