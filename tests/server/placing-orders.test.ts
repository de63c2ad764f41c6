import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { waitForBlockedQueries } from '../support/blocked-queries';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';

const { openShop, pendingShop, customer, setClock, db } = await serverForThisFile();

async function tryOrder(seller: Seller, details = {}) {
  return customer.post('/customer/orders', await seller.orderRequest(details));
}

describe('pricing', () => {
  test('the server prices the lines, whatever the request claims', async () => {
    const seller = await openShop();
    const { id: productId } = await seller.addProduct({ price: 1_500 });

    const { data } = await tryOrder(seller, {
      deliveryFee: 3_000,
      total: 1,
      items: [{ productId, qty: 3, unitPrice: 1 }],
    });

    expect(data).toMatchObject({ subtotal: 4_500, deliveryFee: 3_000, total: 7_500 });
  });

  test('the largest order that the limits allow adds up', async () => {
    const seller = await openShop();
    const { id: productId } = await seller.addProduct({ price: 10_000_000 });

    const order = await seller.placeOrder({ items: Array(100).fill({ productId, qty: 999 }) });

    expect(order.subtotal).toBe(999_000_000_000);
  });

  test('a line keeps its product as it was, after the product is deleted', async () => {
    const seller = await openShop();
    const school = {
      stage: 'preparatory',
      grade: 6,
      branch: 'scientific',
      subject: 'physics',
      author: 'Ali Hassan',
    } as const;
    const notes = await seller.addProduct({
      name: 'Physics',
      price: 8_000,
      kind: 'notes',
      ...school,
    });
    const order = await seller.placeOrder({ items: [{ productId: notes.id, qty: 1 }] });

    await seller.api.delete(`/products/${notes.id}`);

    expect((await seller.getOrder(order.id)).items).toMatchObject([
      { name: 'Physics', unitPrice: 8_000, ...school },
    ]);
  });

  test('a total other than the one that the customer saw is refused', async () => {
    const answer = await tryOrder(await openShop(), { expectedTotal: 4_250 });

    expect(answer).toMatchObject({
      status: 409,
      data: { code: 'price_changed', current: { total: 4_500 } },
    });
  });
});

describe("the customer's note", () => {
  test('it reaches the seller', async () => {
    const seller = await openShop();

    const { id } = await seller.placeOrder({ customerNote: ' Blue covers, please ' });

    expect((await seller.getOrder(id)).customerNote).toBe('Blue covers, please');
  });

  test('one of more than 200 characters is refused', async () => {
    const answer = await tryOrder(await openShop(), { customerNote: 'x'.repeat(201) });

    expect(answer.data.fields).toEqual({ customerNote: 'note_too_long' });
  });
});

describe('refusals', () => {
  const shopClosed = { status: 409, data: { code: 'shop_closed' } };
  const unavailable = { status: 409, data: { code: 'product_unavailable' } };

  test('a pending shop takes no orders', async () => {
    expect(await tryOrder(await pendingShop())).toMatchObject(shopClosed);
  });

  test('a suspended shop takes no orders', async () => {
    const seller = await openShop();
    await seller.review('suspended', 'Unpaid fees');

    expect(await tryOrder(seller)).toMatchObject(shopClosed);
  });

  test('a paused shop takes no orders', async () => {
    const seller = await openShop();
    await seller.updateShop({ isOpen: false });

    expect(await tryOrder(seller)).toMatchObject(shopClosed);
  });

  test('an order that waits behind a pause is refused', async () => {
    const seller = await openShop();
    const request = await seller.orderRequest();
    const pausing = await db.startTransaction().execute();
    await pausing
      .updateTable('shops')
      .set({ isOpen: false })
      .where('id', '=', seller.shop.id)
      .execute();
    const answer = customer.post('/customer/orders', request);
    await waitForBlockedQueries(db, 1);

    await pausing.commit().execute();

    expect(await answer).toMatchObject(shopClosed);
  });

  test('a shop takes no orders outside its hours', async () => {
    await setClock('2027-01-09T21:00+03:00');
    const seller = await pendingShop();
    await seller.review('approved');

    expect(await tryOrder(seller)).toMatchObject(shopClosed);
  });

  test.each(['soldOut', 'hidden'])('a %s product cannot be ordered', async (flag) => {
    const seller = await openShop();
    const { id: productId } = await seller.addProduct({ [flag]: true });

    expect(await tryOrder(seller, { items: [{ productId, qty: 1 }] })).toMatchObject(unavailable);
  });

  test("another shop's product cannot be ordered", async () => {
    const { id: productId } = await (await openShop()).addProduct();

    expect(await tryOrder(await openShop(), { items: [{ productId, qty: 1 }] })).toMatchObject(
      unavailable,
    );
  });

  test.each([
    [0, 1, { items: 'required' }],
    [101, 1, { items: 'too_many_lines' }],
    [1, 1_000, { 'items[0].qty': 'quantity_out_of_range' }],
  ])('%i lines of %i are refused with %j', async (lines, qty, fields) => {
    const seller = await openShop();
    const { id: productId } = await seller.addProduct();

    const answer = await tryOrder(seller, { items: Array(lines).fill({ productId, qty }) });

    expect(answer).toMatchObject({ status: 422, data: { fields } });
  });
});

describe('numbers and repeats', () => {
  test('orders placed at once are numbered from one with no gap', async () => {
    await (await openShop()).placeOrder();
    const seller = await openShop();

    const orders = await Promise.all([1, 2, 3, 4, 5].map(() => seller.placeOrder()));

    expect(orders.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5]);
  });

  test('the same id sent three times at once gives one order', async () => {
    const seller = await openShop();
    const request = await seller.orderRequest();

    const orders = await Promise.all([1, 2, 3].map(() => seller.placeOrder(request)));

    expect(orders.map(({ number }) => number)).toEqual([1, 1, 1]);
  });

  test('a repeat makes no second notification', async () => {
    const seller = await openShop();
    const request = await seller.orderRequest();

    await seller.placeOrder(request);
    await seller.placeOrder(request);

    expect((await seller.notifications()).filter(({ kind }) => kind === 'new_order')).toHaveLength(
      1,
    );
  });

  test('a repeat gets its order even after the shop has paused', async () => {
    const seller = await openShop();
    const request = await seller.orderRequest();
    const order = await seller.placeOrder(request);
    await seller.updateShop({ isOpen: false });

    expect(await seller.placeOrder(request)).toEqual(order);
  });

  test("an id that another shop's order has is refused", async () => {
    const { id } = await (await openShop()).placeOrder();

    expect(await tryOrder(await openShop(), { id })).toMatchObject({
      status: 409,
      data: { code: 'id_taken' },
    });
  });
});

test('orders that arrive together are each judged by their own shop', async () => {
  const [open, paused] = [await openShop(), await openShop()];
  const requests = [
    await paused.orderRequest(),
    await open.orderRequest({ shopId: randomUUID() }),
    await open.orderRequest(),
  ];
  await paused.updateShop({ isOpen: false });

  const answers = await Promise.all(
    requests.map((order) => customer.post('/customer/orders', order)),
  );

  expect(answers.map(({ status }) => status)).toEqual([409, 404, 200]);
});
