import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DeliveryDetail } from '../../../components/deliveries/DeliveryDetail';
import { LoadFailure } from '../../../components/ui/LoadFailure';
import { Screen } from '../../../components/ui/Screen';
import { SkeletonCards } from '../../../components/ui/SkeletonCards';
import { useDelivery } from '../../../hooks/useDeliveries';
import { useLocale } from '../../../i18n/useLocale';

export default function DeliveryScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: delivery, error, refetch } = useDelivery(id);

  if (delivery) return <DeliveryDetail delivery={delivery} />;
  return (
    <Screen title={t('deliveries.detailTitle')}>
      {error ? <LoadFailure error={error} onRetry={() => refetch()} /> : <SkeletonCards />}
    </Screen>
  );
}
