import type { Order } from '@warraq/domain/order';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/ui/useNow';
import { useMarkOrderSeen } from '../../hooks/useAlerts';
import { useMarkReadAbout } from '../../hooks/useNotifications';
import { useLocale } from '../../i18n/useLocale';
import { OrderDeliveryCard } from '../deliveries/OrderDeliveryCard';
import { RecipientCard } from '../deliveries/RecipientCard';
import { Banner } from '../ui/Banner';
import { Screen } from '../ui/Screen';
import { OrderLines } from './lines/OrderLines';
import { MovedNotice } from './MovedNotice';
import { NextNewOrderActions } from './NextNewOrderActions';
import { nextMove } from './order-standing';
import { OrderActions } from './OrderActions';
import { OrderExtras } from './OrderExtras';
import { OrderHeadline } from './OrderHeadline';
import { OrderOutcome } from './OrderOutcome';
import { isSettled, OrderQuestion } from './OrderQuestion';
import type { Question } from './OrderQuestion';
import { OrderStatusChip } from './OrderStatusChip';
import { OrderTotals } from './OrderTotals';
import { useJustChanged } from './useJustChanged';
import { useNextNewOrder } from './useNextNewOrder';
import { useOrderMover } from './useOrderMover';
import { useOtherPhone } from './useOtherPhone';

interface OrderDetailProps {
  order: Order;
  /** Whether another order was on this screen a moment ago. */
  justReplaced: boolean;
}

export function OrderDetail({ order, justReplaced }: OrderDetailProps): ReactNode {
  const { t, format, explain } = useLocale();
  const now = useNow();
  const [question, setQuestion] = useState<Question | null>(null);
  const mover = useOrderMover(order);
  const otherPhone = useOtherPhone(order, question);
  const justMoved = useJustChanged(order.status);
  const nextOrderId = useNextNewOrder(order);
  const next = nextMove(order);
  const isSellerOnTheWay = next === 'delivered';
  useMarkOrderSeen(order);
  useMarkReadAbout(order.id, order.cancelledBy);

  if (question && isSettled(question, order)) setQuestion(null);

  function ask(asked: Question): void {
    mover.reset();
    setQuestion(asked);
  }

  function footer(): ReactNode {
    if (justMoved && !mover.isMoving && !otherPhone.news)
      return <MovedNotice status={order.status} />;
    const buttons = { mover, disabled: justMoved || justReplaced };
    if (nextOrderId)
      return <NextNewOrderActions {...buttons} order={order} nextOrderId={nextOrderId} />;
    return next && <OrderActions {...buttons} next={next} onAsk={ask} />;
  }

  return (
    <>
      <Screen
        title={t('orders.numbered', { number: format.orderNumber(order.number) })}
        subtitle={`${format.recentTime(order.createdAt, now)} · ${order.customerName}`}
        trailing={<OrderStatusChip order={order} now={now} />}
        controls={<OrderHeadline order={order} otherPhone={otherPhone} />}
        failure={mover.error && !question ? explain(mover.error) : null}
        footer={footer()}
      >
        {order.cancelRequest?.note ? (
          <Banner
            tone="grey"
            icon="document-text-outline"
            title={t('orders.cancelRequest.note')}
            message={order.cancelRequest.note}
          />
        ) : null}
        {order.customerNote !== null && (
          <Banner tone="amber" icon="chatbubble-ellipses-outline" title={order.customerNote} />
        )}
        <OrderOutcome order={order} now={now} />
        <OrderDeliveryCard order={order} />
        {isSellerOnTheWay && <RecipientCard recipient={order} />}
        <OrderLines order={order} />
        <OrderTotals order={order} />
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
