import type { InferType } from 'yup';

import { choiceField, recordOf, textField } from './fields';
import { orderStatuses, rejectReasons } from './order';
import type { DeliveryMode, Order, OrderStatus } from './order';

export type OrderActor = 'seller' | 'customer' | 'platform' | 'courier';

type OrderState = Pick<Order, 'status' | 'deliveryMode'>;

export interface OrderMove {
  by: OrderActor;
  from: readonly OrderStatus[];
  to: OrderStatus;
  /** The delivery modes in which the move is allowed. */
  modes: readonly DeliveryMode[];
  /** The delivery mode afterwards. */
  mode: DeliveryMode;
}

// prettier-ignore
const orderMoves: readonly OrderMove[] = [
  { by: 'seller',   from: ['new'],              to: 'accepted',         modes: ['none'],   mode: 'none' },
  { by: 'seller',   from: ['new'],              to: 'rejected',         modes: ['none'],   mode: 'none' },
  { by: 'seller',   from: ['accepted'],         to: 'preparing',        modes: ['none'],   mode: 'none' },
  { by: 'seller',   from: ['preparing'],        to: 'ready',            modes: ['none'],   mode: 'none' },
  { by: 'seller',   from: ['ready'],            to: 'out_for_delivery', modes: ['none'],   mode: 'self' },
  { by: 'seller',   from: ['out_for_delivery'], to: 'delivered',        modes: ['self'],   mode: 'self' },
  { by: 'courier',  from: ['ready'],            to: 'out_for_delivery', modes: ['driver'], mode: 'driver' },
  { by: 'courier',  from: ['out_for_delivery'], to: 'delivered',        modes: ['driver'], mode: 'driver' },
  { by: 'courier',  from: ['out_for_delivery'], to: 'ready',            modes: ['driver'], mode: 'none' },
  { by: 'customer', from: ['new'],              to: 'cancelled',        modes: ['none'],   mode: 'none' },
  { by: 'platform', from: ['new', 'accepted', 'preparing', 'ready', 'out_for_delivery'],
                                                to: 'cancelled',        modes: ['none', 'self'], mode: 'none' },
];

/** Each actor has at most one way to reach a status. */
export function findMove(by: OrderActor, to: OrderStatus): OrderMove | undefined {
  return orderMoves.find((move) => move.by === by && move.to === to);
}

export function canMove(order: OrderState, by: OrderActor, to: OrderStatus): boolean {
  const move = findMove(by, to);
  return (
    move !== undefined &&
    move.from.includes(order.status) &&
    move.modes.includes(order.deliveryMode)
  );
}

/** Whether the order already stands where the seller's move would have put it. */
export function isAlreadyMoved(order: OrderState, to: OrderStatus): boolean {
  return order.status === to && order.deliveryMode === findMove('seller', to)?.mode;
}

/** The body of `POST /orders/:id/transition`, and the reject form. */
export const transitionSchema = recordOf({
  to: choiceField(orderStatuses),
  reason: choiceField(rejectReasons)
    .nullable()
    .optional()
    .when('to', { is: 'rejected', then: (reason) => reason.required('required') }),
  note: textField('note')
    .nullable()
    .optional()
    .when('reason', { is: 'other', then: (note) => note.required('required') }),
});
export type Transition = InferType<typeof transitionSchema>;
