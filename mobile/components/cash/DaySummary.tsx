import type { UseQueryResult } from '@tanstack/react-query';
import type { CashDay, CashFigures } from '@warraq/domain/cash';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { EmptyState } from '../ui/EmptyState';
import { LoadFailure } from '../ui/LoadFailure';
import { SkeletonCards } from '../ui/SkeletonCards';
import { Text } from '../ui/Text';
import { CollectedCard } from './CollectedCard';
import { SalesCard } from './SalesCard';
import { SettlementCard } from './SettlementCard';

interface DaySummaryProps {
  query: UseQueryResult<CashDay>;
  /** The chart's figures for the day. They need no wait for its rows, and are never older. */
  fromWeek: CashFigures | undefined;
  now: Date;
  onRetry: () => unknown;
}

/** Everything about a day that stands above its rows. */
export function DaySummary({ query, fromWeek, now, onRetry }: DaySummaryProps): ReactNode {
  const { t } = useLocale();
  const figures = fromWeek ?? query.data;
  const notLoaded = query.error ? (
    <LoadFailure error={query.error} onRetry={onRetry} />
  ) : (
    <SkeletonCards count={2} />
  );

  if (!figures) return notLoaded;
  if (figures.ordersDelivered + figures.outsideOrdersDelivered === 0) {
    return (
      <EmptyState
        icon="cash-outline"
        tone="violet"
        title={t('cash.empty.title')}
        message={t('cash.empty.message')}
      />
    );
  }
  return (
    <>
      <SalesCard figures={figures} now={now} />
      <CollectedCard figures={figures} />
      <SettlementCard figures={figures} />
      <Text role="heading" variant="subheading" className="px-1 pt-1">
        {t('cash.rows.title')}
      </Text>
      {!query.data && notLoaded}
    </>
  );
}
