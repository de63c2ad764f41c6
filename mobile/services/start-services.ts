import { loadAlerts } from '../stores/alerts';
import { createConnectionStore } from '../stores/connection';
import { loadEditQueue } from '../stores/edit-queue';
import { loadPreferences } from '../stores/preferences';
import { createSessionStore } from '../stores/session';
import type { Device, LocalFile } from '../device/device';
import { startAccountLife } from './account-life';
import type { AccountLife } from './account-life';
import { createClient } from './api/client';
import { downloadFile } from './api/download';
import type { DownloadRequest } from './api/download';
import { loadSavedCache } from './cache/saved-cache';
import type { Core } from './core';
import { createDisk } from './disk';
import { createEditActions } from './edits/edit-actions';
import type { EditActions } from './edits/edit-actions';
import { createQueryClient } from './query-client';
import { loadSavedAccount } from './saved-account';
import type { Settings } from './settings';

export interface Services extends Core, AccountLife {
  edits: EditActions;
  clearCache: () => Promise<void>;
  download: (request: DownloadRequest) => Promise<LocalFile>;
}

/** Builds everything behind the screens. It waits for the disk, never for the network. */
export async function startServices(device: Device, settings: Settings): Promise<Services> {
  const disk = createDisk(device.storage);
  const [savedAccount, preferences, queue, alerts] = await Promise.all([
    loadSavedAccount(disk, device.tokenStore),
    loadPreferences(disk, device.language()),
    loadEditQueue(disk),
    loadAlerts(disk),
  ]);
  const queryClient = createQueryClient();
  const savedCache = await loadSavedCache(disk, queryClient, savedAccount.account?.shop.id);
  const session = createSessionStore(savedAccount.account);
  const connection = createConnectionStore();
  const http = createClient(settings.serverUrl, session, connection);

  const core: Core = {
    device,
    settings,
    disk,
    http,
    queryClient,
    session,
    connection,
    preferences,
    queue,
    alerts,
  };
  const edits = createEditActions(core);
  return {
    ...core,
    ...startAccountLife(core, { savedAccount, savedCache, edits }),
    edits,
    clearCache: savedCache.clear,
    download: (request) => downloadFile(core, request),
  };
}
