import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useServices } from '../contexts/services';
import type { QueueEntry } from '../stores/edit-queue';
import { useShopId } from './useSession';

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
