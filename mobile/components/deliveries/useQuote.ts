import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Quote } from '@warraq/domain/delivery';
import type { QuoteRequest } from '@warraq/domain/delivery-request';
import { addSeconds } from 'date-fns/addSeconds';
import { useState } from 'react';

import { useServices } from '../../contexts/services';
import { fetchQuote } from '../../services/api/deliveries';

export interface ShownQuote extends Pick<Quote, 'quoteId' | 'fee' | 'activeDeliveryId'> {
  /** The fee that this quote replaced, if that was another. */
  replacedFee: number | null;
  /** By the phone's clock, so that the time left is right even when that clock is wrong. */
  holdsUntil: Date;
}

/** A quote of the caller's own. It is never shared or saved, and only `refetch` replaces it. */
export function useQuote(request: QuoteRequest): UseQueryResult<ShownQuote> {
  const { device, http, queryClient } = useServices();
  const [callerId] = useState(device.newId);

  return useQuery({
    queryKey: ['quote', callerId, request],
    queryFn: async ({ queryKey }) => {
      const askedAt = new Date();
      const shown = queryClient.getQueryData<ShownQuote>(queryKey);
      const { quoteId, fee, activeDeliveryId, expiresInSeconds } = await fetchQuote(http, request);
      return {
        quoteId,
        fee,
        activeDeliveryId,
        replacedFee: shown && shown.fee !== fee ? shown.fee : null,
        holdsUntil: addSeconds(askedAt, expiresInSeconds),
      };
    },
    staleTime: 'static',
    // Sync retries failed queries, but a failed quote waits for the seller's Retry.
    enabled: (query) => query.state.status !== 'error',
    gcTime: 0,
    retry: false,
  });
}
