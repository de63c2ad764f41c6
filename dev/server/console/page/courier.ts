import { formatAmount } from '@warraq/domain/amount';
import type { Delivery } from '@warraq/domain/delivery';

import { hooks } from './api';
import { onSubmit, showRows } from './dom';

type Booking = Pick<Delivery, 'status' | 'customerName' | 'cashToCollect' | 'fee'> & {
  deliveryId: string;
};

export function playCourier(): void {
  onSubmit('courier-form', (form) => hooks.put('/courier', Object.fromEntries(form)));
}

export async function showBookings(): Promise<void> {
  const { items } = (await hooks.get<{ items: Booking[] }>('/courier/bookings')).data;
  showRows(
    'bookings',
    items.map(({ deliveryId, status, customerName, cashToCollect, fee }) => {
      const report =
        (event: Delivery['status'], details = {}) =>
        () =>
          hooks.post('/courier/events', { deliveryId, status: event, ...details });
      return {
        parts: [customerName || 'No name', `fee ${formatAmount(fee)} IQD`, status],
        actions: {
          Assign: report('assigned'),
          'Pick up': report('picked_up'),
          Deliver: report('delivered'),
          'Deliver for half the cash': report('delivered', {
            cashCollected: Math.floor(cashToCollect / 2),
          }),
          Fail: report('failed', { reason: 'لم يردّ الزبون' }),
          Cancel: report('cancelled'),
          'Lose the booking': () => hooks.delete(`/courier/bookings/${deliveryId}`),
        },
      };
    }),
  );
}
