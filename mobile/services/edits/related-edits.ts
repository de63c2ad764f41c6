import { creates, deletes, idsOf } from '../../stores/edit';
import type { Edit } from '../../stores/edit';
import type { QueueEntry } from '../../stores/edit-queue';

const FLIPS = ['soldOut', 'hidden', 'hours'];

/** The fields that an edit sets, with each day's own for the hours. */
function fieldsOf(edit: Edit): string[] {
  if (!('changes' in edit)) return [];
  const days = 'hours' in edit.changes ? (edit.changes.hours ?? []) : [];
  return [
    ...Object.keys(edit.changes),
    ...days.flatMap((day) => Object.keys(day).map((field) => `hours.${day.weekday}.${field}`)),
  ];
}

function isFlip(edit: Edit): boolean {
  return 'changes' in edit && Object.keys(edit.changes).every((field) => FLIPS.includes(field));
}

function setsAllOf(later: Edit, earlier: Edit): boolean {
  const setByLater = new Set([...fieldsOf(later), ...idsOf(later)]);
  return [...fieldsOf(earlier), ...idsOf(earlier)].every((part) => setByLater.has(part));
}

/** Whether `earlier` must no longer be sent once `later` is queued. */
export function replaces(later: Edit, earlier: Edit): boolean {
  // Replaying earlier flips would open a closed shop, or sell what is sold out, for a moment.
  if (earlier.action === 'switch') return later.action === 'switch';

  if (isFlip(earlier)) return setsAllOf(later, earlier);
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
