import { canCancelDelivery, endedUndelivered } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { useSlip } from '../slip/useSlip';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { SlipRows } from '../ui/SlipRows';
import { CancelDeliveryRow } from './CancelDeliveryRow';
import { orderName } from './delivery-words';
import { outsideSlipHtml } from './outside-slip-html';

/** A platform order's screen or an outside order's slip, and the way to cancel. */
export function DeliveryExtras({ delivery }: { delivery: Delivery }): ReactNode {
  const locale = useLocale();
  const { orderId, outsideNumber } = delivery;
  const slip = useSlip(`outside-order-${outsideNumber ?? ''}.pdf`, (shop) =>
    outsideSlipHtml(delivery, shop, locale),
  );

  if (orderId === null && endedUndelivered(delivery)) return null;
  return (
    <RowGroup>
      {orderId === null ? (
        <SlipRows {...slip} />
      ) : (
        <SettingsRow
          icon="receipt-outline"
          tone="green"
          title={locale.t('deliveries.viewOrder')}
          subtitle={orderName(locale, delivery)}
          onPress={() => router.dismissTo(`/order/${orderId}`)}
        />
      )}
      {canCancelDelivery(delivery) && <CancelDeliveryRow deliveryId={delivery.id} />}
    </RowGroup>
  );
}
