import { canSendOutsideOrders, canSendPlatformOrders } from '@warraq/domain/delivery-request';
import type { Order } from '@warraq/domain/order';
import type { Shop } from '@warraq/domain/shop';

import { conflict, notApproved, Refusal } from '../http/errors';

export function refuseUnapprovedShop(shop: Shop, orderId: string | null): void {
  const isAllowed = orderId === null ? canSendOutsideOrders(shop) : canSendPlatformOrders(shop);
  if (!isAllowed) throw notApproved();
}

export function orderNotReady(order: Order): Refusal {
  return conflict('order_not_ready', 'The order is not waiting for a driver.', order);
}

export function quoteExpired(): Refusal {
  return conflict('quote_expired', 'The quote no longer holds. Ask for a new one.');
}

export function courierRefused(): Refusal {
  return new Refusal(502, {
    code: 'courier_refused',
    message: 'The delivery company refused this trip.',
  });
}
