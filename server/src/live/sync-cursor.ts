// Every synced row carries the id of the transaction that last wrote it. A cursor records which
// transactions had ended when it was made, so asking for the rows of all others can repeat a change
// but never miss one, in whatever order transactions commit. Writers share no lock.
import { patternField, recordOf } from '@warraq/domain/fields';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Database } from '../database/connect';
import { readDatabaseState } from './database-runs';
import type { DatabaseState } from './database-runs';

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

function writtenSince(
  since: string,
  { unbrokenRuns, snapshot }: DatabaseState,
): RawBuilder<boolean> | null {
  const [run = '', oldestRunning, firstUnseen, ...running] = since.split(/[:,]/).filter(Boolean);
  if (!unbrokenRuns.includes(run) || !firstUnseen) return null;
  // A machine that is rolled back together with its memory keeps its run.
  const isFromTheFuture = Number(firstUnseen) > Number(snapshot.split(':')[1]);
  if (isFromTheFuture) return null;
  // The first line is a range for the index. Its end leaves out restored rows, which can carry ids
  // that this database has not reached yet.
  return sql<boolean>`
    "changedIn" >= ${oldestRunning} and "changedIn" < pg_snapshot_xmax(pg_current_snapshot())::text::bigint
    and ("changedIn" >= ${firstUnseen} or "changedIn" = any(${running}))`;
}

/** Read it before the rows that it stands for. */
export async function readCursor(db: Database, since?: string | null): Promise<CursorReading> {
  const state = await readDatabaseState(db);
  const changed = since ? writtenSince(since, state) : null;
  return { cursor: `${state.run}:${state.snapshot}`, changed, run: state.run };
}
