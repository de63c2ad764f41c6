import { randomUUID } from 'node:crypto';

import { schoolErrors } from '@warraq/domain/menu-changes';
import { fitSchoolDetails } from '@warraq/domain/school';
import { sheetColumns } from '@warraq/domain/spreadsheet';
import type { ImportProblem, SheetColumn } from '@warraq/domain/spreadsheet';

import type { MatchedRow } from './match-rows';
import type { SheetProduct } from './sheet-product';

const NEW_PRODUCT = {
  kind: 'other',
  stage: 'none',
  grade: null,
  branch: null,
  description: null,
  soldOut: false,
  hidden: false,
} as const;

export function problemIn(
  row: MatchedRow,
  column: SheetColumn,
  code: ImportProblem['code'],
): ImportProblem {
  const texts: Partial<Record<SheetColumn, string>> = {
    name: row.fields.name,
    section: row.section,
  };
  return { row: row.number, column, code, value: texts[column] ?? '' };
}

/** The id of the one section that has the row's section name. */
function onlySection(row: MatchedRow): string | ImportProblem {
  const [section, namesake] = row.sections;
  if (row.section === undefined) return problemIn(row, 'section', 'required');
  if (namesake) return problemIn(row, 'section', 'several_sections');
  // A missing section is planned before its rows, unless the shop has no room for it.
  return section?.id ?? problemIn(row, 'section', 'too_many_sections');
}

function added(row: MatchedRow): SheetProduct | ImportProblem {
  const { name, price } = row.fields;
  if (name === undefined) return problemIn(row, 'name', 'required');
  if (price === undefined) return problemIn(row, 'price', 'required');
  const sectionId = onlySection(row);
  if (typeof sectionId !== 'string') return sectionId;
  return { ...NEW_PRODUCT, ...row.fields, id: randomUUID(), sectionId, name, price };
}

function changed(product: SheetProduct, row: MatchedRow): SheetProduct | ImportProblem {
  const stays =
    row.section === undefined || row.sections.some(({ id }) => id === product.sectionId);
  const sectionId = stays ? product.sectionId : onlySection(row);
  if (typeof sectionId !== 'string') return sectionId;

  const merged = { ...product, ...row.fields };
  // A row found by its name may spell that name loosely, so only a row with the id renames.
  const name = row.id === product.id ? merged.name : product.name;
  // What no longer fits is cleared, unless the row itself says it: that is a problem to report.
  return { ...merged, ...fitSchoolDetails(merged.kind, merged), ...row.fields, name, sectionId };
}

/** The product as the row would leave it. */
export function planRow(row: MatchedRow): SheetProduct | ImportProblem {
  const [match, otherMatch] = row.matches;
  if (otherMatch) return problemIn(row, 'name', 'several_matches');

  const product = match ? changed(match, row) : added(row);
  if ('code' in product) return product;

  const errors = schoolErrors(product.kind, product);
  for (const column of sheetColumns) {
    const code = errors[column];
    if (code) return problemIn(row, column, code);
  }
  return product;
}
