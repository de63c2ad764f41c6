import { idsOf } from '../../stores/edit';
import { waitingEntries } from '../../stores/edit-queue';
import type { Dependencies } from '../dependencies';
import { stopTogether } from '../stop-together';

/** The shop, or the ids of sections or products. */
export type Edited = 'shop' | string[];

/** `undone` is refused, discarded, replaced, or cut off by the end of the session. */
export type Outcome = 'saved' | 'waiting' | 'undone';

/**
 * What becomes of the edits to these records that are waiting now. It says `waiting` as soon as
 * they meet trouble, or `patienceMs` is over.
 */
export function outcomeOfEdits(
  { queue, connection, session }: Dependencies,
  edited: Edited,
  patienceMs?: number,
): Promise<Outcome> {
  const records = new Set([edited].flat());
  const { account } = session.getState();
  const atStart = queue.getState();
  let unsavedIds = waitingEntries(atStart, account?.shop.id)
    .filter(({ edit }) => [edit.resource, ...idsOf(edit)].some((record) => records.has(record)))
    .map(({ id }) => id);

  function outcomeSoFar(): Outcome | null {
    const { entries, failures, isRunning } = queue.getState();
    const watched = entries.filter(({ id, refusal }) => unsavedIds.includes(id) && !refusal);
    if (!isRunning || watched.length < unsavedIds.length) return 'undone';
    unsavedIds = watched.filter(({ taken }) => !taken).map(({ id }) => id);
    if (unsavedIds.length === 0) return 'saved';
    const hasFailed = unsavedIds.some((id) => failures[id] !== atStart.failures[id]);
    return hasFailed || connection.getState() === 'offline' ? 'waiting' : null;
  }

  return new Promise((resolve) => {
    const timer =
      patienceMs === undefined ? undefined : setTimeout(() => finish('waiting'), patienceMs);
    const stopWatching = stopTogether([queue.subscribe(check), connection.subscribe(check)]);

    function finish(outcome: Outcome): void {
      clearTimeout(timer);
      stopWatching();
      resolve(outcome);
    }

    function check(): void {
      const outcome = outcomeSoFar();
      if (outcome) finish(outcome);
    }

    check();
  });
}
