import type { Change, SyncState } from '@warraq/domain/sync';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { deliveryColumns } from '../deliveries/read-deliveries';
import { listLatestUnread } from '../notifications/read-notifications';
import type { Reader } from '../notifications/read-notifications';
import { orderColumns } from '../orders/get-order';
import { readCursor } from './sync-cursor';

/** Past this many, a phone loads its lists again, a page at a time. */
const MAX_CHANGES = 100;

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

async function readChangedRecords(
  db: Database,
  changes: Change[],
): Promise<Pick<SyncState, 'orders' | 'deliveries'>> {
  const orderIds = changes.flatMap((change) => (change.kind === 'order' ? change.id : []));
  const deliveryIds = changes.flatMap((change) => (change.kind === 'delivery' ? change.id : []));
  const orders = db.selectFrom('orders').select(orderColumns);
  const deliveries = db.selectFrom('deliveries').select(deliveryColumns);
  const idIsIn = (ids: string[]): RawBuilder<boolean> => sql`id = any(${ids})`;
  return {
    orders: orderIds.length > 0 ? await orders.where(idIsIn(orderIds)).execute() : [],
    deliveries: deliveryIds.length > 0 ? await deliveries.where(idIsIn(deliveryIds)).execute() : [],
  };
}

async function readStanding(
  { db, now }: Context,
  shopId: string,
): Promise<Pick<SyncState, 'newOrderIds' | 'cancelledOrderIds' | 'counts'>> {
  const own = sql`"shopId" = ${shopId}`;
  const { newOrderIds, cancelledOrderIds, ...counts } = await db
    .selectNoFrom([
      sql<string[]>`array(
        select id::text from orders where ${own} and segment = 'new' order by number
      )`.as('newOrderIds'),
      sql<string[]>`array(
        select id::text from orders
        where ${own} and status = 'cancelled' and "endedAt" > ${subHours(now(), 24)}
        order by "endedAt", number
      )`.as('cancelledOrderIds'),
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
  return { newOrderIds, cancelledOrderIds, counts };
}

export async function readSyncState(
  context: Context,
  { since, ...reader }: Reader & { since?: string | null },
): Promise<SyncState> {
  const { db } = context;
  const { cursor, changed } = await readCursor(db, since);
  // Before the changes, so that every order that it names as new comes with this reply.
  const standing = await readStanding(context, reader.shopId);
  const changes: Change[] = changed
    ? await listChanges(db, reader.shopId, changed)
    : [{ kind: 'everything' }];
  const hasNotifications = !changed || changes.some(({ kind }) => kind === 'notifications');
  return {
    cursor,
    changes,
    ...(await readChangedRecords(db, changes)),
    notifications: hasNotifications ? await listLatestUnread(db, reader, changed) : [],
    ...standing,
  };
}
