import type { OrderSegment } from '@warraq/domain/order';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/useNow';
import { useOrderList } from '../../hooks/useOrderList';
import { useLocale } from '../../i18n/useLocale';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { NoNewOrders } from './NoNewOrders';
import { OrderCard } from './OrderCard';

interface SegmentListProps {
  segment: OrderSegment;
  onShowActive: () => void;
}

export function SegmentList({ segment, onShowActive }: SegmentListProps): ReactNode {
  const { t } = useLocale();
  const { query, orders } = useOrderList(segment);
  const now = useNow();

  return (
    <PagedList
      query={query}
      items={orders}
      renderItem={(order) => <OrderCard order={order} now={now} />}
      empty={
        segment === 'new' ? (
          <NoNewOrders now={now} onShowActive={onShowActive} />
        ) : (
          <EmptyState
            icon={segment === 'active' ? 'cube-outline' : 'file-tray-full-outline'}
            title={t(`orders.empty.${segment}.title`)}
            message={t(`orders.empty.${segment}.message`)}
          />
        )
      }
    />
  );
}
