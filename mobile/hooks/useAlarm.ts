import type { ShopNotification } from '@warraq/domain/notification';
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

/** The oldest cancellation that the seller has yet to acknowledge. */
export function useCancellation(): { cancellation?: ShopNotification; dismiss: () => void } {
  const { alerts } = useServices();
  const cancellation = useStore(alerts, ({ cancellations }) => cancellations[0]);
  return {
    cancellation,
    dismiss: () =>
      alerts.setState(({ cancellations }) => ({
        cancellations: cancellations.filter((other) => other !== cancellation),
      })),
  };
}
