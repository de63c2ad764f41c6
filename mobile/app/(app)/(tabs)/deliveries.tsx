import type { ReactNode } from 'react';

import { DeliveryList } from '../../../components/deliveries/DeliveryList';
import { SendToDriverButton } from '../../../components/deliveries/SendToDriverButton';
import { TabScreen } from '../../../components/ui/TabScreen';
import { useCounts } from '../../../hooks/useCounts';
import { useLocale } from '../../../i18n/useLocale';

export default function DeliveriesScreen(): ReactNode {
  const { t } = useLocale();
  const { activeDeliveries } = useCounts();
  return (
    <TabScreen
      title={t('deliveries.title')}
      subtitle={t('deliveries.list.active', { count: activeDeliveries })}
      pinned={<SendToDriverButton />}
    >
      <DeliveryList />
    </TabScreen>
  );
}
