import { segmentOf } from '@warraq/domain/order';
import type { Order, OrderStatus } from '@warraq/domain/order';
import { findMove } from '@warraq/domain/order-moves';
import type { OrderActor } from '@warraq/domain/order-moves';
import { sql } from 'kysely';

import type { Database } from '../database/connect';
import { orderColumns } from './get-order';

interface Move {
  by: OrderActor;
  to: OrderStatus;
  at: Date;
  moveId?: string | null;
  details?: Partial<
    Pick<Order, 'rejectReason' | 'rejectNote' | 'cancelledBy' | 'cancelNote' | 'deliveryId'>
  >;
}

/**
 * The only place where an order's status changes. One statement checks the move, makes it and
 * records its event, so of two racing moves only one finds the order where it expects it.
 * Returns the orders that moved.
 */
export async function moveOrders(
  db: Database,
  which: { id: string } | { shopId: string },
  { by, to, at, moveId, details }: Move,
): Promise<Order[]> {
  const move = findMove(by, to);
  if (!move) return [];
  const segment = segmentOf[to];
  return db
    .updateTable('orders')
    .set({
      ...details,
      status: to,
      segment,
      statusEvents: sql`"statusEvents" || ${JSON.stringify([{ status: to, at }])}::jsonb`,
      moveIds: moveId ? sql`"moveIds" || ${JSON.stringify({ [to]: moveId })}::jsonb` : undefined,
      deliveryMode: move.toMode,
      cancelRequest: null,
      updatedAt: at,
      endedAt: segment === 'done' ? at : null,
    })
    .where((eb) => eb.and(which))
    .where('status', 'in', move.from)
    .where('deliveryMode', 'in', move.fromModes)
    .returning(orderColumns)
    .execute();
}
