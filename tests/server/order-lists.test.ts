import type { Order } from '@warraq/domain/order';
import { describe, expect, test } from 'vitest';

import { ok } from '../support/caller';
import { everyPage } from '../support/pages';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';

const { openShop, setClock, db } = await serverForThisFile();

/** The order numbers on each page. */
async function pagesOf(seller: Seller, params: object) {
  const pages = await everyPage<Order>(seller.api, '/orders', params);
  return pages.map((orders) => orders.map(({ number }) => number));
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

  test('done starts with the order that ended last, on every page', async () => {
    const seller = await openShop();
    const orders = [
      await seller.placeOrder(),
      await seller.placeOrder(),
      await seller.placeOrder(),
    ];
    for (const index of [1, 2, 0]) await seller.takeTo(orders[index], 'delivered');

    expect(await pagesOf(seller, { segment: 'done', limit: 2 })).toEqual([[1, 3], [2]]);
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

test('an order reads the same in a list, alone and as the answer to a move', async () => {
  const seller = await openShop();

  const moved = await seller.orderIn('delivered');

  expect(await seller.getOrder(moved.id)).toEqual(moved);
  expect((await ok(seller.api.get('/orders'))).items).toEqual([moved]);
});

test("a phone's HTTP cache may not keep a list of customers", async () => {
  expect((await (await openShop()).api.get('/orders')).headers['cache-control']).toBe('no-store');
});

describe('search', async () => {
  const seller = await openShop();
  await seller.orderIn('delivered', {
    customerName: 'فاطمة الزهراء',
    customerPhone: '0770 999 4567',
  });
  await seller.placeOrder({ customerName: 'Omar Khalid', customerPhone: '0780 555 0199' });
  await seller.placeOrder({ customerName: 'أحمد عبد الله', customerPhone: '0770 555 1234' });
  for (const customerName of [
    'مؤيد أحمد',
    'آلاء',
    'علاء',
    'ضياء',
    'noor_99',
    'Ali2000',
    'مكتبة 14تموز',
  ])
    await seller.placeOrder({ customerName });

  test.each([
    ['2', [2]],
    ['#٢', [2]],
    ['طلب #2', [2]],
    ['الطلب رقم ٢', [2]],
    ['Order 2', [2]],
    ['فاطمه', [1]],
    ['زهراء فاطمة', [1]],
    ['OMAR', [2]],
    ['عبدالله', [3]],
    ['مويد', [4]],
    ['احمد 1234', [3]],
    ['4 احمد', [4]],
    ['0780 555 0199', [2]],
    ['+964 780 555 0199', [2]],
    ['(0780) 555-0199 omar', [2]],
    ['٠١٩٩', [2]],
    ['رقم الطلب: 1', [1]],
    ['omar, 0199', [2]],
    ['noor_99', [8]],
    ['Ali2000', [9]],
    ['مكتبة 14تموز', [10]],
    ['%', []],
    ["' or true --", []],
  ])('%s finds %j, in any segment', async (q, numbers) => {
    expect(await pagesOf(seller, { q })).toEqual([numbers]);
  });

  test('the very name comes before later names that contain it, on every page', async () => {
    expect(await pagesOf(seller, { q: 'آلاء', limit: 2 })).toEqual([
      [5, 7],
      [6, 1],
    ]);
  });

  test('the order with that number comes before later orders from phones that contain it', async () => {
    const older = await openShop();
    await db
      .updateTable('shops')
      .set({ lastOrderNumber: 1233 })
      .where('id', '=', older.shop.id)
      .execute();
    await older.placeOrder();
    await older.placeOrder({ customerPhone: '0770 555 1234' });

    expect(await pagesOf(older, { q: '1234' })).toEqual([[1234, 1235]]);
  });
});
