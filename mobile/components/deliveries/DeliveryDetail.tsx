import { endedUndelivered } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useMarkReadAbout } from '../../hooks/useNotifications';
import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { orderName } from './delivery-words';
import { DeliveryStanding } from './DeliveryStanding';
import { RecipientCard } from './RecipientCard';
import { StepTimeline } from './StepTimeline';

export function DeliveryDetail({ delivery }: { delivery: Delivery }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { orderId, status } = delivery;
  useMarkReadAbout(delivery.id, delivery.events.length);

  return (
    <>
      <Card>
        <DeliveryStanding delivery={delivery} />
      </Card>
      <StepTimeline delivery={delivery} />
      <Card className="gap-1">
        <FactRow label={t('deliveries.money.fee')} value={format.money(delivery.fee)} />
        <FactRow
          total={!endedUndelivered(delivery)}
          label={t(status === 'delivered' ? 'deliveries.money.collected' : 'deliveries.money.cash')}
          value={format.money(delivery.cashToCollect)}
        />
      </Card>
      <RecipientCard recipient={delivery} note={delivery.note} />
      {orderId !== null && (
        <RowGroup>
          <SettingsRow
            icon="receipt-outline"
            tone="green"
            title={t('deliveries.viewOrder')}
            subtitle={orderName(locale, delivery.orderNumber)}
            onPress={() => router.dismissTo(`/order/${orderId}`)}
          />
        </RowGroup>
      )}
    </>
  );
}
