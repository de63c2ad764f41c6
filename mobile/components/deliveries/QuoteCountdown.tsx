import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/ui/useNow';
import { useLocale } from '../../i18n/useLocale';
import { Chip } from '../ui/Chip';

interface QuoteCountdownProps {
  holdsUntil: Date;
  onExpired: () => void;
}

export function QuoteCountdown({ holdsUntil, onExpired }: QuoteCountdownProps): ReactNode {
  const { t, format } = useLocale();
  const secondsLeft = Math.max(0, differenceInSeconds(holdsUntil, useNow(1)));
  const hasExpired = secondsLeft === 0;

  useEffect(() => {
    if (hasExpired) onExpired();
  }, [hasExpired, onExpired]);

  return (
    <Chip
      tone="amber"
      icon="time"
      label={t('deliveries.quote.validFor', { time: format.countdown(secondsLeft) })}
    />
  );
}
