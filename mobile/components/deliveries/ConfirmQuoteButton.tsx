import type { ReactNode } from 'react';

import { useJustAppeared } from '../../hooks/ui/useJustAppeared';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import type { ShownQuote } from './useQuote';

const READING_MS = 2_000;

interface ConfirmQuoteButtonProps {
  quote: ShownQuote;
  busy: boolean;
  onPress: () => void;
}

/** It takes no tap until a changed quote has had time to be read. Key it by its quote. */
export function ConfirmQuoteButton({ quote, busy, onPress }: ConfirmQuoteButtonProps): ReactNode {
  const { t, format } = useLocale();
  const { isChanged, activeDeliveryId } = quote;
  const isWaiting = useJustAppeared(isChanged ? READING_MS : undefined);
  const label = activeDeliveryId
    ? 'deliveries.quote.samePhone.confirm'
    : 'deliveries.quote.confirm';

  return (
    <Button
      label={t(label, { fee: format.money(quote.fee) })}
      disabled={isWaiting && isChanged}
      busy={busy || (isWaiting && !isChanged)}
      onPress={onPress}
    />
  );
}
