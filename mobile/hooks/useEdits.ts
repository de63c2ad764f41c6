import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useServices } from '../contexts/services';
import { useToast } from '../contexts/toast';
import { useLocale } from '../i18n/useLocale';
import type { EditActions } from '../services/edits/edit-actions';
import { shownEdits } from '../services/edits/optimistic';
import { outcomeOfEdits } from '../services/edits/outcome';
import type { Edited } from '../services/edits/outcome';
import { hasWaitingEdit, unsavedEntries } from '../services/edits/unsaved-edits';
import type { UnsavedEntry } from '../services/edits/unsaved-edits';
import type { DiskProblem } from '../stores/disk';
import type { Edit } from '../stores/edit';
import { isWaiting, waitingEdits } from '../stores/edit-queue';
import { useShopId } from './useSession';

/** An edit that takes longer than this to send is called waiting. */
export const USUAL_SENDING_MS = 3_000;

export function useEdits(): EditActions {
  return useServices().edits;
}

/**
 * Call it right after queueing. It shows `message` once the server has every edit to those
 * records, and otherwise says that they wait. A refusal has its own banner.
 */
export function useToastWhenSaved(): (message: string, edited: Edited) => void {
  const services = useServices();
  const { t } = useLocale();
  const toast = useToast();
  return (message, edited) => {
    void outcomeOfEdits(services, edited, USUAL_SENDING_MS).then((outcome) => {
      if (outcome === 'saved') toast(message);
      if (outcome === 'waiting') toast(t('edits.waitingToBeSent'), 'info');
    });
  };
}

/** What to lay over that resource's cache. The array stays the same until its edits change. */
export function useShownEdits(resource: Edit['resource']): Edit[] {
  const shopId = useShopId();
  return useStore(
    useServices().queue,
    useShallow(({ entries }) =>
      shownEdits(entries, shopId).filter((edit) => edit.resource === resource),
    ),
  );
}

/** Those that the server has yet to take. */
export function useWaitingEdits(resource: Edit['resource']): Edit[] {
  const shopId = useShopId();
  return useStore(
    useServices().queue,
    useShallow((state) => waitingEdits(state, shopId).filter((edit) => edit.resource === resource)),
  );
}

export function useHasWaitingEdit(sectionOrProductId: string): boolean {
  return useStore(useServices().queue, ({ entries }) =>
    hasWaitingEdit(entries, sectionOrProductId),
  );
}

export function useUnsavedEdits(kind: 'waiting' | 'refused'): UnsavedEntry[] {
  const shopId = useShopId();
  const isOfKind = (entry: UnsavedEntry): boolean => isWaiting(entry) === (kind === 'waiting');
  return useStore(
    useServices().queue,
    useShallow(({ entries }) => unsavedEntries(entries, shopId).filter(isOfKind)),
  );
}

export function useConnection(): { offline: boolean } {
  return { offline: useStore(useServices().connection) === 'offline' };
}

export function useDiskProblem(): { problem: DiskProblem | null; dismiss: () => void } {
  const { disk } = useServices();
  return { problem: useStore(disk.problem), dismiss: () => disk.problem.setState(null) };
}
