// Which edit goes next. Each lane sends one edit at a time, and all lanes send side by side.
import { creates, idsOf, targetSectionIds } from '../../stores/edit';
import type { Edit } from '../../stores/edit';
import type { QueueEntry } from '../../stores/edit-queue';

/** Stock has two, so that one hanging request does not hold up another product's Sold out. */
export const lanes = ['switch', 'shop', 'stock', 'stock', 'photos', 'rest'] as const;
export type Lane = (typeof lanes)[number];

/** After this many failed tries, an edit lets the others in its lane go first. */
const TRIES_PER_TURN = 2;

function laneOf(edit: Edit): Lane {
  if (edit.action === 'photo') return 'photos';
  if (edit.resource === 'shop') return edit.action === 'switch' ? 'switch' : 'shop';
  const changes = 'changes' in edit ? edit.changes : {};
  return 'soldOut' in changes || 'hidden' in changes ? 'stock' : 'rest';
}

function onlyStopsSales(edit: Edit): boolean {
  const stops = ([name, value]: [string, unknown]): boolean =>
    (name === 'soldOut' || name === 'hidden') && value === true;
  return 'changes' in edit && Object.entries(edit.changes).every(stops);
}

function stockOf(productId: string): string {
  return `stock of ${productId}`;
}

/** What an edit holds until it is sent: its resource, its records, and perhaps their stock. */
function holds(edit: Edit): string[] {
  if (edit.action === 'photo') return [];
  const setsStock = laneOf(edit) === 'stock' || creates(edit);
  return [edit.resource, ...idsOf(edit), ...(setsStock ? idsOf(edit).map(stockOf) : [])];
}

/** What no earlier edit may be holding when this one is sent. */
function needs(edit: Edit): string[] {
  if (edit.action === 'switch') return [];
  // Going back on sale must wait for a new price, but going off sale need not.
  if (onlyStopsSales(edit)) return idsOf(edit).map(stockOf);
  if (edit.resource === 'products') return [...idsOf(edit), ...targetSectionIds(edit)];
  // Only an empty section can be deleted, and any product's edit may be what empties it.
  return edit.action === 'delete' ? ['sections', 'products'] : [edit.resource];
}

function readyEntries(waiting: QueueEntry[]): QueueEntry[] {
  const ready: QueueEntry[] = [];
  const held = new Set<string>();
  for (const entry of waiting) {
    if (!needs(entry.edit).some((key) => held.has(key))) ready.push(entry);
    for (const key of holds(entry.edit)) held.add(key);
  }
  return ready;
}

export function nextInLane(
  lane: Lane,
  waiting: QueueEntry[],
  { failures, busyIds }: { failures: Readonly<Record<string, number>>; busyIds: Set<string> },
): QueueEntry | undefined {
  const inLane = (name: Lane, entries: QueueEntry[]): QueueEntry[] =>
    entries.filter(({ edit }) => laneOf(edit) === name);
  if (inLane(lane, waiting).length === 0) return undefined;

  // A change of stock may be waiting for an earlier edit to its product, and a review for the logo.
  const stockIds = new Set(inLane('stock', waiting).flatMap(({ edit }) => idsOf(edit)));
  const isAwaited = ({ edit }: QueueEntry): boolean =>
    edit.resource === 'shop' || idsOf(edit).some((id) => stockIds.has(id));
  const turnOf = ({ id }: QueueEntry): number => Math.floor((failures[id] ?? 0) / TRIES_PER_TURN);

  const ready = inLane(lane, readyEntries(waiting)).filter(({ id }) => !busyIds.has(id));
  const earliestTurn = Math.min(...ready.map(turnOf));
  const due = ready.filter((entry) => turnOf(entry) === earliestTurn);
  return due.find(isAwaited) ?? due[0];
}
