import { canRequestDriver } from '@warraq/domain/delivery-request';
import type { Order } from '@warraq/domain/order';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDelivery } from '../../hooks/useDeliveries';
import { useMarkReadAbout } from '../../hooks/useNotifications';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FailureBanner } from '../ui/FailureBanner';
import { Skeleton } from '../ui/Skeleton';
import { DeliveryStanding } from './DeliveryStanding';

/** An order's latest driver delivery. An attempt that came to nothing shows while the order waits for the next. */
export function OrderDeliveryCard({ order }: { order: Order }): ReactNode {
  const isWaitingAgain = canRequestDriver(order);
  if (order.deliveryId === null) return null;
  if (order.deliveryMode !== 'driver' && !isWaitingAgain) return null;
  return <LatestDelivery id={order.deliveryId} isWaitingAgain={isWaitingAgain} />;
}

function LatestDelivery({
  id,
  isWaitingAgain,
}: {
  id: string;
  isWaitingAgain: boolean;
}): ReactNode {
  const { t, explain } = useLocale();
  const { data: delivery, error } = useDelivery(id);
  useMarkReadAbout(id, delivery?.revision);

  return (
    <Card className="gap-3">
      {delivery ? (
        <DeliveryStanding delivery={delivery} />
      ) : error ? (
        <FailureBanner message={explain(error)} />
      ) : (
        <Skeleton>
          <View className="h-12 rounded-tile bg-well" />
        </Skeleton>
      )}
      {isWaitingAgain && (
        <Banner tone="amber" icon="bag-check-outline" title={t('deliveries.readyAgain')} />
      )}
      <Button
        small
        variant="secondary"
        label={t('deliveries.viewDelivery')}
        onPress={() => router.navigate(`/delivery/${id}`)}
      />
    </Card>
  );
}
