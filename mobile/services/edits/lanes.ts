// Which edit goes next. Each lane sends one edit at a time, and all lanes send side by side.
import { idsOf, targetSectionIds } from '../../stores/edit';
import type { Edit } from '../../stores/edit';
import type { QueueEntry } from '../../stores/edit-queue';

export const lanes = ['shop', 'stock', 'photos', 'rest'] as const;
export type Lane = (typeof lanes)[number];

/** After this many failed tries, an edit lets the others in its lane go first. */
const TRIES_PER_TURN = 2;

function laneOf(edit: Edit): Lane {
  if (edit.action === 'photo') return 'photos';
  if (edit.resource === 'shop') return 'shop';
  const changes = 'changes' in edit ? edit.changes : {};
  return 'soldOut' in changes || 'hidden' in changes ? 'stock' : 'rest';
}

/** The records, or whole resources, whose earlier edits must reach the server before this one. */
function waitsFor(edit: Edit): string[] {
  if (edit.resource === 'products') return [...idsOf(edit), ...targetSectionIds(edit)];
  // Only an empty section can be deleted, and any product's edit may be what empties it.
  return edit.action === 'delete' ? ['sections', 'products'] : [edit.resource];
}

/** Those that wait for no earlier edit. Nothing waits for a photo. */
function readyEntries(waiting: QueueEntry[]): QueueEntry[] {
  const ready: QueueEntry[] = [];
  const editedEarlier = new Set<string>();
  for (const entry of waiting) {
    const { edit } = entry;
    if (!waitsFor(edit).some((record) => editedEarlier.has(record))) ready.push(entry);
    if (edit.action === 'photo') continue;
    for (const record of [edit.resource, ...idsOf(edit)]) editedEarlier.add(record);
  }
  return ready;
}

export function nextInLane(
  lane: Lane,
  waiting: QueueEntry[],
  failures: Readonly<Record<string, number>>,
): QueueEntry | undefined {
  const inLane = (name: Lane, entries: QueueEntry[]): QueueEntry[] =>
    entries.filter(({ edit }) => laneOf(edit) === name);
  if (inLane(lane, waiting).length === 0) return undefined;

  // A Sold out may be waiting for an earlier edit to its product, and a review for the logo.
  const stockIds = new Set(inLane('stock', waiting).flatMap(({ edit }) => idsOf(edit)));
  const isAwaited = ({ edit }: QueueEntry): boolean =>
    edit.resource === 'shop' || idsOf(edit).some((id) => stockIds.has(id));
  const turnOf = ({ id }: QueueEntry): number => Math.floor((failures[id] ?? 0) / TRIES_PER_TURN);

  const ready = inLane(lane, readyEntries(waiting));
  const earliestTurn = Math.min(...ready.map(turnOf));
  const due = ready.filter((entry) => turnOf(entry) === earliestTurn);
  return due.find(isAwaited) ?? due[0];
}
