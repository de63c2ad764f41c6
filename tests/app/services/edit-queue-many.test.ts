import { expect, test } from 'vitest';

import { serverForThisFile } from '../../support/server-per-file';
import { pen, shopOnPhone } from '../../support/shop-on-phone';
import { storedProducts } from '../../support/stored';

const server = await serverForThisFile();

async function offlineShop() {
  const shop = await shopOnPhone(server);
  const { app, product } = shop;
  app.setAirplaneMode(true);

  /** Gives the requests that sending the waiting edits takes. */
  async function drain() {
    const before = app.network.requests.length;
    app.setAirplaneMode(false);
    await app.settled();
    return app.network.requests.slice(before);
  }

  const pens = (count: number) =>
    Array.from({ length: count }, (_, index) => ({
      ...pen,
      name: `Pen ${index}`,
      sectionId: product.sectionId,
    }));
  return { ...shop, drain, pens };
}

const isWrite = (line: string) => !line.startsWith('GET');

test('300 waiting products drain in at most 330 requests', async () => {
  const { seller, product, app } = await shopOnPhone(server);
  const first = app.network.holdRequest('PUT /products');
  const before = app.network.requests.length;
  for (let added = 0; added < 300; added += 1)
    app.edits.queueNewProduct({ ...pen, sectionId: product.sectionId });

  first.release();
  await expect.poll(() => app.waiting().length, { timeout: 60_000 }).toBe(0);
  await app.settled();

  expect(await storedProducts(seller)).toHaveLength(301);
  expect(app.network.requests.length - before).toBeLessThanOrEqual(330);
});

test('products added at once go 200 to a request', async () => {
  const { seller, app, drain, pens } = await offlineShop();

  app.edits.queueNewProducts(pens(201));

  expect((await drain()).filter(isWrite)).toEqual(['PUT /products', 'PUT /products']);
  expect(await storedProducts(seller)).toHaveLength(202);
});

test('many prices go in one request', async () => {
  const { seller, product, app, drain } = await offlineShop();
  const other = await seller.addProduct(pen);

  app.edits.queuePrices([
    { id: product.id, price: 1_250 },
    { id: other.id, price: 750 },
  ]);

  expect((await drain()).filter(isWrite)).toEqual(['PUT /products/prices']);
  expect(await storedProducts(seller)).toMatchObject([{ price: 1_250 }, { price: 750 }]);
});

test('many deletions go in one request', async () => {
  const { seller, product, app, drain } = await offlineShop();
  const other = await seller.addProduct(pen);

  app.edits.queueBulkProductDeletion([product.id, other.id]);

  expect((await drain()).filter(isWrite)).toEqual(['DELETE /products']);
  expect(await storedProducts(seller)).toEqual([]);
});

test('edits of many products show at once, in the order that they were made', async () => {
  const { product, app, pens } = await offlineShop();

  const [kept, dropped] = app.edits.queueNewProducts(pens(2));
  app.edits.queuePrices([{ id: kept, price: 750 }]);
  app.edits.queueBulkProductDeletion([product.id, dropped]);

  expect(app.products()).toMatchObject([{ id: kept, price: 750 }]);
  expect(app.isMarkedWaiting(kept)).toBe(true);
});

test('the largest edits fit in rows that Android can read back', async () => {
  const { app, pens } = await offlineShop();
  const longest = {
    name: 'م'.repeat(120),
    author: 'م'.repeat(120),
    description: 'م'.repeat(1_000),
  };
  app.edits.queueNewProducts(pens(200).map((product) => ({ ...product, ...longest })));
  app.edits.queuePrices(
    Array.from({ length: 10_000 }, () => ({ id: app.device.newId(), price: 10_000_000 })),
  );

  await app.restart();

  expect(app.waiting().map(({ action }) => action)).toEqual(['createMany', 'setPrices']);
});
