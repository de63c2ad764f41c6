import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BalanceLink } from '../../../components/cash/BalanceLink';
import { DeliveryList } from '../../../components/deliveries/DeliveryList';
import { SendToDriverButton } from '../../../components/deliveries/SendToDriverButton';
import { IconButton } from '../../../components/ui/IconButton';
import { TabScreen } from '../../../components/ui/TabScreen';
import { useShop } from '../../../hooks/useShop';
import { useLocale } from '../../../i18n/useLocale';

export default function DeliveriesScreen(): ReactNode {
  const { t } = useLocale();
  const shop = useShop();
  return (
    <TabScreen
      title={t('deliveries.title')}
      action={
        <IconButton
          icon="search"
          label={t('deliveries.search.title')}
          onPress={() => router.navigate('/delivery/search')}
        />
      }
      controls={<SendToDriverButton />}
      lead={shop.status !== 'pending' && <BalanceLink />}
    >
      <DeliveryList />
    </TabScreen>
  );
}
