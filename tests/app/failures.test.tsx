import { describe, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

import { ok } from '../support/caller';
import { openApp, tap, world } from '../support/open-app';

describe('a change that is not saved', () => {
  async function openMenuOffline() {
    const seller = await world.pendingShop();
    const product = await seller.addProduct();
    const phone = await openApp({ as: seller, at: '/menu' });
    await screen.findByText(product.name);
    phone.setAirplaneMode(true);
    return { seller, product, phone };
  }

  test('is shown with its reason when the server refuses it', async () => {
    const { seller, product, phone } = await openMenuOffline();
    await tap(/sold out/i, 'switch');
    await ok(seller.api.delete(`/products/${product.id}`));

    phone.setAirplaneMode(false);

    expect(await screen.findByText('A change to “A4 notebook” was undone')).toBeOnTheScreen();
    expect(screen.getByText('This no longer exists.')).toBeOnTheScreen();
  });

  test("is shown when the phone's disk is full", async () => {
    const { phone } = await openMenuOffline();
    phone.disk.full = true;

    await tap(/sold out/i, 'switch');

    expect(await screen.findByText('This phone could not save')).toBeOnTheScreen();
  });
});

describe('a crash', () => {
  async function crashOnOrder() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const seller = await world.openShop();
    const order = await seller.orderIn('accepted');
    const phone = await openApp({
      as: seller,
      at: `/order/${order.id}`,
      prepare: ({ network }) => {
        network.holdRequest('GET /sync');
        network.answer(`GET /orders/${order.id}`, 200, { ...order, items: null });
      },
    });
    await screen.findByText('Something went wrong');
    return { phone, order };
  }

  test('is reported with nothing that names a shop, an order or a customer', async () => {
    const { phone } = await crashOnOrder();

    await waitFor(() => expect(phone.network.requests).toContain('POST /crash-reports'));

    const { headers, body } = phone.network.lastSent.get('POST /crash-reports')!;
    expect(headers.authorization).toBeUndefined();
    expect(JSON.parse(String(body))).toEqual({
      errorType: 'TypeError',
      frames: expect.arrayContaining([expect.stringMatching(/^\w+:\d+:\d+$/)]),
      route: '/(app)/order/[id]',
      version: '1.0.0',
    });
  });

  test('offers Restart, which reloads the app without the record that broke it', async () => {
    const reload = jest.fn(async () => {});
    Object.assign(globalThis.expo, { reloadAppAsync: reload });
    const { phone, order } = await crashOnOrder();

    await tap('Restart');

    await waitFor(() => expect(reload).toHaveBeenCalled());
    expect([...phone.disk.rows.keys()].join()).not.toContain(order.id);
  });

  test('outside rendering shows the same screen', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    await openApp();

    act(() => ErrorUtils.getGlobalHandler()(new Error('A press handler failed'), true));

    expect(await screen.findByRole('button', { name: 'Restart' })).toBeOnTheScreen();
  });
});
