import { sql } from 'kysely';

import type { Database } from '../database/connect';
import type { MenuTables } from '../database/tables/menu';

/**
 * Changes with any write to the shop's rows in these tables, from whichever server. The latest
 * transaction id would not do, since an earlier transaction can commit last.
 */
export async function menuVersion(
  db: Database,
  shopId: string,
  tables: (keyof MenuTables)[],
): Promise<string> {
  // Hashed, so that one id rising and another falling cannot cancel out.
  const sums = tables.map(
    (table) => sql`(
      select coalesce(sum(hashint8extended("changedIn", 0)), 0)
      from ${sql.table(table)} where "shopId" = ${shopId}
    )`,
  );
  const { version } = await db
    .selectNoFrom(sql<string>`md5(concat_ws(' ', ${sql.join(sums)}))`.as('version'))
    .executeTakeFirstOrThrow();
  return `${shopId}-${version}`;
}
