import { describe, expect, test } from 'vitest';

import { bookDriver } from '../../support/deliveries';
import { runServices } from '../../support/run-services';
import { serverForThisFile } from '../../support/server-per-file';

const { url, openShop } = await serverForThisFile();

async function shopWithNewOrder() {
  const seller = await openShop();
  const order = await seller.placeOrder();
  return { seller, order, app: await runServices(url, seller) };
}

describe('an order', () => {
  test('arrives with the sync alone', async () => {
    const seller = await openShop();
    const app = await runServices(url, seller);
    app.network.holdRequest('GET /orders');

    const order = await seller.placeOrder();

    await expect.poll(app.orders).toEqual([await seller.getOrder(order.id)]);
  });

  test('stays as a move left it, through a restart with no network', async () => {
    const { seller, order, app } = await shopWithNewOrder();
    app.setAirplaneMode(true);
    app.services.orders.keep([await seller.takeTo(order, 'accepted')]);

    await app.restart();

    expect(app.orders()).toMatchObject([{ status: 'accepted' }]);
  });

  test('is not replaced by a reply that was overtaken', async () => {
    const { seller, order, app } = await shopWithNewOrder();
    const accepted = await seller.takeTo(order, 'accepted');
    await seller.takeTo(accepted, 'preparing');
    await expect.poll(app.orders).toMatchObject([{ status: 'preparing' }]);

    app.services.orders.keep([accepted]);

    expect(app.orders()).toMatchObject([{ status: 'preparing' }]);
  });

  test('that has ended is still held after the lists are loaded again', async () => {
    const { seller, order, app } = await shopWithNewOrder();
    await seller.takeTo(order, 'delivered');
    await expect.poll(app.orders).toMatchObject([{ status: 'delivered' }]);

    await app.services.queryClient.refetchQueries({
      queryKey: app.services.orders.reloadQuery.queryKey,
    });

    expect(app.orders()).toMatchObject([{ status: 'delivered' }]);
  });

  test('that changed while the app was closed arrives with the sync alone', async () => {
    const { seller, order, app } = await shopWithNewOrder();
    app.network.holdRequest('GET /orders');

    await app.restart(() => seller.takeTo(order, 'accepted'));

    await expect.poll(app.orders).toMatchObject([{ status: 'accepted' }]);
  });

  test('that ended in an earlier run is let go', async () => {
    const { seller, order, app } = await shopWithNewOrder();
    await seller.takeTo(order, 'delivered');
    await app.syncAfter(app.services.syncNow);
    await app.syncAfter(app.services.syncNow);

    await app.restart();

    await expect.poll(app.orders).toEqual([]);
  });

  test('that ended before an expired cursor is let go', async () => {
    const { seller, order, app } = await shopWithNewOrder();

    await app.restart(async () => {
      app.disk.rows.delete('cache/["syncCursor"]');
      await seller.takeTo(order, 'delivered');
    });

    await expect.poll(app.orders).toEqual([]);
  });

  test('that arrives while the lists are loading is kept', async () => {
    const { seller, app } = await shopWithNewOrder();
    const list = app.network.holdReply('GET /orders');
    await app.restart();
    await list.reached;
    await seller.placeOrder();
    await expect.poll(app.orders).toHaveLength(2);

    list.release();
    await app.settled();

    expect(app.orders()).toHaveLength(2);
  });

  test('goes back to what a restored database holds', async () => {
    const { seller, order, app } = await shopWithNewOrder();
    app.services.orders.keep([{ ...order, status: 'ready', revision: 4 }]);

    await app.restart();

    await expect.poll(app.orders).toEqual([await seller.getOrder(order.id)]);
  });
});

test('more unfinished orders than a page holds are all loaded', async () => {
  const seller = await openShop();
  const items = [{ productId: (await seller.addProduct()).id, qty: 1 }];
  for (let count = 0; count < 101; count += 1) await seller.placeOrder({ items });

  const app = await runServices(url, seller);

  expect(app.orders()).toHaveLength(101);
});

test('a delivery booked on another phone arrives with the sync alone', async () => {
  const seller = await openShop();
  const app = await runServices(url, seller);
  app.network.holdRequest('GET /deliveries');

  const { id } = await bookDriver(seller);

  await expect.poll(app.deliveries).toMatchObject([{ id }]);
});
