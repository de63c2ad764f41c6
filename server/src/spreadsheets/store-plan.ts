import { sql } from 'kysely';

import type { Database } from '../database/connect';
import type { ImportWrites } from './prepare-import';
import { storedFields } from './sheet-product';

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

/** Each list is one JSON parameter, since a statement cannot have one for each of 100,000 cells. */
export async function storePlan(
  trx: Database,
  { newSections, additions, updates, importedRows }: ImportWrites,
  shopId: string,
  now: Date,
): Promise<void> {
  if (newSections.length > 0) await trx.insertInto('sections').values(newSections).execute();
  await sql`
    update products
    set "updatedAt" = ${now},
      (${fields}) = (select ${fields} from json_populate_record(products, change))
    from json_array_elements(${updates}) as change
    where products.id = (change ->> 'id')::uuid
  `.execute(trx);
  await sql`
    insert into products (id, "shopId", "updatedAt", ${fields})
    select id, ${shopId}, ${now}, ${fields}
    from json_populate_recordset(null::products, ${additions})
  `.execute(trx);
  await sql`
    insert into imported_rows
    select * from json_populate_recordset(null::imported_rows, ${importedRows})
    on conflict ("productId") do update set "exportCode" = excluded."exportCode"
  `.execute(trx);
}
