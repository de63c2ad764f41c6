// What a delivery does to its platform order, always in the delivery's own transaction.
import type { DeliveryEvent } from '@warraq/domain/delivery';
import { canRequestDriver } from '@warraq/domain/delivery-request';
import type { Order } from '@warraq/domain/order';

import type { Database } from '../database/connect';
import type { OwnId } from '../http/input';
import { lockOrder, orderColumns } from '../orders/get-order';
import { moveOrders } from '../orders/move-orders';
import { orderNotReady } from './refusals';

/** From here on the order takes neither a second driver nor Deliver myself. */
export async function reserveOrder(
  trx: Database,
  which: OwnId,
  deliveryId: string,
  at: Date,
): Promise<Order> {
  const order = await lockOrder(trx, which);
  if (!canRequestDriver(order)) throw orderNotReady(order);
  return trx
    .updateTable('orders')
    .set({ deliveryMode: 'driver', deliveryId, cancelRequest: null, updatedAt: at })
    .where('id', '=', order.id)
    .returning(orderColumns)
    .executeTakeFirstOrThrow();
}

async function releaseOrder(trx: Database, id: string, at: Date): Promise<void> {
  const broughtBack = await moveOrders(trx, { id }, { by: 'courier', to: 'ready', at });
  if (broughtBack.length > 0) return;
  // It never left the shop, so its status stays and the customer gets no event.
  await trx
    .updateTable('orders')
    .set({ deliveryMode: 'none', updatedAt: at })
    .where('id', '=', id)
    .execute();
}

export async function followStep(trx: Database, id: string, step: DeliveryEvent): Promise<void> {
  const at = new Date(step.at);
  switch (step.status) {
    case 'picked_up':
      await moveOrders(trx, { id }, { by: 'courier', to: 'out_for_delivery', at });
      return;
    case 'delivered':
      await moveOrders(trx, { id }, { by: 'courier', to: 'delivered', at });
      return;
    case 'cancelled':
    case 'failed':
      await releaseOrder(trx, id, at);
  }
}
