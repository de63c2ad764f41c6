import type { SignedIn } from '@warraq/domain/shop';
import { awaitsApproval } from '@warraq/domain/shop';

import { noAlerts } from '../stores/alerts';
import { waitingEdits } from '../stores/edit-queue';
import { startAlarm } from './alerts/alarm';
import { endSession } from './api/auth';
import type { SavedCache } from './cache/saved-cache';
import { followShopAndMenu } from './cache/shop-queries';
import type { Core } from './core';
import type { EditActions } from './edits/edit-actions';
import { removeUnqueuedPhotos } from './edits/photos';
import { startSendingEdits } from './edits/send-loop';
import { showShop } from './edits/shown';
import { queryKeys } from './query-keys';
import type { SavedAccount } from './saved-account';
import { stopTogether } from './stop-together';
import { startSync } from './sync';
import type { Sync } from './sync';

export interface SessionActions {
  begin: (account: SignedIn) => Promise<void>;
  /** Works offline too. Unsent edits are dropped. */
  signOut: () => Promise<void>;
  /** Signs out without telling the server, for an account that no longer exists. */
  forget: () => Promise<void>;
}

export type AccountLife = SessionActions & Sync;

interface Parts {
  savedAccount: SavedAccount;
  savedCache: SavedCache;
  edits: EditActions;
}

/** Runs an account's background work from sign-in to sign-out, then clears what it left. */
export function startAccountLife(
  core: Core,
  { savedAccount, savedCache, edits }: Parts,
): AccountLife {
  const { device, http, queryClient, session, preferences, queue, alerts } = core;
  let work: Sync | undefined;
  let lastShopId: string | undefined;

  function open({ token, shop }: SignedIn): void {
    lastShopId = shop.id;
    const stopSaving = savedCache.keepSaving(shop.id);
    if (!queryClient.getQueryData(queryKeys.shop)) queryClient.setQueryData(queryKeys.shop, shop);
    const sync = startSync(core, token);
    const stop = stopTogether([
      stopSaving,
      sync.stop,
      followShopAndMenu(core),
      startSendingEdits(core, shop.id),
      startAlarm(core),
    ]);
    work = { catchUp: sync.catchUp, stop };
  }

  /** Leaves the queue alone: after a 401 it waits for the same shop. */
  function close(): void {
    work?.stop();
    work = undefined;
    void savedCache.clear();
    alerts.setState(noAlerts);
    device.files.clearDownloads();
  }

  async function begin(account: SignedIn): Promise<void> {
    close();
    await savedAccount.save(account);
    session.setState({ account, expired: false });
    open(account);
    // An earlier shop on this phone may have seen the notice that this one is due at approval.
    if (awaitsApproval(account.shop)) preferences.setState({ alertsNoticeSeen: false });

    const { language } = preferences.getState();
    const shop = showShop(account.shop, waitingEdits(queue.getState(), account.shop.id));
    if (shop.language !== language) edits.queueShopChanges({ language });
  }

  async function forget(): Promise<void> {
    session.setState({ account: null, expired: false });
    close();
    queue.getState().removeWhere(({ shopId }) => shopId === lastShopId);
    removeUnqueuedPhotos(core);
    await savedAccount.save(null);
  }

  function signOut(): Promise<void> {
    // If this does not get through, the token is gone from the phone and lapses unused.
    endSession(http).catch(() => undefined);
    return forget();
  }

  const stopWatchingExpiry = session.subscribe(({ expired }) => {
    if (!expired) return;
    close();
    void savedAccount.save(null);
  });

  removeUnqueuedPhotos(core);
  if (savedAccount.account) open(savedAccount.account);

  return {
    begin,
    signOut,
    forget,
    catchUp: () => work?.catchUp(),
    stop: stopTogether([stopWatchingExpiry, () => work?.stop(), () => queryClient.clear()]),
  };
}
