import type { Change, SyncState } from '@warraq/domain/sync';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Database } from '../database/connect';
import { changedSince, currentCursor } from './sync-cursor';

/** Past this many, reloading the lists costs a phone less than fetching each record. */
const MAX_CHANGES = 30;

async function listChanges(
  db: Database,
  shopId: string,
  changed: RawBuilder<boolean>,
): Promise<Change[]> {
  const ownAndChanged = sql`"shopId" = ${shopId} and ${changed}`;
  const { rows } = await sql<{ change: Change }>`
    select json_strip_nulls(json_build_object('kind', kind, 'id', id)) as change from (
      select 'shop' as kind, null::uuid as id from shops where id = ${shopId} and ${changed}
      union (select 'sections', null from sections where ${ownAndChanged} limit 1)
      union (select 'products', null from products where ${ownAndChanged} limit 1)
      union (select kind, null from menu_deletions where ${ownAndChanged})
      union (select 'notifications', null from notifications where ${ownAndChanged} limit 1)
      union all (select 'order', id from orders where ${ownAndChanged})
      union all (select 'delivery', id from deliveries where ${ownAndChanged})
    ) as changes
    limit ${MAX_CHANGES + 1}
  `.execute(db);
  return rows.length > MAX_CHANGES ? [{ kind: 'everything' }] : rows.map(({ change }) => change);
}

export async function readSyncState(
  db: Database,
  shopId: string,
  since?: string | null,
): Promise<SyncState> {
  const cursor = await currentCursor(db);
  const changed = changedSince(since, cursor);
  const changes: Change[] = changed
    ? await listChanges(db, shopId, changed)
    : [{ kind: 'everything' }];
  const own = sql`"shopId" = ${shopId}`;
  const { newOrderIds, ...counts } = await db
    .selectNoFrom([
      sql<
        string[]
      >`array(select id::text from orders where ${own} and segment = 'new' order by number)`.as(
        'newOrderIds',
      ),
      sql<number>`(select count(*) from orders where ${own} and segment = 'active')`.as(
        'activeOrders',
      ),
      sql<number>`(select count(*) from deliveries where ${own} and "endedAt" is null)`.as(
        'activeDeliveries',
      ),
      sql<number>`(select count(*) from notifications where ${own} and not read)`.as(
        'unreadNotifications',
      ),
    ])
    .executeTakeFirstOrThrow();
  return { cursor, newOrderIds, counts, changes };
}
