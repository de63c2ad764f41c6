import { check } from '@warraq/domain/check';
import { textField } from '@warraq/domain/fields';
import { limits } from '@warraq/domain/limits';
import { productChangesSchema } from '@warraq/domain/menu-changes';
import type { ProductChanges } from '@warraq/domain/menu-changes';
import { roundPrice } from '@warraq/domain/round-price';
import { needsStage } from '@warraq/domain/school';
import type { SchoolStage } from '@warraq/domain/school';
import type { ImportProblem, RowPlace, SheetColumn } from '@warraq/domain/spreadsheet';
import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';

import { convertedColumnsIn } from './converted-text';
import { exportCodeIn, productIdIn, wasExported } from './export-code';
import type { ProductRow } from './pick-product-rows';
import { readSchool } from './read-school';
import { cellIn, figureIn, isDitto, placeOf, textOf } from './table';
import type { Cell, MatchedTable, TextColumn } from './table';
import { answerNamed, kindNamed, meansNone, subjectNamed } from './words';

/** What a row says about its product. A column that the file lacks is absent here too. */
export interface MenuRow {
  place: RowPlace;
  table: MatchedTable;
  /** Whatever the cell holds: it counts only if this shop has, or had, a product with that id. */
  id: string;
  exportCode: string;
  /** From the row's own cell. */
  section?: string;
  /** The words of the nearest heading row above. */
  heading?: string;
  /** The section of a row that names none itself. It moves no product. */
  defaultSection?: string;
  fields: ProductChanges;
  /** Where a spreadsheet may have turned text into a number or a date. */
  convertedColumns: TextColumn[];
}

type Texts = Partial<Record<SheetColumn, string>>;
type Codes = Partial<Record<SheetColumn, ImportProblem['code']>>;

const sectionField = textField('name').optional();

/** The price that rounding would make of a cell, unless the cell is a price already or far from one. */
export function roundedPriceIn(cell: Cell): number | undefined {
  const figure = figureIn(cell) ?? 0;
  const distance = Math.abs(roundPrice(figure) - figure);
  return distance > 0 && distance <= limits.price.step / 2 ? roundPrice(figure) : undefined;
}

/** Turns words into the API's values. The product's own rules judge them afterwards. */
function readWords(texts: Texts): { values: Record<string, unknown>; codes: Codes } {
  const school = readSchool(texts);
  const codes: Codes = school.codes;
  const values: Record<string, unknown> = school.details;

  for (const column of ['name', 'price', 'author', 'description'] as const) {
    if (column in texts) values[column] = texts[column];
  }
  for (const column of ['soldOut', 'hidden'] as const) {
    if (texts[column] === undefined) continue;
    values[column] = answerNamed(texts[column]);
    if (values[column] === undefined) codes[column] = 'yes_or_no';
  }
  if (texts.type) {
    values.kind = kindNamed(texts.type);
    if (!values.kind) codes.type = 'type_unknown';
  }
  if (texts.subject !== undefined) {
    const subject = meansNone(texts.subject) ? null : subjectNamed(texts.subject);
    if (subject !== undefined) values.subject = subject;
  }
  return { values, codes };
}

/** The stage that the seller chose for the file goes to each row that needs one and names none. */
function withStage(fields: ProductChanges, chosen?: SchoolStage): ProductChanges {
  const { kind = 'other', stage = 'none', grade } = fields;
  const lacksStage = stage === 'none' && (needsStage(kind) || Boolean(grade));
  return chosen && lacksStage ? { ...fields, stage: chosen } : fields;
}

/** The row's clean values, or every problem that it has. */
export function readRow(
  table: MatchedTable,
  row: ProductRow,
  { prices, stage }: ImportChoices,
): MenuRow | ImportProblem[] {
  const place = placeOf(table.sheet, row);
  const columns = table.columns.filter((column) => column !== null);
  const exportCode = exportCodeIn(table, row);
  const texts: Texts = {};
  for (const column of columns) texts[column] = textOf(cellIn(table, row, column));

  const { values, codes } = readWords(texts);
  const rounded = prices === 'rounded' && roundedPriceIn(cellIn(table, row, 'price'));
  const product = check(productChangesSchema, rounded ? { ...values, price: rounded } : values);
  const section = check(sectionField, texts.section === '' ? undefined : texts.section);
  if (!section.ok) codes.section = section.fields.body;
  for (const column of columns) {
    const cell = cellIn(table, row, column);
    if (cell instanceof Date) codes[column] = 'date_cell';
    if (isDitto(cell) && !wasExported(textOf(cell), exportCode)) codes[column] = 'ditto_mark';
  }

  if (product.ok && section.ok && Object.keys(codes).length === 0) {
    return {
      place,
      table,
      id: productIdIn(table, row),
      exportCode,
      section: section.value,
      heading: row.heading,
      fields: withStage(product.value, stage),
      convertedColumns: convertedColumnsIn(table, row),
    };
  }
  return columns.flatMap((column) => {
    const code = codes[column] ?? (product.ok ? undefined : product.fields[column]);
    return code ? { ...place, column, code, value: texts[column] ?? '' } : [];
  });
}
