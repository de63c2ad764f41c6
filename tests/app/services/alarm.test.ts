import { dismissCancellation, quietOrders } from '@warraq/mobile/stores/alerts';
import { describe, expect, test } from 'vitest';

import { ok } from '../../support/caller';
import { runServices } from '../../support/run-services';
import type { RunningApp } from '../../support/run-services';
import type { Seller } from '../../support/seller';
import { serverForThisFile } from '../../support/server-per-file';

const { url, openShop, backOffice } = await serverForThisFile();

async function ringingShop() {
  const seller = await openShop();
  const app = await runServices(url, seller);
  const order = await seller.placeOrder();
  await expect.poll(() => app.sound.ringing).toBe(true);
  return { seller, app, order, silence: () => quietOrders(app.services.alerts, [order.id]) };
}

function sendNote({ shop }: Seller, body = 'We close early') {
  return ok(backOffice.post('/admin/notes', { shopId: shop.id, title: 'Holiday', body }));
}

function cancel(orderId: string) {
  return ok(backOffice.post(`/admin/orders/${orderId}/cancel`, { note: 'The customer called' }));
}

test('a new order rings, with an alert that opens it', async () => {
  const { app, order } = await ringingShop();

  expect(app.sound.alert).toEqual({
    title: 'You have a new order',
    body: expect.stringContaining(`#${order.number}`),
    path: `/order/${order.id}`,
  });
});

test('two orders share one alert, which opens the one that has waited longer', async () => {
  const { seller, app, order } = await ringingShop();

  await seller.placeOrder();

  await expect
    .poll(() => app.sound.alert)
    .toMatchObject({ title: 'You have 2 new orders', path: `/order/${order.id}` });
  expect(app.notifications.shown).toEqual([]);
});

test('Silence on the notification stops the ringing', async () => {
  const { app } = await ringingShop();

  app.notifications.pressSilence();

  expect(app.sound.ringing).toBe(false);
});

test('a note is shown with the usual sound', async () => {
  const seller = await openShop();
  const app = await runServices(url, seller);

  await sendNote(seller);

  await expect
    .poll(() => app.notifications.shown)
    .toMatchObject([{ title: 'Holiday', sound: 'usual' }]);
});

test('a phone number in a note keeps its order', async () => {
  const seller = await openShop();
  const app = await runServices(url, seller);

  await sendNote(seller, 'اتصل على 0770 123 4567');

  await expect
    .poll(() => app.notifications.shown[0]?.body)
    .toBe('اتصل على \u20660770 123 4567\u2069');
});

test('a note makes no sound over the ringing', async () => {
  const { seller, app } = await ringingShop();

  await sendNote(seller);

  await expect.poll(() => app.notifications.shown).toMatchObject([{ sound: 'none' }]);
});

test('a cancellation makes no sound over another order’s ringing', async () => {
  const { seller, app } = await ringingShop();
  const other = await seller.orderIn('accepted');

  await cancel(other.id);

  await expect
    .poll(() => app.notifications.shown)
    .toMatchObject([{ path: `/order/${other.id}`, sound: 'none' }]);
  expect(app.sound.chimes).toBe(0);
});

test.each([
  ['returning to the app', (app: RunningApp) => app.setInFront(true)],
  ['signing out', (app: RunningApp) => app.services.signOut()],
])('%s clears the system’s alerts', async (_event, happen) => {
  const seller = await openShop();
  const app = await runServices(url, seller);
  app.setInFront(false);
  await sendNote(seller);
  await expect.poll(() => app.notifications.shown).toHaveLength(1);

  await happen(app);

  expect(app.notifications.shown).toEqual([]);
});

test('the same order by message, message and poll alerts once', async () => {
  const { app, order } = await ringingShop();

  await app.syncAfter(() => app.notifications.pushMessage([{ kind: 'order', id: order.id }]));
  await app.syncAfter(app.services.syncNow);

  expect(app.sound).toMatchObject({ ringing: true, rings: 1 });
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
  await expect.poll(() => app.sound.ringing).toBe(true);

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
    for (let count = 0; count < 20; count += 1) await sendNote(seller);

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
