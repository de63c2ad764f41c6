import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Quote } from '@warraq/domain/delivery';
import type { QuoteRequest } from '@warraq/domain/delivery-request';
import { addSeconds } from 'date-fns/addSeconds';
import { useRef, useState } from 'react';

import { useServices } from '../../contexts/services';
import { fetchQuote } from '../../services/api/deliveries';

export interface ShownQuote extends Quote {
  /** The fee that this quote replaced, if that was another. */
  replacedFee: number | null;
  /** The order's total that this quote replaced, if that was another. */
  replacedTotal: number | null;
  /** It holds something that the seller has not seen: another fee or total, or a new warning. */
  isChanged: boolean;
  /** By the phone's clock, so that the time left is right even when that clock is wrong. */
  holdsUntil: Date;
}

function changesSince(
  shown: Quote,
  quote: Quote,
  request: QuoteRequest,
): Pick<ShownQuote, 'replacedFee' | 'replacedTotal' | 'isChanged'> {
  const hasNewFee = quote.fee !== shown.fee;
  // An outside order's cash changes only with its fee, or at the seller's own tap.
  const hasNewTotal = 'orderId' in request && quote.cashToCollect !== shown.cashToCollect;
  const hasNewWarning = ![null, shown.activeDeliveryId].includes(quote.activeDeliveryId);
  return {
    replacedFee: hasNewFee ? shown.fee : null,
    replacedTotal: hasNewTotal ? shown.cashToCollect : null,
    isChanged: hasNewFee || hasNewTotal || hasNewWarning,
  };
}

/** A quote of the caller's own. It is never shared or saved. Only `refetch` or another request replaces it. */
export function useQuote(request: QuoteRequest): UseQueryResult<ShownQuote> {
  const { device, http } = useServices();
  const [callerId] = useState(device.newId);
  const lastShown = useRef<Quote>(null);

  return useQuery({
    queryKey: ['quote', callerId, request],
    queryFn: async () => {
      const askedAt = new Date();
      const quote = await fetchQuote(http, request);
      const changes = changesSince(lastShown.current ?? quote, quote, request);
      lastShown.current = quote;
      return { ...quote, ...changes, holdsUntil: addSeconds(askedAt, quote.expiresInSeconds) };
    },
    placeholderData: keepPreviousData,
    staleTime: 'static',
    // Sync retries failed queries, but a failed quote waits for the seller's Retry.
    enabled: (query) => query.state.status !== 'error',
    gcTime: 0,
    retry: false,
  });
}
