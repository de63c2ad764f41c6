import { useQuery } from '@tanstack/react-query';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Page } from '@warraq/domain/api';
import type { Order } from '@warraq/domain/order';

import { useServices } from '../contexts/services';
import { fetchOrder } from '../services/api/orders';
import { queryKeys } from '../services/query-keys';
import type { QueryName } from '../services/query-keys';

interface LoadedOrder {
  order: Order | undefined;
  error: Error | null;
  retry: () => unknown;
}

const listNames: QueryName[] = ['orderList', 'orderSearch'];

function listedCopies(queryClient: QueryClient, id: string): Order[] {
  return listNames
    .flatMap((name) => queryClient.getQueriesData<InfiniteData<Page<Order>>>({ queryKey: [name] }))
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items.filter((order) => order.id === id));
}

function latestOf(copies: Order[]): Order | undefined {
  return [...copies].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))[0];
}

/** Until the server answers, and offline, this is the latest copy on the phone: lists hold them too. */
export function useOrder(id: string): LoadedOrder {
  const { http, queryClient } = useServices();
  const { data, error, isFetchedAfterMount, refetch } = useQuery({
    queryKey: queryKeys.order(id),
    queryFn: () => fetchOrder(http, id),
  });

  if (isFetchedAfterMount && data && !error) return { order: data, error, retry: refetch };
  const listed = listedCopies(queryClient, id);
  return { order: latestOf(data ? [data, ...listed] : listed), error, retry: refetch };
}
