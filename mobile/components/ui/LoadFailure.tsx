import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { isRequestError } from '../../services/api/request-error';
import { EmptyState } from './EmptyState';

interface LoadFailureProps {
  error: unknown;
  onRetry: () => unknown;
}

export function LoadFailure({ error, onRetry }: LoadFailureProps): ReactNode {
  const { t, explain } = useLocale();
  const gotNoAnswer = isRequestError(error) && error.status === null;
  return (
    <EmptyState
      icon={gotNoAnswer ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={gotNoAnswer ? 'amber' : 'red'}
      title={t('errors.loadFailed')}
      message={explain(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
