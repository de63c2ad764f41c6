import { addDays, addHours } from 'date-fns';
import { describe, expect, onTestFinished, test } from 'vitest';

import { ok } from '../support/caller';
import { bookDriver } from '../support/deliveries';
import { listenLive } from '../support/live-listener';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';

const { url, anyone, customer, openShop, pendingShop, requestCode, setClock, db } =
  await serverForThisFile();

const sync = (seller: Seller, since?: string) => ok(seller.api.get('/sync', { params: { since } }));

describe('catching up', () => {
  test('it lists the new orders, longest waiting first', async () => {
    const seller = await openShop();
    const first = await seller.placeOrder();
    await seller.orderIn('accepted');
    const third = await seller.placeOrder();

    expect((await sync(seller)).newOrderIds).toEqual([first.id, third.id]);
  });

  test('it counts what the badges show', async () => {
    const seller = await openShop();
    await seller.orderIn('ready');

    expect((await sync(seller)).counts).toEqual({
      activeOrders: 1,
      activeDeliveries: 0,
      unreadNotifications: 2,
    });
  });

  test('it names an order placed since the cursor', async () => {
    const seller = await openShop();
    const { cursor } = await sync(seller);

    const { id } = await seller.placeOrder();

    expect((await sync(seller, cursor)).changes).toContainEqual({ kind: 'order', id });
  });

  test('it brings the whole order that it names', async () => {
    const seller = await openShop();
    const { cursor } = await sync(seller);

    const order = await seller.orderIn('accepted');

    expect((await sync(seller, cursor)).orders).toEqual([order]);
  });

  test('it brings the delivery that it names', async () => {
    const seller = await openShop();
    const { cursor } = await sync(seller);

    const { id, fee } = await bookDriver(seller);

    expect((await sync(seller, cursor)).deliveries).toMatchObject([{ id, fee }]);
  });

  test('it brings no records with everything', async () => {
    const seller = await openShop();
    await seller.placeOrder();

    expect(await sync(seller)).toMatchObject({ changes: [{ kind: 'everything' }], orders: [] });
  });

  test('it words a new notification in the language asked for', async () => {
    const seller = await openShop();
    await seller.updateShop({ language: 'ar' });
    const { cursor } = await sync(seller);
    await seller.placeOrder();

    const reply = await ok(seller.api.get('/sync', { params: { since: cursor, language: 'en' } }));

    expect(reply.notifications[0].title).toBe('New order #1');
  });

  test.each([
    { hours: 23, listed: 1 },
    { hours: 25, listed: 0 },
  ])('it lists $listed order cancelled $hours hours ago', async ({ hours, listed }) => {
    const seller = await openShop();
    await ok(customer.post(`/customer/orders/${(await seller.placeOrder()).id}/cancel`));

    await setClock(addHours(new Date(), hours));

    expect((await sync(seller)).cancelledOrderIds).toHaveLength(listed);
  });

  test("each move raises the order's revision, even while the clock stands still", async () => {
    const seller = await openShop();
    await setClock(new Date());
    const placed = await seller.placeOrder();

    expect((await seller.takeTo(placed, 'preparing')).revision).toBe(placed.revision + 2);
  });

  test('it names no change twice', async () => {
    const seller = await openShop();
    await seller.placeOrder();
    const { cursor } = await sync(seller);

    expect((await sync(seller, cursor)).changes).toEqual([]);
  });

  test('a cursor from another database asks for everything', async () => {
    expect((await sync(await openShop(), '1-1:1')).changes).toEqual([{ kind: 'everything' }]);
  });
});

describe('asking only for a change', () => {
  const syncIfChanged = (seller: Seller, since: string) =>
    seller.api.get('/sync', { params: { since, ifChanged: true } });

  test('no change is answered with no body', async () => {
    const seller = await openShop();
    await seller.placeOrder();
    const { cursor } = await sync(seller);

    expect(await syncIfChanged(seller, cursor)).toMatchObject({ status: 204, data: '' });
  });

  test('a change is answered in full', async () => {
    const seller = await openShop();
    const { cursor } = await sync(seller);

    const { id } = await seller.placeOrder();

    expect((await ok(syncIfChanged(seller, cursor))).newOrderIds).toEqual([id]);
  });

  test('an expired cursor counts as a change', async () => {
    const { changes } = await ok(syncIfChanged(await openShop(), '1-1:1'));

    expect(changes).toEqual([{ kind: 'everything' }]);
  });
});

describe('product changes', () => {
  const changesSince = (seller: Seller, since: string) =>
    ok(seller.api.get('/products/changes', { params: { since } }));

  test('they name a deleted product', async () => {
    const seller = await pendingShop();
    const { id } = await seller.addProduct();
    const { syncCursor } = await ok(seller.api.get('/products'));

    await seller.api.delete(`/products/${id}`);

    expect((await changesSince(seller, syncCursor)).deletedIds).toEqual([id]);
  });

  test('a change that commits after a later one is not missed', async () => {
    const seller = await pendingShop();
    const slow = await seller.addProduct();
    const trx = await db.startTransaction().execute();
    await trx.updateTable('products').set({ price: 2_000 }).where('id', '=', slow.id).execute();
    await seller.addProduct();
    const { syncCursor } = await ok(seller.api.get('/products'));

    await trx.commit().execute();

    expect((await changesSince(seller, syncCursor)).items).toContainEqual({
      ...slow,
      price: 2_000,
    });
  });
});

describe('the live link', () => {
  async function listen(token: string) {
    const listener = await listenLive(url, token);
    onTestFinished(listener.close);
    return listener;
  }

  test('a new order reaches the shop', async () => {
    const seller = await openShop();
    const { changes } = await listen(seller.token);

    const { id } = await seller.placeOrder();

    await expect.poll(() => changes).toContainEqual({ kind: 'order', id });
  });

  test('a shop hears of its own approval and nothing of another shop', async () => {
    const seller = await pendingShop();
    const { changes } = await listen(seller.token);

    await (await openShop()).placeOrder();
    await seller.review('approved');

    await expect.poll(() => changes).toEqual([{ kind: 'shop' }, { kind: 'notifications' }]);
  });

  test('it refuses a made-up token', async () => {
    await expect(listen('made-up')).rejects.toThrow('unauthorized');
  });

  test('it ends at sign-out', async () => {
    const seller = await pendingShop();
    const { isConnected } = await listen(seller.token);

    await seller.api.post('/auth/logout');

    await expect.poll(isConnected).toBe(false);
  });

  test('it ends when the account is deleted', async () => {
    const { token, api, passcode } = await pendingShop();
    const { isConnected } = await listen(token);

    await api.delete('/account', { data: { passcode } });

    await expect.poll(isConnected).toBe(false);
  });

  test('it ends when the session has been idle for 30 days', async () => {
    const { isConnected } = await listen((await pendingShop()).token);

    await setClock(addDays(new Date(), 31));

    await expect.poll(isConnected).toBe(false);
  });

  test('it ends at a passcode reset', async () => {
    const { token, phone } = await pendingShop();
    const { isConnected } = await listen(token);

    await anyone.post('/auth/reset', {
      phone,
      code: await requestCode(phone, 'reset'),
      passcode: 'brand-new',
    });

    await expect.poll(isConnected).toBe(false);
  });
});
