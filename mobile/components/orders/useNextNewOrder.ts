import type { Order } from '@warraq/domain/order';
import { useState } from 'react';

import { useUnfinishedOrders } from '../../hooks/useOrders';
import { isCalledOff } from './order-standing';

/** The id of the order that has waited longest, once the new order on screen needs no answer. */
export function useNextNewOrder(order: Order): string | undefined {
  const [wasOpenedNew] = useState(order.status === 'new');
  const waiting = useUnfinishedOrders('new').items;
  const isAnswered = order.status === 'accepted' || isCalledOff(order);
  return wasOpenedNew && isAnswered ? waiting?.[0]?.id : undefined;
}
