import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useServices } from '../contexts/services';
import type { Edit } from '../services/edits/edit';
import type { EditActions } from '../services/edits/edit-actions';
import { waitingEdits } from '../stores/edit-queue';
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
