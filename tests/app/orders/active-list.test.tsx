import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import type { OrderStatus } from '@warraq/domain/order';
import OrdersScreen from '@warraq/mobile/app/(app)/(tabs)/orders';
import { RefreshControl } from 'react-native';

import { ok } from '../../support/caller';
import { companyOf, orderWithDriver } from '../../support/deliveries';
import { tap, untilGone, world } from '../../support/open-app';
import type { Seller } from '../../support/seller';
import { showScreen } from '../../support/show-screen';
import { MOVE } from './show-order';

/** Sync is held up: its first answer refreshes the list, at a moment that a test cannot foresee. */
async function showActive(seller: Seller) {
  const phone = await showScreen(<OrdersScreen />, {
    as: seller,
    prepare: ({ network }) => void network.holdRequest('GET /sync'),
  });
  await tap(/^Active · /, 'tab');
  return phone;
}

async function showActiveWith(status: OrderStatus) {
  const seller = await world.openShop();
  const order = await seller.orderIn(status);
  return { seller, order, phone: await showActive(seller) };
}

async function showCancelRequested() {
  const seller = await world.openShop();
  const order = await seller.orderIn('ready');
  await ok(seller.api.put(`/orders/${order.id}/cancel-request`, { reason: 'cannot_supply' }));
  await showActive(seller);
}

describe('a card’s action', () => {
  test('it moves the order without opening it', async () => {
    const { seller, order } = await showActiveWith('accepted');

    await tap(/^Start preparing/);

    await screen.findByText('Preparing');
    expect((await seller.getOrder(order.id)).status).toBe('preparing');
  });

  test('Mark delivered confirms the cash first', async () => {
    await showActiveWith('out_for_delivery');

    await tap(/^Mark delivered/);
    expect(await screen.findByLabelText('Is the order delivered?')).toHaveTextContent(/4,500 IQD/);
    await tap('Yes, delivered');

    expect(await screen.findByText('Delivered')).toBeOnTheScreen();
  });

  test('it says when another phone was first', async () => {
    const { seller, order, phone } = await showActiveWith('accepted');
    const move = phone.network.holdRequest(MOVE);
    await tap(/^Start preparing/);

    await seller.takeTo(order, 'preparing');
    move.release();

    expect(await screen.findByText('Another phone started preparing it')).toBeOnTheScreen();
  });

  test('it is not offered while a request to cancel is open', async () => {
    await showCancelRequested();
    await screen.findByText('Cancel requested');

    expect(screen.queryByRole('button', { name: /^Request driver/ })).not.toBeOnTheScreen();
  });

  test('offline, it gives a retry message', async () => {
    const { phone } = await showActiveWith('accepted');
    phone.setAirplaneMode(true);

    await tap(/^Start preparing/);

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });
});

describe('the filters', () => {
  test('each has its count, and lists only its orders', async () => {
    const seller = await world.openShop();
    for (const status of ['accepted', 'preparing', 'ready'] as const) await seller.orderIn(status);
    await showActive(seller);

    await tap('To prepare 2');

    expect(await screen.findAllByText('Zainab Ali')).toHaveLength(2);
  });

  test('an order that no longer fits stays until the list is refreshed', async () => {
    await showActiveWith('preparing');
    await tap('To prepare 1');
    await tap(/^Mark ready/);
    await screen.findByText('To prepare 0');
    const card = screen.getByText('Zainab Ali');

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    await untilGone(card);
  });
});

describe('what a card points out', () => {
  test('a requested driver', async () => {
    await showActive((await orderWithDriver(await world.openShop())).seller);

    expect(await screen.findByText('Driver requested')).toBeOnTheScreen();
  });

  test('a delivery that failed', async () => {
    const { seller, delivery } = await orderWithDriver(await world.openShop());
    await companyOf(world.anyone).report(delivery, 'failed');

    await showActive(seller);

    expect(await screen.findByText('Delivery failed')).toBeOnTheScreen();
  });

  test('a request to cancel', async () => {
    await showCancelRequested();

    expect(await screen.findByText('Cancel requested')).toBeOnTheScreen();
  });
});
