import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Database } from '../database/connect';
import type { ImportPlan } from './plan-import';
import type { SheetProduct } from './sheet-product';

const fields = [
  'sectionId',
  'name',
  'price',
  'description',
  'kind',
  'stage',
  'grade',
  'branch',
  'soldOut',
  'hidden',
] satisfies (keyof SheetProduct)[];

const productFields = sql.join(fields.map((field) => sql.id(field)));
const sheetFields = sql.join(fields.map((field) => sql.id('sheet', field)));

/** One JSON parameter, since a statement cannot have a parameter for each of 100,000 cells. */
function asTable(rows: { product: SheetProduct }[]): RawBuilder<unknown> {
  const json = JSON.stringify(rows.map((row) => row.product));
  return sql`json_populate_recordset(null::products, ${json})`;
}

export async function storePlan(
  trx: Database,
  plan: ImportPlan,
  shopId: string,
  now: Date,
): Promise<void> {
  if (plan.newSections.length > 0) {
    await trx.insertInto('sections').values(plan.newSections).execute();
  }
  await sql`
    update products set ("updatedAt", ${productFields}) = (${now}, ${sheetFields})
    from ${asTable(plan.updates)} as sheet
    where products.id = sheet.id
  `.execute(trx);
  await sql`
    insert into products (id, "shopId", "updatedAt", ${productFields})
    select sheet.id, ${shopId}, ${now}, ${sheetFields}
    from ${asTable(plan.additions)} as sheet
  `.execute(trx);
}
