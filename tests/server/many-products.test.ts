import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { ok } from '../support/caller';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';
import { storedProducts } from '../support/stored';

const { pendingShop, db } = await serverForThisFile();

async function fillWithPens(seller: Seller, count: number) {
  const section = await seller.addSection({ nameAr: 'Pens' });
  await sql`
    insert into products (id, "shopId", "sectionId", name, price, kind, "updatedAt")
    select gen_random_uuid(), ${section.shopId}, ${section.id}, 'Pen', 250, 'other', now()
    from generate_series(1, ${count})`.execute(db);
}

test('a shop has at most 10,000 products', async () => {
  const seller = await pendingShop();
  const product = await seller.addProduct();
  await fillWithPens(seller, 9_999);

  const answer = await seller.api.put(`/products/${randomUUID()}`, product);

  expect(answer).toMatchObject({
    status: 422,
    data: { message: expect.stringContaining('at most 10,000 products') },
  });
});

describe('adding many', () => {
  async function shopWithBooksToAdd(count = 2) {
    const seller = await pendingShop();
    const { id: sectionId } = await seller.addSection();
    const books = Array.from({ length: count }, (_, index) => ({
      id: randomUUID(),
      sectionId,
      name: `Book ${index + 1}`,
      price: 5_000,
      kind: 'book',
      stage: 'primary',
      subject: 'arabic',
    }));
    const add = (items: object[]) => seller.api.put('/products', { items });
    return { seller, books, add };
  }

  test('one request stores them all', async () => {
    const { seller, books, add } = await shopWithBooksToAdd();

    await ok(add(books));

    expect(await storedProducts(seller)).toMatchObject(books);
  });

  test('a repeat undoes neither a later change nor a later deletion', async () => {
    const { seller, books, add } = await shopWithBooksToAdd();
    await add(books);
    await seller.api.patch(`/products/${books[0].id}`, { price: 6_000 });
    await seller.api.delete(`/products/${books[1].id}`);

    await ok(add(books));

    expect(await storedProducts(seller)).toMatchObject([{ price: 6_000 }]);
  });

  test('a wrong pairing is named by its place in the list', async () => {
    const { books, add } = await shopWithBooksToAdd();

    const answer = await add([books[0], { ...books[1], branch: 'literary' }]);

    expect(answer.data.fields).toEqual({ 'items[1].branch': 'branch_not_allowed' });
  });

  test('one whose section is gone keeps them all out', async () => {
    const { seller, books, add } = await shopWithBooksToAdd();

    await add([books[0], { ...books[1], sectionId: randomUUID() }]);

    expect(await storedProducts(seller)).toEqual([]);
  });

  test("one with the id of another shop's product keeps them all out", async () => {
    const { seller, books, add } = await shopWithBooksToAdd();
    const { id } = await (await pendingShop()).addProduct();

    expect((await add([books[0], { ...books[1], id }])).status).toBe(404);
    expect(await storedProducts(seller)).toEqual([]);
  });

  test('an id that comes twice is refused', async () => {
    const { books, add } = await shopWithBooksToAdd();

    expect((await add([books[0], books[0]])).data.fields).toEqual({ items: 'id_repeated' });
  });

  test('201 at once are refused', async () => {
    const { books, add } = await shopWithBooksToAdd(201);

    expect((await add(books)).data.fields).toEqual({ items: 'too_many_at_once' });
  });

  test('two are refused where there is room for one', async () => {
    const { seller, books, add } = await shopWithBooksToAdd();
    await fillWithPens(seller, 9_999);

    expect((await add(books)).data.fields).toEqual({ name: 'too_many_products' });
  });
});

describe('setting many prices', () => {
  const setPrices = ({ api }: Seller, items: object[]) => api.put('/products/prices', { items });

  test('one request reprices a full shop', async () => {
    const seller = await pendingShop();
    await fillWithPens(seller, 10_000);
    const prices = (await storedProducts(seller)).map(({ id }) => ({ id, price: 10_000_000 }));

    await ok(setPrices(seller, prices));

    const stored = await storedProducts(seller);
    expect(new Set(stored.map(({ price }) => price))).toEqual(new Set([10_000_000]));
  });

  test('one bad price changes nothing', async () => {
    const seller = await pendingShop();
    const [first, second] = [await seller.addProduct(), await seller.addProduct()];

    const answer = await setPrices(seller, [
      { id: first.id, price: 2_000 },
      { id: second.id, price: 2_100 },
    ]);

    expect(answer.data.fields).toEqual({ 'items[1].price': 'price_not_multiple' });
    expect(await storedProducts(seller)).toMatchObject([{ price: 1_500 }, { price: 1_500 }]);
  });

  test("a product that is gone, or another shop's, is passed over", async () => {
    const [seller, neighbour] = [await pendingShop(), await pendingShop()];
    const ids = [(await seller.addProduct()).id, (await neighbour.addProduct()).id, randomUUID()];

    await ok(
      setPrices(
        seller,
        ids.map((id) => ({ id, price: 2_000 })),
      ),
    );

    expect(await storedProducts(seller)).toMatchObject([{ price: 2_000 }]);
    expect(await storedProducts(neighbour)).toMatchObject([{ price: 1_500 }]);
  });
});

describe('deleting many', () => {
  test('only those named go, and one that is gone already is passed over', async () => {
    const seller = await pendingShop();
    const [pen, pad] = [await seller.addProduct(), await seller.addProduct()];
    await seller.addProduct({ name: 'Ruler' });

    await ok(seller.api.delete('/products', { data: { ids: [pen.id, pad.id, randomUUID()] } }));

    expect(await storedProducts(seller)).toMatchObject([{ name: 'Ruler' }]);
  });

  test('another phone learns of each', async () => {
    const seller = await pendingShop();
    const ids = [(await seller.addProduct()).id, (await seller.addProduct()).id];
    const { syncCursor: since } = await ok(seller.api.get('/products'));

    await seller.api.delete('/products', { data: { ids } });

    const { deletedIds } = await ok(seller.api.get('/products/changes', { params: { since } }));
    expect(deletedIds.sort()).toEqual(ids.sort());
  });
});
