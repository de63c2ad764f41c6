import type { ErrorCode } from '@warraq/domain/error-codes';
import type { FieldErrors } from '@warraq/domain/field-errors';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { Disk } from './disk';
import type { Edit } from './edit';

export interface Refusal {
  status: number;
  code: ErrorCode;
  fields: FieldErrors;
}

export interface QueueEntry {
  position: number;
  shopId: string;
  edit: Edit;
  /** The name of the product or section, which may be gone by the time a refusal is shown. */
  subject: string | null;
  /** A refused edit no longer waits. It is kept until the seller has seen why. */
  refusal: Refusal | null;
}

interface EditQueueState {
  /** Oldest first. After a 401, a shop's entries stay here until that shop signs in again. */
  entries: readonly QueueEntry[];
  add: (entry: Pick<QueueEntry, 'shopId' | 'edit' | 'subject'>) => void;
  refuse: (entry: QueueEntry, refusal: Refusal) => void;
  removeWhere: (matches: (entry: QueueEntry) => boolean) => void;
}

export type EditQueue = StoreApi<EditQueueState>;

export async function loadEditQueue(disk: Disk): Promise<EditQueue> {
  const table = await disk.openTable<QueueEntry>('queue', 1);
  const queue = createStore<EditQueueState>((set) => ({
    entries: [...table.rows.values()].sort((a, b) => a.position - b.position),
    add: (entry) =>
      set(({ entries }) => {
        const position = (entries.at(-1)?.position ?? 0) + 1;
        return { entries: [...entries, { ...entry, position, refusal: null }] };
      }),
    refuse: (refused, refusal) =>
      set(({ entries }) => ({
        entries: entries.map((entry) => (entry === refused ? { ...entry, refusal } : entry)),
      })),
    removeWhere: (matches) =>
      set(({ entries }) => ({ entries: entries.filter((entry) => !matches(entry)) })),
  }));

  function save(): void {
    void table.save(queue.getState().entries.map((entry) => [String(entry.position), entry]));
  }

  queue.subscribe(save);
  if (table.damaged) {
    disk.problem.setState('edits_lost');
    save();
  }
  return queue;
}

export function waitingEntries({ entries }: EditQueueState, shopId?: string): QueueEntry[] {
  return entries.filter((entry) => entry.shopId === shopId && !entry.refusal);
}

export function waitingEdits(state: EditQueueState, shopId?: string): Edit[] {
  return waitingEntries(state, shopId).map(({ edit }) => edit);
}
