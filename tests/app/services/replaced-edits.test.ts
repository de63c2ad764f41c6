import { sendToSection } from '@warraq/mobile/services/edits/unsaved-edits';
import { expect, test } from 'vitest';

import { ok } from '../../support/caller';
import { serverForThisFile } from '../../support/server-per-file';
import { shopOnPhone } from '../../support/shop-on-phone';
import { storedProducts } from '../../support/stored';

const server = await serverForThisFile();

async function offlineShop() {
  const shop = await shopOnPhone(server);
  shop.app.setAirplaneMode(true);
  return shop;
}

test('a product put on sale and off again is never on sale at the server', async () => {
  const { product, app } = await offlineShop();

  app.edits.queueProductChanges(product.id, { soldOut: false });
  app.edits.queueProductChanges(product.id, { soldOut: true });

  expect(app.waiting()).toMatchObject([{ changes: { soldOut: true } }]);
});

test('a day opened and closed again is never open at the server', async () => {
  const { app } = await offlineShop();

  app.edits.queueShopChanges({ hours: [{ weekday: 5, closed: false }] });
  app.edits.queueShopChanges({ hours: [{ weekday: 5, closed: true }] });

  expect(app.waiting()).toMatchObject([{ changes: { hours: [{ closed: true }] } }]);
});

test("closing one day leaves another day's edit waiting", async () => {
  const { app } = await offlineShop();

  app.edits.queueShopChanges({ hours: [{ weekday: 5, closed: true }] });
  app.edits.queueShopChanges({ hours: [{ weekday: 6, closed: true }] });

  expect(app.waiting()).toHaveLength(2);
});

test('choosing another section for a refused move keeps a later price', async () => {
  const { seller, product, app } = await offlineShop();
  const { id: sectionId } = await seller.addSection({ nameAr: 'Pens' });
  app.edits.queueProductChanges(product.id, { sectionId, price: 1_500 });
  app.edits.queueProductChanges(product.id, { price: 2_000 });
  await ok(seller.api.delete(`/sections/${sectionId}`));
  app.setAirplaneMode(false);
  await app.settled();

  sendToSection(app.services.queue, app.refused()[0], product.sectionId);
  await app.settled();

  expect(await storedProducts(seller)).toMatchObject([{ price: 2_000 }]);
});

test('the edits of an account that was deleted elsewhere leave the phone', async () => {
  const { seller, product, app } = await offlineShop();
  app.edits.queueProductChanges(product.id, { price: 2_000 });
  await ok(seller.api.delete('/account', { data: { passcode: seller.passcode } }));

  app.setAirplaneMode(false);

  await expect.poll(() => app.services.queue.getState().entries).toEqual([]);
});
