import { canCancelDelivery } from '@warraq/domain/delivery';
import { canSendAgain } from '@warraq/domain/delivery-request';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CancelDeliveryButton } from '../../../components/deliveries/CancelDeliveryButton';
import { orderName } from '../../../components/deliveries/delivery-words';
import { DeliveryChip } from '../../../components/deliveries/DeliveryChip';
import { DeliveryDetail } from '../../../components/deliveries/DeliveryDetail';
import { Button } from '../../../components/ui/Button';
import { LoadFailure } from '../../../components/ui/LoadFailure';
import { Screen } from '../../../components/ui/Screen';
import { SkeletonCards } from '../../../components/ui/SkeletonCards';
import { useDelivery } from '../../../hooks/useDeliveries';
import { useShop } from '../../../hooks/useShop';
import { useLocale } from '../../../i18n/useLocale';

export default function DeliveryScreen(): ReactNode {
  const locale = useLocale();
  const shop = useShop();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: delivery, error, refetch } = useDelivery(id);
  const title = locale.t('deliveries.detailTitle');

  if (!delivery) {
    return (
      <Screen title={title}>
        {error ? <LoadFailure error={error} onRetry={() => refetch()} /> : <SkeletonCards />}
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={orderName(locale, delivery.orderNumber)}
      trailing={<DeliveryChip delivery={delivery} />}
      footer={
        canCancelDelivery(delivery) ? (
          <CancelDeliveryButton deliveryId={delivery.id} />
        ) : (
          canSendAgain(delivery, shop) && (
            <Button
              icon="bicycle-outline"
              label={locale.t('deliveries.send.again')}
              onPress={() => router.replace(`/delivery/new?repeat=${delivery.id}`)}
            />
          )
        )
      }
    >
      <DeliveryDetail delivery={delivery} />
    </Screen>
  );
}
