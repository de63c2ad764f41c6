import type { Order } from '@warraq/domain/order';
import { canChangeLines, changedBill, lineChangesError } from '@warraq/domain/order-lines';
import type { LineChange } from '@warraq/domain/order-lines';

import type { Context } from '../context';
import { conflict, invalid } from '../http/errors';
import type { OwnId } from '../http/input';
import { lockOrder, orderColumns } from './get-order';

/** A booking takes the same lock and checks the total, so of the two only the first succeeds. */
export async function changeLines(
  { db, live, now }: Context,
  own: OwnId,
  changes: LineChange[],
): Promise<Order> {
  const changed = await db.transaction().execute(async (trx) => {
    const order = await lockOrder(trx, own);
    if (!canChangeLines(order)) {
      throw conflict('order_locked', 'The order has ended, or its delivery has started.', order);
    }
    const error = lineChangesError(order, changes);
    if (error) throw invalid({ lines: error });
    if (changes.every(({ index, qty }) => order.items[index]?.qty === qty)) return order;

    const { items, subtotal, total } = changedBill(order, changes);
    const at = now();
    return trx
      .updateTable('orders')
      .set({ items: JSON.stringify(items), subtotal, total, itemsChangedAt: at, updatedAt: at })
      .where('id', '=', own.id)
      .returning(orderColumns)
      .executeTakeFirstOrThrow();
  });
  live.tell(own.shopId, [{ kind: 'order', id: own.id }]);
  return changed;
}
