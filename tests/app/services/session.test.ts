import type { SignedIn } from '@warraq/domain/shop';
import { describe, expect, test } from 'vitest';

import { ok } from '../../support/caller';
import { tinyJpeg } from '../../support/phone/tiny-jpeg';
import { runServices } from '../../support/run-services';
import { serverForThisFile } from '../../support/server-per-file';
import { storedShop } from '../../support/stored';

const { url, openShop, pendingShop, anyone } = await serverForThisFile();

async function shopWithUnsentEdit() {
  const seller = await pendingShop();
  const product = await seller.addProduct({ price: 1_000 });
  const app = await runServices(url, seller);
  app.setAirplaneMode(true);
  app.edits.queueProductChanges(product.id, { price: 1_500 });
  return { seller, product, app };
}

async function expiredShopWithUnsentEdit() {
  const { seller, product, app } = await shopWithUnsentEdit();
  await ok(seller.api.post('/auth/logout', {}));
  app.setAirplaneMode(false);
  await expect.poll(() => app.keychain.token).toBeNull();
  return { seller, product, app };
}

describe('signing out', () => {
  test('ends the session on the server', async () => {
    const seller = await pendingShop();
    const app = await runServices(url, seller);

    await app.services.signOut();

    await expect.poll(async () => (await seller.api.get('/shop')).status).toBe(401);
  });

  test('leaves nothing of the shop on the phone, even offline', async () => {
    const { seller, app } = await shopWithUnsentEdit();
    app.edits.queueLogo(app.camera.keep(tinyJpeg));

    await app.services.signOut();

    expect([...app.disk.rows.values()].join()).not.toContain(seller.shop.id);
    expect(app.keychain.token).toBeNull();
    expect(app.device.photos.list()).toEqual([]);
  });

  async function shopBAfterShopA() {
    const { product, app } = await shopWithUnsentEdit();
    await app.services.signOut();
    app.setAirplaneMode(false);
    await app.signIn(await pendingShop());
    return { productOfA: product, app };
  }

  test('lets shop B see nothing of shop A', async () => {
    const { app } = await shopBAfterShopA();

    expect(app.products()).toEqual([]);
  });

  test("lets shop B send none of shop A's edits", async () => {
    const { productOfA, app } = await shopBAfterShopA();

    expect(app.network.requests.join()).not.toContain(productOfA.id);
  });

  test("drops a reply to shop A that arrives in shop B's session", async () => {
    const app = await runServices(url, await pendingShop());
    const reply = app.network.holdReply('GET /cash');
    const request = app.services.http.get('/cash');
    await reply.reached;
    await app.services.signOut();
    await app.signIn(await pendingShop());

    reply.release();

    await expect(request).rejects.toMatchObject({ code: 'no_answer' });
  });
});

describe('a 401', () => {
  test('signs an idle phone out as soon as its session ends', async () => {
    const seller = await pendingShop();
    const app = await runServices(url, seller);

    await ok(seller.api.post('/auth/logout', {}));

    await expect.poll(app.services.session.getState).toEqual({ account: null, expired: true });
  });

  test('signs out when it answers a download', async () => {
    const app = await runServices(url, await pendingShop());
    app.network.answer('GET /print-files', 401);

    const download = app.services.download({
      path: '/print-files/1',
      fileName: 'notes.pdf',
      mimeType: 'application/pdf',
      onProgress() {},
    });

    await expect(download).rejects.toMatchObject({ status: 401 });
    expect(app.services.session.getState().account).toBeNull();
  });

  test('clears the cache', async () => {
    const { app } = await expiredShopWithUnsentEdit();

    expect(app.products()).toEqual([]);
    expect([...app.disk.rows.keys()].join()).not.toContain('cache/');
  });

  test('keeps the queue for the same account', async () => {
    const { seller, app } = await expiredShopWithUnsentEdit();
    await app.restart();

    await app.signIn(
      await ok(anyone.post('/auth/login', { phone: seller.phone, passcode: seller.passcode })),
    );

    expect(app.products()).toMatchObject([{ price: 1_500 }]);
  });

  test('keeps the queue from another account', async () => {
    const { product, app } = await expiredShopWithUnsentEdit();
    const shopB = await pendingShop();
    app.network.requests.length = 0;

    await app.signIn(shopB);

    expect(app.network.requests.join()).not.toContain(product.id);
  });
});

test('a token left by an earlier install is dropped', async () => {
  const app = await runServices(url, await pendingShop());

  await app.restart(() => app.disk.rows.clear());

  expect(app.services.session.getState().account).toBeNull();
  expect(app.keychain.token).toBeNull();
});

test("signing in on an English phone leaves the shop's language Arabic", async () => {
  const seller = await pendingShop({ language: 'ar' });

  await runServices(url, seller);

  expect(await storedShop(seller)).toMatchObject({ language: 'ar' });
});

describe('on a phone that has shown that a closed app cannot ring', () => {
  async function isNoticeDueFor(seller: SignedIn) {
    const app = await runServices(url);
    app.services.preferences.setState({ alertsNoticeSeen: true });
    await app.signIn(seller);
    return !app.services.preferences.getState().alertsNoticeSeen;
  }

  test('a shop that awaits approval will be told too', async () => {
    expect(await isNoticeDueFor(await pendingShop())).toBe(true);
  });

  test('an approved shop is not told again', async () => {
    expect(await isNoticeDueFor(await openShop())).toBe(false);
  });
});
