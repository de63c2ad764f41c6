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
  /** Only for when history is fetched again too, since its lists rely on the ended ones. */
  forgetEnded: () => void;
}

interface Resource<Item> {
  name: string;
  isUnfinished: (record: Item) => boolean;
  /** In the order in which a record passes through them, so that none slips by. */
  unfinishedLists: ((cursor: string | null) => Promise<Page<Item>>)[];
}

export function holdRecords<Item extends Revised>(
  queryClient: QueryClient,
  { name, isUnfinished, unfinishedLists }: Resource<Item>,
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

  function keepOnly(isKept: (record: Item) => boolean): void {
    const items = held().filter(isKept);
    if (items.length < held().length) queryClient.setQueryData(query.queryKey, { items });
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

    // An earlier copy that the lists contradict has ended, or a restored database undid it.
    const confirmed = byId(listed);
    function agreesWithLists(record: Item): boolean {
      const listedCopy = confirmed.get(record.id);
      return listedCopy ? listedCopy.revision === record.revision : !isUnfinished(record);
    }
    keepOnly((record) => !heldBefore.has(record) || agreesWithLists(record));
    keep(listed);
    return 'loaded';
  }

  const reloadQuery = queryOptions<'loaded'>({
    queryKey: [name, 'reload'],
    queryFn: reload,
    meta: { saved: 'whole' },
  });

  return { name, query, reloadQuery, keep, forgetEnded: () => keepOnly(isUnfinished) };
}
