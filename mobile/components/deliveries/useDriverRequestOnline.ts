import { useMutation } from '@tanstack/react-query';
import type { Delivery } from '@warraq/domain/delivery';
import type { QuoteRequest } from '@warraq/domain/delivery-request';

import { useServices } from '../../contexts/services';
import { useOneAtATime } from '../../hooks/ui/useOneAtATime';
import { bookDelivery } from '../../services/api/deliveries';
import {
  hasCode,
  isRequestError,
  isUnsettled,
  RequestError,
} from '../../services/api/request-error';
import { useQuote } from './useQuote';
import type { ShownQuote } from './useQuote';

export type DriverRequestStage =
  /** `quote` is the one that is being replaced. */
  | { name: 'quoting'; quote: ShownQuote | undefined }
  | { name: 'quoted'; quote: ShownQuote }
  /** Confirm got no answer, so a driver may be booked. Only confirming the same quote is safe. */
  | { name: 'unanswered'; quote: ShownQuote }
  /** No driver was booked. */
  | { name: 'failed'; error: Error }
  | { name: 'orderChanged' };

export interface DriverRequest {
  stage: DriverRequestStage;
  isConfirming: boolean;
  confirm: (quote: ShownQuote) => void;
  quoteAgain: () => void;
}

interface Confirmation {
  quote: ShownQuote;
  isRetry: boolean;
}

function mayHaveBooked(error: Error): boolean {
  if (!isRequestError(error)) return true;
  return isUnsettled(error) && !hasCode(error, 'courier_refused');
}

/** A quote that is not found expired so long ago that it was deleted. */
function needsNewQuote(error: unknown): boolean {
  const codes = ['quote_expired', 'duplicate_delivery', 'not_found'] as const;
  return codes.some((code) => hasCode(error, code));
}

/** From a quote to a booked driver. */
export function useDriverRequestOnline(
  request: QuoteRequest,
  onBooked: (delivery: Delivery) => void,
): DriverRequest {
  const { http, deliveries, syncNow } = useServices();
  const quoting = useQuote(request);
  const oneAtATime = useOneAtATime();

  /** Null when the quote no longer held, and the seller has yet to see the one that replaces it. */
  async function book({ quote, isRetry }: Confirmation): Promise<Delivery | null> {
    const delivery = await bookDelivery(http, quote.quoteId).catch(async (error: unknown) => {
      if (!needsNewQuote(error)) throw error;
      const renewed = await quoting.refetch();
      // By the time of a late retry, another phone may have sent the parcel.
      const isAsSeen = renewed.isSuccess && !renewed.data.isChanged && !isRetry;
      return isAsSeen ? bookDelivery(http, renewed.data.quoteId) : null;
    });
    // An earlier Confirm was refused and its answer lost, so this repeat found the refused booking.
    if (delivery?.bookingProblem === 'refused') {
      throw new RequestError(502, { code: 'courier_refused', message: 'The booking was refused' });
    }
    return delivery;
  }

  const booking = useMutation({
    mutationFn: book,
    onSuccess: (delivery) => {
      if (!delivery) return;
      deliveries.keep([delivery]);
      onBooked(delivery);
    },
    // A booking also changes its order, and may have been made though its reply was lost.
    onSettled: syncNow,
  });

  function currentStage(): DriverRequestStage {
    const { data: quote, isFetching } = quoting;
    const error = booking.error ?? quoting.error;
    if (quote && booking.error && mayHaveBooked(booking.error))
      return { name: 'unanswered', quote };
    if (isFetching) return { name: 'quoting', quote };
    if (hasCode(error, 'order_not_ready')) return { name: 'orderChanged' };
    if (error) return { name: 'failed', error };
    return quote ? { name: 'quoted', quote } : { name: 'quoting', quote };
  }

  return {
    stage: currentStage(),
    isConfirming: booking.isPending,
    confirm: (quote) => oneAtATime(() => booking.mutateAsync({ quote, isRetry: booking.isError })),
    quoteAgain() {
      if (booking.isPending) return;
      booking.reset();
      void quoting.refetch({ cancelRefetch: false });
    },
  };
}
