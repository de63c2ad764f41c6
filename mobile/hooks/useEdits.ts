import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useServices } from '../contexts/services';
import type { EditActions } from '../services/edits/edit-actions';
import type { DiskProblem } from '../stores/disk';
import type { Edit } from '../stores/edit';
import { waitingEdits, waitingEntries } from '../stores/edit-queue';
import type { QueueEntry } from '../stores/edit-queue';
import { useShopId } from './useSession';

export function useEdits(): EditActions {
  return useServices().edits;
}

/** The same array for as long as that resource's waiting edits stay the same. */
export function useWaitingEdits(resource: Edit['resource']): Edit[] {
  const shopId = useShopId();
  return useStore(
    useServices().queue,
    useShallow((state) => waitingEdits(state, shopId).filter((edit) => edit.resource === resource)),
  );
}

/** Oldest first. Each is kept, across restarts too, until it is dismissed. */
export function useRefusedEdits(): { refused: QueueEntry[]; dismiss: (entry: QueueEntry) => void } {
  const { queue } = useServices();
  const shopId = useShopId();
  const refused = useStore(
    queue,
    useShallow(({ entries }) =>
      entries.filter((entry) => entry.shopId === shopId && entry.refusal),
    ),
  );
  return { refused, dismiss: (seen) => queue.getState().removeWhere((entry) => entry === seen) };
}

export function useConnection(): { offline: boolean; waitingEdits: number } {
  const { connection, queue } = useServices();
  const shopId = useShopId();
  const offline = useStore(connection) === 'offline';
  return {
    offline,
    waitingEdits: useStore(queue, (state) => waitingEntries(state, shopId).length),
  };
}

export function useDiskProblem(): { problem: DiskProblem | null; dismiss: () => void } {
  const { disk } = useServices();
  return { problem: useStore(disk.problem), dismiss: () => disk.problem.setState(null) };
}
