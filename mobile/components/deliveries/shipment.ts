import type { OutsideOrder, QuoteRequest } from '@warraq/domain/delivery-request';
import type { Order } from '@warraq/domain/order';

/** A platform order or an outside one, as the quote sheet needs it. */
export interface Shipment {
  request: QuoteRequest;
  orderNumber: number | null;
  customerName: string | null;
  customerPhone: string;
  addressText: string;
  cashToCollect: number;
  /** The delivery fee that the customer agreed to, which the cash includes. */
  agreedFee: number | null;
}

export function platformShipment(order: Order): Shipment {
  return {
    request: { orderId: order.id },
    orderNumber: order.number,
    customerName: order.customerName,
    customerPhone: order.customerPhone,
    addressText: order.addressText,
    cashToCollect: order.total,
    agreedFee: order.deliveryFee,
  };
}

export function outsideShipment(order: OutsideOrder): Shipment {
  return {
    request: order,
    orderNumber: null,
    customerName: order.customerName ?? null,
    customerPhone: order.customerPhone,
    addressText: order.addressText,
    cashToCollect: order.cashToCollect,
    agreedFee: null,
  };
}
