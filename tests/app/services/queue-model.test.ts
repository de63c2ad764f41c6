import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { runServices } from '../../support/run-services';
import type { RunningApp } from '../../support/run-services';
import { serverForThisFile } from '../../support/server-per-file';
import { storedProducts, storedSections, storedShop } from '../../support/stored';

const { url, pendingShop } = await serverForThisFile();

/** What the seller has asked for so far. */
interface Model {
  shop: { isOpen: boolean; prepNote: string };
  sections: { id: string; nameAr: string }[];
  products: { id: string; sectionId: string; name: string; price: number; hidden: boolean }[];
}

const pick = <Item>(items: Item[], choice: number) => items.at(choice % items.length);

const steps: Record<string, (app: RunningApp, model: Model, choice: number) => unknown> = {
  flipSwitch({ edits }, { shop }) {
    shop.isOpen = !shop.isOpen;
    edits.queueSwitch({ isOpen: shop.isOpen });
  },
  writeNote({ edits }, { shop }, choice) {
    shop.prepNote = `Ready in ${choice} minutes`;
    edits.queueShopChanges({ prepNote: shop.prepNote });
  },
  addSection({ edits }, { sections }, choice) {
    const nameAr = `Section ${choice}`;
    sections.push({ id: edits.queueNewSection({ nameAr }), nameAr });
  },
  renameSection({ edits }, { sections }, choice) {
    const section = pick(sections, choice);
    if (!section) return;
    section.nameAr = `Renamed ${choice}`;
    edits.queueSectionChanges(section.id, { nameAr: section.nameAr });
  },
  reverseSections({ edits }, { sections }) {
    edits.queueSectionOrder(sections.reverse().map(({ id }) => id));
  },
  deleteEmptySection({ edits }, { sections, products }) {
    const index = sections.findIndex(({ id }) =>
      products.every(({ sectionId }) => sectionId !== id),
    );
    if (index >= 0) edits.queueSectionDeletion(sections.splice(index, 1)[0].id);
  },
  addProduct({ edits }, { sections, products }, choice) {
    const section = pick(sections, choice);
    if (!section) return;
    // The server lists products by name, so each name sorts after the last.
    const name = `${products.at(-1)?.name ?? 'Pen '}I`;
    const fields = { sectionId: section.id, name, price: 250, hidden: false };
    products.push({ ...fields, id: edits.queueNewProduct({ ...fields, kind: 'other' }) });
  },
  changePrice({ edits }, { products }, choice) {
    const product = pick(products, choice);
    if (!product) return;
    product.price = 250 * (choice + 1);
    edits.queueProductChanges(product.id, { price: product.price });
  },
  hideOrShowAll({ edits }, { products }, choice) {
    const hidden = choice % 2 === 0;
    for (const product of products) product.hidden = hidden;
    edits.queueBulkProductChanges({ ids: products.map(({ id }) => id), hidden });
  },
  deleteProduct({ edits }, { products }, choice) {
    const [product] = products.splice(choice % products.length, 1);
    if (product) edits.queueProductDeletion(product.id);
  },

  goOffline: (app) => app.setAirplaneMode(true),
  goOnline: (app) => app.setAirplaneMode(false),
  loseRequest: (app) => app.network.loseRequest(/^(PUT|PATCH|DELETE)/),
  loseReply: (app) => app.network.loseReply(/^(PUT|PATCH|DELETE)/),
  loseRefetch: (app) => app.network.loseReply(/^GET \/(products|sections|shop)/),
  restart: (app) => app.restart(),
};

const stories = fc.array(fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat(99)), {
  minLength: 25,
  maxLength: 40,
});

test(
  'any mix of edits, outages, lost replies and restarts ends with phone and server equal',
  { timeout: 180_000 },
  async () => {
    const property = fc.asyncProperty(stories, async (story) => {
      const seller = await pendingShop();
      const app = await runServices(url, seller);
      const model: Model = { shop: { isOpen: true, prepNote: '' }, sections: [], products: [] };
      const onPhone = () => ({
        shop: app.shop(),
        sections: app.sections(),
        products: app.products(),
      });
      const onServer = async () => ({
        shop: await storedShop(seller),
        sections: await storedSections(seller),
        products: await storedProducts(seller),
      });

      for (const [step, choice] of [['addSection', 0], ['addProduct', 0], ...story] as const) {
        await steps[step](app, model, choice);
        // A round trip's pause, so that the next step finds the queue part of the way through.
        await seller.api.get('/health');
        expect(onPhone()).toMatchObject(model);
      }
      app.network.dropPlannedFaults();
      app.setAirplaneMode(false);
      await app.settled();

      expect(app.refused()).toEqual([]);
      expect(await onServer()).toMatchObject(model);
      expect(onPhone()).toEqual(await onServer());
    });

    await fc.assert(property, { seed: 20270107, numRuns: 8, endOnFailure: true });
  },
);
