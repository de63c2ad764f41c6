import { describe, expect, test } from 'vitest';

import { ok } from '../support/caller';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';

const { pendingShop, openShop, customer, db } = await serverForThisFile();

const askForMenu = ({ shop }: Seller, options = {}) =>
  customer.get(`/customer/shops/${shop.id}/menu`, options);
const menuOf = (seller: Seller, params = {}) => ok(askForMenu(seller, { params }));

describe('what customers see', () => {
  test('a hidden product is left out', async () => {
    const seller = await openShop();
    await seller.addProduct({ hidden: true });

    expect((await menuOf(seller)).products).toEqual([]);
  });

  test('a sold-out product is shown', async () => {
    const seller = await openShop();
    await seller.addProduct({ soldOut: true });

    expect((await menuOf(seller)).products).toMatchObject([{ soldOut: true }]);
  });

  test('a section with nothing to show is left out', async () => {
    const seller = await openShop();
    await seller.addProduct();
    const lastYear = await seller.addSection({ nameAr: 'Last year' });
    await seller.addProduct({ sectionId: lastYear.id, hidden: true });

    expect((await menuOf(seller)).sections).toMatchObject([{ nameAr: 'Notebooks' }]);
  });

  const course = {
    stage: 'preparatory',
    grade: 6,
    branch: 'scientific',
    subject: 'physics',
  } as const;

  test.each(Object.entries(course))('the filter %s=%s leaves what matches', async (name, value) => {
    const seller = await openShop();
    const notes = { ...course, kind: 'notes', author: 'Hadi Salman' } as const;
    await seller.addProduct(notes);
    await seller.addProduct({ kind: 'book', stage: 'primary', grade: 1, subject: 'arabic' });
    // The server now holds the whole menu, and must not answer a filter with it.
    await menuOf(seller);

    expect((await menuOf(seller, { [name]: value })).products).toMatchObject([notes]);
  });

  test('a pending shop has no menu', async () => {
    expect((await askForMenu(await pendingShop())).status).toBe(404);
  });

  test.each(['identity', 'gzip;q=0'])(
    'a caller that accepts "%s" gets plain JSON',
    async (accepted) => {
      const seller = await openShop();
      await seller.addProduct({ name: 'دفتر' });

      const options = { headers: { 'accept-encoding': accepted }, decompress: false };

      expect((await ok(askForMenu(seller, options))).products).toMatchObject([{ name: 'دفتر' }]);
    },
  );
});

describe('a menu that was viewed before', () => {
  async function viewedShop() {
    const seller = await openShop();
    const product = await seller.addProduct({ price: 1_500 });
    const { etag } = (await askForMenu(seller)).headers;
    const viewAgain = () => askForMenu(seller, { headers: { 'if-none-match': etag } });
    return { seller, product, viewAgain };
  }

  test('is 304 while it is unchanged', async () => {
    const { viewAgain } = await viewedShop();

    expect((await viewAgain()).status).toBe(304);
  });

  test('shows a price that another server stored', async () => {
    const { product, viewAgain } = await viewedShop();

    await db.updateTable('products').set({ price: 2_000 }).where('id', '=', product.id).execute();

    expect((await viewAgain()).data.products).toMatchObject([{ price: 2_000 }]);
  });

  test('shows a renamed section', async () => {
    const { seller, product, viewAgain } = await viewedShop();

    await seller.api.patch(`/sections/${product.sectionId}`, { nameAr: 'Paper' });

    expect((await viewAgain()).data.sections).toMatchObject([{ nameAr: 'Paper' }]);
  });

  test('loses a deleted product', async () => {
    const { seller, product, viewAgain } = await viewedShop();

    await seller.api.delete(`/products/${product.id}`);

    expect((await viewAgain()).data.products).toEqual([]);
  });

  test('is gone once the shop is suspended', async () => {
    const { seller, viewAgain } = await viewedShop();

    await seller.review('suspended', 'Complaints');

    expect((await viewAgain()).status).toBe(404);
  });
});
