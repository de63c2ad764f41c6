import { parseAmount } from '@warraq/domain/amount';
import { check } from '@warraq/domain/check';
import { recordOf, textField } from '@warraq/domain/fields';
import { productChangesSchema } from '@warraq/domain/menu-changes';
import type { ProductChanges } from '@warraq/domain/menu-changes';
import type { ImportProblem, RowProblemCode, SheetColumn } from '@warraq/domain/spreadsheet';

import type { Header } from './header';
import { textOf } from './table';
import type { Cell, TableRow } from './table';
import { answerNamed, branchNamed, gradeNamed, kindNamed, stageNamed } from './words';

/** What a row says about its product. A column that the file lacks is absent here too. */
export interface MenuRow {
  number: number;
  /** Whatever the cell holds: it counts only if this shop has a product with that id. */
  id: string;
  section?: string;
  fields: ProductChanges;
}

type Reading = { value: unknown } | { problem: RowProblemCode };

const sectionSchema = recordOf({ section: textField('name').optional() });

function known(value: unknown, problem: RowProblemCode): Reading {
  return value === undefined ? { problem } : { value };
}

/** Turns words into the API's values. The product's own rules judge them afterwards. */
function readCell(column: SheetColumn, cell: Cell): Reading {
  if (cell instanceof Date) return { problem: 'date_cell' };
  const text = textOf(cell);
  switch (column) {
    case 'type':
      return text === '' ? { value: undefined } : known(kindNamed(text), 'type_unknown');
    case 'stage':
      return known(stageNamed(text), 'stage_unknown');
    case 'grade':
      return known(parseAmount(text) ?? gradeNamed(text), 'grade_unknown');
    case 'branch':
      return known(branchNamed(text), 'branch_unknown');
    case 'soldOut':
    case 'hidden':
      return known(answerNamed(text), 'yes_or_no');
    default:
      return { value: text };
  }
}

/** The row's clean values, or every problem that it has. */
export function readRow(
  { number, cells, fault }: TableRow,
  header: Header,
): MenuRow | ImportProblem[] {
  if (fault) return [{ row: number, column: null, code: fault, value: '' }];

  const columns = header.columns.filter((column) => column !== undefined);
  const cellIn = (column: SheetColumn): Cell => cells[header.columns.indexOf(column)] ?? '';
  const values: Partial<Record<SheetColumn, unknown>> = {};
  const codes: Partial<Record<SheetColumn, ImportProblem['code']>> = {};
  for (const column of columns) {
    const reading = readCell(column, cellIn(column));
    if ('problem' in reading) codes[column] = reading.problem;
    else values[column] = reading.value;
  }

  const product = check(
    productChangesSchema,
    values.type ? { ...values, kind: values.type } : values,
  );
  const section = check(sectionSchema, values);
  if (product.ok && section.ok && Object.keys(codes).length === 0) {
    const id = textOf(cellIn('id')).toLowerCase();
    return { number, id, ...section.value, fields: product.value };
  }

  if (!product.ok) Object.assign(codes, product.fields);
  if (!section.ok) Object.assign(codes, section.fields);
  return columns.flatMap((column) => {
    const code = codes[column];
    return code ? { row: number, column, code, value: textOf(cellIn(column)) } : [];
  });
}
