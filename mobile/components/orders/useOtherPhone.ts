import type { Order } from '@warraq/domain/order';
import { useEffect, useState } from 'react';

import { useMoveOrderOnline, useSentMoves } from '../../hooks/useOrders';
import { useLocale } from '../../i18n/useLocale';
import { hasCode, isUnsettled } from '../../services/api/request-error';
import { sellersMoveBetween } from './order-standing';
import type { Question } from './OrderQuestion';

// With no limit, a phone that has lost its connection again would ask without a pause.
const MOST_TRIES = 4;

export interface OtherPhone {
  /** What another of the shop's phones did to the order while this one showed it. */
  news: string | null;
  dismiss: () => void;
}

export function useOtherPhone(order: Order, question: Question | null): OtherPhone {
  const { t } = useLocale();
  const { mutate: repeat } = useMoveOrderOnline(order.id);
  const [seen, setSeen] = useState(order);
  const [lostToDriver, setLostToDriver] = useState(false);

  const tries = useSentMoves(order.id).filter(({ variables }) => variables?.to === order.status);
  const [lastTry] = tries;
  const mayBeOwn = lastTry !== undefined && !hasCode(lastTry.error, 'invalid_transition');

  // The order is where an unanswered move would have put it. The answer to a repeat says whose it was.
  const unanswered = isUnsettled(lastTry?.error) && tries.length < MOST_TRIES && lastTry?.variables;
  useEffect(() => {
    if (unanswered) repeat(unanswered);
  }, [unanswered, repeat]);

  const hasDriver = order.deliveryMode === 'driver';
  if (hasDriver && question === 'out_for_delivery' && !lostToDriver) setLostToDriver(true);
  if (!hasDriver && lostToDriver) setLostToDriver(false);

  const move = mayBeOwn ? null : sellersMoveBetween(seen, order);
  const deed = lostToDriver ? 'driver' : move;
  return {
    news: deed && t(`orders.overtaken.${deed}`),
    dismiss() {
      setSeen(order);
      setLostToDriver(false);
    },
  };
}
