import { describe, expect, test } from 'vitest';

import { ok } from '../../support/caller';
import { upload } from '../../support/sample-files';
import type { Seller } from '../../support/seller';
import { serverForThisFile } from '../../support/server-per-file';
import { storedProducts, storedSections } from '../../support/stored';
import { rowsIn } from './builders';

const { pendingShop } = await serverForThisFile();

const preview = (seller: Seller, file: string) =>
  upload(seller.api, '/products/import?dryRun=true', file);
const apply = (seller: Seller, file: string | Buffer) =>
  upload(seller.api, '/products/import', file);

function exported(seller: Seller, query = '') {
  return ok(seller.api.get<Buffer>(`/products/export${query}`, { responseType: 'arraybuffer' }));
}

function csvOf(rows: number) {
  const lines = Array.from({ length: rows }, (_, row) => `Title ${row},Shelf ${row % 50},1500`);
  return ['Name,Section,Price', ...lines].join('\n');
}

const physicsNotes = {
  name: 'ملزمة الفيزياء',
  price: 8_000,
  kind: 'notes',
  stage: 'preparatory',
  grade: 6,
  branch: 'scientific',
  subject: 'physics',
  author: 'أ. سامر',
  description: 'Part 1\nand 2',
  soldOut: true,
} as const;

describe('an export', () => {
  test("of an empty menu is the template, in the shop's language", async () => {
    const seller = await pendingShop({ language: 'en' });

    expect(rowsIn(await exported(seller))).toEqual([
      'Name,Section,Price,Type,Stage,Grade,Branch,Subject,Teacher or author,Description,Sold out,Hidden,ID,Export code'.split(
        ',',
      ),
    ]);
  });

  test('holds each product in the language asked for', async () => {
    const seller = await pendingShop();
    const { id } = await seller.addProduct(physicsNotes);

    const [, row] = rowsIn(await exported(seller, '?language=ar'));

    expect(row).toEqual([
      'ملزمة الفيزياء',
      'Notebooks',
      8_000,
      'ملزمة',
      'الإعدادية',
      6,
      'العلمي',
      'الفيزياء',
      'أ. سامر',
      'Part 1\nand 2',
      'نعم',
      'لا',
      id,
      expect.any(String),
    ]);
  });

  test('keeps a name that starts with = as text', async () => {
    const seller = await pendingShop();
    await seller.addProduct({ name: '=SUM(C2:C9)' });

    const [, [name]] = rowsIn(await exported(seller));

    expect(name).toBe('=SUM(C2:C9)');
  });

  test('changes nothing when imported', async () => {
    const seller = await pendingShop();
    const product = await seller.addProduct(physicsNotes);

    const report = await ok(apply(seller, await exported(seller)));

    expect(report).toMatchObject({ added: 0, updated: 0, unchanged: 1, problems: [] });
    expect(await storedProducts(seller)).toEqual([product]);
  });

  test('copies the menu when another shop imports it', async () => {
    const [first, second] = [await pendingShop(), await pendingShop()];
    await first.addProduct(physicsNotes);

    await ok(apply(second, await exported(first)));

    expect(await storedProducts(second)).toMatchObject([physicsNotes]);
  });
});

describe('a preview', () => {
  const file = 'Name,Section,Price,Barcode\nA4 notebook,Notebooks,1750,1\nBlue pen,Pens,500,2';

  test('names what will be added and changed', async () => {
    const seller = await pendingShop();
    await seller.addProduct({ name: 'A4 notebook', price: 1_500 });

    expect(await ok(preview(seller, file))).toMatchObject({
      added: 1,
      updated: 1,
      unchanged: 0,
      problemCount: 0,
      problems: [],
      additions: [{ row: 3, name: 'Blue pen', section: 'Pens', price: 500 }],
      updates: [
        { row: 2, name: 'A4 notebook', changes: [{ column: 'price', from: '1,500', to: '1,750' }] },
      ],
      newSections: ['Pens'],
      ignoredHeadings: ['Barcode'],
    });
  });

  test("follows the seller's choices in its query", async () => {
    const query = 'dryRun=true&columns=name,skip,price&section=Pens&prices=rounded';

    const report = await ok(
      upload((await pendingShop()).api, `/products/import?${query}`, 'Pen,350,550'),
    );

    expect(report.additions).toEqual([{ row: 1, name: 'Pen', section: 'Pens', price: 500 }]);
  });

  test('stores nothing', async () => {
    const seller = await pendingShop();

    await ok(preview(seller, file));

    expect(await storedProducts(seller)).toEqual([]);
  });

  test('counts every problem and lists the first 500', async () => {
    const report = await ok(preview(await pendingShop(), csvOf(600).replaceAll('1500', 'free')));

    expect([report.problemCount, report.problems.length]).toEqual([600, 500]);
  });

  test('that is asked for unclearly is refused, and not applied', async () => {
    const seller = await pendingShop();

    expect(await upload(seller.api, '/products/import?dryRun=please', file)).toMatchObject({
      status: 422,
      data: { fields: { dryRun: 'invalid' } },
    });
  });
});

describe('an import', () => {
  test('never deletes a product that the file lacks', async () => {
    const seller = await pendingShop();
    const ruler = await seller.addProduct({ name: 'Ruler' });

    await ok(apply(seller, 'Name,Section,Price\nBlue pen,Pens,500'));

    expect(await storedProducts(seller)).toMatchObject([{ name: 'Blue pen' }, ruler]);
  });

  test("stores the file's new and changed products", async () => {
    const seller = await pendingShop();
    await seller.addProduct({ name: 'A4 notebook', price: 1_500 });

    await ok(apply(seller, 'Name,Section,Price\nA4 notebook,Notebooks,1750\nBlue pen,Pens,500'));

    expect(await storedProducts(seller)).toMatchObject([
      { name: 'A4 notebook', price: 1_750 },
      { name: 'Blue pen', price: 500 },
    ]);
  });

  test('with one problem stores nothing', async () => {
    const seller = await pendingShop();

    const report = await ok(apply(seller, 'Name,Section,Price\nPen,Pens,500\nRuler,Pens,1600'));

    expect(report).toMatchObject({
      added: 0,
      problems: [{ row: 3, column: 'price', code: 'price_not_multiple' }],
    });
    expect(await storedSections(seller)).toEqual([]);
  });

  test('sent twice at once adds each product once', async () => {
    const seller = await pendingShop();

    await Promise.all([ok(apply(seller, csvOf(300))), ok(apply(seller, csvOf(300)))]);

    expect(await storedProducts(seller)).toHaveLength(300);
  });

  test("leaves another shop's product alone when given its id", async () => {
    const [owner, stranger] = [await pendingShop(), await pendingShop()];
    const product = await owner.addProduct();

    await ok(apply(stranger, `ID,Name,Section,Price\n${product.id},Mine now,Pens,250`));

    expect(await storedProducts(owner)).toEqual([product]);
  });

  test("reaches the shop's other phones as changes", async () => {
    const seller = await pendingShop();
    const { syncCursor } = await ok(seller.api.get('/products'));

    await ok(apply(seller, csvOf(1)));

    const { items } = await ok(
      seller.api.get('/products/changes', { params: { since: syncCursor } }),
    );
    expect(items).toMatchObject([{ name: 'Title 0' }]);
  });

  test('takes 10,000 rows', async () => {
    const seller = await pendingShop();

    await ok(apply(seller, csvOf(10_000)));

    expect(await storedProducts(seller)).toHaveLength(10_000);
  });

  test('refuses 10,001 rows, and names the limit', async () => {
    expect(await apply(await pendingShop(), csvOf(10_001))).toMatchObject({
      status: 413,
      data: { code: 'sheet_too_many_rows', message: expect.stringContaining('10,000') },
    });
  });

  test('of a Windows-1256 file names the encoding and says how to save it', async () => {
    const file = Buffer.from('Name,Section,Price\n\xDE\xE1\xE3,Pens,500', 'latin1');

    expect(await apply(await pendingShop(), file)).toMatchObject({
      status: 422,
      data: { message: expect.stringMatching(/encoding.*\.xlsx or CSV UTF-8/) },
    });
  });
});
