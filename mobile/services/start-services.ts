import { isActiveDelivery } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import { limits } from '@warraq/domain/limits';
import { segmentOf } from '@warraq/domain/order';
import type { Order } from '@warraq/domain/order';

import type { Device, LocalFile } from '../device/device';
import { loadAlerts } from '../stores/alerts';
import { createConnectionStore } from '../stores/connection';
import { createDisk } from '../stores/disk';
import { loadEditQueue } from '../stores/edit-queue';
import { loadPreferences } from '../stores/preferences';
import { createSessionStore } from '../stores/session';
import { loadTicks } from '../stores/ticks';
import { createClient } from './api/client';
import { fetchDeliveries } from './api/deliveries';
import { downloadFile } from './api/download';
import type { DownloadRequest } from './api/download';
import { fetchOrders } from './api/orders';
import { holdRecords } from './cache/held-records';
import { createQueryClient } from './cache/query-client';
import { loadSavedCache } from './cache/saved-cache';
import type { Dependencies } from './dependencies';
import { createEditActions } from './edits/edit-actions';
import type { EditActions } from './edits/edit-actions';
import { forgetTicksOfEndedOrders } from './forget-ticks';
import { loadSavedAccount } from './saved-account';
import { startSessionLifecycle } from './session-lifecycle';
import type { SessionLifecycle } from './session-lifecycle';
import type { Settings } from './settings';
import { loadUnfinishedProduct } from './unfinished-product';

export interface Services extends Dependencies, SessionLifecycle {
  edits: EditActions;
  clearCache: () => Promise<void>;
  download: (request: DownloadRequest) => Promise<LocalFile>;
  /** The file, if an earlier download of it is still on this phone. */
  findDownload: (file: Pick<DownloadRequest, 'path' | 'fileName' | 'mimeType'>) => LocalFile | null;
}

/** Builds everything behind the screens. It waits for the disk, never for the network. */
export async function startServices(device: Device, settings: Settings): Promise<Services> {
  const disk = createDisk(device.storage);
  const [savedAccount, preferences, queue, alerts, ticks, unfinishedProduct] = await Promise.all([
    loadSavedAccount(disk, device.tokenStore),
    loadPreferences(disk, device.language()),
    loadEditQueue(disk, device.newId),
    loadAlerts(disk),
    loadTicks(disk),
    loadUnfinishedProduct(disk),
  ]);
  const queryClient = createQueryClient();
  const savedCache = await loadSavedCache(disk, queryClient, savedAccount.account?.shop.id);
  const session = createSessionStore(savedAccount.account);
  const connection = createConnectionStore();
  const http = createClient(settings.serverUrl, session, connection);

  const limit = limits.pageSize.max;
  const deps: Dependencies = {
    device,
    settings,
    disk,
    http,
    queryClient,
    orders: holdRecords<Order>(queryClient, {
      name: 'orders',
      isUnfinished: ({ status }) => segmentOf[status] !== 'done',
      unfinishedLists: [
        (cursor) => fetchOrders(http, { segment: 'new', cursor, limit }),
        (cursor) => fetchOrders(http, { segment: 'active', cursor, limit }),
      ],
    }),
    deliveries: holdRecords<Delivery>(queryClient, {
      name: 'deliveries',
      isUnfinished: isActiveDelivery,
      unfinishedLists: [(cursor) => fetchDeliveries(http, { segment: 'active', cursor, limit })],
    }),
    session,
    connection,
    preferences,
    queue,
    alerts,
    ticks,
    unfinishedProduct,
  };
  forgetTicksOfEndedOrders(deps);
  return {
    ...deps,
    ...startSessionLifecycle(deps, { savedAccount, savedCache }),
    edits: createEditActions(deps),
    clearCache: savedCache.clear,
    download: (request) => downloadFile(deps, request),
    findDownload: ({ path, ...file }) =>
      device.files.findDownload({ ...file, url: settings.serverUrl + path }),
  };
}
