import { focusManager } from '@tanstack/react-query';
import type { SignedIn } from '@warraq/domain/shop';
import { awaitsApproval } from '@warraq/domain/shop';

import { noAlerts } from '../stores/alerts';
import { startAlarm } from './alerts/alarm';
import { keepListening } from './alerts/listening';
import { manageSystemAlerts } from './alerts/system-alerts';
import { isAccountDeleted } from './api/account';
import { endSession } from './api/auth';
import type { SavedCache } from './cache/saved-cache';
import { cached, followShopQueries, shopQuery } from './cache/shop-queries';
import type { Dependencies } from './dependencies';
import { removeUnqueuedPhotos } from './edits/photos';
import { startSendingEdits } from './edits/send-loop';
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

export type SessionLifecycle = SessionActions & Sync;

interface Parts {
  savedAccount: SavedAccount;
  savedCache: SavedCache;
}

/** Runs an account's background work from sign-in to sign-out, then clears what it left. */
export function startSessionLifecycle(
  deps: Dependencies,
  { savedAccount, savedCache }: Parts,
): SessionLifecycle {
  const { device, http, queryClient, session, preferences, queue, alerts, ticks } = deps;
  let work: Sync | undefined;
  let lastShopId: string | undefined;

  function open({ token, shop }: SignedIn): void {
    lastShopId = shop.id;
    if (!cached(deps, shopQuery)) queryClient.setQueryData(shopQuery(deps).queryKey, shop);
    const sync = startSync(deps, token);
    const stop = stopTogether([
      sync.stop,
      followShopQueries(deps),
      savedCache.keepSaving(),
      startSendingEdits(deps, shop.id, sync.syncNow),
      manageSystemAlerts(deps),
      startAlarm(deps),
      keepListening(deps),
    ]);
    work = { syncNow: sync.syncNow, stop };
  }

  /** Leaves the queue alone: after a 401 it waits for the same shop. */
  function close(): void {
    work?.stop();
    work = undefined;
    void savedCache.clear();
    alerts.setState(noAlerts);
    ticks.setState({}, true);
    deps.unfinishedProduct.setState(null);
    device.files.clearDownloads();
  }

  async function begin(account: SignedIn): Promise<void> {
    close();
    await savedAccount.save(account);
    session.setState({ account, expired: false });
    open(account);
    // Show the alerts notice again for each new shop.
    if (awaitsApproval(account.shop)) preferences.setState({ alertsNoticeSeen: false });
  }

  function dropEditsOf(shopId: string | undefined): void {
    queue.getState().removeWhere((entry) => entry.shopId === shopId);
    removeUnqueuedPhotos(deps);
  }

  /** The account may have been deleted on another phone, or by a request whose reply was lost. */
  async function dropEditsIfDeleted(shopId: string | undefined): Promise<void> {
    if (await isAccountDeleted(http, shopId).catch(() => false)) dropEditsOf(shopId);
  }

  async function forget(): Promise<void> {
    session.setState({ account: null, expired: false });
    close();
    dropEditsOf(lastShopId);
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
    void dropEditsIfDeleted(lastShopId);
  });

  const stopWatchingFront = device.watchFront((isInFront) => focusManager.setFocused(isInFront));

  // An unfinished product may hold a photo that is not queued yet.
  if (!deps.unfinishedProduct.getState()) removeUnqueuedPhotos(deps);
  if (savedAccount.account) open(savedAccount.account);

  return {
    begin,
    signOut,
    forget,
    syncNow: () => work?.syncNow(),
    stop: stopTogether([
      stopWatchingExpiry,
      stopWatchingFront,
      () => work?.stop(),
      () => queryClient.clear(),
    ]),
  };
}
