import type { Order } from '@warraq/domain/order';
import { canMove } from '@warraq/domain/order-moves';

const forwardMoves = ['accepted', 'preparing', 'ready', 'out_for_delivery', 'delivered'] as const;
export type ForwardMove = (typeof forwardMoves)[number];

/** Where the seller can take the order next: nowhere once it has ended or has a driver. */
export function nextMove(order: Order): ForwardMove | undefined {
  return forwardMoves.find((to) => canMove(order, 'seller', to));
}

/** Rejected or cancelled: nothing goes out, and no cash comes in. */
export function isCalledOff({ status }: Order): boolean {
  return status === 'rejected' || status === 'cancelled';
}

/** Null if the order has not moved, or if the customer, the back office or a driver moved it last. */
export function sellersMoveBetween(before: Order, after: Order): ForwardMove | 'rejected' | null {
  const { status, deliveryMode } = after;
  if (status === before.status || status === 'new' || status === 'cancelled') return null;
  if (status === 'out_for_delivery' || status === 'delivered') {
    return deliveryMode === 'self' ? status : null;
  }
  const wasBroughtBack = before.status === 'out_for_delivery';
  return wasBroughtBack ? null : status;
}

export function isUnprepared({ status }: Order): boolean {
  return status === 'new' || status === 'accepted' || status === 'preparing';
}

/** From Accept until the bag leaves the shop. */
export function isBeingPicked({ status }: Order): boolean {
  return status === 'accepted' || status === 'preparing' || status === 'ready';
}
