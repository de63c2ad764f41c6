import type { OrderSegment } from '@warraq/domain/order';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useNow } from '../../../hooks/ui/useNow';
import { useCounts } from '../../../hooks/useCounts';
import { useDoneOrders } from '../../../hooks/useOrders';
import { useLocale } from '../../../i18n/useLocale';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import type { ActiveFilter } from './active-filters';
import { CardAction } from './CardAction';
import type { Asked } from './CardAction';
import { CardQuestion } from './CardQuestion';
import { NoNewOrders } from './NoNewOrders';
import { OrderCard } from '../OrderCard';
import { useSteadyOrders } from './useSteadyOrders';

interface SegmentListProps {
  segment: OrderSegment;
  filter: ActiveFilter;
  onShowActive: () => void;
}

export function SegmentList({ segment, filter, onShowActive }: SegmentListProps): ReactNode {
  if (segment === 'new') return <NewList onShowActive={onShowActive} />;
  return segment === 'active' ? <ActiveList key={filter} filter={filter} /> : <DoneList />;
}

function NewList({ onShowActive }: { onShowActive: () => void }): ReactNode {
  const orders = useSteadyOrders('new', 'all');
  const now = useNow();
  return (
    <PagedList
      {...orders}
      renderItem={(order) => <OrderCard order={order} now={now} />}
      empty={<NoNewOrders now={now} onShowActive={onShowActive} />}
    />
  );
}

function ActiveList({ filter }: { filter: ActiveFilter }): ReactNode {
  const orders = useSteadyOrders('active', filter);
  const { activeOrders } = useCounts();
  const now = useNow();
  const [asked, setAsked] = useState<Asked | null>(null);
  const askedAbout = orders.items?.find(({ id }) => id === asked?.orderId);

  return (
    <>
      <PagedList
        {...orders}
        renderItem={(order) => (
          <OrderCard
            order={order}
            now={now}
            action={<CardAction key={order.id} order={order} onAsk={setAsked} />}
          />
        )}
        empty={<NoOrders kind={activeOrders > 0 ? 'filtered' : 'active'} />}
      />
      {asked && askedAbout && (
        <CardQuestion
          order={askedAbout}
          question={asked.question}
          onAsk={(question) => setAsked({ ...asked, question })}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}

function DoneList(): ReactNode {
  const orders = useDoneOrders();
  const now = useNow();
  return (
    <PagedList
      {...orders}
      renderItem={(order) => <OrderCard order={order} now={now} />}
      empty={<NoOrders kind="done" />}
    />
  );
}

function NoOrders({ kind }: { kind: 'active' | 'filtered' | 'done' }): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon={kind === 'done' ? 'file-tray-full-outline' : 'cube-outline'}
      title={t(`orders.empty.${kind}.title`)}
      message={t(`orders.empty.${kind}.message`)}
    />
  );
}
