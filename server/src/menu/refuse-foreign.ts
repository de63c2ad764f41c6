import { sql } from 'kysely';

import type { Database } from '../database/connect';
import type { MenuTable } from '../database/tables/menu';
import { notFound } from '../http/errors';

/** Ids that are gone pass, since another phone may have deleted them. Another shop's ids do not. */
export async function refuseForeign(
  db: Database,
  table: MenuTable,
  shopId: string,
  ids: string[],
): Promise<void> {
  const foreign = await db
    .selectFrom(table)
    .select('id')
    .where('id', '=', sql<string>`any(${ids})`)
    .where('shopId', '!=', shopId)
    .limit(1)
    .executeTakeFirst();
  if (foreign) throw notFound('record');
}
