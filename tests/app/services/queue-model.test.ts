import type { OptimisticProduct } from '@warraq/mobile/services/edits/optimistic';
import { hasWaitingEdit } from '@warraq/mobile/services/edits/unsaved-edits';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { runServices } from '../../support/run-services';
import type { RunningApp } from '../../support/run-services';
import type { Seller } from '../../support/seller';
import { serverForThisFile } from '../../support/server-per-file';
import { storedProducts, storedSections, storedShop } from '../../support/stored';
import { steps } from './queue-model-steps';
import type { Model, ModelProduct } from './queue-model-steps';

const { url, pendingShop } = await serverForThisFile();

const opening = ['addSection', 'addTwoProducts'].map((step) => [step, 0] as const);
const stories = fc
  .array(fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat(99)), {
    minLength: 35,
    maxLength: 50,
  })
  .map((middle) => [...opening, ...middle, ['mendEverything', 0] as const]);

function withHasPhoto(product: OptimisticProduct) {
  return { ...product, hasPhoto: Boolean(product.waitingPhoto ?? product.imageUrl) };
}

function onPhone(app: RunningApp) {
  return { shop: app.shop(), sections: app.sections(), products: app.products().map(withHasPhoto) };
}

async function onServer(seller: Seller) {
  const [shop, sections, products] = await Promise.all([
    storedShop(seller),
    storedSections(seller),
    storedProducts(seller),
  ]);
  return { shop, sections, products: products.map(withHasPhoto) };
}

/** The phone may not have heard of the other phone's prices yet. */
const asShown = ({ prices, ...rest }: ModelProduct) => ({
  ...rest,
  price: expect.toBeOneOf(prices),
});
const asStored = ({ prices, ...rest }: ModelProduct) => ({ ...rest, price: prices.at(-1) });

async function expectServerToHaveWhatLooksSaved(app: RunningApp, seller: Seller, model: Model) {
  // Taken before the server is read, since an edit may be saved during that read.
  const { entries } = app.services.queue.getState();
  const looksSaved = ({ id }: { id: string }) => !hasWaitingEdit(entries, id);
  const shopLooksSaved = app.waiting().every(({ resource }) => resource !== 'shop');

  const stored = await onServer(seller);

  expect(stored.shop).toMatchObject(shopLooksSaved ? model.shop : {});
  expect(stored.sections).toEqual(
    expect.arrayContaining(
      model.sections.filter(looksSaved).map((section) => expect.objectContaining(section)),
    ),
  );
  expect(stored.products.filter(looksSaved)).toMatchObject(
    model.products.filter(looksSaved).map(asStored),
  );
}

test(
  'through any mix of edits, faults and a second phone, the server has what the screen calls saved',
  { timeout: 180_000 },
  async () => {
    const property = fc.asyncProperty(stories, async (story) => {
      const seller = await pendingShop();
      const [app, otherPhone] = [await runServices(url, seller), await runServices(url, seller)];
      const model: Model = { shop: { isOpen: true, prepNote: '' }, sections: [], products: [] };

      for (const [turn, [step, choice]] of story.entries()) {
        const pick = <Item>(items: Item[]) => items.at(choice % items.length);
        await steps[step]({ ...model, seller, app, otherPhone, turn, pick });

        expect(onPhone(app)).toMatchObject({ ...model, products: model.products.map(asShown) });
        await expectServerToHaveWhatLooksSaved(app, seller, model);
      }

      const stored = await onServer(seller);
      expect(app.refused()).toEqual([]);
      expect(stored).toMatchObject({ ...model, products: model.products.map(asStored) });
      await expect.poll(() => [onPhone(app), onPhone(otherPhone)]).toEqual([stored, stored]);
    });

    await fc.assert(property, {
      seed: Number(process.env.SEED ?? 20270107),
      numRuns: 5,
      endOnFailure: true,
    });
  },
);
