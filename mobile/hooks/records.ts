// What the resources' hooks share.
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@warraq/domain/api';

import { byId } from '../services/by-id';
import type { HeldRecords, Revised } from '../services/cache/held-records';
import { countsQuery } from '../services/cache/shop-queries';
import type { Counts } from '../services/cache/shop-queries';

export interface ServerList<Item> {
  /** Undefined while the phone cannot tell what the list holds. */
  items: readonly Item[] | undefined;
  query: UseQueryResult | UseInfiniteQueryResult;
}

export interface ServerRecord<Item> {
  data: Item | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Spread into the options of an infinite query. */
export const byCursor: {
  initialPageParam: string | null;
  getNextPageParam: (page: Page<unknown>) => string | null;
} = { initialPageParam: null, getNextPageParam: ({ nextCursor }) => nextCursor };

export function itemsIn<Item>(list: InfiniteData<Page<Item>> | undefined): Item[] | undefined {
  return list?.pages.flatMap(({ items }) => items);
}

export function useHeld<Item>(records: HeldRecords<Item>): Item[] {
  return useQuery(records.query).data?.items ?? [];
}

/** A list of held records. It is not called empty while the server counts some that are yet to load. */
export function useUnfinished<Item>(
  records: HeldRecords<Item>,
  count: keyof Counts,
  items: Item[],
): ServerList<Item> {
  const query = useQuery(records.reloadQuery);
  const serverCount = useQuery({ ...countsQuery, select: (counts) => counts[count] }).data;
  const isKnown = items.length > 0 || serverCount === 0 || (query.isSuccess && !query.isFetching);
  return { query, items: isKnown ? items : undefined };
}

/** The held copy, or else the one in a page of history. Only a record in neither is fetched. */
export function useRecord<Item extends Revised>(
  records: HeldRecords<Item>,
  id: string,
  fetchRecord: () => Promise<Item>,
): ServerRecord<Item> {
  const queryClient = useQueryClient();
  const { data: held } = useQuery({
    ...records.query,
    select: ({ items }) => items.find((item) => item.id === id),
  });
  const { data, error, refetch } = useQuery({
    queryKey: [records.name, 'one', id],
    queryFn: fetchRecord,
    enabled: !held,
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: [records.name, 'pages'] })
        .flatMap(([, list]) => itemsIn(list) ?? [])
        .find((item) => item.id === id),
    meta: { saved: 'recent' },
  });
  return held ? { data: held, error: null, refetch } : { data, error, refetch };
}

/** The server's matches for `q`, each shown as the phone holds it if it does. */
export function useSearch<Item extends Revised>(
  records: HeldRecords<Item>,
  q: string,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
): ServerList<Item> {
  const query = useInfiniteQuery({
    queryKey: [records.name, 'pages', { q }],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    ...byCursor,
    gcTime: 0,
  });
  const held = byId(useHeld(records));
  return { query, items: itemsIn(query.data)?.map((found) => held.get(found.id) ?? found) };
}

/** Adds what has ended since the pages were fetched, so that history is never fetched again for it. */
export function withEndedSince<Item extends { id: string }>(
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>,
  ended: Item[],
  latestFirst: (a: Item, b: Item) => number,
): Item[] {
  const paged = itemsIn(query.data) ?? [];
  const lastPaged = query.hasNextPage ? paged.at(-1) : undefined;
  const withinPages = ended.filter((item) => !lastPaged || latestFirst(item, lastPaged) <= 0);
  return [...byId([...paged, ...withinPages]).values()].sort(latestFirst);
}
