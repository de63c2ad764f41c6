import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@warraq/domain/api';
import type { Delivery } from '@warraq/domain/delivery';

import { useServices } from '../contexts/services';
import { cancelDelivery, fetchDeliveries, fetchDelivery } from '../services/api/deliveries';
import { isRequestError } from '../services/api/request-error';
import { storeReply } from '../services/query-client';
import { queryKeys } from '../services/query-keys';

type DeliveryPages = InfiniteData<Page<Delivery>>;

/** A delivery that ends while the seller scrolls moves down the list, so two pages can hold it. */
function deliveriesIn({ pages }: DeliveryPages): Delivery[] {
  const deliveries = pages.flatMap(({ items }) => items);
  return [...new Map(deliveries.map((delivery) => [delivery.id, delivery])).values()];
}

/** Active ones first, then the rest; the newest first in each. */
export function useDeliveries(): UseInfiniteQueryResult<Delivery[]> {
  const { http } = useServices();
  return useInfiniteQuery<Page<Delivery>, Error, Delivery[], QueryKey, string | null>({
    queryKey: queryKeys.deliveryList,
    queryFn: ({ pageParam }) => fetchDeliveries(http, pageParam),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: deliveriesIn,
  });
}

/** Starts from the list's copy, so that any listed delivery opens at once, offline too. */
export function useDelivery(id: string): UseQueryResult<Delivery> {
  const { http, queryClient } = useServices();
  return useQuery({
    queryKey: queryKeys.delivery(id),
    queryFn: () => fetchDelivery(http, id),
    initialData: () => {
      const list = queryClient.getQueryData<DeliveryPages>(queryKeys.deliveryList);
      return list && deliveriesIn(list).find((delivery) => delivery.id === id);
    },
    refetchOnMount: 'always',
  });
}

/** The phone's copy of a delivery that it has shown, without asking the server. */
export function useKnownDelivery(id: string | undefined): Delivery | undefined {
  const { queryClient } = useServices();
  return id === undefined ? undefined : queryClient.getQueryData<Delivery>(queryKeys.delivery(id));
}

export function useCancelDeliveryOnline(id: string): UseMutationResult<Delivery, Error, void> {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: () => cancelDelivery(http, id),
    onSuccess: (delivery) => storeReply(queryClient, queryKeys.delivery(id), delivery),
    onError: async (error) => {
      if (!isRequestError<Delivery>(error) || !error.current) return;
      await storeReply(queryClient, queryKeys.delivery(id), error.current);
    },
  });
}
