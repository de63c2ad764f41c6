import { open } from 'node:fs/promises';

import type { Section } from '@warraq/domain/menu';
import { sql } from 'kysely';

import type { Database } from '../database/connect';
import { storedFields } from './sheet-product';

export interface WrittenPlan {
  /** Of the menu that the plan was made for. */
  outline: string | undefined;
  newSections: Section[];
  /** The file to which `prepareImport` wrote the products. */
  path: string;
}

const fields = sql.join(storedFields.map((field) => sql.id(field)));

/**
 * Changes with whatever decides which product a row means, or whether it fits. A new price, photo
 * or Sold out leaves a plan good, since it writes only the fields that it changes.
 */
export async function menuOutline(db: Database, shopId: string): Promise<string | undefined> {
  const { rows } = await sql<{ outline: string }>`
    select md5(string_agg(line, '' order by line collate "C")) as outline
    from (
      select row(id, "sectionId", name, kind, stage, grade, branch, subject, author)::text as line
      from products where "shopId" = ${shopId}
      union all
      select row(id, "nameAr", "nameEn")::text from sections where "shopId" = ${shopId}
    ) as lines
  `.execute(db);
  return rows[0]?.outline;
}

/** A phone's edit then waits its turn. The rows are counted so that none is sent to the server. */
export async function lockProducts(trx: Database, shopId: string): Promise<void> {
  await sql`
    select count(*) from (select from products where "shopId" = ${shopId} for no key update) as locked
  `.execute(trx);
}

async function storePage(trx: Database, page: string, shopId: string, now: Date): Promise<void> {
  await sql`
    with page as (
      select * from json_to_record(${page}) as (additions json, updates json, "importedRows" json)
    ), added as (
      insert into products (id, "shopId", "updatedAt", ${fields})
      select id, ${shopId}, ${now}, ${fields}
      from page, json_populate_recordset(null::products, additions)
    ), updated as (
      update products
      set "updatedAt" = ${now},
        (${fields}) = (select ${fields} from json_populate_record(products, change))
      from page, json_array_elements(updates) as change
      where products.id = (change ->> 'id')::uuid
    )
    insert into imported_rows
    select imported.*
    from page, json_populate_recordset(null::imported_rows, "importedRows") as imported
    on conflict ("productId") do update set "exportCode" = excluded."exportCode"
  `.execute(trx);
}

export async function storePlan(
  trx: Database,
  { newSections, path }: WrittenPlan,
  shopId: string,
  now: Date,
): Promise<void> {
  if (newSections.length > 0) await trx.insertInto('sections').values(newSections).execute();
  const file = await open(path);
  try {
    for await (const page of file.readLines()) await storePage(trx, page, shopId, now);
  } finally {
    await file.close();
  }
}
