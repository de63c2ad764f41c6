import type { Unsubscribe } from '../../device/device';
import { waitingEntries } from '../../stores/edit-queue';
import type { QueueEntry } from '../../stores/edit-queue';
import type { Dependencies } from '../dependencies';
import { jittered } from '../jittered';
import { stopTogether } from '../stop-together';
import { nextInLane } from './lanes';
import type { Lane } from './lanes';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
// Each try at a photo costs the seller its whole size.
const LONGEST_PHOTO_RETRY_MS = 5 * 60_000;
const EAGER_PHOTO_TRIES = 3;

interface LaneWork {
  shopId: string;
  /** The entries that any lane is sending now. */
  busyIds: Set<string>;
  /** Rejects if the entry is still waiting afterwards. */
  settle: (entry: QueueEntry, signal: AbortSignal) => Promise<void>;
  /** Called when the lane has sent all that it can for now. */
  onRest: () => void;
}

/** Sends one lane's edits, one at a time, and rests for longer after each failure. */
export function runLane(
  { queue, connection }: Dependencies,
  lane: Lane,
  { shopId, busyIds, settle, onRest }: LaneWork,
): Unsubscribe {
  let stopped = false;
  let underWay: { entry: QueueEntry; request: AbortController } | undefined;
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function nextEntry(): QueueEntry | undefined {
    if (stopped) return undefined;
    const state = queue.getState();
    return nextInLane(lane, waitingEntries(state, shopId), { failures: state.failures, busyIds });
  }

  /** False if the entry has to be tried again. */
  async function tryOnce(entry: QueueEntry): Promise<boolean> {
    const request = new AbortController();
    const wasOnline = connection.getState() === 'online';
    underWay = { entry, request };
    busyIds.add(entry.id);
    try {
      await settle(entry, request.signal);
      return true;
    } catch {
      if (request.signal.aborted) return true;
      // A try made offline says nothing about the edit, which keeps its place.
      if (wasOnline) queue.getState().countFailure(entry.id);
      return false;
    } finally {
      busyIds.delete(entry.id);
    }
  }

  async function sendWaiting(): Promise<void> {
    let entry = underWay ? undefined : nextEntry();
    if (!entry) return;
    clearTimeout(retryTimer);
    retryTimer = undefined;

    while (entry && (await tryOnce(entry))) {
      retryMs = FIRST_RETRY_MS;
      entry = nextEntry();
    }
    underWay = undefined;
    if (stopped) return;
    if (entry) retryLater();
    onRest();
  }

  function retryLater(): void {
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      void sendWaiting();
    }, jittered(retryMs));
    retryMs = Math.min(retryMs * 2, lane === 'photos' ? LONGEST_PHOTO_RETRY_MS : LONGEST_RETRY_MS);
  }

  /** A rest that one edit has earned does not hold up an edit that has never failed. */
  function mayStart(): boolean {
    const isResting = retryTimer !== undefined;
    if (underWay || (isResting && connection.getState() === 'offline')) return false;
    const next = nextEntry();
    return next !== undefined && (!isResting || !(next.id in queue.getState().failures));
  }

  /** A photo that keeps failing takes the app offline itself, so coming online says nothing for it. */
  function isPhotoStuck(): boolean {
    const failures = queue.getState().failures[nextEntry()?.id ?? ''] ?? 0;
    return lane === 'photos' && failures >= EAGER_PHOTO_TRIES;
  }

  void sendWaiting();
  return stopTogether([
    queue.subscribe(({ entries }) => {
      // The edit under way has been discarded, or replaced by a later one.
      if (underWay && !entries.includes(underWay.entry)) underWay.request.abort();
      if (mayStart()) void sendWaiting();
    }),
    connection.subscribe((state) => {
      if (state === 'online' && !isPhotoStuck()) void sendWaiting();
    }),
    () => {
      stopped = true;
      clearTimeout(retryTimer);
      underWay?.request.abort();
    },
  ]);
}
