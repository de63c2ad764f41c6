import { randomUUID } from 'node:crypto';

import { describe, expect, test, vi } from 'vitest';

import { ok } from '../../support/caller';
import { upload } from '../../support/sample-files';
import type { Seller } from '../../support/seller';
import { serverForThisFile } from '../../support/server-per-file';
import { storedProducts, storedSections } from '../../support/stored';
import { asRelease1Export, edited } from './builders';

const { pendingShop, context } = await serverForThisFile();

const list = 'Name,Section,Price\nPen,Pens,500';

const apply = (seller: Seller, file: string | Buffer, importId = randomUUID()) =>
  upload(seller.api, `/products/import?importId=${importId}`, file);
const exported = ({ api }: Seller) =>
  ok(api.get<Buffer>('/products/export?language=en', { responseType: 'arraybuffer' }));

describe('an old export', () => {
  test('with one new price changes that price, and undoes no work done in the app', async () => {
    const seller = await pendingShop();
    const pen = await seller.addProduct({ name: 'Pen' });
    const ink = await seller.addProduct({ name: 'Ink' });
    await seller.addProduct({ name: 'Ruler', price: 500 });
    const workbook = await exported(seller);
    await ok(seller.api.patch(`/products/${pen.id}`, { soldOut: true }));
    await ok(seller.api.delete(`/products/${ink.id}`));
    await ok(seller.api.patch(`/sections/${pen.sectionId}`, { nameAr: 'Writing' }));

    await ok(apply(seller, edited(workbook, 'Ruler', { Price: 750 })));

    expect(await storedProducts(seller)).toMatchObject([
      { name: 'Pen', sectionId: pen.sectionId, soldOut: true },
      { name: 'Ruler', sectionId: pen.sectionId, price: 750 },
    ]);
  });

  test('of release 1.0 leaves a product sold out that was marked so in the app', async () => {
    const seller = await pendingShop();
    const { id } = await seller.addProduct({ name: 'Pen' });
    const workbook = asRelease1Export(await exported(seller));
    await ok(seller.api.patch(`/products/${id}`, { soldOut: true }));

    expect(await ok(apply(seller, workbook))).toMatchObject({ updated: 0, stockKept: 1 });
  });

  test('applies a cell that was changed, imported and changed back', async () => {
    const seller = await pendingShop();
    await seller.addProduct({ name: 'Pen' });
    const soldOut = edited(await exported(seller), 'Pen', { 'Sold out': 'Yes' });
    await ok(apply(seller, soldOut));

    await ok(apply(seller, edited(soldOut, 'Pen', { 'Sold out': 'No' })));

    expect(await storedProducts(seller)).toMatchObject([{ soldOut: false }]);
  });

  test('does not apply its edit a second time over a newer one from the app', async () => {
    const seller = await pendingShop();
    const { id } = await seller.addProduct({ name: 'Pen', price: 500 });
    const workbook = edited(await exported(seller), 'Pen', { Price: 750 });
    await ok(apply(seller, workbook));
    await ok(seller.api.patch(`/products/${id}`, { price: 1_000 }));

    await ok(apply(seller, workbook));

    expect(await storedProducts(seller)).toMatchObject([{ price: 1_000 }]);
  });
});

test('a list changes nothing when imported again after its section was renamed in the app', async () => {
  const seller = await pendingShop();
  await ok(apply(seller, list));
  const [section] = await storedSections(seller);
  await ok(seller.api.patch(`/sections/${section.id}`, { nameAr: 'Writing' }));

  expect(await ok(apply(seller, list))).toMatchObject({ unchanged: 1, newSections: [] });
});

describe('an edit from a phone while a file is planned', () => {
  function duringThePlan(edit: () => Promise<unknown>) {
    const { run } = context.fileWorker;
    const spy = vi.spyOn(context.fileWorker, 'run').mockImplementation(async (...task) => {
      spy.mockRestore();
      await edit();
      return run(...task);
    });
  }

  test("is kept beside the file's change to the same product", async () => {
    const seller = await pendingShop();
    const { id } = await seller.addProduct({ name: 'Pen' });
    duringThePlan(() => ok(seller.api.patch(`/products/${id}`, { soldOut: true })));

    await ok(apply(seller, 'Name,Price\nPen,750'));

    expect(await storedProducts(seller)).toMatchObject([{ price: 750, soldOut: true }]);
  });

  test("that adds one of the file's products does not leave two of it", async () => {
    const seller = await pendingShop();
    duringThePlan(() => seller.addProduct({ name: 'Pen' }));

    await ok(apply(seller, 'Name,Section,Price\nPen,Notebooks,750'));

    expect(await storedProducts(seller)).toMatchObject([{ name: 'Pen', price: 750 }]);
  });
});

describe('settling an import', () => {
  const settle = ({ api }: Seller, importId: string) =>
    ok(api.post('/products/import/settle', { importId }));

  test('says so when it was saved', async () => {
    const [seller, importId] = [await pendingShop(), randomUUID()];
    await ok(apply(seller, list, importId));

    expect(await settle(seller, importId)).toEqual({ saved: true });
  });

  test("knows nothing of another shop's import", async () => {
    const importId = randomUUID();
    await ok(apply(await pendingShop(), list, importId));

    expect(await settle(await pendingShop(), importId)).toEqual({ saved: false });
  });

  test('as not saved keeps it from being saved later', async () => {
    const [seller, importId] = [await pendingShop(), randomUUID()];
    await settle(seller, importId);

    const answer = await apply(seller, list, importId);

    expect(answer).toMatchObject({ status: 409, data: { code: 'import_interrupted' } });
    expect(await storedProducts(seller)).toEqual([]);
  });
});
