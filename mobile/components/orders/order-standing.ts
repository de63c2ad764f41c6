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
