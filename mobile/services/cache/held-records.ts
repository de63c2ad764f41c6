import { queryOptions, skipToken } from '@tanstack/react-query';
import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import type { Page } from '@warraq/domain/api';

import { byId } from '../by-id';

export interface Revised {
  id: string;
  revision: number;
}

/** The phone's one copy of each unfinished order or delivery, and of those that it saw end. */
export interface HeldRecords<Item> {
  /** The first part of the resource's query keys. */
  name: string;
  /** The records. Only `keep` and a reload change them. */
  query: UseQueryOptions<{ items: Item[] }>;
  /** Fetches every unfinished record: at sign-in, and whenever sync answers `everything`. */
  reloadQuery: UseQueryOptions<'loaded'>;
  /** Holds each of these, unless the phone already has a later revision of it. */
  keep: (records: Item[]) => void;
}

/** `unfinishedLists` are in the order in which a record passes through them, so none slips by. */
export function holdRecords<Item extends Revised>(
  queryClient: QueryClient,
  name: string,
  unfinishedLists: ((cursor: string | null) => Promise<Page<Item>>)[],
): HeldRecords<Item> {
  const query = queryOptions<{ items: Item[] }>({
    queryKey: [name, 'held'],
    queryFn: skipToken,
    structuralSharing: false,
    meta: { saved: 'inPieces' },
  });
  const held = (): Item[] => queryClient.getQueryData(query.queryKey)?.items ?? [];

  function keep(records: Item[]): void {
    const latest = byId(held());
    const newer = records.filter(({ id, revision }) => revision > (latest.get(id)?.revision ?? -1));
    if (newer.length === 0) return;
    for (const record of newer) latest.set(record.id, record);
    queryClient.setQueryData(query.queryKey, { items: [...latest.values()] });
  }

  async function reload(): Promise<'loaded'> {
    const heldBefore = new Set(held());
    const listed: Item[] = [];
    for (const fetchPage of unfinishedLists) {
      let cursor: string | null = null;
      do {
        const page: Page<Item> = await fetchPage(cursor);
        keep(page.items);
        listed.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
    }

    // An earlier copy that the lists do not repeat has ended, or a restored database undid it.
    const confirmed = byId(listed);
    const isCurrent = (record: Item): boolean =>
      !heldBefore.has(record) || confirmed.get(record.id)?.revision === record.revision;
    queryClient.setQueryData(query.queryKey, { items: held().filter(isCurrent) });
    keep(listed);
    return 'loaded';
  }

  const reloadQuery = queryOptions<'loaded'>({
    queryKey: [name, 'reload'],
    queryFn: reload,
    meta: { saved: 'whole' },
  });

  return { name, query, reloadQuery, keep };
}
