import { useInfiniteQuery } from '@tanstack/react-query';
import type { QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Order, OrderSegment } from '@warraq/domain/order';

import { useServices } from '../contexts/services';
import { fetchOrders } from '../services/api/orders';
import type { OrderFilter } from '../services/api/orders';
import { queryKeys } from '../services/query-keys';

interface OrderPages {
  query: UseInfiniteQueryResult;
  /** Undefined before the first page. */
  orders: Order[] | undefined;
}

function useOrderPages(queryKey: QueryKey, filter: OrderFilter): OrderPages {
  const { http } = useServices();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }: { pageParam: string | null }) => fetchOrders(http, filter, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  return { query, orders: query.data?.pages.flatMap((page) => page.items) };
}

export function useOrderList(segment: OrderSegment): OrderPages {
  return useOrderPages(queryKeys.orderList(segment), { segment });
}

export function useOrderSearch(text: string): OrderPages {
  return useOrderPages(queryKeys.orderSearch(text), { q: text });
}

/** Keeps the orders in hand fresh whichever segment shows, so that they are there offline. */
export function useKeepUnfinishedOrders(): void {
  useOrderList('new');
  useOrderList('active');
}
