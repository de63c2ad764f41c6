import type { Order } from '@warraq/domain/order';

import type { Database } from '../database/connect';
import type { StatusEvent } from '../database/tables/orders';
import { notFound } from '../http/errors';
import type { OwnId } from '../http/input';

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

export function getOrder(db: Database, { id, shopId }: OwnId): Promise<Order> {
  return db
    .selectFrom('orders')
    .select(orderColumns)
    .where('id', '=', id)
    .where('shopId', '=', shopId)
    .executeTakeFirstOrThrow(() => notFound('order'));
}

/** Until the transaction ends, no move, booking or other change can overtake it. */
export function lockOrder(trx: Database, own: OwnId): Promise<Order> {
  return trx
    .selectFrom('orders')
    .select(orderColumns)
    .where((eb) => eb.and(own))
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
