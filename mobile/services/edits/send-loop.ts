import type { Unsubscribe } from '../../device/device';
import type { Edit } from '../../stores/edit';
import { waitingEntries } from '../../stores/edit-queue';
import type { QueueEntry, Refusal } from '../../stores/edit-queue';
import { isRequestError } from '../api/request-error';
import { refresh } from '../cache/query-client';
import type { Dependencies } from '../dependencies';
import { stopTogether } from '../stop-together';
import { createPhotoUploader } from './photos';
import { sendEdit } from './send-edit';

const REFUSING_STATUSES = [403, 404, 409, 413, 422];
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

/** Sends the shop's edits that `isInLane` picks, one at a time and in order. */
function startLane(
  deps: Dependencies,
  shopId: string,
  isInLane: (edit: Edit) => boolean,
): Unsubscribe {
  const { http, queryClient, queue, connection } = deps;
  const upload = createPhotoUploader(deps);
  let stopped = false;
  let sending = false;
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function nextEntry(): QueueEntry | undefined {
    if (stopped) return undefined;
    return waitingEntries(queue.getState(), shopId).find(({ edit }) => isInLane(edit));
  }

  /** Rejects unless the server took or refused the edit. */
  async function offer(edit: Edit): Promise<Refusal | 'taken'> {
    try {
      await sendEdit(http, edit, upload);
      return 'taken';
    } catch (error) {
      if (!isRequestError(error)) throw error;
      const { status, code, fields } = error;
      if (status === null || code === 'no_answer' || !REFUSING_STATUSES.includes(status))
        throw error;
      return status === 404 && edit.action === 'delete' ? 'taken' : { status, code, fields };
    }
  }

  async function settle(entry: QueueEntry): Promise<void> {
    const outcome = await offer(entry.edit);
    // The edit stays on screen until the cache holds its result.
    if (outcome === 'taken') {
      await refresh(queryClient, { queryKey: [entry.edit.resource] }, { throwOnError: true });
    }
    if (stopped) return;
    if (outcome === 'taken') queue.getState().removeWhere((queued) => queued === entry);
    else queue.getState().refuse(entry, outcome);
  }

  async function sendWaiting(): Promise<void> {
    if (sending) return;
    sending = true;
    clearTimeout(retryTimer);
    try {
      for (let entry = nextEntry(); entry; entry = nextEntry()) {
        await settle(entry);
        retryMs = FIRST_RETRY_MS;
      }
    } catch {
      if (!stopped) retryTimer = setTimeout(() => void sendWaiting(), retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    }
    sending = false;
  }

  void sendWaiting();
  return stopTogether([
    queue.subscribe(() => void sendWaiting()),
    connection.subscribe((state) => {
      if (state === 'online') void sendWaiting();
    }),
    () => {
      stopped = true;
      clearTimeout(retryTimer);
    },
  ]);
}

/** The open switch has a lane of its own, so that it never waits behind a photo. */
export function startSendingEdits(deps: Dependencies, shopId: string): Unsubscribe {
  return stopTogether([
    startLane(deps, shopId, ({ action }) => action === 'switch'),
    startLane(deps, shopId, ({ action }) => action !== 'switch'),
  ]);
}
