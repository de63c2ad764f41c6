import { sql } from 'kysely';

import type { Database } from '../database/connect';

/** Makes requests about one phone take turns, on every server, until the transaction ends. */
export async function lockPhone(trx: Database, phone: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${phone}, 0))`.execute(trx);
}
