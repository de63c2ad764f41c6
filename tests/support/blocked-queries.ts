import type { Database } from '@warraq/server/database/connect';
import { sql } from 'kysely';
import { expect } from 'vitest';

/** Waits until this many queries are waiting for a lock, so that a test can stage a race. */
export async function waitForBlockedQueries(db: Database, count: number) {
  const blocked = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await blocked.execute(db)).rows).toHaveLength(count);
}
