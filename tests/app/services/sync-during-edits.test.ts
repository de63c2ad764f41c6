import { cached, productsQuery } from '@warraq/mobile/services/cache/shop-queries';
import { discardEdit } from '@warraq/mobile/services/edits/unsaved-edits';
import { describe, expect, test, vi } from 'vitest';

import { ok } from '../../support/caller';
import { serverForThisFile } from '../../support/server-per-file';
import { pen } from '../../support/shop-on-phone';
import { takeOverTimers, withoutLiveLink } from './controlled-sync';

const { url, openShop } = await serverForThisFile();

async function phoneWithAProduct() {
  const seller = await openShop();
  const product = await seller.addProduct();
  const app = await withoutLiveLink(url, seller);
  async function repriceElsewhere() {
    await ok(seller.api.patch(`/products/${product.id}`, { price: 2_000 }));
    app.notifications.pushMessage([{ kind: 'products' }]);
  }
  return { seller, product, app, repriceElsewhere };
}

describe('an edit that the server has taken', () => {
  const withoutMovingTheClock = { interval: 0 };

  test('is fetched once, by the sync that its live message leads to', async () => {
    const { product, app } = await phoneWithAProduct();
    takeOverTimers();
    app.edits.queueProductChanges(product.id, { soldOut: true });
    await expect.poll(app.waiting, withoutMovingTheClock).toEqual([]);

    app.notifications.pushMessage([{ kind: 'products' }]);
    await expect
      .poll(() => app.services.queue.getState().entries, withoutMovingTheClock)
      .toEqual([]);
    vi.advanceTimersByTime(1_000);
    await app.settled();

    expect(app.network.requests.map((line) => line.split('?')[0])).toEqual([
      `PATCH /products/${product.id}`,
      'GET /sync',
      'GET /products/changes',
    ]);
  });

  test('is fetched though no live message comes', async () => {
    const { product, app } = await phoneWithAProduct();

    app.edits.queueProductChanges(product.id, { soldOut: true });

    await expect
      .poll(() => cached(app.services, productsQuery)?.items)
      .toMatchObject([{ soldOut: true }]);
  });
});

test('a refused edit brings the change that it was refused for', async () => {
  const { seller, product, app } = await phoneWithAProduct();
  await ok(seller.api.delete(`/products/${product.id}`));

  app.edits.queueProductChanges(product.id, { soldOut: true });

  await expect.poll(app.products).toEqual([]);
});

describe('while an edit is on its way', () => {
  test("another phone's change arrives at once", async () => {
    const { product, app, repriceElsewhere } = await phoneWithAProduct();
    app.network.holdRequest('PATCH');
    app.edits.queueProductChanges(product.id, { soldOut: true });

    await repriceElsewhere();

    await expect.poll(app.products).toMatchObject([{ price: 2_000 }]);
  });

  test('discarding one that the server has taken leaves what the server has', async () => {
    const seller = await openShop();
    await seller.updateShop({ isOpen: false });
    const app = await withoutLiveLink(url, seller);
    const answer = app.network.holdReply('PUT /shop');
    app.edits.queueSwitch({ isOpen: true });
    await answer.reached;
    app.notifications.pushMessage([{ kind: 'shop' }]);

    const { queue } = app.services;
    discardEdit(queue, queue.getState().entries[0].id);

    await expect.poll(app.shop).toMatchObject({ isOpen: true });
  });
});

describe('behind a backlog of edits', () => {
  async function phoneWithABacklog() {
    const phone = await phoneWithAProduct();
    const { product, app } = phone;
    takeOverTimers();
    await app.syncAfter(app.services.syncNow);
    app.network.holdRequest('PUT /products');
    for (let added = 0; added < 4; added += 1)
      app.edits.queueNewProduct({ ...pen, sectionId: product.sectionId });
    return phone;
  }

  test("another phone's change arrives within four seconds", async () => {
    const { app, repriceElsewhere } = await phoneWithABacklog();
    await repriceElsewhere();

    vi.advanceTimersByTime(4_000);
    vi.useRealTimers();

    await expect.poll(app.products).toContainEqual(expect.objectContaining({ price: 2_000 }));
  });

  test('its own live messages do not put off the retry of a failed sync', async () => {
    const { seller, app } = await phoneWithABacklog();
    await seller.placeOrder();
    app.network.loseRequest('GET /sync');
    app.services.syncNow();
    await expect.poll(app.services.connection.getState).toBe('offline');

    for (let second = 0; second < 4; second += 1) {
      app.notifications.pushMessage([{ kind: 'products' }]);
      vi.advanceTimersByTime(1_000);
    }
    vi.useRealTimers();

    await expect.poll(() => app.sound.ringing).toBe(true);
  });
});
