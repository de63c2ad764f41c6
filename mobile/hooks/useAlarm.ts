import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useServices } from '../contexts/services';
import { quietOrders, ringingOrderIds } from '../stores/alerts';

/** The orders that are ringing, longest waiting first. */
export function useAlarm(): { orderIds: string[]; silence: () => void } {
  const { alerts } = useServices();
  const orderIds = useStore(alerts, useShallow(ringingOrderIds));
  return { orderIds, silence: () => quietOrders(alerts, orderIds) };
}

/** An order that the seller has opened no longer rings. */
export function useMarkOrderOpened(orderId: string): void {
  const { alerts } = useServices();
  useEffect(() => quietOrders(alerts, [orderId]), [alerts, orderId]);
}
