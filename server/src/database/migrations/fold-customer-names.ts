import { foldText } from '@warraq/domain/text';
import { sql } from 'kysely';
import type { Kysely } from 'kysely';

/** Brings a table's "foldedName" up to today's folding, so that search finds what is stored. */
export async function foldCustomerNames(db: Kysely<unknown>, table: string): Promise<void> {
  const { rows } = await sql<{ customerName: string }>`
    select distinct "customerName" from ${sql.table(table)}
  `.execute(db);
  const names = rows.map(({ customerName }) => customerName);
  await sql`
    update ${sql.table(table)} set "foldedName" = names.folded
    from unnest(${names}::text[], ${names.map(foldText)}::text[]) as names (written, folded)
    where "customerName" = names.written and "foldedName" is distinct from names.folded
  `.execute(db);
}
