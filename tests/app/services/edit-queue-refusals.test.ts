import {
  discardEdit,
  sendToSection,
  unsavedEntries,
} from '@warraq/mobile/services/edits/unsaved-edits';
import { describe, expect, test } from 'vitest';

import { tinyJpeg } from '../../support/phone/tiny-jpeg';
import { serverForThisFile } from '../../support/server-per-file';
import { pen, shopOnPhone } from '../../support/shop-on-phone';
import { storedProducts } from '../../support/stored';

const server = await serverForThisFile();

describe('a refused edit', () => {
  test('is undone', async () => {
    const { product, app } = await shopOnPhone(server);

    app.edits.queueSectionDeletion(product.sectionId);
    await app.settled();

    expect(app.sections()).toMatchObject([{ id: product.sectionId }]);
  });

  test('keeps its reason across a restart', async () => {
    const { product, app } = await shopOnPhone(server);
    app.edits.queueSectionDeletion(product.sectionId);
    await app.settled();

    await app.restart();

    expect(app.refused()).toMatchObject([
      { subject: 'Notebooks', refusal: { code: 'section_not_empty' } },
    ]);
  });

  test('does not block the next one', async () => {
    const { seller, product, app } = await shopOnPhone(server);

    app.edits.queueSectionDeletion(product.sectionId);
    app.edits.queueProductChanges(product.id, { soldOut: true });
    await app.settled();

    expect(await storedProducts(seller)).toMatchObject([{ soldOut: true }]);
  });

  test('is what a photo that has gone from the phone becomes', async () => {
    const { product, app } = await shopOnPhone(server);

    app.edits.queueProductPhoto(product.id, 'gone.jpg');
    await app.settled();

    expect(app.refused()).toMatchObject([{ refusal: { fields: { file: 'image_missing' } } }]);
  });
});

test('a delete that is answered with 404 is a success', async () => {
  const { app } = await shopOnPhone(server);
  app.network.answer('DELETE /products', 404);

  app.edits.queueProductDeletion(app.device.newId());
  await app.settled();

  expect(app.refused()).toEqual([]);
});

describe('a new product whose section another phone has deleted', () => {
  async function strandPen() {
    const { seller, product, app } = await shopOnPhone(server);
    const section = await seller.addSection({ nameAr: 'Pens' });
    app.setAirplaneMode(true);
    const id = app.edits.queueNewProduct({ ...pen, sectionId: section.id });
    app.edits.queueProductPhoto(id, app.camera.keep(tinyJpeg));
    await seller.api.delete(`/sections/${section.id}`);

    async function reconnect() {
      app.setAirplaneMode(false);
      await app.settled();
    }

    async function chooseAnotherSection() {
      sendToSection(app.services.queue, app.refused()[0], product.sectionId);
      await app.settled();
    }

    return { seller, product, app, id, section, reconnect, chooseAnotherSection };
  }

  test('is listed once, not again for its photo', async () => {
    const { seller, app, reconnect } = await strandPen();

    await reconnect();

    expect(unsavedEntries(app.services.queue.getState().entries, seller.shop.id)).toMatchObject([
      { subject: 'Blue pen', refusal: { fields: { sectionId: 'section_missing' } } },
    ]);
  });

  test('is saved with its photo in another section, even after a restart', async () => {
    const { seller, product, app, reconnect, chooseAnotherSection } = await strandPen();
    await reconnect();
    await app.restart();

    await chooseAnotherSection();

    expect((await storedProducts(seller)).at(-1)).toMatchObject({
      ...pen,
      sectionId: product.sectionId,
      imageUrl: expect.stringMatching(/^\/images\//),
    });
  });

  test('keeps what was done to it as part of a selection', async () => {
    const { seller, product, app, id, reconnect, chooseAnotherSection } = await strandPen();
    app.edits.queueBulkProductChanges({ ids: [product.id, id], hidden: true });
    await reconnect();

    await chooseAnotherSection();

    expect(await storedProducts(seller)).toMatchObject([{ hidden: true }, { id, hidden: true }]);
  });

  test('takes along the others that were meant for that section', async () => {
    const { seller, app, section, reconnect, chooseAnotherSection } = await strandPen();
    app.edits.queueNewProducts([{ ...pen, name: 'Red pen', sectionId: section.id }]);
    await reconnect();

    await chooseAnotherSection();

    expect(await storedProducts(seller)).toHaveLength(3);
  });

  test('is discarded together with its photo', async () => {
    const { app, reconnect } = await strandPen();
    await reconnect();

    discardEdit(app.services.queue, app.refused()[0].id);

    expect(app.services.queue.getState().entries).toEqual([]);
  });
});
