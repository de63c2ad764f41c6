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

/** An edit waits until it is either taken or refused. */
export interface QueueEntry {
  /** The server knows a repeated edit by this. */
  id: string;
  position: number;
  queuedAt: number;
  shopId: string;
  edit: Edit;
  /** The name of the product or section, which may be gone by the time the edit is listed. */
  subject: string | null;
  /** The server has it. It is kept until the cache has it too. */
  taken: boolean;
  /** A refused edit is kept until the seller mends or discards it. */
  refusal: Refusal | null;
}

type Version1Entry = Omit<QueueEntry, 'id' | 'queuedAt' | 'taken'>;

interface EditQueueState {
  /** Oldest first. After a 401, a shop's entries stay here until that shop signs in again. */
  entries: readonly QueueEntry[];
  /** How many tries have failed since launch, by entry id. */
  failures: Readonly<Record<string, number>>;
  /** True from sign-in until the session or the app ends. */
  isRunning: boolean;
  add: (entry: Pick<QueueEntry, 'shopId' | 'edit' | 'subject'>) => void;
  update: (id: string, changes: Partial<Pick<QueueEntry, 'edit' | 'taken' | 'refusal'>>) => void;
  removeWhere: (matches: (entry: QueueEntry) => boolean) => void;
  countFailure: (id: string) => void;
}

export type EditQueue = StoreApi<EditQueueState>;

export async function loadEditQueue(disk: Disk, newId: () => string): Promise<EditQueue> {
  const table = await disk.openTable<QueueEntry, Version1Entry>('queue', 2);
  const converted = table.olderRows.map((row) => ({
    ...row,
    id: newId(),
    queuedAt: 0,
    taken: false,
  }));

  const queue = createStore<EditQueueState>((set, get) => ({
    entries: [...table.rows.values(), ...converted].sort((a, b) => a.position - b.position),
    failures: {},
    isRunning: false,
    add(details) {
      const { entries } = get();
      const position = (entries.at(-1)?.position ?? 0) + 1;
      const waiting = { id: newId(), position, queuedAt: Date.now(), taken: false, refusal: null };
      set({ entries: [...entries, { ...waiting, ...details }] });
    },
    update(id, changes) {
      set({ entries: get().entries.map((old) => (old.id === id ? { ...old, ...changes } : old)) });
    },
    removeWhere(matches) {
      const kept = get().entries.filter((entry) => !matches(entry));
      if (kept.length < get().entries.length) set({ entries: kept });
    },
    countFailure(id) {
      set(({ failures }) => ({ failures: { ...failures, [id]: (failures[id] ?? 0) + 1 } }));
    },
  }));

  function save(): void {
    void table.save(queue.getState().entries.map((entry) => [String(entry.position), entry]));
  }

  queue.subscribe(save);
  save();
  if (table.damaged) disk.problem.setState('edits_lost');
  return queue;
}

export function isWaiting({ taken, refusal }: QueueEntry): boolean {
  return !taken && !refusal;
}

export function waitingEntries({ entries }: EditQueueState, shopId?: string): QueueEntry[] {
  return entries.filter((entry) => entry.shopId === shopId && isWaiting(entry));
}

export function waitingEdits(state: EditQueueState, shopId?: string): Edit[] {
  return waitingEntries(state, shopId).map(({ edit }) => edit);
}
