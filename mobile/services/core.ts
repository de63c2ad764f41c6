import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { Device } from '../device/device';
import type { AlertsStore } from '../stores/alerts';
import type { ConnectionStore } from '../stores/connection';
import type { EditQueue } from '../stores/edit-queue';
import type { PreferencesStore } from '../stores/preferences';
import type { SessionStore } from '../stores/session';
import type { Disk } from './disk';
import type { Settings } from './settings';

/** The state and the clients that every service works with. */
export interface Core {
  device: Device;
  settings: Settings;
  disk: Disk;
  http: AxiosInstance;
  queryClient: QueryClient;
  session: SessionStore;
  connection: ConnectionStore;
  preferences: PreferencesStore;
  queue: EditQueue;
  alerts: AlertsStore;
}
