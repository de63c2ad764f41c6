import { canSendOutsideOrders } from '@warraq/domain/delivery-request';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { Chip } from '../ui/Chip';
import { FloatingButton } from '../ui/FloatingButton';

/** For a TabScreen's `pinned`. */
export function SendToDriverButton(): ReactNode {
  const { t } = useLocale();
  const shop = useShop();
  const isAllowed = canSendOutsideOrders(shop);
  const reason = shop.status === 'suspended' ? 'whileSuspended' : 'afterApproval';

  return (
    <View pointerEvents="box-none" className="items-end gap-1.5">
      {!isAllowed && (
        <Chip tone="amber" icon="lock-closed" label={t(`deliveries.send.${reason}`)} />
      )}
      <FloatingButton
        icon="bicycle-outline"
        label={t('deliveries.send.title')}
        disabled={!isAllowed}
        onPress={() => router.navigate('/delivery/new')}
      />
    </View>
  );
}
