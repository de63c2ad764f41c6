import { focusManager, QueryClient } from '@tanstack/react-query';
import type { QueryFilters } from '@tanstack/react-query';
import type { Change } from '@warraq/domain/sync';

import { isUnsettled } from '../api/request-error';

/** A query's `meta`. Sync and the saved cache read it, and keep no list of queries. */
export interface CacheRules extends Record<string, unknown> {
  /** The changes that make it stale, beside `everything`. */
  changedBy?: Change['kind'][];
  /**
   * How it is kept for offline use: `whole`; whole while it is among the most `recent`; the
   * `firstPages` of an infinite query; or, for thousands of `items`, `inPieces`.
   */
  saved?: 'whole' | 'recent' | 'firstPages' | 'inPieces';
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: CacheRules;
  }
}

/**
 * Nothing goes stale with time: sync.ts says what changed, also on reconnecting and on returning
 * to the foreground. `networkMode` makes a request fail offline instead of firing later.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
        // In the background react-query would hold a retry back, so the next sync makes it.
        retry: (failures, error) => failures < 1 && isUnsettled(error) && focusManager.isFocused(),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Fetches again the matching queries that are in use, and marks the rest stale. A fetch under way
 * may have been answered before the change, so it finishes first: replies are stored in order.
 */
export async function refresh(
  queryClient: QueryClient,
  { queryKey, predicate }: Pick<QueryFilters, 'queryKey' | 'predicate'>,
  { throwOnError = false } = {},
): Promise<void> {
  const options = { cancelRefetch: false, throwOnError };
  const underWay = queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate, fetchStatus: 'fetching' });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey, predicate, fetchStatus: 'idle' }, options),
    ...underWay.map(async (query) => {
      const thisOne = { queryKey: query.queryKey, exact: true };
      await queryClient.refetchQueries(thisOne, { cancelRefetch: false });
      await queryClient.invalidateQueries(thisOne, options);
    }),
  ]);
}

/** No later sync names a change again, so a fetch that failed is also made again here. */
export function refreshChanged(queryClient: QueryClient, changes: Change[]): Promise<void> {
  return refresh(queryClient, {
    predicate: ({ meta, state }) =>
      state.status === 'error' ||
      changes.some(({ kind }) => kind === 'everything' || meta?.changedBy?.includes(kind)),
  });
}
