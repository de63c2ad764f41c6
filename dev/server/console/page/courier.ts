import { formatAmount } from '@warraq/domain/amount';
import type { Delivery } from '@warraq/domain/delivery';

import { hooks } from './api';
import { onSubmit, showRows } from './dom';

type Booking = Pick<Delivery, 'status' | 'customerName' | 'fee'> & { deliveryId: string };

export function playCourier(): void {
  onSubmit('courier-form', (form) => hooks.put('/courier', Object.fromEntries(form)));
}

export async function showBookings(): Promise<void> {
  const { items } = (await hooks.get<{ items: Booking[] }>('/courier/bookings')).data;
  showRows(
    'bookings',
    items.map(({ deliveryId, status, customerName, fee }) => {
      const report = (event: Delivery['status']) => () =>
        hooks.post('/courier/events', { deliveryId, status: event });
      return {
        parts: [customerName || 'No name', `fee ${formatAmount(fee)} IQD`, status],
        actions: {
          Assign: report('assigned'),
          'Pick up': report('picked_up'),
          Deliver: report('delivered'),
          Fail: report('failed'),
          Cancel: report('cancelled'),
        },
      };
    }),
  );
}
