import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { bookDriver, companyOf, orderWithDriver } from '../support/deliveries';
import { openApp, tap, world } from '../support/open-app';

const company = () => companyOf(world.anyone);
const button = (name: string) => screen.queryByRole('button', { name });

beforeEach(() => company().behave({ mode: 'manual', fee: 2_750 }));

async function openDelivery() {
  const booked = await orderWithDriver(await world.openShop());
  const phone = await openApp({ as: booked.seller, at: `/delivery/${booked.delivery.id}` });
  await screen.findByRole('button', { name: 'Cancel delivery' });
  return { ...booked, phone };
}

describe('an order', () => {
  test('offers neither a second driver nor Deliver myself while its booking is unknown', async () => {
    await company().behave({ mode: 'book_then_timeout' });
    const { seller, order } = await orderWithDriver(await world.openShop());

    await openApp({ as: seller, at: `/order/${order.id}` });

    await screen.findByText('Confirming with the company');
    expect([button('Request driver'), button('Deliver myself')]).toEqual([null, null]);
  });

  test('says that its delivery failed, and offers both again', async () => {
    const { delivery } = await openDelivery();
    await tap(/View the order/);

    await company().report(delivery, 'failed');

    await screen.findByText('The delivery failed');
    expect(await screen.findByRole('button', { name: 'Request driver' })).toBeEnabled();
    expect(button('Deliver myself')).toBeEnabled();
  });
});

describe('a delivery', () => {
  test('says that its cash is collected once it is delivered', async () => {
    const { delivery } = await openDelivery();

    await company().report(delivery, 'delivered');

    expect(await screen.findByText('Cash collected')).toBeOnTheScreen();
  });

  test('calls its driver', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { delivery } = await openDelivery();
    await company().report(delivery, 'assigned', {
      driverName: 'Haider',
      driverPhone: '07800000311',
    });

    await tap('Call Haider');

    expect(openURL).toHaveBeenCalledWith('tel:+9647800000311');
  });

  test('is cancelled after a confirmation', async () => {
    await openDelivery();

    await tap('Cancel delivery');
    await tap('Yes, cancel it');

    expect(await screen.findByLabelText(/^Cancelled: /)).toBeOnTheScreen();
  });

  test('shows the pickup that beat its cancel', async () => {
    const { delivery } = await openDelivery();
    await company().report(delivery, 'picked_up', { lost: true });

    await tap('Cancel delivery');
    await tap('Yes, cancel it');

    expect(await screen.findByText(/too late to cancel/)).toBeOnTheScreen();
    expect(await screen.findByText('On the way to the customer')).toBeOnTheScreen();
  });

  test('opens from the list while offline', async () => {
    const seller = await world.openShop();
    await bookDriver(seller);
    const phone = await openApp({ as: seller, at: '/deliveries' });
    await screen.findByText('Noor Hassan');
    act(() => phone.setAirplaneMode(true));

    await tap(/Noor Hassan/);

    expect(await screen.findByText('Looking for a driver')).toBeOnTheScreen();
  });
});
