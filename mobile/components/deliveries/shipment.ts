import type { Recipient } from '@warraq/domain/delivery';
import type { OutsideOrder, QuoteRequest } from '@warraq/domain/delivery-request';
import type { Order } from '@warraq/domain/order';

/** A platform order or an outside one, as the quote sheet needs it. */
export interface Shipment {
  request: QuoteRequest;
  recipient: Recipient;
  /** The delivery fee that the customer agreed to, which the cash includes. */
  agreedFee: number | null;
}

export function platformShipment(order: Order): Shipment {
  return { request: { orderId: order.id }, recipient: order, agreedFee: order.deliveryFee };
}

export function outsideShipment(order: OutsideOrder): Shipment {
  const recipient = { ...order, customerName: order.customerName ?? '' };
  return { request: order, recipient, agreedFee: null };
}
