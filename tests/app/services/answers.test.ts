import { uploadImage } from '@warraq/mobile/services/api/images';
import { fetchShop } from '@warraq/mobile/services/api/shop';
import { outcomeOfEdits } from '@warraq/mobile/services/edits/outcome';
import type { Services } from '@warraq/mobile/services/start-services';
import { describe, expect, test } from 'vitest';

import { serverForThisFile } from '../../support/server-per-file';
import { pen, shopOnPhone } from '../../support/shop-on-phone';
import { storedProducts, storedShop } from '../../support/stored';

const server = await serverForThisFile();

const ways = {
  'a request': ({ http }: Services) => fetchShop(http),
  'an upload': ({ http }: Services) =>
    uploadImage(http, new Blob(['photo']), 'original', new AbortController().signal),
  'a download': ({ download }: Services) =>
    download({
      path: '/products/export',
      fileName: 'menu',
      mimeType: 'application/pdf',
      onProgress() {},
    }),
};

describe.each(Object.entries(ways))('%s', (_name, send) => {
  test.each([200, 401, 404, 502])("takes a proxy's own %i as no answer", async (status) => {
    const { app } = await shopOnPhone(server);
    app.network.keepAnsweringAsProxy(status);

    await expect(send(app.services)).rejects.toMatchObject({ code: 'no_answer' });

    expect(app.services.connection.getState()).toBe('offline');
    expect(app.services.session.getState().account).not.toBeNull();
  });

  test('puts the app offline when the database is away', async () => {
    const { app } = await shopOnPhone(server);
    app.network.keepAnswering('', 503, { code: 'unavailable' });

    await expect(send(app.services)).rejects.toMatchObject({ code: 'unavailable' });

    expect(app.services.connection.getState()).toBe('offline');
  });
});

test.each([200, 403, 404])("edits outlast a proxy's own %i", async (status) => {
  const { seller, product, app } = await shopOnPhone(server);
  for (const request of ['PATCH /products', 'PUT /products', 'PUT /shop']) {
    app.network.answerAsProxy(request, status);
  }

  app.edits.queueProductChanges(product.id, { price: 1_500 });
  app.edits.queueNewProduct({ ...pen, sectionId: product.sectionId });
  app.edits.queueSwitch({ isOpen: false });
  await app.settled();

  expect(await storedProducts(seller)).toMatchObject([{ price: 1_500 }, pen]);
  expect(await storedShop(seller)).toMatchObject({ isOpen: false });
});

describe('the outcome of an edit', () => {
  test('is saved only once the server has it', async () => {
    const { seller, app } = await shopOnPhone(server);

    app.edits.queueShopChanges({ prepNote: 'Ready in an hour' });

    expect(await outcomeOfEdits(app.services, 'shop')).toBe('saved');
    expect(await storedShop(seller)).toMatchObject({ prepNote: 'Ready in an hour' });
  });

  test("does not wait for another record's edits", async () => {
    const { product, app } = await shopOnPhone(server);
    app.network.holdRequest('PUT /shop');
    app.edits.queueSwitch({ isOpen: false });

    app.edits.queueProductChanges(product.id, { price: 1_500 });

    expect(await outcomeOfEdits(app.services, [product.id])).toBe('saved');
  });

  test('is waiting when the server fails on it', async () => {
    const { app } = await shopOnPhone(server);
    app.network.answer('PUT /shop', 500);

    app.edits.queueSwitch({ isOpen: false });

    expect(await outcomeOfEdits(app.services, 'shop')).toBe('waiting');
  });

  test('is waiting when patience runs out', async () => {
    const { app } = await shopOnPhone(server);
    app.network.holdRequest('PUT /shop');

    app.edits.queueSwitch({ isOpen: false });

    expect(await outcomeOfEdits(app.services, 'shop', 1)).toBe('waiting');
  });

  test('is not awaited past the end of the session', async () => {
    const { app } = await shopOnPhone(server);
    app.network.answer('PUT /shop', 401);

    app.edits.queueSwitch({ isOpen: false });

    expect(await outcomeOfEdits(app.services, 'shop')).toBe('undone');
  });

  test('is undone when the server refuses it', async () => {
    const { product, app } = await shopOnPhone(server);

    app.edits.queueSectionDeletion(product.sectionId);

    expect(await outcomeOfEdits(app.services, [product.sectionId])).toBe('undone');
  });
});
