import { hashKey, QueryClient } from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';
import type { Change } from '@warraq/domain/sync';

import { isUnsettled } from './api/request-error';
import { keysChangedBy } from './query-keys';
import type { QueryName } from './query-keys';

/**
 * Nothing goes stale with time: sync.ts says what changed, also on reconnecting and on returning
 * to the foreground. `networkMode` makes a request fail offline instead of firing later.
 */
export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && isUnsettled(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.setQueryDefaults(['orderSearch' satisfies QueryName], { gcTime: 0 });
  return queryClient;
}

/**
 * Fetches again what is in use under this key, and marks the rest stale. A fetch under way may
 * have been answered before the change, so it finishes first: replies are stored in order.
 */
export async function refresh(
  queryClient: QueryClient,
  queryKey: QueryKey,
  { throwOnError = false } = {},
): Promise<void> {
  const options = { cancelRefetch: false, throwOnError };
  const underWay = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey, fetchStatus: 'idle' }, options),
    ...underWay.map(async (query) => {
      const thisOne = { queryKey: query.queryKey, exact: true };
      await queryClient.refetchQueries(thisOne, { cancelRefetch: false });
      await queryClient.invalidateQueries(thisOne, options);
    }),
  ]);
}

export function refreshChanged(queryClient: QueryClient, changes: Change[]): void {
  const keys = new Map(changes.flatMap(keysChangedBy).map((key) => [hashKey(key), key]));
  for (const queryKey of keys.values()) void refresh(queryClient, queryKey);
}

/** Shows an action's reply at once, then checks it, since a slow reply may already be old. */
export async function storeReply(
  queryClient: QueryClient,
  queryKey: QueryKey,
  record: unknown,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, record);
  void refresh(queryClient, queryKey);
}
