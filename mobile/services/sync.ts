import type { Change, SyncState } from '@warraq/domain/sync';

import { announceNotifications } from './alerts/announce';
import { fetchSyncState } from './api/sync';
import type { Core } from './core';
import { refreshChanged } from './query-client';
import { queryKeys } from './query-keys';
import { stopTogether } from './stop-together';

const POLL_MS = 30_000;
const RETRY_MS = 4_000;

export type Counts = SyncState['counts'] & { newOrders: number };

export interface Sync {
  /** Asks the server what has changed, now or right after the request under way. */
  catchUp: () => void;
  stop: () => void;
}

function namesNotifications({ kind }: Change): boolean {
  return kind === 'notifications' || kind === 'everything';
}

/**
 * Every way of hearing about a change leads to `GET /sync`, a live message too. So there is one
 * path, and a change that both a message and the next poll name is fetched once.
 */
export function startSync(core: Core, token: string): Sync {
  const { device, settings, http, queryClient, connection, alerts } = core;
  let cursor: string | undefined;
  let state: 'idle' | 'asking' | 'askAgain' | 'stopped' = 'idle';
  let hasUnannounced = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function apply({ newOrderIds, counts, changes }: SyncState): void {
    alerts.setState({ newOrderIds });
    queryClient.setQueryData<Counts>(queryKeys.counts, {
      ...counts,
      newOrders: newOrderIds.length,
    });
    refreshChanged(queryClient, changes);
    // No later reply names a change again, so fetches that failed are tried again here.
    void queryClient.refetchQueries({
      type: 'active',
      fetchStatus: 'idle',
      predicate: (query) => query.state.status === 'error',
    });
  }

  async function ask(): Promise<void> {
    const reply = await fetchSyncState(http, cursor);
    if (state === 'stopped') return;
    cursor = reply.cursor;
    apply(reply);
    if (hasUnannounced || reply.changes.some(namesNotifications)) {
      hasUnannounced = false;
      announceNotifications(core, reply.counts.unreadNotifications).catch(() => {
        hasUnannounced = true;
      });
    }
  }

  function catchUpIn(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(catchUp, delayMs);
  }

  function finish(nextDelayMs: number): void {
    if (state === 'stopped') return;
    catchUpIn(state === 'askAgain' ? 0 : nextDelayMs);
    state = 'idle';
  }

  function catchUp(): void {
    if (state === 'asking') state = 'askAgain';
    if (state !== 'idle') return;
    state = 'asking';
    clearTimeout(timer);
    ask().then(
      () => finish(POLL_MS),
      () => finish(RETRY_MS),
    );
  }

  const stop = stopTogether([
    device.push.onMessage(catchUp),
    // If the link was refused because the session is over, the reply is a 401.
    device.push.register({
      serverUrl: settings.serverUrl,
      token,
      onConnect: catchUp,
      onRefused: catchUp,
    }),
    device.network.watch((connected) => {
      if (connected) catchUp();
      else connection.setState('offline');
    }),
    connection.subscribe((now) => {
      if (now === 'offline') catchUpIn(RETRY_MS);
    }),
    // Even a failed action may have reached the server.
    queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && ['success', 'error'].includes(event.action.type)) catchUp();
    }),
    () => {
      state = 'stopped';
      clearTimeout(timer);
    },
  ]);

  catchUp();
  return { catchUp, stop };
}
