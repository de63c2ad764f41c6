import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { KeyValueStore } from '../device/device';

/** Android can write a row of any size, but reads back only 2 MB. A character takes up to 3 bytes. */
export const MAX_ROW_CHARACTERS = 600_000;

export type DiskProblem = 'write_failed' | 'edits_lost';

/** Rows of JSON, each stored as `{ version, row }` under `<table>/<name>`. */
interface Table<Row, OlderRow> {
  /** What was on disk when the table was opened. */
  rows: ReadonlyMap<string, Row>;
  /** The rows of the version before, for the caller to convert. The next save removes them. */
  olderRows: OlderRow[];
  /** Whether a row was left out for being unreadable or of any other version. */
  damaged: boolean;
  /** Leaves exactly these rows on disk, writing only those that changed. Never rejects. */
  save: (rows: Iterable<readonly [string, Row]>) => Promise<void>;
}

export interface Disk {
  /** What the seller has yet to be told. */
  problem: StoreApi<DiskProblem | null>;
  openTable: <Row, OlderRow = never>(
    name: string,
    version: number,
  ) => Promise<Table<Row, OlderRow>>;
}

function hasVersion<Row>(stored: unknown, version: number): stored is { row: Row } {
  if (typeof stored !== 'object' || stored === null) return false;
  return 'version' in stored && stored.version === version;
}

/** A piece of a long list is not looked into: a record that has not changed is the same object. */
function isSame(saved: unknown, row: unknown): boolean {
  if (saved === row) return true;
  if (!Array.isArray(saved) || !Array.isArray(row)) return replaceEqualDeep(saved, row) === saved;
  return saved.length === row.length && row.every((record, index) => record === saved[index]);
}

export function createDisk(storage: KeyValueStore): Disk {
  const problem = createStore<DiskProblem | null>(() => null);

  async function openTable<Row, OlderRow>(
    table: string,
    version: number,
  ): Promise<Table<Row, OlderRow>> {
    const prefix = `${table}/`;

    async function read(key: string): Promise<[name: string, stored: unknown]> {
      const stored = await storage
        .getItem(key)
        .then((text): unknown => JSON.parse(text ?? ''))
        .catch(() => null);
      return [key.slice(prefix.length), stored];
    }

    const allKeys = await storage.getAllKeys().catch(() => null);
    const keys = allKeys?.filter((key) => key.startsWith(prefix)) ?? [];
    const found = await Promise.all(keys.map(read));
    const rows = new Map<string, Row>();
    const olderRows: OlderRow[] = [];
    for (const [name, stored] of found) {
      if (hasVersion<Row>(stored, version)) rows.set(name, stored.row);
      if (hasVersion<OlderRow>(stored, version - 1)) olderRows.push(stored.row);
    }

    let onDisk = new Map(found.map(([name]) => [name, rows.get(name)]));
    let wanted = new Map<string, Row>(rows);
    let writing = Promise.resolve();
    let failing = false;

    async function write(): Promise<void> {
      const next = wanted;
      const gone = [...onDisk.keys()].filter((name) => !next.has(name));
      const changed = [...next].filter(([name, row]) => !isSame(onDisk.get(name), row));
      try {
        if (gone.length > 0) await storage.multiRemove(gone.map((name) => prefix + name));
        for (const name of gone) onDisk.delete(name);
        if (changed.length > 0) {
          await storage.multiSet(
            changed.map(([name, row]) => [prefix + name, JSON.stringify({ version, row })]),
          );
        }
        onDisk = new Map(next);
        failing = false;
      } catch {
        // The next save tries these rows again. The seller is told once, not at every try.
        if (!failing) problem.setState('write_failed');
        failing = true;
      }
    }

    return {
      rows,
      olderRows,
      damaged: !allKeys || rows.size + olderRows.length < found.length,
      save(next) {
        wanted = new Map(next);
        writing = writing.then(write);
        return writing;
      },
    };
  }

  return { problem, openTable };
}
