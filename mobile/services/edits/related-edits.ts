import { creates, deletes, idsOf } from '../../stores/edit';
import type { Edit } from '../../stores/edit';
import type { QueueEntry } from '../../stores/edit-queue';

/** Whether `earlier` must no longer be sent once `later` is queued. */
export function replaces(later: Edit, earlier: Edit): boolean {
  // Replaying earlier flips would open a paused shop for a moment.
  if (earlier.action === 'switch') return later.action === 'switch';

  // Nothing waits for a photo, so it would arrive after the edit that takes it away.
  if (earlier.action !== 'photo' || later.resource !== earlier.resource) return false;
  const changes = 'changes' in later ? later.changes : {};
  const takesPhotoAway =
    later.action === 'photo' || deletes(later) || 'imageUrl' in changes || 'logoUrl' in changes;
  return takesPhotoAway && (earlier.resource === 'shop' || idsOf(later).includes(earlier.id));
}

/** An entry, with the later edits to what it creates. They are refused, mended or discarded together. */
export function withFollowers(entry: QueueEntry, entries: readonly QueueEntry[]): QueueEntry[] {
  const created = new Set(creates(entry.edit) ? idsOf(entry.edit) : []);
  const followers = entries.filter(({ position, edit }) => {
    const ids = idsOf(edit);
    return position > entry.position && ids.length > 0 && ids.every((id) => created.has(id));
  });
  return [entry, ...followers];
}

/**
 * Groups products by the unsaved edit that creates them, with those that the server has in one
 * group. An edit is queued for each group, so that saved products never wait for new ones.
 */
export function groupByCreation<Item>(
  items: Item[],
  idOf: (item: Item) => string,
  entries: readonly QueueEntry[],
): Item[][] {
  const creators = new Map<string, Edit>();
  for (const { edit } of entries.filter(({ edit, taken }) => creates(edit) && !taken)) {
    for (const id of idsOf(edit)) creators.set(id, edit);
  }
  const groups = new Map<Edit | undefined, Item[]>();
  for (const item of items) {
    const creator = creators.get(idOf(item));
    const group = groups.get(creator) ?? [];
    group.push(item);
    groups.set(creator, group);
  }
  return [...groups.values()];
}
