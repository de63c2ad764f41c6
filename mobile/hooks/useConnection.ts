import { useStore } from 'zustand';

import { useServices } from '../contexts/services';
import { waitingEntries } from '../stores/edit-queue';
import { useShopId } from './useSession';

export function useConnection(): { offline: boolean; waitingEdits: number } {
  const { connection, queue } = useServices();
  const shopId = useShopId();
  const offline = useStore(connection) === 'offline';
  const waitingEdits = useStore(queue, (state) => waitingEntries(state, shopId).length);
  return { offline, waitingEdits };
}
