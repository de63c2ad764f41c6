import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { isRequestError } from '../../services/api/request-error';
import { EmptyState } from '../ui/EmptyState';
import { LoadFailure } from '../ui/LoadFailure';

interface OrderLoadFailureProps {
  error: Error;
  onRetry: () => unknown;
}

/** Offers Retry, unless the order is not this shop's and no retry would find it. */
export function OrderLoadFailure({ error, onRetry }: OrderLoadFailureProps): ReactNode {
  const { t } = useLocale();
  const isMissing = isRequestError(error) && error.status === 404;

  if (!isMissing) return <LoadFailure error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="receipt-outline"
      tone="amber"
      title={t('orders.missing.title')}
      message={t('orders.missing.message')}
      action={{ label: t('orders.missing.action'), onPress: () => router.dismissTo('/orders') }}
    />
  );
}
