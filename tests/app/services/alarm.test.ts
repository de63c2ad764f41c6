import { dismissCancellation, quietOrders } from '@warraq/mobile/stores/alerts';
import { describe, expect, test } from 'vitest';

import { ok } from '../../support/caller';
import { runServices } from '../../support/run-services';
import { serverForThisFile } from '../../support/server-per-file';

const { url, openShop, backOffice } = await serverForThisFile();

async function ringingShop() {
  const seller = await openShop();
  const app = await runServices(url, seller);
  const order = await seller.placeOrder();
  await expect.poll(() => app.notifications.shown).toHaveLength(1);
  return { seller, app, order, silence: () => quietOrders(app.services.alerts, [order.id]) };
}

function cancel(orderId: string) {
  return ok(backOffice.post(`/admin/orders/${orderId}/cancel`, { note: 'The customer called' }));
}

test('a new order rings, with a notification that opens it', async () => {
  const { app, order } = await ringingShop();

  await expect.poll(() => app.sound.ringing).toBe(true);
  expect(app.notifications.shown).toMatchObject([
    { title: `New order #${order.number}`, path: `/order/${order.id}` },
  ]);
});

test('the same order by message, message and poll alerts once', async () => {
  const { app, order } = await ringingShop();

  await app.syncAfter(() => app.notifications.pushMessage([{ kind: 'order', id: order.id }]));
  await app.syncAfter(app.services.syncNow);

  expect(app.sound).toMatchObject({ ringing: true, rings: 1 });
  expect(app.notifications.shown).toHaveLength(1);
});

test('a second order rings after the first was silenced', async () => {
  const { seller, app, silence } = await ringingShop();
  silence();
  expect(app.sound.ringing).toBe(false);

  await seller.placeOrder();

  await expect.poll(() => app.sound.ringing).toBe(true);
});

test('a silenced order stays silent after a restart', async () => {
  const { app, silence } = await ringingShop();
  silence();

  await app.restart();
  await app.settled();

  expect(app.sound.ringing).toBe(false);
});

test('accepting on another phone stops the ringing', async () => {
  const { seller, app, order } = await ringingShop();

  await seller.takeTo(order, 'accepted');

  await expect.poll(() => app.sound.ringing).toBe(false);
});

test('an order accepted elsewhere while the app was closed does not ring from the cache', async () => {
  const { seller, app, order } = await ringingShop();
  await expect.poll(() => app.sound.rings).toBe(1);

  await app.restart(() => seller.takeTo(order, 'accepted'));
  await app.settled();

  expect(app.sound.rings).toBe(1);
});

test('an order placed during an outage rings on reconnecting', async () => {
  const seller = await openShop();
  const app = await runServices(url, seller);
  app.network.setDown(true);
  await seller.placeOrder();

  app.network.setDown(false);

  await expect.poll(() => app.sound.ringing).toBe(true);
});

test('a cancellation sounds once, even across a restart', async () => {
  const seller = await openShop();
  const order = await seller.orderIn('preparing');
  const app = await runServices(url, seller);

  await cancel(order.id);
  await expect.poll(() => app.sound.chimes).toBe(1);
  await app.restart(() => seller.placeOrder());
  await expect.poll(() => app.notifications.shown.at(-1)?.title).toMatch(/^New order/);

  expect(app.sound.chimes).toBe(1);
});

test('an order cancelled while the app was closed sounds when it opens', async () => {
  const seller = await openShop();
  const order = await seller.orderIn('preparing');
  const app = await runServices(url, seller);

  await app.restart(() => cancel(order.id));

  await expect.poll(() => app.sound.chimes).toBe(1);
});

test('cancellations from before signing in make no sound', async () => {
  const seller = await openShop();
  await cancel((await seller.placeOrder()).id);

  const app = await runServices(url, seller);

  expect(app.sound.chimes).toBe(0);
});

describe('an accepted order cancelled while this phone is offline', () => {
  async function cancelledWhileOffline() {
    const seller = await openShop();
    const order = await seller.orderIn('accepted');
    const app = await runServices(url, seller);
    app.setAirplaneMode(true);
    await cancel(order.id);
    const unseen = () => app.services.alerts.getState().unseenCancelledIds;
    return { seller, order, app, unseen };
  }

  test('sounds though another phone has read of it', async () => {
    const { seller, app } = await cancelledWhileOffline();
    await ok(seller.api.put('/notifications', { read: true }));

    app.setAirplaneMode(false);

    await expect.poll(() => app.sound.chimes).toBe(1);
  });

  test('sounds behind twenty newer notifications', async () => {
    const { seller, app } = await cancelledWhileOffline();
    const note = { shopId: seller.shop.id, title: 'Holiday', body: 'We close early' };
    for (let count = 0; count < 20; count += 1) await ok(backOffice.post('/admin/notes', note));

    app.setAirplaneMode(false);

    await expect.poll(() => app.sound.chimes).toBe(1);
  });

  test('is still shown after a restart', async () => {
    const { order, app, unseen } = await cancelledWhileOffline();
    await app.syncAfter(() => app.setAirplaneMode(false));

    await app.restart();

    expect(unseen()).toEqual([order.id]);
  });

  test('stays dismissed after a restart', async () => {
    const { order, app, unseen } = await cancelledWhileOffline();
    await app.syncAfter(() => app.setAirplaneMode(false));
    dismissCancellation(app.services.alerts, order.id);

    await app.restart();
    await app.settled();

    expect(unseen()).toEqual([]);
  });
});
