import type { Context } from '../context';
import { conflict } from '../http/errors';
import { addNotification } from '../notifications/add-notification';
import { getTrackedOrder } from './get-order';
import type { TrackedOrder } from './get-order';
import { moveOrders } from './move-orders';

interface Cancellation {
  by: 'customer' | 'platform';
  note: string | null;
}

/** Cancelling a cancelled order changes nothing and succeeds, so that a caller can repeat it. */
export async function cancelOrder(
  { db, live, now }: Context,
  id: string,
  { by, note }: Cancellation,
): Promise<TrackedOrder> {
  const at = now();
  const order = await db.transaction().execute(async (trx) => {
    const [moved] = await moveOrders(
      trx,
      { id },
      { by, to: 'cancelled', at, details: { cancelledBy: by, cancelNote: note } },
    );
    if (moved) {
      await addNotification(trx, {
        shopId: moved.shopId,
        refId: id,
        createdAt: at,
        facts: { kind: 'order_cancelled', orderNumber: moved.number, by, note },
      });
    }
    return getTrackedOrder(trx, id);
  });
  if (order.status !== 'cancelled') {
    const state = order.deliveryMode === 'driver' ? `${order.status} with a driver` : order.status;
    throw conflict('invalid_transition', `The order is ${state}, and cannot be cancelled.`, order);
  }
  live.tell(order.shopId, [{ kind: 'order', id }, { kind: 'notifications' }]);
  return order;
}
