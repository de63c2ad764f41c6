import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import type { ShownQuote } from './useQuote';

const READING_MS = 2_000;
const DOUBLE_TAP_MS = 300;

interface ConfirmQuoteButtonProps {
  quote: ShownQuote;
  busy: boolean;
  onPress: () => void;
}

/**
 * It appears where the seller has just tapped, so it waits before it takes a tap: briefly, or
 * long enough to read a quote that has changed. Key it by its quote.
 */
export function ConfirmQuoteButton({ quote, busy, onPress }: ConfirmQuoteButtonProps): ReactNode {
  const { t, format } = useLocale();
  const { isChanged, activeDeliveryId } = quote;
  const [isWaiting, setIsWaiting] = useState(true);
  const label = activeDeliveryId
    ? 'deliveries.quote.samePhone.confirm'
    : 'deliveries.quote.confirm';

  useEffect(() => {
    const timer = setTimeout(() => setIsWaiting(false), isChanged ? READING_MS : DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isChanged]);

  return (
    <Button
      label={t(label, { fee: format.money(quote.fee) })}
      disabled={isWaiting && isChanged}
      busy={busy || (isWaiting && !isChanged)}
      onPress={onPress}
    />
  );
}
