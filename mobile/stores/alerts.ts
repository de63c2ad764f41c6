import type { ShopNotification } from '@warraq/domain/notification';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { Disk } from './disk';

const REMEMBERED_ORDERS = 50;

/** Kept on disk, so that a restart sounds nothing a second time. */
interface Heard {
  /** Orders that the seller has opened or silenced. */
  quietOrderIds: string[];
  /** Both are null before an account's first sync. */
  knownNotificationIds: string[] | null;
  knownCancelledIds: string[] | null;
  /** Cancelled orders that the seller has neither opened nor dismissed on this phone. */
  unseenCancelledIds: string[];
  /** Likewise, news of deliveries that failed or cannot be traced. */
  deliveryTroubles: ShopNotification[];
}

interface AlertsState extends Heard {
  /** As the server last said; null until it has. The cache may be old, so it never rings. */
  newOrderIds: string[] | null;
  /** The system would not let the app listen from behind others. */
  isListeningRefused: boolean;
}

export type AlertsStore = StoreApi<AlertsState>;

export const noAlerts: AlertsState = {
  quietOrderIds: [],
  knownNotificationIds: null,
  knownCancelledIds: null,
  unseenCancelledIds: [],
  deliveryTroubles: [],
  newOrderIds: null,
  isListeningRefused: false,
};

export async function loadAlerts(disk: Disk): Promise<AlertsStore> {
  const table = await disk.openTable<Heard>('alerts', 1);
  const alerts = createStore<AlertsState>(() => ({ ...noAlerts, ...table.rows.get('heard') }));
  alerts.subscribe(
    ({ newOrderIds, isListeningRefused, ...heard }) => void table.save([['heard', heard]]),
  );
  return alerts;
}

/** Longest waiting first. */
export function ringingOrderIds({ newOrderIds, quietOrderIds }: AlertsState): string[] {
  return (newOrderIds ?? []).filter((id) => !quietOrderIds.includes(id));
}

export function quietOrders(alerts: AlertsStore, orderIds: string[]): void {
  const { newOrderIds, quietOrderIds } = alerts.getState();
  const all = [...new Set([...quietOrderIds, ...orderIds])];
  // An order can be opened before the server names it as new, so the latest are kept too.
  const latest = all.slice(-REMEMBERED_ORDERS);
  const mayStillRing = (id: string): boolean => newOrderIds?.includes(id) ?? true;
  alerts.setState({ quietOrderIds: all.filter((id) => mayStillRing(id) || latest.includes(id)) });
}

export function dismissCancellation(alerts: AlertsStore, orderId: string): void {
  const { unseenCancelledIds } = alerts.getState();
  alerts.setState({ unseenCancelledIds: unseenCancelledIds.filter((id) => id !== orderId) });
}

export function dismissDeliveryTrouble(alerts: AlertsStore, notificationId: string): void {
  const { deliveryTroubles } = alerts.getState();
  alerts.setState({ deliveryTroubles: deliveryTroubles.filter(({ id }) => id !== notificationId) });
}
