import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { ok } from '../support/caller';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';
import { storedProducts } from '../support/stored';

const { pendingShop, db } = await serverForThisFile();

const physicsNotes = {
  name: 'Physics',
  kind: 'notes',
  stage: 'preparatory',
  grade: 6,
  branch: 'scientific',
  subject: 'physics',
  author: 'Hadi Salman',
} as const;

describe('creating and deleting', () => {
  test('a repeated create does not undo a later change', async () => {
    const seller = await pendingShop();
    const product = await seller.addProduct({ price: 1_500 });
    await seller.api.patch(`/products/${product.id}`, { price: 1_750 });

    await ok(seller.api.put(`/products/${product.id}`, product));

    expect(await storedProducts(seller)).toMatchObject([{ price: 1_750 }]);
  });

  test('a repeated create does not bring back a deleted product', async () => {
    const seller = await pendingShop();
    const product = await seller.addProduct();
    await seller.api.delete(`/products/${product.id}`);

    await seller.api.put(`/products/${product.id}`, product);

    expect(await storedProducts(seller)).toEqual([]);
  });

  test('deleting what is gone succeeds', async () => {
    const { api } = await pendingShop();

    expect((await api.delete(`/products/${randomUUID()}`)).status).toBe(204);
  });

  test('a section that is gone is named as the cause', async () => {
    const { api } = await pendingShop();

    const answer = await api.put(`/products/${randomUUID()}`, {
      ...physicsNotes,
      price: 8_000,
      sectionId: randomUUID(),
    });

    expect(answer.data.fields).toEqual({ sectionId: 'section_missing' });
  });
});

describe('changing', () => {
  test("two phones' changes to different fields both survive", async () => {
    const seller = await pendingShop();
    const { id } = await seller.addProduct(physicsNotes);

    await Promise.all([
      seller.api.patch(`/products/${id}`, { grade: 5 }),
      seller.api.patch(`/products/${id}`, { soldOut: true }),
    ]);

    expect(await storedProducts(seller)).toMatchObject([{ grade: 5, soldOut: true }]);
  });

  test.each([
    [{ stage: 'intermediate' }, { stage: 'intermediate', grade: null, branch: null }],
    [{ stage: 'primary' }, { stage: 'primary', grade: 6, branch: null }],
    [
      { kind: 'other' },
      { stage: 'none', grade: null, branch: null, subject: null, author: 'Hadi Salman' },
    ],
    [{ kind: 'book' }, { stage: 'preparatory', grade: 6, branch: 'scientific' }],
  ])('%j clears only what no longer fits', async (changes, school) => {
    const seller = await pendingShop();
    const { id } = await seller.addProduct(physicsNotes);

    expect(await ok(seller.api.patch(`/products/${id}`, changes))).toMatchObject(school);
  });

  test.each([
    [{ grade: 2 }, { grade: 'grade_not_in_stage' }],
    [{ stage: 'none' }, { stage: 'stage_required' }],
    [{ kind: 'other', subject: 'physics' }, { subject: 'subject_not_allowed' }],
  ])('%j does not fit and is refused', async (changes, fields) => {
    const seller = await pendingShop();
    const { id } = await seller.addProduct(physicsNotes);

    expect((await seller.api.patch(`/products/${id}`, changes)).data.fields).toEqual(fields);
  });

  test.each([
    [{ kind: 'stationery' }, 'stage_fits_kind'],
    [{ grade: 2 }, 'grade_fits_stage'],
    [{ stage: 'primary' }, 'branch_fits_stage'],
    [{ kind: 'other', stage: 'none', grade: null, branch: null }, 'subject_fits_kind'],
  ] as const)('the database refuses %j too', async (changes, constraint) => {
    const { id } = await (await pendingShop()).addProduct(physicsNotes);

    await expect(
      db.updateTable('products').set(changes).where('id', '=', id).execute(),
    ).rejects.toMatchObject({ constraint });
  });

  test('one request changes several products, passing over one that is gone', async () => {
    const seller = await pendingShop();
    const [first, second] = [
      await seller.addProduct({ name: 'A' }),
      await seller.addProduct({ name: 'B' }),
    ];
    await seller.addProduct({ name: 'C' });

    await seller.api.patch('/products', { ids: [first.id, second.id, randomUUID()], hidden: true });

    expect((await storedProducts(seller)).map(({ hidden }) => hidden)).toEqual([true, true, false]);
  });
});

describe('the ETag', () => {
  async function statusAfter(change: (seller: Seller, productId: string) => Promise<unknown>) {
    const seller = await pendingShop();
    const { id } = await seller.addProduct();
    const { etag } = (await seller.api.get('/products')).headers;
    await change(seller, id);
    return (await seller.api.get('/products', { headers: { 'if-none-match': etag } })).status;
  }

  test('an unchanged menu is 304', async () => {
    expect(await statusAfter((seller) => seller.updateShop({ name: 'Euphrates' }))).toBe(304);
  });

  test('an edit changes it', async () => {
    expect(
      await statusAfter(({ api }, id) => api.patch(`/products/${id}`, { soldOut: true })),
    ).toBe(200);
  });

  test('it changes when the cursor in the body expires', async () => {
    expect(await statusAfter(() => sql`truncate database_runs`.execute(db))).toBe(200);
  });

  test('a deletion changes it', async () => {
    expect(await statusAfter(({ api }, id) => api.delete(`/products/${id}`))).toBe(200);
  });
});
