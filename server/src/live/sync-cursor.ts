// Every synced row carries the id of the transaction that last wrote it. A cursor holds the oldest
// transaction that was still running when it was made, so asking for "that one and later" can
// repeat a change but never miss one, in whatever order transactions commit. Writers share no lock.
import { patternField, recordOf } from '@warraq/domain/fields';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Database } from '../database/connect';

export const sinceSchema = recordOf({
  since: patternField(/^\d+-\d+:\d{1,15}$/, 'invalid')
    .nullable()
    .optional(),
});

/** Read it before the rows that it stands for. */
export async function currentCursor(db: Database): Promise<string> {
  // Transaction ids mean nothing after a restore or a failover. Either changes the part before
  // the colon: when PostgreSQL started, and which copy of the tables this is.
  const { cursor } = await db
    .selectNoFrom(
      sql<string>`extract(epoch from pg_postmaster_start_time())::bigint
        || '-' || 'shops'::regclass::oid
        || ':' || pg_snapshot_xmin(pg_current_snapshot())`.as('cursor'),
    )
    .executeTakeFirstOrThrow();
  return cursor;
}

/** The condition for rows written since the cursor, or null if the cursor no longer applies. */
export function changedSince(
  since: string | null | undefined,
  current: string,
): RawBuilder<boolean> | null {
  const [origin, transactionId] = since?.split(':') ?? [];
  if (origin !== current.split(':')[0]) return null;
  // Restored rows can carry ids that this server has not reached yet.
  return sql<boolean>`"changedIn" >= ${transactionId}
    and "changedIn" < pg_snapshot_xmax(pg_current_snapshot())::text::bigint`;
}
