import { useEffect } from 'react';

import { useServices } from '../contexts/services';
import { quietOrders } from '../stores/alerts';

/** An order that the seller has opened no longer rings. */
export function useMarkOrderOpened(orderId: string): void {
  const { alerts } = useServices();
  useEffect(() => quietOrders(alerts, [orderId]), [alerts, orderId]);
}
