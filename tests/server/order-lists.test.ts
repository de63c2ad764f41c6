import { describe, expect, test } from 'vitest';

import { ok } from '../support/caller';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';

const { openShop, setClock } = await serverForThisFile();

/** The order numbers on each page. */
async function pagesOf(seller: Seller, params: object) {
  const pages = [];
  let cursor = null;
  do {
    const page = await ok(seller.api.get('/orders', { params: { ...params, cursor } }));
    pages.push(page.items.map(({ number }) => number));
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

describe('segments', () => {
  test.each([
    ['new', [1, 2]],
    ['active', [3, 4]],
    ['done', [6, 5]],
  ])('%s lists %j', async (segment, numbers) => {
    const seller = await openShop();
    for (const status of ['new', 'new', 'accepted', 'ready', 'delivered', 'delivered'] as const)
      await seller.orderIn(status);

    expect(await pagesOf(seller, { segment })).toEqual([numbers]);
  });

  test('orders placed in the same instant page with none lost or repeated', async () => {
    const seller = await openShop();
    await setClock(new Date());
    await Promise.all([1, 2, 3, 4].map(() => seller.placeOrder()));

    expect(await pagesOf(seller, { segment: 'new', limit: 2 })).toEqual([
      [1, 2],
      [3, 4],
    ]);
  });

  test('a page of more than 100 is refused', async () => {
    const answer = await (await openShop()).api.get('/orders?limit=101');

    expect(answer).toMatchObject({
      status: 422,
      data: { fields: { limit: 'page_size_out_of_range' } },
    });
  });

  test('empty parameters count as absent', async () => {
    const seller = await openShop();
    await seller.placeOrder();

    expect((await seller.api.get('/orders?segment=&q=&cursor=&limit=')).data.items).toHaveLength(1);
  });
});

test("a phone's HTTP cache may not keep a list of customers", async () => {
  expect((await (await openShop()).api.get('/orders')).headers['cache-control']).toBe('no-store');
});

describe('search', () => {
  test.each([
    ['2', [2]],
    ['#٢', [2]],
    ['فاطمه', [1]],
    ['زهراء فاطمة', [1]],
    ['OMAR', [2]],
    ['0780 555 0199', [2]],
    ['+964 780 555 0199', [2]],
    ['٠١٩٩', [2]],
    ['%', []],
    ["' or true --", []],
  ])('%s finds %j, in any segment', async (q, numbers) => {
    const seller = await openShop();
    await seller.orderIn('delivered', {
      customerName: 'فاطمة الزهراء',
      customerPhone: '0770 123 4567',
    });
    await seller.orderIn('new', { customerName: 'Omar Khalid', customerPhone: '0780 555 0199' });

    expect(await pagesOf(seller, { q })).toEqual([numbers]);
  });
});
