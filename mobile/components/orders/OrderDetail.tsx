import type { Order } from '@warraq/domain/order';
import { canMove } from '@warraq/domain/order-moves';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/ui/useNow';
import { useMarkOrderSeen } from '../../hooks/useAlerts';
import { useMarkReadAbout } from '../../hooks/useNotifications';
import { useLocale } from '../../i18n/useLocale';
import { OrderDeliveryCard } from '../deliveries/OrderDeliveryCard';
import { RecipientCard } from '../deliveries/RecipientCard';
import { Screen } from '../ui/Screen';
import { MovedNotice } from './MovedNotice';
import { nextMove } from './order-standing';
import { OrderActions } from './OrderActions';
import { OrderBill } from './OrderBill';
import { OrderExtras } from './OrderExtras';
import { OrderHeadline } from './OrderHeadline';
import { OrderOutcome } from './OrderOutcome';
import { OrderQuestion } from './OrderQuestion';
import type { Question } from './OrderQuestion';
import { OrderStatusChip } from './OrderStatusChip';
import { useJustMoved } from './useJustMoved';
import { useOrderMover } from './useOrderMover';

export function OrderDetail({ order }: { order: Order }): ReactNode {
  const { t, format, explain } = useLocale();
  const now = useNow();
  const mover = useOrderMover(order);
  const justMoved = useJustMoved(order);
  const [question, setQuestion] = useState<Question | null>(null);
  const next = nextMove(order);
  const isSellerOnTheWay = next === 'delivered';
  useMarkOrderSeen(order.id);
  useMarkReadAbout(order.id, order.cancelledBy);

  // A question closes once its move is made, or someone else has ruled it out.
  if (question && question !== 'driver' && !canMove(order, 'seller', question)) setQuestion(null);

  function ask(asked: Question): void {
    mover.reset();
    setQuestion(asked);
  }

  return (
    <>
      <Screen
        title={t('orders.numbered', { number: format.orderNumber(order.number) })}
        subtitle={format.dayAndTime(order.createdAt, now)}
        trailing={<OrderStatusChip order={order} now={now} />}
        controls={<OrderHeadline order={order} mover={mover} />}
        failure={mover.error && !question ? explain(mover.error) : null}
        footer={
          justMoved ? (
            <MovedNotice status={order.status} />
          ) : (
            next && <OrderActions next={next} mover={mover} onAsk={ask} />
          )
        }
      >
        <OrderOutcome order={order} now={now} />
        <OrderDeliveryCard order={order} />
        {isSellerOnTheWay && <RecipientCard recipient={order} />}
        <OrderBill order={order} />
        {!isSellerOnTheWay && <RecipientCard recipient={order} />}
        <OrderExtras order={order} />
      </Screen>
      {question && (
        <OrderQuestion
          question={question}
          order={order}
          mover={mover}
          onAsk={ask}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}
