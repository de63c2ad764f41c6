import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { openApp, tap, untilSettled, world } from '../../support/open-app';
import type { AppOptions } from '../../support/open-app';
import { startPhoneClock } from '../../support/phone-clock';

const STRIP = /^You have (a|\d) new order/;

async function openWithNewOrders(count: number, prepare?: AppOptions['prepare']) {
  const clock = startPhoneClock();
  const seller = await world.openShop();
  for (let placed = 0; placed < count; placed++) await seller.placeOrder();
  const phone = await openApp({ as: seller, prepare });

  /** Taps a move's button, and sits out the pause that follows it. */
  async function move(button: string, status: string) {
    await tap(button);
    await screen.findByText(status);
    await clock.skip(1);
  }

  return { seller, phone, clock, move };
}

const findOrder = (number: number) =>
  screen.findByRole('heading', { name: new RegExp(`^Order .#${number}`) });

test('six taps lead from the ring to a booked driver', async () => {
  const { move } = await openWithNewOrders(1);

  await tap(STRIP);
  await move('Accept', 'Accepted');
  await move('Start preparing', 'Preparing');
  await move('Mark ready', 'Ready');
  await tap('Request driver');
  await tap(/^Confirm for/);

  expect(await screen.findByText(/^Driver requested for order/)).toBeOnTheScreen();
});

test('a double tap on the strip opens one order, and the other still rings', async () => {
  const { phone, clock } = await openWithNewOrders(2);
  const strip = await screen.findByRole('button', { name: 'You have 2 new orders' });

  fireEvent.press(strip);
  fireEvent.press(strip);
  await clock.skip(1);

  expect(await findOrder(1)).toBeOnTheScreen();
  expect(phone.sound.ringing).toBe(true);
});

describe('Next new order', () => {
  test('it replaces the screen, so that one Back ends the run', async () => {
    const { move } = await openWithNewOrders(2);
    await tap(STRIP);
    await move('Accept', 'Accepted');

    await tap('Next new order');
    await findOrder(2);
    await tap('Back');

    expect(await screen.findByRole('tab', { name: 'Active · 1' })).toBeOnTheScreen();
  });

  test('a second tap cannot accept the order that it brings', async () => {
    const { move } = await openWithNewOrders(2);
    await tap(STRIP);
    await tap('Reject');
    await tap('Too busy', 'radio');
    await move('Reject order', 'Rejected');

    fireEvent.press(await screen.findByRole('button', { name: 'Next new order', disabled: false }));

    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });
});

test('an order’s ticks show on its card', async () => {
  const { move } = await openWithNewOrders(1);
  await tap(STRIP);
  await move('Accept', 'Accepted');

  await tap(/A4 notebook/, 'checkbox');
  await tap('Back');
  await tap(/^Active/, 'tab');

  expect(await screen.findByText('Accepted · 1 of 1')).toBeOnTheScreen();
});

describe('a network that fails', () => {
  test('an order accepted just before it drops is under Active, and not under New', async () => {
    const { phone, move } = await openWithNewOrders(1);
    await tap('Review order');
    phone.network.holdRequest('GET /sync');
    await move('Accept', 'Accepted');

    phone.setAirplaneMode(true);
    await tap('Back');

    await screen.findByText('No new orders');
    await tap('Active · 1', 'tab');
    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  });

  test('while the lists hang, an order that arrives shows and opens', async () => {
    const { seller, phone } = await openWithNewOrders(0, ({ network }) => {
      network.holdRequest('GET /orders');
    });
    await screen.findByText('No new orders');
    phone.network.holdRequest('GET /orders');

    await seller.placeOrder();
    await screen.findByText('Review order');
    await tap(STRIP);

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });
});

describe('the open screens fetch nothing of their own', () => {
  const besideSync = (requests: string[]) =>
    requests.filter((line) => !line.startsWith('GET /sync'));

  test('a new order comes with the sync alone, also while Done is open', async () => {
    const seller = await world.openShop();
    const [{ productId }] = (await seller.orderIn('delivered')).items;
    const phone = await openApp({ as: seller });
    await tap('Done', 'tab');
    await screen.findByText('Delivered');
    await untilSettled();
    phone.network.requests.length = 0;

    await seller.placeOrder({ items: [{ productId, qty: 1 }] });
    await screen.findByRole('button', { name: STRIP });

    expect(besideSync(phone.network.requests)).toEqual([]);
  });

  test('an Accept is the move and the sync', async () => {
    const { phone, move } = await openWithNewOrders(1);
    await tap(STRIP);
    await screen.findByRole('button', { name: 'Accept' });
    await untilSettled();
    phone.network.requests.length = 0;

    await move('Accept', 'Accepted');

    expect(besideSync(phone.network.requests)).toEqual([expect.stringMatching(/transition$/)]);
  });
});
