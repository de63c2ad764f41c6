import type { Order } from '@warraq/domain/order';
import type { ReactNode } from 'react';

import { useToast } from '../../../contexts/toast';
import { useLocale } from '../../../i18n/useLocale';
import { isRequestError } from '../../../services/api/request-error';
import { Button } from '../../ui/Button';
import { nextMove, sellersMoveBetween } from '../order-standing';
import type { Question } from '../OrderQuestion';
import { useJustChanged } from '../useJustChanged';
import { useOrderMover } from '../useOrderMover';

export interface Asked {
  orderId: string;
  question: Question;
}

interface CardActionProps {
  order: Order;
  onAsk: (asked: Asked) => void;
}

/** An active order's next step. Key it by the order, since a list reuses its cards. */
export function CardAction({ order, onAsk }: CardActionProps): ReactNode {
  const { t, format, explain } = useLocale();
  const toast = useToast();
  const mover = useOrderMover(order);
  const justMoved = useJustChanged(order.status);
  const next = nextMove(order);
  // A step would withdraw the request to cancel, and only the order's own screen says so.
  if (!next || order.cancelRequest) return null;

  function showFailure(error: unknown): void {
    const latest = isRequestError<Order>(error) ? error.current : undefined;
    const othersMove = latest && sellersMoveBetween(order, latest);
    if (othersMove) toast(t(`orders.overtaken.${othersMove}`), 'info');
    else toast(explain(error), 'failure');
  }

  const press = (): void => {
    if (next === 'out_for_delivery') onAsk({ orderId: order.id, question: 'driver' });
    else if (next === 'delivered') onAsk({ orderId: order.id, question: next });
    else mover.move({ to: next }, showFailure);
  };

  const action = t(next === 'out_for_delivery' ? 'orders.requestDriver' : `orders.moves.${next}`);
  return (
    <Button
      small
      variant="tinted"
      label={action}
      spokenLabel={t('orders.card.action', { action, number: format.orderNumber(order.number) })}
      busy={mover.isMoving}
      disabled={justMoved}
      onPress={press}
      className="my-2 me-3 w-[34%] !px-1.5"
    />
  );
}
