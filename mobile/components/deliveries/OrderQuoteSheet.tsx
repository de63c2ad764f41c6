import { isActiveDelivery } from '@warraq/domain/delivery';
import type { Delivery } from '@warraq/domain/delivery';
import type { Order } from '@warraq/domain/order';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useToast } from '../../contexts/toast';
import { useLocale } from '../../i18n/useLocale';
import { shortOrderName } from './delivery-words';
import { QuoteSheet } from './QuoteSheet';
import { platformShipment } from './shipment';

interface OrderQuoteSheetProps {
  order: Order;
  onClose: () => void;
  /** Offered when no driver can be had. */
  onDeliverMyself: () => void;
}

/** Open while mounted. Once a driver is booked, it closes and leaves the seller where they were. */
export function OrderQuoteSheet({
  order,
  onClose,
  onDeliverMyself,
}: OrderQuoteSheetProps): ReactNode {
  const locale = useLocale();
  const toast = useToast();

  function showDelivery(id: string): void {
    onClose();
    router.navigate(`/delivery/${id}`);
  }

  function finish(delivery: Delivery): void {
    // After a lost answer, the trip can be over before the phone hears of it.
    if (!isActiveDelivery(delivery)) {
      showDelivery(delivery.id);
      return;
    }
    onClose();
    toast(locale.t('deliveries.quote.booked', { order: shortOrderName(locale, delivery) }));
  }

  return (
    <QuoteSheet
      shipment={platformShipment(order)}
      onBooked={finish}
      onViewDelivery={showDelivery}
      onClose={() => onClose()}
      onDeliverMyself={onDeliverMyself}
    />
  );
}
