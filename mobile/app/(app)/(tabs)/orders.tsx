import type { OrderSegment } from '@warraq/domain/order';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { SendToDriverButton } from '../../../components/deliveries/SendToDriverButton';
import type { ActiveFilter } from '../../../components/orders/list/active-filters';
import { ActiveFilters } from '../../../components/orders/list/ActiveFilters';
import { BeforeApproval } from '../../../components/orders/list/BeforeApproval';
import { OrderSegments } from '../../../components/orders/list/OrderSegments';
import { SegmentList } from '../../../components/orders/list/SegmentList';
import { useOrdersHaveStarted } from '../../../components/orders/list/useOrdersHaveStarted';
import { OpenStateLine } from '../../../components/shop/OpenStateLine';
import { OpenSwitch } from '../../../components/shop/OpenSwitch';
import { PauseNotice } from '../../../components/shop/PauseNotice';
import { TabScreen } from '../../../components/ui/TabScreen';
import { useLocale } from '../../../i18n/useLocale';

export default function OrdersScreen(): ReactNode {
  const { t } = useLocale();
  const [segment, setSegment] = useState<OrderSegment>('new');
  const [filter, setFilter] = useState<ActiveFilter>('all');
  const haveStarted = useOrdersHaveStarted();

  function show(chosen: OrderSegment): void {
    setSegment(chosen);
    setFilter('all');
  }

  return (
    <TabScreen
      title={t('orders.title')}
      subtitle={<OpenStateLine />}
      leading={<OpenSwitch />}
      action={haveStarted && <SendToDriverButton compact />}
      controls={haveStarted && <OrderSegments value={segment} onChange={show} />}
      lead={
        <>
          <PauseNotice />
          {segment === 'active' && <ActiveFilters value={filter} onChange={setFilter} />}
        </>
      }
    >
      {haveStarted ? (
        <SegmentList segment={segment} filter={filter} onShowActive={() => show('active')} />
      ) : (
        <BeforeApproval />
      )}
    </TabScreen>
  );
}
