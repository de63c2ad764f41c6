import { discardEdit } from '@warraq/mobile/services/edits/unsaved-edits';
import { describe, expect, test } from 'vitest';

import { tinyJpeg } from '../../support/phone/tiny-jpeg';
import { serverForThisFile } from '../../support/server-per-file';
import { pen, shopOnPhone } from '../../support/shop-on-phone';
import { storedProducts, storedShop } from '../../support/stored';

const server = await serverForThisFile();

const aPhotoUrl = expect.stringMatching(/^\/images\//);

describe('Sold out', () => {
  test("does not wait for its own product's photo", async () => {
    const { seller, product, app } = await shopOnPhone(server);
    app.network.holdRequest('POST /images');
    app.edits.queueProductPhoto(product.id, app.camera.keep(tinyJpeg));

    app.edits.queueProductChanges(product.id, { soldOut: true });

    await expect.poll(() => storedProducts(seller)).toMatchObject([{ soldOut: true }]);
  });

  test('does not wait for new products', async () => {
    const { seller, product, app } = await shopOnPhone(server);
    app.network.holdRequest('PUT /products');
    app.edits.queueNewProduct({ ...pen, sectionId: product.sectionId });

    app.edits.queueProductChanges(product.id, { soldOut: true });

    await expect.poll(() => storedProducts(seller)).toMatchObject([{ soldOut: true }]);
  });

  test("does not wait for another product's Sold out that hangs", async () => {
    const { seller, product, app } = await shopOnPhone(server);
    const other = await seller.addProduct(pen);
    app.network.holdRequest(`PATCH /products/${other.id}`);
    app.edits.queueProductChanges(other.id, { soldOut: true });

    app.edits.queueProductChanges(product.id, { soldOut: true });

    await expect.poll(() => storedProducts(seller)).toMatchObject([{ soldOut: true }, pen]);
  });

  test('for a selection does not wait for the new products in it', async () => {
    const { seller, product, app } = await shopOnPhone(server);
    app.network.holdRequest('PUT /products');
    const id = app.edits.queueNewProduct({ ...pen, sectionId: product.sectionId });

    app.edits.queueBulkProductChanges({ ids: [id, product.id], soldOut: true });

    await expect.poll(() => storedProducts(seller)).toMatchObject([{ soldOut: true }]);
  });

  test('is sent again when an edit in another lane overtakes it', async () => {
    const { seller, product, app } = await shopOnPhone(server);
    const slow = app.network.holdRequest('PATCH /products');
    app.edits.queueProductChanges(product.id, { soldOut: true });
    app.edits.queueShopChanges({ prepNote: 'Ready in an hour' });
    await expect.poll(app.waiting).toHaveLength(1);

    slow.release();
    await app.settled();

    expect(await storedProducts(seller)).toMatchObject([{ soldOut: true }]);
  });
});

describe('a photo', () => {
  test('that keeps failing lets later edits pass', async () => {
    const { seller, product, app } = await shopOnPhone(server);
    app.network.keepAnswering('POST /images', 502, { code: 'file_store_unavailable' });
    app.edits.queueProductPhoto(product.id, app.camera.keep(tinyJpeg));

    app.edits.queueProductChanges(product.id, { price: 1_500 });

    await expect.poll(() => storedProducts(seller)).toMatchObject([{ price: 1_500 }]);
  });

  test('that keeps failing lets other photos pass', async () => {
    const { seller, product, app } = await shopOnPhone(server);
    app.network.keepAnswering('POST /images?shape=square', 500);
    app.edits.queueLogo(app.camera.keep(tinyJpeg));

    app.edits.queueProductPhoto(product.id, app.camera.keep(tinyJpeg));

    await expect.poll(() => storedProducts(seller)).toMatchObject([{ imageUrl: aPhotoUrl }]);
  });

  test('that is discarded on its way makes room for the next', async () => {
    const { seller, product, app } = await shopOnPhone(server);
    const stuck = app.network.holdRequest('POST /images');
    app.edits.queueLogo(app.camera.keep(tinyJpeg));
    app.edits.queueProductPhoto(product.id, app.camera.keep(tinyJpeg));
    await stuck.reached;

    discardEdit(app.services.queue, app.services.queue.getState().entries[0].id);
    await app.settled();

    expect(await storedProducts(seller)).toMatchObject([{ imageUrl: aPhotoUrl }]);
  });

  test('that is removed on its way never arrives', async () => {
    const { seller, product, app } = await shopOnPhone(server);
    const slow = app.network.holdRequest('POST /images');
    app.edits.queueProductPhoto(product.id, app.camera.keep(tinyJpeg));
    await slow.reached;

    app.edits.queueProductChanges(product.id, { imageUrl: null });
    slow.release();
    await app.settled();

    expect(await storedProducts(seller)).toMatchObject([{ imageUrl: null }]);
  });

  test('is dropped with its product, and not refused', async () => {
    const { product, app } = await shopOnPhone(server);
    app.setAirplaneMode(true);
    app.edits.queueProductPhoto(product.id, app.camera.keep(tinyJpeg));

    app.edits.queueBulkProductDeletion([product.id]);

    expect(app.waiting()).toMatchObject([{ action: 'deleteMany' }]);
  });
});

test('an edit that the server keeps failing on lets edits to other products pass', async () => {
  const { seller, product, app } = await shopOnPhone(server);
  app.network.keepAnswering(`PATCH /products/${product.id}`, 500);
  app.edits.queueProductChanges(product.id, { price: 1_500 });

  app.edits.queueNewProduct({ ...pen, sectionId: product.sectionId });

  await expect.poll(() => storedProducts(seller)).toHaveLength(2);
});

describe('the open switch', () => {
  test('never waits behind a photo', async () => {
    const { seller, product, app } = await shopOnPhone(server);
    const upload = app.network.holdRequest('POST /images');
    app.edits.queueProductPhoto(product.id, app.camera.keep(tinyJpeg));
    await upload.reached;

    app.edits.queueSwitch({ isOpen: false });

    await expect.poll(() => storedShop(seller)).toMatchObject({ isOpen: false });
  });

  test('keeps only its last position while offline', async () => {
    const { app } = await shopOnPhone(server);
    app.setAirplaneMode(true);

    for (const isOpen of [false, true, false]) app.edits.queueSwitch({ isOpen });

    expect(app.waiting()).toMatchObject([{ changes: { isOpen: false } }]);
  });
});
