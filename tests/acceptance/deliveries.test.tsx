import { beforeEach, describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { companyOf, deliveriesOf, KUWAIT_CITY, orderWithDriver } from '../support/deliveries';
import { fillIn, openApp, tap, world } from '../support/open-app';
import { CONFIRM, fillInOutsideOrder } from '../support/outside-order-form';

const company = () => companyOf(world.anyone);

beforeEach(() => company().behave({ mode: 'manual', fee: 2_750 }));

test('check 2: a pending shop is told that orders start after approval, and cannot send one to a driver', async () => {
  await openApp({ as: await world.pendingShop() });

  await tap(/Orders/, 'tab');

  expect(await screen.findByText('Orders start after approval')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send order to driver' })).toBeDisabled();
  expect(screen.getByText('Available after approval')).toBeOnTheScreen();
});

test('check 7: a ready order gets a quote, and Confirm puts a requested delivery in My deliveries', async () => {
  const seller = await world.openShop();
  const order = await seller.orderIn('ready');
  await openApp({ as: seller, at: `/order/${order.id}` });

  await tap('Request driver');
  expect(await screen.findByText(/^2,750.IQD$/)).toBeOnTheScreen();
  await tap(CONFIRM);
  await screen.findByText('Looking for a driver');
  await tap('Back');
  await tap(/My deliveries/, 'tab');

  expect(await screen.findByRole('button', { name: /Requested/ })).toHaveTextContent(/Zainab Ali/);
  expect(await deliveriesOf(seller)).toMatchObject([{ orderId: order.id, status: 'requested' }]);
});

test('check 8: assigned and picked up show on the timeline with their times, and make notifications', async () => {
  const { seller, delivery } = await orderWithDriver(await world.openShop());
  await openApp({ as: seller, at: `/delivery/${delivery.id}` });
  await screen.findByLabelText('Driver assigned: Not yet');

  await company().report(delivery, 'assigned');
  await company().report(delivery, 'picked_up');

  expect(await screen.findByLabelText(/^Driver assigned: .*\d:\d\d.[AP]M$/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Picked up: .*\d:\d\d.[AP]M$/)).toBeOnTheScreen();
  await tap('Back');
  await tap(/Notifications/, 'tab');
  expect(await screen.findByRole('button', { name: /Driver assigned/ })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Picked up by the driver/ })).toBeOnTheScreen();
});

describe('check 9: an outside order with its pin outside Iraq is blocked with a message', () => {
  test('when the pin is moved there', async () => {
    const phone = await openApp({ as: await world.openShop(), at: '/deliveries' });
    await tap('Send order to driver');
    await tap('Place the pin');

    act(() => phone.map.moveTo(KUWAIT_CITY));

    expect(await screen.findByText('The pin must be inside Iraq')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm location' })).toBeDisabled();
  });

  test('when the pin is pasted', async () => {
    const phone = await openApp({ as: await world.openShop(), at: '/delivery/new' });
    await fillInOutsideOrder();
    await fillIn('Map link or coordinates', '29.370, 47.978');

    await tap('See the fee');

    expect(await screen.findByText('The pin must be inside Iraq')).toBeOnTheScreen();
    expect(screen.queryByText('Getting the fee')).toBeNull();
    expect(phone.network.requests).not.toContain('POST /deliveries/quote');
  });
});
