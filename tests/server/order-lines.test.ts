import { baghdadDay } from '@warraq/domain/baghdad-time';
import type { OrderStatus } from '@warraq/domain/order';
import { describe, expect, test } from 'vitest';

import { ok } from '../support/caller';
import { bookDriver } from '../support/deliveries';
import { serverForThisFile } from '../support/server-per-file';

const { openShop, customer } = await serverForThisFile();

const NO_BAG = { index: 1, qty: 0 };

/** Six notebooks and a bag: 24,000, and 27,000 with the delivery. */
async function schoolList(status: OrderStatus = 'preparing') {
  const seller = await openShop();
  const notebook = await seller.addProduct({ name: 'Notebook', price: 1_500 });
  const bag = await seller.addProduct({ name: 'Bag', price: 15_000 });
  const items = [
    { productId: notebook.id, qty: 6 },
    { productId: bag.id, qty: 1 },
  ];
  const order = await seller.orderIn(status, { items });
  const change = (...lines: object[]) => seller.api.patch(`/orders/${order.id}/items`, { lines });
  return { seller, order, change };
}

describe('lowering a line', () => {
  test.each(['new', 'accepted', 'preparing', 'ready'] as const)(
    'the totals of an order that is %s follow',
    async (status) => {
      const { change } = await schoolList(status);

      const { data } = await change({ index: 0, qty: 4 });

      expect(data).toMatchObject({ status, subtotal: 21_000, total: 24_000 });
    },
  );

  test('a removed line keeps its place, and what was ordered', async () => {
    const { change } = await schoolList();

    expect((await change({ index: 0, qty: 0 })).data.items).toMatchObject([
      { name: 'Notebook', qty: 0, orderedQty: 6 },
      { name: 'Bag', qty: 1, orderedQty: 1 },
    ]);
  });

  test('a line can be put back', async () => {
    const { change } = await schoolList();
    await change(NO_BAG);

    expect((await change({ index: 1, qty: 1 })).data.total).toBe(27_000);
  });

  test('a repeat changes nothing', async () => {
    const { change } = await schoolList();
    const first = await ok(change(NO_BAG));

    expect(await ok(change(NO_BAG))).toEqual(first);
  });

  test('two phones that each remove one of the last two lines leave one', async () => {
    const { change } = await schoolList();

    const answers = await Promise.all([change(NO_BAG), change({ index: 0, qty: 0 })]);

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  });
});

describe('what follows the change', () => {
  test('the customer sees it, with no status event', async () => {
    const { order, change } = await schoolList('new');

    await change(NO_BAG);

    expect(await ok(customer.get(`/customer/orders/${order.id}`))).toMatchObject({
      total: 12_000,
      itemsChangedAt: expect.any(String),
      statusEvents: [{ status: 'new' }],
    });
  });

  test('the driver collects the new total', async () => {
    const { seller, order, change } = await schoolList('ready');

    await change(NO_BAG);

    expect((await bookDriver(seller, { orderId: order.id })).cashToCollect).toBe(12_000);
  });

  test('the cash summary counts the new total', async () => {
    const { seller, order, change } = await schoolList();
    await change(NO_BAG);

    const { endedAt } = await seller.takeTo(order, 'delivered');

    const { rows } = await ok(seller.api.get(`/cash?day=${baghdadDay(endedAt!)}`));
    expect(rows).toMatchObject([{ sales: 9_000, cash: 12_000 }]);
  });
});

describe('refusals', () => {
  test.each([
    ['more than was ordered', [{ index: 0, qty: 7 }], { lines: 'more_than_ordered' }],
    ['nothing left', [{ index: 0, qty: 0 }, NO_BAG], { lines: 'nothing_left' }],
    ['an unknown line', [NO_BAG, { index: 2, qty: 0 }], { lines: 'invalid' }],
    ['a line named twice', [NO_BAG, NO_BAG], { lines: 'invalid' }],
    ['a quantity below zero', [{ index: 0, qty: -1 }], { 'lines[0].qty': 'invalid' }],
    ['no lines', [], { lines: 'required' }],
  ])('%s is 422, and changes nothing', async (_case, lines, fields) => {
    const { seller, order, change } = await schoolList('new');

    expect(await change(...lines)).toMatchObject({ status: 422, data: { fields } });
    expect((await seller.getOrder(order.id)).total).toBe(27_000);
  });

  test.each(['out_for_delivery', 'delivered'] as const)(
    'an order that is %s is locked',
    async (status) => {
      const { change } = await schoolList(status);

      expect(await change(NO_BAG)).toMatchObject({
        status: 409,
        data: { code: 'order_locked', current: { status } },
      });
    },
  );

  test('an order with a driver is locked', async () => {
    const { seller, order, change } = await schoolList('ready');
    await bookDriver(seller, { orderId: order.id });

    expect((await change(NO_BAG)).data.code).toBe('order_locked');
  });
});
