import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { isActiveDelivery } from '@warraq/domain/delivery';
import type { Delivery, Recipient } from '@warraq/domain/delivery';

import { useServices } from '../contexts/services';
import {
  cancelDelivery,
  fetchCustomers,
  fetchDeliveries,
  fetchDelivery,
} from '../services/api/deliveries';
import { isRequestError } from '../services/api/request-error';
import { byCursor, useHeld, useRecord, useSearch, useUnfinished, withEndedSince } from './records';
import type { ServerList, ServerRecord } from './records';

/** The server suggests nobody for fewer. */
const DIGITS_FOR_SUGGESTIONS = 4;

function newestFirst(a: Delivery, b: Delivery): number {
  return Date.parse(b.createdAt) - Date.parse(a.createdAt);
}

/** Active ones first, then the rest; the newest first in each. */
export function useDeliveries(): ServerList<Delivery> {
  const { http, deliveries } = useServices();
  const held = useHeld(deliveries);
  const active = useUnfinished(
    deliveries,
    'activeDeliveries',
    held.filter(isActiveDelivery).sort(newestFirst),
  );
  const query = useInfiniteQuery({
    queryKey: ['deliveries', 'pages', 'done'],
    queryFn: ({ pageParam: cursor }) => fetchDeliveries(http, { segment: 'done', cursor }),
    ...byCursor,
    meta: { saved: 'firstPages' },
  });
  const ended = held.filter((delivery) => !isActiveDelivery(delivery));
  if (!active.items) return active;
  const items = [...active.items, ...withEndedSince(query, ended, newestFirst)];
  return { query, items: query.data || items.length > 0 ? items : undefined };
}

export function useDeliverySearch(q: string): ServerList<Delivery> {
  const { http, deliveries } = useServices();
  return useSearch(deliveries, q, (cursor) => fetchDeliveries(http, { q, cursor }));
}

/** The shop's earlier outside customers whose phone holds these digits. */
export function useCustomersWith(digits: string): Recipient[] {
  const { http } = useServices();
  const enabled = digits.length >= DIGITS_FOR_SUGGESTIONS;
  const { data } = useQuery({
    queryKey: ['customers', digits],
    queryFn: () => fetchCustomers(http, digits),
    enabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return enabled && data ? data : [];
}

export function useDelivery(id: string): ServerRecord<Delivery> {
  const { http, deliveries } = useServices();
  return useRecord(deliveries, id, () => fetchDelivery(http, id));
}

/** The phone's copy of a delivery that it has shown, without asking the server. */
export function useKnownDelivery(id: string | undefined): Delivery | undefined {
  const { queryClient, deliveries } = useServices();
  const held = useHeld(deliveries).find((delivery) => delivery.id === id);
  return held ?? queryClient.getQueryData(['deliveries', 'one', id]);
}

export function useCancelDeliveryOnline(id: string): UseMutationResult<Delivery, Error, void> {
  const { http, deliveries, syncNow } = useServices();
  return useMutation({
    mutationFn: () => cancelDelivery(http, id),
    onSuccess: (delivery) => deliveries.keep([delivery]),
    onError: (error) => {
      if (isRequestError<Delivery>(error) && error.current) deliveries.keep([error.current]);
    },
    // Cancelling also frees the delivery's order, which only a sync brings.
    onSettled: syncNow,
  });
}
