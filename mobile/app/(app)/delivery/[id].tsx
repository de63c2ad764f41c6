import { canCancelDelivery } from '@warraq/domain/delivery';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CancelDeliveryButton } from '../../../components/deliveries/CancelDeliveryButton';
import { orderName } from '../../../components/deliveries/delivery-words';
import { DeliveryChip } from '../../../components/deliveries/DeliveryChip';
import { DeliveryDetail } from '../../../components/deliveries/DeliveryDetail';
import { ErrorState } from '../../../components/ui/ErrorState';
import { Screen } from '../../../components/ui/Screen';
import { SkeletonCards } from '../../../components/ui/SkeletonCards';
import { useDelivery } from '../../../hooks/useDeliveries';
import { useLocale } from '../../../i18n/useLocale';

export default function DeliveryScreen(): ReactNode {
  const locale = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: delivery, error, refetch } = useDelivery(id);
  const title = locale.t('deliveries.detailTitle');

  if (!delivery) {
    return (
      <Screen title={title}>
        {error ? <ErrorState error={error} onRetry={() => refetch()} /> : <SkeletonCards />}
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={orderName(locale, delivery.orderNumber)}
      trailing={<DeliveryChip delivery={delivery} />}
      footer={canCancelDelivery(delivery) && <CancelDeliveryButton deliveryId={delivery.id} />}
    >
      <DeliveryDetail delivery={delivery} />
    </Screen>
  );
}
