import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import DeliveryScreen from '@warraq/mobile/app/(app)/delivery/[id]';
import OrderScreen from '@warraq/mobile/app/(app)/order/[id]';
import { Linking } from 'react-native';

import { bookDriver, companyOf, orderWithDriver } from '../support/deliveries';
import { openApp, tap, world } from '../support/open-app';
import { destination, showScreen } from '../support/show-screen';

const company = () => companyOf(world.anyone);
const button = (name: string) => screen.queryByRole('button', { name });

beforeEach(() => company().behave({ mode: 'manual', fee: 2_750 }));

async function showDelivery() {
  const booked = await orderWithDriver(await world.openShop());
  const phone = await showScreen(<DeliveryScreen />, {
    as: booked.seller,
    params: { id: booked.delivery.id },
  });
  await screen.findByRole('button', { name: 'Cancel delivery' });
  return { ...booked, phone };
}

describe('an order', () => {
  test('offers neither a second driver nor Deliver myself while its booking is unknown', async () => {
    await company().behave({ mode: 'book_then_timeout' });
    const { seller, order } = await orderWithDriver(await world.openShop());

    await showScreen(<OrderScreen />, { as: seller, params: { id: order.id } });

    await screen.findByText('Confirming with the company');
    expect([button('Request driver'), button('Deliver myself')]).toEqual([null, null]);
  });

  async function failDeliveryOfShownOrder() {
    const { seller, order, delivery } = await orderWithDriver(await world.openShop());
    await showScreen(<OrderScreen />, { as: seller, params: { id: order.id } });
    await screen.findByText('Looking for a driver');
    await company().report(delivery, 'failed');
  }

  test('says that its delivery failed', async () => {
    await failDeliveryOfShownOrder();

    expect(await screen.findByText('The delivery failed')).toBeOnTheScreen();
  });

  test('offers a driver and Deliver myself again after its delivery failed', async () => {
    await failDeliveryOfShownOrder();

    expect(await screen.findByRole('button', { name: 'Request driver' })).toBeEnabled();
    expect(button('Deliver myself')).toBeEnabled();
  });
});

describe('a delivery', () => {
  test('leads to its order', async () => {
    const { order } = await showDelivery();

    await tap(/View the order/);

    expect(await destination()).toBe(`/order/${order.id}`);
  });

  test('says that its cash is collected once it is delivered', async () => {
    const { delivery } = await showDelivery();

    await company().report(delivery, 'delivered');

    expect(await screen.findByText('Cash collected')).toBeOnTheScreen();
  });

  test('calls its driver', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { delivery } = await showDelivery();
    await company().report(delivery, 'assigned', {
      driverName: 'Haider',
      driverPhone: '07800000311',
    });

    await tap('Call Haider');

    expect(openURL).toHaveBeenCalledWith('tel:+9647800000311');
  });

  test('is cancelled after a confirmation', async () => {
    await showDelivery();

    await tap('Cancel delivery');
    await tap('Yes, cancel it');

    expect(await screen.findByLabelText(/^Cancelled: /)).toBeOnTheScreen();
  });

  test('shows the pickup that beat its cancel', async () => {
    const { delivery } = await showDelivery();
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
