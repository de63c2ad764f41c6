import type { ShopNotification } from '@warraq/domain/notification';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { Disk } from '../services/disk';

const REMEMBERED_ORDERS = 50;

/** Kept on disk, so that a restart sounds nothing a second time. */
interface Heard {
  /** Orders that the seller has opened or silenced. */
  quietOrderIds: string[];
  /** The newest notifications at the last look; null before an account's first. */
  knownNotificationIds: string[] | null;
}

interface AlertsState extends Heard {
  /** As the server last said; null until it has. The cache may be old, so it never rings. */
  newOrderIds: string[] | null;
  /** Cancellations that have sounded and are still on screen. */
  cancellations: ShopNotification[];
}

export type AlertsStore = StoreApi<AlertsState>;

export const noAlerts: AlertsState = {
  quietOrderIds: [],
  knownNotificationIds: null,
  newOrderIds: null,
  cancellations: [],
};

export async function loadAlerts(disk: Disk): Promise<AlertsStore> {
  const table = await disk.openTable<Heard>('alerts', 1);
  const alerts = createStore<AlertsState>(() => ({ ...noAlerts, ...table.rows.get('heard') }));
  alerts.subscribe(({ quietOrderIds, knownNotificationIds }) => {
    void table.save([['heard', { quietOrderIds, knownNotificationIds }]]);
  });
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

export function dismissCancellation(alerts: AlertsStore, seen: ShopNotification): void {
  const { cancellations } = alerts.getState();
  alerts.setState({ cancellations: cancellations.filter(({ id }) => id !== seen.id) });
}
