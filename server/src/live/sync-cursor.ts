// Every synced row carries the id of the transaction that last wrote it. A cursor records which
// transactions had ended when it was made, so asking for the rows of all others can repeat a change
// but never miss one, in whatever order transactions commit. Writers share no lock.
import { patternField, recordOf } from '@warraq/domain/fields';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Database } from '../database/connect';
import { readDatabaseState } from './database-runs';

// A run, then transaction ids that fit a bigint.
export const sinceSchema = recordOf({
  since: patternField(/^[\da-f-]+(?:[:,]\d{1,15})+:?$/, 'invalid')
    .nullable()
    .optional(),
});

interface CursorReading {
  cursor: string;
  /** The condition for rows written since the given cursor; null if that is missing or has expired. */
  changed: RawBuilder<boolean> | null;
  /** Changes whenever cursors expire, so it belongs in the ETag of a body that holds one. */
  run: string;
}

function writtenSince(since: string, unbrokenRuns: string[]): RawBuilder<boolean> | null {
  const [run = '', oldestRunning, firstUnstarted, ...running] = since.split(/[:,]/).filter(Boolean);
  if (!unbrokenRuns.includes(run) || !firstUnstarted) return null;
  // The first line is a range for the index. Its end leaves out restored rows, which can carry ids
  // that this database has not reached yet.
  return sql<boolean>`
    "changedIn" >= ${oldestRunning} and "changedIn" < pg_snapshot_xmax(pg_current_snapshot())::text::bigint
    and ("changedIn" >= ${firstUnstarted} or "changedIn" = any(${running}))`;
}

/** Read it before the rows that it stands for. */
export async function readCursor(db: Database, since?: string | null): Promise<CursorReading> {
  const { run, unbrokenRuns, snapshot } = await readDatabaseState(db);
  const changed = since ? writtenSince(since, unbrokenRuns) : null;
  return { cursor: `${run}:${snapshot}`, changed, run };
}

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
