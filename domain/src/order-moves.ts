import type { InferType } from 'yup';

import { choiceField, idField, recordOf, textField } from './fields';
import { cancelReasons, orderStatuses, rejectReasons, segmentOf } from './order';
import type { DeliveryMode, Order, OrderStatus } from './order';

export type OrderActor = 'seller' | 'customer' | 'platform' | 'courier';

type OrderState = Pick<Order, 'status' | 'deliveryMode'>;

export interface OrderMove {
  by: OrderActor;
  from: readonly OrderStatus[];
  to: OrderStatus;
  fromModes: readonly DeliveryMode[];
  toMode: DeliveryMode;
}

// prettier-ignore
const orderMoves: readonly OrderMove[] = [
  { by: 'seller',   from: ['new'],              to: 'accepted',         fromModes: ['none'],   toMode: 'none' },
  { by: 'seller',   from: ['new'],              to: 'rejected',         fromModes: ['none'],   toMode: 'none' },
  { by: 'seller',   from: ['accepted'],         to: 'preparing',        fromModes: ['none'],   toMode: 'none' },
  { by: 'seller',   from: ['preparing'],        to: 'ready',            fromModes: ['none'],   toMode: 'none' },
  { by: 'seller',   from: ['ready'],            to: 'out_for_delivery', fromModes: ['none'],   toMode: 'self' },
  { by: 'seller',   from: ['out_for_delivery'], to: 'delivered',        fromModes: ['self'],   toMode: 'self' },
  { by: 'courier',  from: ['ready'],            to: 'out_for_delivery', fromModes: ['driver'], toMode: 'driver' },
  { by: 'courier',  from: ['out_for_delivery'], to: 'delivered',        fromModes: ['driver'], toMode: 'driver' },
  { by: 'courier',  from: ['out_for_delivery'], to: 'ready',            fromModes: ['driver'], toMode: 'none' },
  { by: 'customer', from: ['new'],              to: 'cancelled',        fromModes: ['none'],   toMode: 'none' },
  { by: 'platform', from: ['new', 'accepted', 'preparing', 'ready', 'out_for_delivery'],
                                                to: 'cancelled',        fromModes: ['none', 'self'], toMode: 'none' },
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
    move.fromModes.includes(order.deliveryMode)
  );
}

/** A new order can still be rejected, and one with a driver ends through its delivery. */
export function canRequestCancel({ status, deliveryMode }: OrderState): boolean {
  return segmentOf[status] === 'active' && deliveryMode !== 'driver';
}

const noteOnReason = textField('note')
  .nullable()
  .optional()
  .when('reason', { is: 'other', then: (note) => note.required('required') });

/** The body of `POST /orders/:id/transition`. */
export const transitionSchema = recordOf({
  to: choiceField(orderStatuses),
  reason: choiceField(rejectReasons)
    .nullable()
    .optional()
    .when('to', { is: 'rejected', then: (reason) => reason.required('required') }),
  note: noteOnReason,
  /** Made on the phone for one tap, so that its repeat is told from another phone's move. */
  moveId: idField.nullable().optional(),
});
export type Transition = InferType<typeof transitionSchema>;

export const rejectionSchema = recordOf({ reason: choiceField(rejectReasons), note: noteOnReason });

/** The body of `PUT /orders/:id/cancel-request`, and its form. */
export const cancelRequestSchema = recordOf({
  reason: choiceField(cancelReasons),
  note: noteOnReason,
});
export type NewCancelRequest = InferType<typeof cancelRequestSchema>;
