import type { Order } from '@warraq/domain/order';
import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

import type { Database } from '../database/connect';
import { jsonRow } from '../database/json-row';
import type { StatusEvent } from '../database/tables/orders';
import type { Tables } from '../database/tables/tables';
import { notFound } from '../http/errors';
import type { OwnId } from '../http/input';
import type { JsonRow } from '../http/send-json';

/** An order as the customer follows it. */
export interface TrackedOrder extends Order {
  statusEvents: StatusEvent[];
}

export const orderColumns = [
  'id',
  'shopId',
  'number',
  'source',
  'status',
  'rejectReason',
  'rejectNote',
  'cancelledBy',
  'cancelNote',
  'cancelRequest',
  'items',
  'itemsChangedAt',
  'subtotal',
  'deliveryFee',
  'total',
  'customerName',
  'customerPhone',
  'customerNote',
  'addressText',
  'lat',
  'lng',
  'deliveryMode',
  'deliveryId',
  'revision',
  'createdAt',
  'updatedAt',
  'endedAt',
] as const;

export const trackedOrderColumns = [...orderColumns, 'statusEvents'] as const;

export const orderJson = jsonRow(orderColumns);

function ownOrder(
  db: Database,
  { id, shopId }: OwnId,
): SelectQueryBuilder<Tables, 'orders', object> {
  return db.selectFrom('orders').where('id', '=', id).where('shopId', '=', shopId);
}

export function getOrder(db: Database, own: OwnId): Promise<Order> {
  return ownOrder(db, own)
    .select(orderColumns)
    .executeTakeFirstOrThrow(() => notFound('order'));
}

export async function findOrdersJson(
  db: Database,
  wanted: readonly OwnId[],
): Promise<(JsonRow | undefined)[]> {
  const rows = await db
    .selectFrom('orders')
    .select(['id', 'shopId', orderJson])
    .where('id', '=', sql<string>`any(${wanted.map(({ id }) => id)})`)
    .execute();
  return wanted.map(({ id, shopId }) => rows.find((row) => row.id === id && row.shopId === shopId));
}

/** Until the transaction ends, no move, booking or other change can overtake it. */
export function lockOrder(trx: Database, own: OwnId): Promise<Order> {
  return ownOrder(trx, own)
    .select(orderColumns)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('order'));
}

export async function findTrackedOrder(
  db: Database,
  id: string,
): Promise<TrackedOrder | undefined> {
  const order = await db
    .selectFrom('orders')
    .select(trackedOrderColumns)
    .where('id', '=', id)
    .executeTakeFirst();
  // What the seller tells the back office about a customer is not for that customer to read.
  return order && { ...order, cancelRequest: null };
}

export async function getTrackedOrder(db: Database, id: string): Promise<TrackedOrder> {
  const order = await findTrackedOrder(db, id);
  if (!order) throw notFound('order');
  return order;
}
