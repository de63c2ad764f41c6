import { addHours } from 'date-fns';
import { expect, onTestFinished, test, vi } from 'vitest';

import { runServices } from '../../support/run-services';
import { serverForThisFile } from '../../support/server-per-file';

const { url, openShop, pendingShop } = await serverForThisFile();

const LISTENING = 'Listening for orders';

async function listeningShop() {
  const seller = await openShop();
  return { seller, app: await runServices(url, seller) };
}

test('the phone starts listening when the shop is approved', async () => {
  const seller = await pendingShop();
  const app = await runServices(url, seller);
  expect(app.listening.notice).toBeNull();

  await seller.review('approved');

  await expect.poll(() => app.listening.notice).toBe(LISTENING);
});

test('a new order rings while another app is in front', async () => {
  const { seller, app } = await listeningShop();
  app.setInFront(false);

  await seller.placeOrder();

  await expect.poll(() => app.sound.ringing).toBe(true);
});

test('an order whose message comes during a sync rings though timers stand still', async () => {
  const seller = await openShop();
  const app = await runServices(url);
  app.network.setLiveLinkDown(true);
  await app.signIn(seller);
  await app.syncAfter(app.services.syncNow);
  const earlierSync = app.network.holdReply('GET /sync');
  app.services.syncNow();
  await earlierSync.reached;
  const { id } = await seller.placeOrder();
  const rang = new Promise((resolve) =>
    vi.spyOn(app.device.alarm, 'ring').mockImplementation(resolve),
  );
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  onTestFinished(() => void vi.useRealTimers());

  app.notifications.pushMessage([{ kind: 'order', id }]);
  earlierSync.release();

  expect(await rang).toMatchObject({ path: `/order/${id}` });
});

test('listening goes on through a timed pause', async () => {
  const { seller, app } = await listeningShop();

  await seller.updateShop({ isOpen: false, pausedUntil: addHours(new Date(), 1).toISOString() });

  await expect.poll(app.shop).toMatchObject({ isOpen: false });
  expect(app.listening.notice).toBe(LISTENING);
});

test('listening ends when another phone pauses the shop with no end', async () => {
  const { seller, app } = await listeningShop();
  app.setInFront(false);

  await seller.updateShop({ isOpen: false });

  await expect.poll(() => app.listening.notice).toBeNull();
});

test('a phone that is pocketed just after opening the shop goes on listening', async () => {
  const seller = await openShop();
  await seller.updateShop({ isOpen: false });
  const app = await runServices(url, seller);

  app.edits.queueSwitch({ isOpen: true });
  app.setInFront(false);
  await app.settled();

  expect(app.listening.notice).toBe(LISTENING);
});

test('listening goes on until the server has heard of a pause', async () => {
  const { app } = await listeningShop();
  app.setAirplaneMode(true);

  app.edits.queueSwitch({ isOpen: false });
  expect(app.listening.notice).toBe(LISTENING);

  app.setAirplaneMode(false);
  await expect.poll(() => app.listening.notice).toBeNull();
});

test('listening goes on when a pause replaces an opening that the server has', async () => {
  const seller = await openShop();
  await seller.updateShop({ isOpen: false });
  const app = await runServices(url, seller);
  app.network.keepAnswering('GET /shop', 500);
  const opening = app.network.holdReply('PUT /shop');
  app.edits.queueSwitch({ isOpen: true });
  await opening.reached;

  app.network.keepAnswering('PUT /shop', 500);
  app.edits.queueSwitch({ isOpen: false });

  expect(app.listening.notice).toBe(LISTENING);
});

test('switching the shop on starts listening before the server answers', async () => {
  const seller = await openShop();
  await seller.updateShop({ isOpen: false });
  const app = await runServices(url, seller);
  expect(app.listening.notice).toBeNull();

  app.edits.queueSwitch({ isOpen: true });

  expect(app.listening.notice).toBe(LISTENING);
});

test('the seller’s switch ends listening', async () => {
  const { app } = await listeningShop();

  app.services.preferences.setState({ ringsOutsideApp: false });

  expect(app.listening.notice).toBeNull();
});

test('signing out ends listening', async () => {
  const { app } = await listeningShop();

  await app.services.signOut();

  expect(app.listening.notice).toBeNull();
});

test('listening that the system has ended starts again on return', async () => {
  const { app } = await listeningShop();
  app.setInFront(false);
  app.listening.notice = null;

  app.setInFront(true);

  expect(app.listening.notice).toBe(LISTENING);
});

test('listening is never started from behind other apps', async () => {
  const { app } = await listeningShop();
  const start = vi.spyOn(app.device.listener!, 'start');

  await app.restart(() => app.setInFront(false));
  await app.settled();

  expect(start).not.toHaveBeenCalled();
});

test('what the system shows follows the phone’s language', async () => {
  const { app } = await listeningShop();

  app.services.preferences.setState({ language: 'ar' });

  expect(app.listening.notice).toBe('بانتظار الطلبات');
  expect(app.notifications.names).toMatchObject({ silence: 'إسكات' });
});
