import type { Order } from '@warraq/domain/order';
import type { Transition } from '@warraq/domain/order-moves';

import type { Context } from '../context';
import type { Database } from '../database/connect';
import { conflict } from '../http/errors';
import type { OwnId } from '../http/input';
import { getOrder } from './get-order';
import { moveOrders } from './move-orders';

function detailsOf({ to, reason, note }: Transition): Partial<Order> {
  if (to === 'rejected') return { rejectReason: reason, rejectNote: note };
  // Delivering in person leaves an earlier driver's attempt behind.
  return to === 'out_for_delivery' ? { deliveryId: null } : {};
}

async function isRepeat(db: Database, id: string, { to, moveId }: Transition): Promise<boolean> {
  if (!moveId) return false;
  const { moveIds } = await db
    .selectFrom('orders')
    .select('moveIds')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return moveIds[to] === moveId;
}

export async function transitionOrder(
  { db, live, now }: Context,
  own: OwnId,
  transition: Transition,
): Promise<Order> {
  const { to, moveId } = transition;
  const [moved] = await moveOrders(db, own, {
    by: 'seller',
    to,
    at: now(),
    moveId,
    details: detailsOf(transition),
  });
  if (!moved) {
    const current = await getOrder(db, own);
    if (await isRepeat(db, own.id, transition)) return current;
    throw conflict(
      'invalid_transition',
      `The order is ${current.status}, and the seller cannot make it ${to} now.`,
      current,
    );
  }
  live.tell(own.shopId, [{ kind: 'order', id: own.id }]);
  return moved;
}
