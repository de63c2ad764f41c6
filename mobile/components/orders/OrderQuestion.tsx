import type { Order } from '@warraq/domain/order';
import { canMove } from '@warraq/domain/order-moves';
import type { ReactNode } from 'react';

import { OrderQuoteSheet } from '../deliveries/OrderQuoteSheet';
import { OwnDeliveryDialog } from './OwnDeliveryDialog';
import { RejectSheet } from './RejectSheet';
import type { OrderMover } from './useOrderMover';

/** A driver's quote, or a move that the seller has to confirm, by the status that it leads to. */
export type Question = 'driver' | 'rejected' | 'out_for_delivery' | 'delivered';

/** A question closes once its move is made, or someone else has ruled it out. */
export function isSettled(question: Question, order: Order): boolean {
  return question !== 'driver' && !canMove(order, 'seller', question);
}

export interface OrderQuestionProps {
  question: Question;
  order: Order;
  mover: OrderMover;
  onAsk: (question: Question) => void;
  onClose: () => void;
}

export function OrderQuestion({
  question,
  order,
  mover,
  onAsk,
  onClose,
}: OrderQuestionProps): ReactNode {
  switch (question) {
    case 'driver':
      return (
        <OrderQuoteSheet
          order={order}
          onClose={onClose}
          onDeliverMyself={() => onAsk('out_for_delivery')}
        />
      );
    case 'rejected':
      return <RejectSheet order={order} onReject={mover.submit} onClose={onClose} />;
    case 'out_for_delivery':
    case 'delivered':
      return <OwnDeliveryDialog to={question} order={order} mover={mover} onClose={onClose} />;
  }
}
