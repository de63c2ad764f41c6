// What the seller sees of the queue, and can do about it.
import { creates, idsOf, targetSectionIds } from '../../stores/edit';
import type { Edit, NotificationEdit } from '../../stores/edit';
import { isWaiting } from '../../stores/edit-queue';
import type { EditQueue, QueueEntry } from '../../stores/edit-queue';
import { memoize } from '../memoize';
import { withFollowers } from './related-edits';

export type UnsavedEntry = QueueEntry & { edit: Exclude<Edit, NotificationEdit> };

/** Having read a notification is no edit in a seller's eyes. */
function isUnsaved(entry: QueueEntry): entry is UnsavedEntry {
  return !entry.taken && entry.edit.resource !== 'notifications';
}

/** Waiting or refused, oldest first. A refused new product stands for its later edits too. */
export function unsavedEntries(entries: readonly QueueEntry[], shopId?: string): UnsavedEntry[] {
  const unsaved = entries.filter(isUnsaved).filter((entry) => entry.shopId === shopId);
  const refusedNewIds = new Set(
    unsaved.flatMap(({ edit, refusal }) => (refusal && creates(edit) ? idsOf(edit) : [])),
  );
  return unsaved.filter(
    ({ edit, refusal }) =>
      !refusal || creates(edit) || !idsOf(edit).some((id) => refusedNewIds.has(id)),
  );
}

// Reordering sections marks none of them as waiting.
const waitingIds = memoize((entries: readonly QueueEntry[]) => {
  const waiting = entries.filter((entry) => isWaiting(entry) && entry.edit.action !== 'order');
  return new Set(waiting.flatMap(({ edit }) => idsOf(edit)));
});

export function hasWaitingEdit(entries: readonly QueueEntry[], recordId: string): boolean {
  return waitingIds(entries).has(recordId);
}

export function discardEdit(queue: EditQueue, entryId: string): void {
  const { entries, removeWhere } = queue.getState();
  const entry = entries.find(({ id, taken }) => id === entryId && !taken);
  const discarded = entry ? withFollowers(entry, entries) : [];
  removeWhere((queued) => discarded.includes(queued));
}

export function lacksSection({ refusal }: QueueEntry): boolean {
  return refusal?.fields.sectionId === 'section_missing';
}

function inSection(edit: Edit, sectionId: string): Edit {
  if (edit.resource !== 'products') return edit;
  if (edit.action === 'create') return { ...edit, product: { ...edit.product, sectionId } };
  if (edit.action === 'createMany') {
    return { ...edit, items: edit.items.map((item) => ({ ...item, sectionId })) };
  }
  return 'changes' in edit ? { ...edit, changes: { ...edit.changes, sectionId } } : edit;
}

export function sendAgain(queue: EditQueue, refused: QueueEntry): void {
  const { entries, update } = queue.getState();
  for (const { id } of withFollowers(refused, entries)) update(id, { refusal: null });
}

/** Sends every edit that was refused for the same missing section to this one instead. */
export function sendToSection(queue: EditQueue, refused: QueueEntry, sectionId: string): void {
  const { entries, update } = queue.getState();
  const [missingId] = targetSectionIds(refused.edit);
  const stranded = entries.filter(
    (entry) => lacksSection(entry) && targetSectionIds(entry.edit)[0] === missingId,
  );
  for (const { id, edit } of stranded) update(id, { edit: inSection(edit, sectionId) });
  for (const entry of stranded) sendAgain(queue, entry);
}
