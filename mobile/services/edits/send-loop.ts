import type { Unsubscribe } from '../../device/device';
import { waitingEntries } from '../../stores/edit-queue';
import type { EditQueue, QueueEntry } from '../../stores/edit-queue';
import type { Dependencies } from '../dependencies';
import { stopTogether } from '../stop-together';
import { lanes } from './lanes';
import { replaces, withFollowers } from './related-edits';
import { runLane } from './run-lane';
import { createEditSender } from './send-edit';
import { cacheTakenRead, dropTakenEditsOnceFetched, fetchTakenEdits } from './taken-edits';

const LIVE_MESSAGE_WAIT_MS = 1_000;

/** Version 1 of the saved queue kept a photo even after a later edit had taken it away. */
function dropReplacedEdits(queue: EditQueue, shopId: string): void {
  const waiting = waitingEntries(queue.getState(), shopId);
  const replaced = waiting.filter((entry, index) =>
    waiting.slice(index + 1).some((later) => replaces(later.edit, entry.edit)),
  );
  queue.getState().removeWhere((entry) => replaced.includes(entry));
}

export function startSendingEdits(
  deps: Dependencies,
  shopId: string,
  syncNow: () => void,
): Unsubscribe {
  const { queue } = deps;
  const send = createEditSender(deps);
  let fetchTimer: ReturnType<typeof setTimeout> | undefined;

  async function settle(entry: QueueEntry, signal: AbortSignal): Promise<void> {
    const outcome = await send(entry, signal);
    if (signal.aborted) return;
    const { entries, update, removeWhere } = queue.getState();
    if (outcome !== 'taken') {
      // Last first, so that no follower is ever free to go without what it follows.
      for (const { id } of withFollowers(entry, entries).reverse())
        update(id, { refusal: outcome });
      // The usual cause is another phone's change that this one has not heard of.
      syncNow();
    } else if (entry.edit.resource === 'notifications') {
      cacheTakenRead(deps, entry.edit);
      removeWhere(({ id }) => id === entry.id);
      syncNow();
    } else {
      update(entry.id, { taken: true });
    }
  }

  /** A taken edit's live message usually leads to its fetch. This is for when none comes. */
  function onRest(): void {
    clearTimeout(fetchTimer);
    fetchTimer = setTimeout(() => fetchTakenEdits(deps), LIVE_MESSAGE_WAIT_MS);
  }

  dropReplacedEdits(queue, shopId);
  queue.setState({ isRunning: true });
  const work = { shopId, settle, onRest, busyIds: new Set<string>() };
  return stopTogether([
    dropTakenEditsOnceFetched(deps),
    ...lanes.map((lane) => runLane(deps, lane, work)),
    () => clearTimeout(fetchTimer),
    () => queue.setState({ isRunning: false }),
  ]);
}
