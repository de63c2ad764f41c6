import type { QueryClient } from '@tanstack/react-query';
import type { Delivery } from '@warraq/domain/delivery';
import type { Order } from '@warraq/domain/order';
import type { AxiosInstance } from 'axios';

import type { Device } from '../device/device';
import type { AlertsStore } from '../stores/alerts';
import type { ConnectionStore } from '../stores/connection';
import type { Disk } from '../stores/disk';
import type { EditQueue } from '../stores/edit-queue';
import type { PreferencesStore } from '../stores/preferences';
import type { SessionStore } from '../stores/session';
import type { TicksStore } from '../stores/ticks';
import type { HeldRecords } from './cache/held-records';
import type { Settings } from './settings';
import type { UnfinishedProductStore } from './unfinished-product';

/** The state and the clients that every service works with. */
export interface Dependencies {
  device: Device;
  settings: Settings;
  disk: Disk;
  http: AxiosInstance;
  queryClient: QueryClient;
  orders: HeldRecords<Order>;
  deliveries: HeldRecords<Delivery>;
  session: SessionStore;
  connection: ConnectionStore;
  preferences: PreferencesStore;
  queue: EditQueue;
  alerts: AlertsStore;
  ticks: TicksStore;
  unfinishedProduct: UnfinishedProductStore;
}
