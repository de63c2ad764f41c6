// A sync cursor holds transaction ids, which mean nothing after a restore, a failover or a crash.
// So each run of PostgreSQL gets a row in `database_runs`, and a cursor lasts as long as its run's
// row. The table is unlogged: PostgreSQL keeps it through a clean restart, but empties it after a
// crash, and leaves it out of standbys and base backups.
import { sql } from 'kysely';

import type { Database } from '../database/connect';

// A dump does carry the rows, so each names the cluster, database and table that it was written in.
const thisCopy = sql`(
  select concat_ws('-', system_identifier, oid, 'database_runs'::regclass::oid)
  from pg_control_system(), pg_database
  where datname = current_database()
)`;

export interface DatabaseState {
  /** The id of the present run. */
  run: string;
  /** The runs that led to this one by clean restarts alone, and this one. */
  unbrokenRuns: string[];
  /** Which transactions have ended, in PostgreSQL's `xmin:xmax:running` form. */
  snapshot: string;
}

export async function readDatabaseState(db: Database): Promise<DatabaseState> {
  const { rows } = await sql<DatabaseState>`
    select id as run,
      array(select id from database_runs where copy = present.copy) as "unbrokenRuns",
      pg_current_snapshot() as snapshot
    from database_runs as present
    where copy = ${thisCopy} and "startedAt" = pg_postmaster_start_time()
  `.execute(db);
  if (rows[0]) return rows[0];

  await sql`
    insert into database_runs (copy, "startedAt") values (${thisCopy}, pg_postmaster_start_time())
    on conflict do nothing
  `.execute(db);
  return readDatabaseState(db);
}
