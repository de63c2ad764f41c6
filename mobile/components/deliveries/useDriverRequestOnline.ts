import { useMutation } from '@tanstack/react-query';
import type { Delivery } from '@warraq/domain/delivery';
import type { QuoteRequest } from '@warraq/domain/delivery-request';

import { useServices } from '../../contexts/services';
import { useOneAtATime } from '../../hooks/ui/useOneAtATime';
import { bookDelivery } from '../../services/api/deliveries';
import { hasCode, isRequestError, isUnsettled } from '../../services/api/request-error';
import { useQuote } from './useQuote';
import type { ShownQuote } from './useQuote';

export type DriverRequestStage =
  | { name: 'quoting' }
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

function mayHaveBooked(error: Error): boolean {
  if (!isRequestError(error)) return true;
  return isUnsettled(error) && !hasCode(error, 'courier_refused');
}

/** From a quote to a booked driver. */
export function useDriverRequestOnline(
  request: QuoteRequest,
  onBooked: (delivery: Delivery) => void,
): DriverRequest {
  const { http, deliveries, syncNow } = useServices();
  const quoting = useQuote(request);
  const oneAtATime = useOneAtATime();

  /** Null when the quote had expired and no new one came at the same fee. */
  async function book(quote: ShownQuote): Promise<Delivery | null> {
    return bookDelivery(http, quote.quoteId).catch(async (error: unknown) => {
      if (!hasCode(error, 'quote_expired')) throw error;
      const renewed = await quoting.refetch();
      const isSameFee = renewed.isSuccess && renewed.data.fee === quote.fee;
      return isSameFee ? bookDelivery(http, renewed.data.quoteId) : null;
    });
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
    if (isFetching) return { name: 'quoting' };
    if (hasCode(error, 'order_not_ready')) return { name: 'orderChanged' };
    if (error) return { name: 'failed', error };
    return quote ? { name: 'quoted', quote } : { name: 'quoting' };
  }

  return {
    stage: currentStage(),
    isConfirming: booking.isPending,
    confirm: (quote) => oneAtATime(() => booking.mutateAsync(quote)),
    quoteAgain() {
      if (booking.isPending) return;
      booking.reset();
      void quoting.refetch({ cancelRefetch: false });
    },
  };
}
