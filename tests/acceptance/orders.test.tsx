import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { openApp, tap, world } from '../support/open-app';
import { startPhoneClock } from '../support/phone-clock';

async function reviewNewOrder() {
  const seller = await world.openShop();
  const order = await seller.placeOrder();
  await openApp({ as: seller });
  await tap('Review order');
  return { seller, order };
}

describe('check 5', () => {
  test('Accept, Start preparing and Mark ready each store a status with an event for the customer', async () => {
    const clock = startPhoneClock();
    const { seller, order } = await reviewNewOrder();

    await tap('Accept');
    await screen.findByText('Order accepted');
    await clock.skip(1);
    await tap('Start preparing');
    await screen.findByText('Preparing has started');
    await clock.skip(1);
    await tap('Mark ready');
    await screen.findByText('The order is ready');

    expect(await seller.getOrder(order.id)).toMatchObject({ status: 'ready' });
    expect(await seller.statusHistory(order.id)).toEqual(['new', 'accepted', 'preparing', 'ready']);
  });
});

describe('check 6', () => {
  test('rejecting without a reason is blocked', async () => {
    const { seller, order } = await reviewNewOrder();

    await tap('Reject');
    await tap('Reject order');

    expect(await screen.findByRole('alert', { name: 'Choose a reason' })).toBeOnTheScreen();
    expect(await seller.getOrder(order.id)).toMatchObject({ status: 'new' });
  });

  test('choosing Out of stock rejects the order', async () => {
    const { seller, order } = await reviewNewOrder();

    await tap('Reject');
    await tap('Out of stock', 'radio');
    await tap('Reject order');

    expect(await screen.findByText('Rejected: Out of stock')).toBeOnTheScreen();
    expect(await seller.getOrder(order.id)).toMatchObject({
      status: 'rejected',
      rejectReason: 'out_of_stock',
    });
  });
});
