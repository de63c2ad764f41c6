import { canSendPlatformOrders } from '@warraq/domain/delivery-request';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/ui/useNow';
import { useDeliveries } from '../../hooks/useDeliveries';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { DeliveryRow } from './DeliveryRow';

export function DeliveryList(): ReactNode {
  const now = useNow(60);
  return (
    <PagedList
      joined
      {...useDeliveries()}
      empty={<NoDeliveries />}
      renderItem={(delivery) => <DeliveryRow delivery={delivery} now={now} />}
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
