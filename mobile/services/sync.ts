import { focusManager } from '@tanstack/react-query';
import type { SyncState } from '@warraq/domain/sync';

import { announceNews } from './alerts/announce';
import { fetchSyncState } from './api/sync';
import { refreshChanged } from './cache/query-client';
import { countsQuery, cursorQuery } from './cache/shop-queries';
import type { Dependencies } from './dependencies';
import { isEchoOfBacklog } from './edits/taken-edits';
import { jittered } from './jittered';
import { stopTogether } from './stop-together';

const POLL_MS = 30_000;
const RETRY_MS = 4_000;
const AFTER_LAST_ECHO_MS = 4_000;
const RELOAD_SPREAD_MS = 20_000;

export interface Sync {
  /** Asks the server what has changed, now or right after the request under way. */
  syncNow: () => void;
  stop: () => void;
}

/**
 * Every way of hearing about a change leads to `GET /sync`, a live message too. So there is one
 * path, and a change that both a message and the next poll name is fetched once.
 */
export function startSync(deps: Dependencies, token: string): Sync {
  const { device, settings, http, queryClient, connection, preferences, orders, deliveries } = deps;
  let cursor = queryClient.getQueryData<string>(cursorQuery.queryKey);
  let isFirstReply = true;
  let state: 'idle' | 'asking' | 'askAgain' | 'stopped' = 'idle';
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let echoTimer: ReturnType<typeof setTimeout> | undefined;
  let reloadTimer: ReturnType<typeof setTimeout> | undefined;

  function reloadEverything(): void {
    orders.forgetEnded();
    deliveries.forgetEnded();
    void refreshChanged(queryClient, [{ kind: 'everything' }]);
  }

  function refreshAfter({ changes, newOrderIds }: SyncState): void {
    const isEverything = changes[0]?.kind === 'everything';
    // The last run may have ended before it had fetched all that it was told of.
    if (isFirstReply || (isEverything && newOrderIds.length > 0)) {
      reloadEverything();
    } else if (isEverything) {
      // After a failover every running phone is told this at once, so each waits its turn.
      clearTimeout(reloadTimer);
      reloadTimer = setTimeout(reloadEverything, Math.random() * RELOAD_SPREAD_MS);
    } else {
      void refreshChanged(queryClient, changes);
    }
  }

  function apply(reply: SyncState): void {
    const { counts, newOrderIds, changes } = reply;
    refreshAfter(reply);
    orders.keep(reply.orders);
    deliveries.keep(reply.deliveries);
    queryClient.setQueryData(countsQuery.queryKey, { ...counts, newOrders: newOrderIds.length });
    announceNews(deps, reply);

    cursor = reply.cursor;
    if (changes.length > 0) queryClient.setQueryData(cursorQuery.queryKey, cursor);
    isFirstReply = false;
  }

  /** Only the poll after a good reply may be answered with "no change". */
  function pollAfter(reply: SyncState | null): void {
    clearTimeout(syncTimer);
    syncTimer = setTimeout(() => ask(reply), jittered(reply ? POLL_MS : RETRY_MS));
  }

  function finish(reply: SyncState | null): void {
    if (state === 'stopped') return;
    const asksAgain = state === 'askAgain';
    state = 'idle';
    pollAfter(reply);
    if (reply) apply(reply);
    // Not by a timer: in the background timers stop while messages still arrive.
    if (asksAgain) syncNow();
  }

  function ask(lastReply: SyncState | null): void {
    if (state === 'asking') state = 'askAgain';
    if (state !== 'idle') return;
    state = 'asking';
    clearTimeout(syncTimer);
    const { language } = preferences.getState();
    fetchSyncState(http, { since: cursor, language }, lastReply).then(finish, () => finish(null));
  }

  function syncNow(): void {
    ask(null);
  }

  const stop = stopTogether([
    device.push.onMessage((changes) => {
      clearTimeout(echoTimer);
      if (isEchoOfBacklog(deps, changes)) echoTimer = setTimeout(syncNow, AFTER_LAST_ECHO_MS);
      else syncNow();
    }),
    // If the link was refused because the session is over, the reply is a 401.
    device.push.register({
      serverUrl: settings.serverUrl,
      token,
      onConnect: syncNow,
      onRefused: syncNow,
    }),
    device.network.watch((connected) => {
      if (connected) syncNow();
      else connection.setState('offline');
    }),
    connection.subscribe((now) => {
      if (now === 'offline') pollAfter(null);
    }),
    focusManager.subscribe((isInFront) => {
      if (isInFront) syncNow();
    }),
    () => {
      state = 'stopped';
      for (const timer of [syncTimer, echoTimer, reloadTimer]) clearTimeout(timer);
    },
  ]);

  syncNow();
  return { syncNow, stop };
}
