import { useQuery } from '@tanstack/react-query';
import type { Order } from '@warraq/domain/order';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useServices } from '../contexts/services';
import type { PermissionState } from '../device/device';
import { dismissCancellation, quietOrders, ringingOrderIds } from '../stores/alerts';

/** The orders that are ringing, longest waiting first. */
export function useAlarm(): { orderIds: string[]; silence: () => void } {
  const { alerts } = useServices();
  const orderIds = useStore(alerts, useShallow(ringingOrderIds));
  return { orderIds, silence: () => quietOrders(alerts, orderIds) };
}

/** The earliest cancelled order that the seller has neither opened nor dismissed on this phone. */
export function useCancellation(): { orderId: string; dismiss: () => void } | null {
  const { alerts } = useServices();
  const orderId = useStore(alerts, ({ unseenCancelledIds }) => unseenCancelledIds[0]);
  return orderId ? { orderId, dismiss: () => dismissCancellation(alerts, orderId) } : null;
}

/** An order that is on screen no longer rings, and its cancellation has been seen. */
export function useMarkOrderSeen({ id: orderId, status }: Order): void {
  const { alerts } = useServices();
  const isUnseen = useStore(alerts, (state) => state.unseenCancelledIds.includes(orderId));
  const isFocused = useIsFocused();
  useEffect(() => quietOrders(alerts, [orderId]), [alerts, orderId]);
  useEffect(() => {
    if (isUnseen && isFocused && status === 'cancelled') dismissCancellation(alerts, orderId);
  }, [alerts, orderId, status, isUnseen, isFocused]);
}

export function useAlertPermission(): { permission?: PermissionState; ask: () => void } {
  const { push } = useServices().device;
  const { data: permission, refetch } = useQuery({
    queryKey: ['alertPermission'],
    queryFn: () => push.permissionState(),
    // The seller may be back from the system's settings.
    refetchOnWindowFocus: 'always',
  });
  return {
    permission,
    ask: () => void push.requestPermission().then(() => refetch()),
  };
}

/** Undefined until the phone has said. */
export function useBatteryLimited(): boolean | undefined {
  const { listener } = useServices().device;
  return useQuery({
    queryKey: ['batteryLimited'],
    queryFn: () => listener?.isBatteryLimited() ?? false,
    refetchOnWindowFocus: 'always',
    refetchOnMount: 'always',
  }).data;
}
