import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import DeliveryScreen from '@warraq/mobile/app/(app)/delivery/[id]';
import DeliverySearchScreen from '@warraq/mobile/app/(app)/delivery/search';
import OrderScreen from '@warraq/mobile/app/(app)/order/[id]';
import { Linking } from 'react-native';

import { bookDriver, companyOf, orderWithDriver, outsideOrder } from '../support/deliveries';
import { fillIn, openApp, tap, world } from '../support/open-app';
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

  test('shows the cash that the driver collected once it is delivered', async () => {
    const { delivery } = await showDelivery();

    await company().report(delivery, 'delivered', { cashCollected: 4_000 });

    await screen.findByText('Cash collected');
    expect(screen.root).toHaveTextContent(/Cash collected4,000.*asked to collect 4,500/);
  });

  test('calls its driver', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { delivery } = await showDelivery();
    await company().report(delivery, 'assigned', {
      driverName: 'Haider',
      driverPhone: '07800000311',
    });

    await tap('Call the driver');

    expect(openURL).toHaveBeenCalledWith('tel:+9647800000311');
  });

  test('shares its driver and cash with the customer', async () => {
    const { delivery, phone } = await showDelivery();
    await company().report(delivery, 'assigned', { driverName: 'Haider' });

    await tap('Tell customer');

    expect(phone.documents.shared).toEqual([
      { text: expect.stringMatching(/Haider.*0780 000 0311.*4,500/s) },
    ]);
  });

  test('that failed after pickup says why, and that the driver has the goods', async () => {
    const { delivery } = await showDelivery();

    await company().report(delivery, 'picked_up');
    await company().report(delivery, 'failed', { reason: 'No answer at the door' });

    expect(await screen.findByText('No answer at the door')).toBeOnTheScreen();
    expect(screen.getByText(/^The driver still has the goods/)).toBeOnTheScreen();
  });

  test('that failed shows no fee or cash', async () => {
    const { delivery } = await showDelivery();

    await company().report(delivery, 'failed');

    await screen.findByText('The delivery failed');
    expect(screen.queryByText(/IQD/)).toBeNull();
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
    await screen.findByText(/Noor Hassan/);
    act(() => phone.setAirplaneMode(true));

    await tap(/Noor Hassan/);

    expect(await screen.findByText('Looking for a driver')).toBeOnTheScreen();
  });
});

test('a search of the deliveries leads to the one that it finds', async () => {
  const seller = await world.openShop();
  const { id } = await bookDriver(seller);
  await showScreen(<DeliverySearchScreen />, { as: seller });

  await fillIn('Number, name or phone', 'noor');
  await tap(/Outside 1 · Noor Hassan/);

  expect(await destination()).toBe(`/delivery/${id}`);
});

test('an outside order’s slip has its number, its cash and its customer, as text', async () => {
  const seller = await world.openShop();
  const { id } = await bookDriver(seller, { ...outsideOrder, customerName: '<b>Noor' });
  const phone = await showScreen(<DeliveryScreen />, { as: seller, params: { id } });

  await tap('Share the slip');

  expect(phone.documents.shared).toMatchObject([
    { html: expect.stringMatching(/Outside order 1.*15,000.*&lt;b&gt;Noor/s) },
  ]);
});
