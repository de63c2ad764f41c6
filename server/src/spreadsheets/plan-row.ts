import { randomUUID } from 'node:crypto';

import { PRODUCT_DEFAULTS } from '@warraq/domain/menu';
import { schoolErrors } from '@warraq/domain/menu-changes';
import type { ProductChanges } from '@warraq/domain/menu-changes';
import { fitSchoolDetails, needsStage } from '@warraq/domain/school';
import type { ProductKind } from '@warraq/domain/school';
import { sheetColumns } from '@warraq/domain/spreadsheet';
import type { ImportProblem, SheetColumn } from '@warraq/domain/spreadsheet';
import { foldDetail, tellingFields } from '@warraq/domain/twins';

import type { MatchedRow } from './match-rows';
import type { SectionPlan } from './plan-sections';
import type { SheetProduct } from './sheet-product';

export function problemIn(
  row: MatchedRow,
  column: SheetColumn,
  code: ImportProblem['code'],
): ImportProblem {
  const value = column === 'section' ? (row.section ?? row.defaultSection) : row.fields.name;
  return { ...row.place, column, code, value: value ?? '' };
}

/** A row that gives a stage or a grade and no type means a book. */
function kindOf(
  { kind, stage = 'none', grade }: ProductChanges,
  current: ProductKind,
): ProductKind {
  const isForSchool = stage !== 'none' || Boolean(grade);
  return kind ?? (isForSchool && current === 'other' ? 'book' : current);
}

/** The id of the one section that has the name, which is planned if the menu lacks it. */
function sectionFor(row: MatchedRow, sections: SectionPlan): string | ImportProblem {
  const name = row.section ?? row.defaultSection;
  if (name === undefined) return problemIn(row, 'section', 'required');
  const [section = sections.add(name), namesake] = sections.named(name);
  if (namesake) return problemIn(row, 'section', 'several_sections');
  return section?.id ?? problemIn(row, 'section', 'too_many_sections');
}

function added(row: MatchedRow, sections: SectionPlan): SheetProduct | ImportProblem {
  const { name, price } = row.fields;
  if (name === undefined) return problemIn(row, 'name', 'required');
  if (price === undefined) return problemIn(row, 'price', 'required');
  const sectionId = sectionFor(row, sections);
  if (typeof sectionId !== 'string') return sectionId;
  const kind = kindOf(row.fields, 'other');
  return { ...PRODUCT_DEFAULTS, ...row.fields, id: randomUUID(), sectionId, name, price, kind };
}

/** A row that is only similar to its product may lack a grade that was added in the app. */
function withoutEmptyDetails(fields: ProductChanges): ProductChanges {
  const empty = new Set<string>(tellingFields.filter((name) => !foldDetail(fields[name])));
  return Object.fromEntries(Object.entries(fields).filter(([name]) => !empty.has(name)));
}

/** A number or a date in place of a product's text may be the spreadsheet's doing, not the seller's. */
function conversionProblem(product: SheetProduct, row: MatchedRow): ImportProblem | undefined {
  for (const column of row.convertedColumns) {
    const value = column === 'section' ? row.section : row.fields[column];
    const replacesText =
      column === 'section'
        ? row.sectionIds?.length === 0
        : product[column] !== null && product[column] !== value;
    if (value && replacesText) return { ...row.place, column, code: 'converted_text', value };
  }
  return undefined;
}

function changed(
  product: SheetProduct,
  row: MatchedRow,
  sections: SectionPlan,
): SheetProduct | ImportProblem {
  const stays = row.section === undefined || row.sectionIds?.includes(product.sectionId);
  const sectionId = stays ? product.sectionId : sectionFor(row, sections);
  if (typeof sectionId !== 'string') return sectionId;

  const fields = row.similar ? withoutEmptyDetails(row.fields) : row.fields;
  const merged = { ...product, ...fields, kind: kindOf(fields, product.kind) };
  // A row found by its name and author may spell them loosely, so only a row with the id renames.
  const { name, author } =
    row.id === product.id
      ? merged
      : { name: product.name, author: product.author ?? merged.author };
  // What no longer fits is cleared, unless the row itself says it: that is a problem to report.
  return {
    ...merged,
    ...fitSchoolDetails(merged.kind, merged),
    ...fields,
    name,
    author,
    sectionId,
  };
}

/** The product as the row would leave it. */
export function planRow(row: MatchedRow, sections: SectionPlan): SheetProduct | ImportProblem {
  const [match, otherMatch] = row.matches;
  if (otherMatch) return problemIn(row, 'name', 'several_matches');

  const conversion = match?.id === row.id && conversionProblem(match, row);
  if (conversion) return conversion;

  const planned = match ? changed(match, row, sections) : added(row, sections);
  if ('code' in planned) return planned;

  // A subject beside a novel or a pen only describes it, and is no reason to refuse the row.
  const product = needsStage(planned.kind) ? planned : { ...planned, subject: null };
  const errors = schoolErrors(product.kind, product);
  for (const column of sheetColumns) {
    const code = errors[column];
    if (code) return problemIn(row, column, code);
  }
  return product;
}
