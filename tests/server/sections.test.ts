import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { ok } from '../support/caller';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';
import { storedSections } from '../support/stored';

const { pendingShop, db } = await serverForThisFile();

async function sectionNames(seller: Seller) {
  return (await storedSections(seller)).map(({ nameAr }) => nameAr);
}

test('a new section goes last', async () => {
  const seller = await pendingShop();

  for (const nameAr of ['Pens', 'Books']) await seller.addSection({ nameAr });

  expect(await sectionNames(seller)).toEqual(['Pens', 'Books']);
});

test('a repeated create does not undo a rename', async () => {
  const seller = await pendingShop();
  const { id } = await seller.addSection({ nameAr: 'Pens' });
  await seller.api.patch(`/sections/${id}`, { nameAr: 'الأقلام' });

  await ok(seller.api.put(`/sections/${id}`, { nameAr: 'Pens' }));

  expect(await sectionNames(seller)).toEqual(['الأقلام']);
});

test('setting the English name keeps the other', async () => {
  const seller = await pendingShop();
  const { id } = await seller.addSection({ nameAr: 'الأقلام' });

  expect(await ok(seller.api.patch(`/sections/${id}`, { nameEn: 'Pens' }))).toMatchObject({
    nameAr: 'الأقلام',
    nameEn: 'Pens',
  });
});

test('an order made before another phone added and deleted sections still applies', async () => {
  const seller = await pendingShop();
  await seller.addSection({ nameAr: 'Added elsewhere' });
  const pens = await seller.addSection({ nameAr: 'Pens' });
  const books = await seller.addSection({ nameAr: 'Books' });

  await seller.api.put('/sections', { ids: [books.id, randomUUID(), pens.id] });

  expect(await sectionNames(seller)).toEqual(['Books', 'Pens', 'Added elsewhere']);
});

test('a section with products cannot be deleted', async () => {
  const seller = await pendingShop();
  const { sectionId } = await seller.addProduct();

  expect(await seller.api.delete(`/sections/${sectionId}`)).toMatchObject({
    status: 409,
    data: { code: 'section_not_empty' },
  });
});

test('an empty section can be deleted', async () => {
  const seller = await pendingShop();
  const { id } = await seller.addSection();

  await seller.api.delete(`/sections/${id}`);

  expect(await sectionNames(seller)).toEqual([]);
});

test('a shop has at most 200 sections', async () => {
  const { api, shop } = await pendingShop();
  const sections = Array.from({ length: 200 }, (_, sortOrder) => ({
    id: randomUUID(),
    shopId: shop.id,
    nameAr: 'Shelf',
    sortOrder,
  }));
  await db.insertInto('sections').values(sections).execute();

  const answer = await api.put(`/sections/${randomUUID()}`, { nameAr: 'One more' });

  expect(answer).toMatchObject({
    status: 422,
    data: { message: expect.stringContaining('at most 200 sections') },
  });
});
