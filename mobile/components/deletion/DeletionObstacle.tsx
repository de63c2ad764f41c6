import { isActiveDelivery } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useNow } from '../../hooks/ui/useNow';
import { useDelivery } from '../../hooks/useDeliveries';
import { useOrder } from '../../hooks/useOrders';
import { useLocale } from '../../i18n/useLocale';
import { DeliveryCard } from '../deliveries/DeliveryCard';
import { OrderCard } from '../orders/OrderCard';
import { Banner } from '../ui/Banner';
import { SkeletonCards } from '../ui/SkeletonCards';
import { LastWarning } from './LastWarning';
import type { Obstacle } from './obstacle';

/** Shows what is in the way, live, until it has ended. */
export function DeletionObstacle({ obstacle: { kind, id } }: { obstacle: Obstacle }): ReactNode {
  return kind === 'delivery' ? <DeliveryInTheWay id={id} /> : <OrderInTheWay id={id} />;
}

function DeliveryInTheWay({ id }: { id: string }): ReactNode {
  const delivery = useDelivery(id).data;
  const now = useNow();
  if (delivery && !isActiveDelivery(delivery)) return <LastWarning />;
  return (
    <>
      <Refusal kind="delivery" />
      {delivery ? <DeliveryCard delivery={delivery} now={now} /> : <SkeletonCards count={1} />}
    </>
  );
}

function OrderInTheWay({ id }: { id: string }): ReactNode {
  const order = useOrder(id).data;
  const now = useNow();
  if (order && order.status !== 'out_for_delivery') return <LastWarning />;
  return (
    <>
      <Refusal kind="order" />
      {order ? <OrderCard order={order} now={now} /> : <SkeletonCards count={1} />}
    </>
  );
}

function Refusal({ kind }: Pick<Obstacle, 'kind'>): ReactNode {
  const { t } = useLocale();
  const advice = t(`profile.deletion.blocked.${kind}`);
  useAnnouncement(advice);
  return (
    <Banner
      tone="amber"
      icon="hand-left-outline"
      title={t('profile.deletion.blocked.title')}
      message={advice}
    />
  );
}
