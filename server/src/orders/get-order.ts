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
  'items',
  'subtotal',
  'deliveryFee',
  'total',
  'customerName',
  'customerPhone',
  'addressText',
  'lat',
  'lng',
  'deliveryMode',
  'deliveryId',
  'revision',
  'createdAt',
  'updatedAt',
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

export function findTrackedOrder(db: Database, id: string): Promise<TrackedOrder | undefined> {
  return db
    .selectFrom('orders')
    .select(trackedOrderColumns)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function getTrackedOrder(db: Database, id: string): Promise<TrackedOrder> {
  const order = await findTrackedOrder(db, id);
  if (!order) throw notFound('order');
  return order;
}
