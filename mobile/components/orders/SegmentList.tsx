import type { OrderSegment } from '@warraq/domain/order';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/ui/useNow';
import { useDoneOrders, useUnfinishedOrders } from '../../hooks/useOrders';
import { useLocale } from '../../i18n/useLocale';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { NoNewOrders } from './NoNewOrders';
import { OrderCard } from './OrderCard';

interface SegmentListProps<Segment = OrderSegment> {
  segment: Segment;
  onShowActive: () => void;
}

export function SegmentList({ segment, onShowActive }: SegmentListProps): ReactNode {
  if (segment === 'done') return <DoneList />;
  return <UnfinishedList segment={segment} onShowActive={onShowActive} />;
}

function UnfinishedList({ segment, onShowActive }: SegmentListProps<'new' | 'active'>): ReactNode {
  const orders = useUnfinishedOrders(segment);
  const now = useNow();
  return (
    <PagedList
      {...orders}
      renderItem={(order) => <OrderCard order={order} now={now} />}
      empty={
        segment === 'new' ? (
          <NoNewOrders now={now} onShowActive={onShowActive} />
        ) : (
          <NoOrders segment="active" />
        )
      }
    />
  );
}

function DoneList(): ReactNode {
  const orders = useDoneOrders();
  const now = useNow();
  return (
    <PagedList
      {...orders}
      renderItem={(order) => <OrderCard order={order} now={now} />}
      empty={<NoOrders segment="done" />}
    />
  );
}

function NoOrders({ segment }: { segment: 'active' | 'done' }): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon={segment === 'active' ? 'cube-outline' : 'file-tray-full-outline'}
      title={t(`orders.empty.${segment}.title`)}
      message={t(`orders.empty.${segment}.message`)}
    />
  );
}
