import { sql } from 'kysely';

import type { Session } from '../accounts/sessions';
import type { Database } from '../database/connect';
import type { OwnId } from '../http/input';

export interface EditTry extends Session {
  id: string | null;
  number: number | null;
}

interface Arrival {
  /** Null if the session has ended meanwhile. */
  lastEditNumber: number | null;
  isTaken: boolean;
}

/** Raises each session's last edit number to its highest try. */
export async function recordArrivals(db: Database, tries: readonly EditTry[]): Promise<Arrival[]> {
  const inOrder = tries.map((editTry, place) => ({ ...editTry, place }));
  const { rows } = await sql<Arrival>`
    with tries as (
      select place, "tokenHash", "shopId", id, number
      from json_to_recordset(${JSON.stringify(inOrder)})
        as (place integer, "tokenHash" text, "shopId" uuid, id uuid, number bigint)
    ), raised as (
      update sessions set "lastEditNumber" = greatest(
        "lastEditNumber",
        (select max(number) from tries where "tokenHash" = sessions."tokenHash")
      )
      where "tokenHash" = any(array(select "tokenHash" from tries))
      returning "tokenHash", "lastEditNumber"
    )
    -- This commit need not wait for the disk: the edit's own commit flushes it too.
    select set_config('synchronous_commit', 'off', true), "lastEditNumber",
      exists (select from taken_edits where "shopId" = tries."shopId" and id = tries.id) as "isTaken"
    from tries left join raised using ("tokenHash")
    order by place
  `.execute(db);
  return rows;
}

export async function recordTaken(
  db: Database,
  edits: readonly OwnId[],
  now: Date,
): Promise<readonly OwnId[]> {
  await sql`
    insert into taken_edits ("shopId", id, "takenAt")
    select "shopId", id, ${now}
    from json_to_recordset(${JSON.stringify(edits)}) as ("shopId" uuid, id uuid)
    order by id
    on conflict do nothing
  `.execute(db);
  return edits;
}
