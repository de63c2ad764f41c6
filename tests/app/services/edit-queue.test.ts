import { describe, expect, test } from 'vitest';

import { tinyJpeg } from '../../support/phone/tiny-jpeg';
import { pen, shopOnPhone } from '../../support/shop-on-phone';
import { serverForThisFile } from '../../support/server-per-file';
import { storedProducts, storedShop } from '../../support/stored';

const server = await serverForThisFile();

describe('a waiting edit', () => {
  test('shows at once, marked as waiting', async () => {
    const { product, app } = await shopOnPhone(server);

    app.edits.queueProductChanges(product.id, { price: 1_500 });

    expect(app.products()).toMatchObject([{ price: 1_500 }]);
    expect(app.isMarkedWaiting(product.id)).toBe(true);
  });

  test('is not hidden by a refetch', async () => {
    const { seller, product, app } = await shopOnPhone(server);
    app.network.holdRequest('PATCH /products');
    app.edits.queueProductChanges(product.id, { price: 1_500 });

    await seller.api.patch(`/products/${product.id}`, { name: 'A5 notebook' });

    await expect.poll(app.products).toMatchObject([{ name: 'A5 notebook', price: 1_500 }]);
  });

  test("leaves another phone's change to another field alone", async () => {
    const { seller, product, app } = await shopOnPhone(server);
    app.setAirplaneMode(true);
    app.edits.queueProductChanges(product.id, { price: 1_500 });
    await seller.api.patch(`/products/${product.id}`, { hidden: true });

    app.setAirplaneMode(false);
    await app.settled();

    expect(await storedProducts(seller)).toMatchObject([{ price: 1_500, hidden: true }]);
  });

  test('changes several products in one request', async () => {
    const { seller, product, app } = await shopOnPhone(server);
    const other = await seller.addProduct();

    app.edits.queueBulkProductChanges({ ids: [product.id, other.id], hidden: true });
    await app.settled();

    expect(await storedProducts(seller)).toMatchObject([{ hidden: true }, { hidden: true }]);
    expect(app.network.requests.filter((line) => line.startsWith('PATCH'))).toHaveLength(1);
  });
});

describe('on a bad network', () => {
  test('1500 then 1750, with the first request slow, ends at 1750', async () => {
    const { seller, product, app } = await shopOnPhone(server);
    app.setAirplaneMode(true);
    app.edits.queueProductChanges(product.id, { price: 1_500 });
    app.edits.queueProductChanges(product.id, { price: 1_750 });
    const slow = app.network.holdRequest('PATCH /products');

    app.setAirplaneMode(false);
    await slow.reached;
    expect(await storedProducts(seller)).toMatchObject([{ price: 1_000 }]);
    slow.release();
    await app.settled();

    expect(await storedProducts(seller)).toMatchObject([{ price: 1_750 }]);
  });

  test('a request that arrives after a later edit does not undo it', async () => {
    const { seller, product, app } = await shopOnPhone(server);
    const path = `/products/${product.id}`;
    app.edits.queueProductChanges(product.id, { price: 1_500 });
    await app.settled();
    const late = app.network.lastSent.get(`PATCH ${path}`)!;
    app.edits.queueProductChanges(product.id, { price: 1_750 });
    await app.settled();

    await seller.api.patch(path, late.body, { headers: late.headers });

    expect(await storedProducts(seller)).toMatchObject([{ price: 1_750 }]);
  });

  test("an edit still goes after the phone's clock is set back", async () => {
    const { seller, product, app } = await shopOnPhone(server);
    await seller.api.put('/shop', {}, { headers: { 'x-edit-number': Date.now() * 2 } });

    app.edits.queueProductChanges(product.id, { price: 1_750 });
    await app.settled();

    expect(await storedProducts(seller)).toMatchObject([{ price: 1_750 }]);
  });

  test('an app killed mid-request applies the edit once', async () => {
    const { seller, product, app } = await shopOnPhone(server);
    const reply = app.network.holdReply('PUT /products');
    const id = app.edits.queueNewProduct({ ...pen, sectionId: product.sectionId });
    await reply.reached;

    await app.restart();
    await app.settled();

    expect(await storedProducts(seller)).toMatchObject([{ id: product.id }, { id }]);
    expect(app.products()).toEqual(await storedProducts(seller));
  });

  test('a lost reply to a create leaves one product and no error', async () => {
    const { seller, product, app } = await shopOnPhone(server);
    app.network.loseReply('PUT /products');

    const id = app.edits.queueNewProduct({ ...pen, sectionId: product.sectionId });
    await app.settled();

    expect(await storedProducts(seller)).toMatchObject([{ id: product.id }, { id }]);
    expect(app.refused()).toEqual([]);
  });

  test('a section, a product, its photo and a sold-out tap survive a restart and sync', async () => {
    const { seller, app } = await shopOnPhone(server);
    app.setAirplaneMode(true);
    const sectionId = app.edits.queueNewSection({ nameAr: 'أقلام' });
    const id = app.edits.queueNewProduct({ ...pen, sectionId });
    app.edits.queueProductPhoto(id, app.camera.keep(tinyJpeg));
    app.edits.queueProductChanges(id, { soldOut: true });

    await app.restart();
    app.setAirplaneMode(false);
    await app.settled();

    expect((await storedProducts(seller)).at(-1)).toMatchObject({
      id,
      sectionId,
      soldOut: true,
      imageUrl: expect.stringMatching(/^\/images\//),
    });
  });

  test('a photo that got through is not uploaded again when its edit is retried', async () => {
    const { seller, app } = await shopOnPhone(server);
    app.network.loseRequest('PUT /shop');

    app.edits.queueLogo(app.camera.keep(tinyJpeg));
    await app.settled();

    expect((await storedShop(seller)).logoUrl).not.toBeNull();
    expect(app.network.requests.filter((line) => line.startsWith('POST'))).toEqual([
      'POST /images?shape=square',
    ]);
  });

  test.each([400, 429, 503])('an edit answered with %i is sent again', async (status) => {
    const { seller, product, app } = await shopOnPhone(server);
    app.network.answer('PATCH /products', status);

    app.edits.queueProductChanges(product.id, { price: 1_500 });
    await app.settled();

    expect(await storedProducts(seller)).toMatchObject([{ price: 1_500 }]);
  });

  test("a slow reply to an edit does not undo another phone's later change", async () => {
    const { seller, product, app } = await shopOnPhone(server);
    const reply = app.network.holdReply('PATCH /products');
    app.edits.queueProductChanges(product.id, { price: 1_500 });
    await reply.reached;
    await seller.api.patch(`/products/${product.id}`, { price: 2_000, hidden: true });
    await expect.poll(app.products).toMatchObject([{ hidden: true }]);

    reply.release();
    await app.settled();

    expect(app.products()).toMatchObject([{ price: 2_000 }]);
  });
});

test('a restart removes from the phone only the photos that no edit needs', async () => {
  const { product, app } = await shopOnPhone(server);
  app.setAirplaneMode(true);
  app.camera.keep(tinyJpeg);
  const needed = app.camera.keep(tinyJpeg);
  app.edits.queueProductPhoto(product.id, needed);

  await app.restart();

  expect(app.device.photos.list()).toEqual([needed]);
});

describe('an edit that the server took', () => {
  async function takenAndThenOffline() {
    const shop = await shopOnPhone(server);
    shop.app.network.keepAnswering('GET', 500);
    shop.app.edits.queueProductChanges(shop.product.id, { price: 1_500 });
    await expect.poll(shop.app.waiting).toEqual([]);
    shop.app.setAirplaneMode(true);
    shop.app.network.dropPlannedFaults();
    return shop;
  }

  test('stays on screen, no longer marked as waiting, even after a restart', async () => {
    const { product, app } = await takenAndThenOffline();

    await app.restart();

    expect(app.products()).toMatchObject([{ price: 1_500 }]);
    expect(app.isMarkedWaiting(product.id)).toBe(false);
  });

  test("is never sent again, and gives way to another phone's later change", async () => {
    const { seller, product, app } = await takenAndThenOffline();
    await seller.api.patch(`/products/${product.id}`, { price: 2_000 });

    await app.restart();
    app.setAirplaneMode(false);
    await app.settled();

    expect(app.products()).toMatchObject([{ price: 2_000 }]);
    expect(app.network.requests.filter((line) => line.startsWith('PATCH'))).toHaveLength(1);
  });

  test('does not reopen a paused shop when its reply was lost', async () => {
    const { seller, app } = await shopOnPhone(server);
    const reply = app.network.holdReply('PUT /shop');
    app.edits.queueSwitch({ isOpen: true });
    await reply.reached;
    app.setAirplaneMode(true);
    await seller.updateShop({ isOpen: false });

    app.setAirplaneMode(false);
    await app.settled();

    expect(await storedShop(seller)).toMatchObject({ isOpen: false });
  });
});

test("version 1's saved edits are sent, except a photo that a later one removed", async () => {
  const { seller, product, app } = await shopOnPhone(server);
  const edits = [
    { action: 'photo', photo: app.camera.keep(tinyJpeg) },
    { action: 'change', changes: { imageUrl: null, price: 1_750 } },
  ];

  await app.restart(() =>
    edits.forEach((details, position) => {
      const edit = { resource: 'products', id: product.id, ...details };
      const row = { position, shopId: seller.shop.id, edit, subject: product.name, refusal: null };
      app.disk.rows.set(`queue/${position}`, JSON.stringify({ version: 1, row }));
    }),
  );
  await app.settled();

  expect(await storedProducts(seller)).toMatchObject([{ price: 1_750, imageUrl: null }]);
});
