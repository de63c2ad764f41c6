import { lazy } from 'yup';
import type { InferType } from 'yup';

import { isActiveDelivery } from './delivery';
import type { Delivery } from './delivery';
import {
  cashField,
  flagField,
  idField,
  phoneField,
  pinFields,
  recordOf,
  textField,
} from './fields';
import type { Order } from './order';
import type { Shop } from './shop';
import { awaitsApproval } from './shop';

export const QUOTE_LIFE_SECONDS = 10 * 60;

/** An order taken outside the platform: the Send order to driver form. */
export const outsideOrderFields = {
  customerName: textField('name').nullable().optional(),
  customerPhone: phoneField,
  addressText: textField('address'),
  ...pinFields,
  cashToCollect: cashField,
  /** The driver collects the fee from the customer too, on top of `cashToCollect`. */
  addFee: flagField.nullable().optional(),
  note: textField('note').nullable().optional(),
};
const outsideOrderSchema = recordOf(outsideOrderFields);
export type OutsideOrder = InferType<typeof outsideOrderSchema>;

const platformOrderSchema = recordOf({ orderId: idField });

function namesAnOrder(body: unknown): boolean {
  return typeof body === 'object' && body !== null && 'orderId' in body && body.orderId !== null;
}

/** The body of `POST /deliveries/quote`. */
export const quoteRequestSchema = lazy((body: unknown) =>
  namesAnOrder(body) ? platformOrderSchema : outsideOrderSchema,
);
export type QuoteRequest = { orderId: string } | OutsideOrder;

export function canRequestDriver(order: Pick<Order, 'status' | 'deliveryMode'>): boolean {
  return order.status === 'ready' && order.deliveryMode === 'none';
}

export function canSendOutsideOrders({ status }: Pick<Shop, 'status'>): boolean {
  return status === 'approved';
}

/** Only an outside order: a platform order gets its next driver from its own screen. */
export function canSendAgain(delivery: Delivery, shop: Pick<Shop, 'status'>): boolean {
  return delivery.orderId === null && !isActiveDelivery(delivery) && canSendOutsideOrders(shop);
}

/** A suspended shop still finishes the orders that it has. */
export function canSendPlatformOrders(shop: Pick<Shop, 'status'>): boolean {
  return !awaitsApproval(shop);
}
