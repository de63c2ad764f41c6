import { availabilityOf } from '@warraq/domain/availability';
import type { OrderSegment } from '@warraq/domain/order';
import type { ReactNode } from 'react';

import { useCounts } from '../../hooks/useCounts';
import { useNow } from '../../hooks/useNow';
import { useOrderList } from '../../hooks/useOrderList';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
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

function NoNewOrders({ now, onShowActive }: { now: Date; onShowActive: () => void }): ReactNode {
  const { t } = useLocale();
  const { activeOrders } = useCounts();
  const isOpen = availabilityOf(useShop(), now).state === 'open';
  const showActive = { label: t('orders.empty.seeActive'), onPress: onShowActive };

  return (
    <EmptyState
      icon={isOpen ? 'receipt-outline' : 'moon-outline'}
      tone={isOpen ? 'green' : 'violet'}
      title={t('orders.empty.new.title')}
      message={t(isOpen ? 'orders.empty.new.message' : 'orders.empty.notOpen')}
      action={activeOrders > 0 ? showActive : undefined}
    />
  );
}
