import type { Order } from '@warraq/domain/order';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QuoteSheet } from './QuoteSheet';
import { platformShipment } from './shipment';

interface OrderQuoteSheetProps {
  order: Order;
  onClose: () => void;
  /** Offered when no driver can be had. */
  onDeliverMyself: () => void;
}

/** Open while mounted. Once a driver is booked, it closes and opens the delivery. */
export function OrderQuoteSheet({
  order,
  onClose,
  onDeliverMyself,
}: OrderQuoteSheetProps): ReactNode {
  function showDelivery(id: string): void {
    onClose();
    router.navigate(`/delivery/${id}`);
  }

  return (
    <QuoteSheet
      shipment={platformShipment(order)}
      onBooked={({ id }) => showDelivery(id)}
      onViewDelivery={showDelivery}
      onClose={() => onClose()}
      onDeliverMyself={onDeliverMyself}
    />
  );
}
