import { isActiveDelivery } from '@warraq/domain/delivery';
import { canSendPlatformOrders } from '@warraq/domain/delivery-request';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/ui/useNow';
import { useDeliveries } from '../../hooks/useDeliveries';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { Text } from '../ui/Text';
import { DeliveryCard } from './DeliveryCard';

export function DeliveryList(): ReactNode {
  const { t } = useLocale();
  const now = useNow(60);
  const deliveries = useDeliveries();
  const firstEndedId = deliveries.items?.find((delivery) => !isActiveDelivery(delivery))?.id;

  return (
    <PagedList
      {...deliveries}
      empty={<NoDeliveries />}
      renderItem={(delivery) => (
        <>
          {delivery.id === firstEndedId && (
            <Text role="heading" variant="subheading" className="mb-2 ms-1 mt-1">
              {t('deliveries.list.earlier')}
            </Text>
          )}
          <DeliveryCard delivery={delivery} now={now} />
        </>
      )}
    />
  );
}

function NoDeliveries(): ReactNode {
  const { t } = useLocale();
  const reason = canSendPlatformOrders(useShop()) ? 'none' : 'notApproved';
  return (
    <EmptyState
      icon="bicycle-outline"
      tone={reason === 'none' ? 'green' : 'amber'}
      title={t(`deliveries.list.${reason}.title`)}
      message={t(`deliveries.list.${reason}.message`)}
    />
  );
}
