import type { Order } from '@warraq/domain/order';
import { describe, expect, test } from 'vitest';

import { ok } from '../support/caller';
import { orderWithDriver } from '../support/deliveries';
import { everyPage } from '../support/pages';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';

const { openShop, customer, backOffice } = await serverForThisFile();

function ask(seller: Seller, { id }: Order, request: object = { reason: 'customer_refused' }) {
  return seller.api.put(`/orders/${id}/cancel-request`, request);
}

async function readyOrderWithRequest() {
  const seller = await openShop();
  return { seller, order: await ok<Order>(ask(seller, await seller.orderIn('ready'))) };
}

/** The numbers of the shop's orders in the back office's list, read in pages of one. */
async function listedFor({ shop }: Seller) {
  const pages = await everyPage<Order>(backOffice, '/admin/cancel-requests', { limit: 1 });
  const own = pages.flat().filter(({ shopId }) => shopId === shop.id);
  return own.map(({ number }) => number);
}

describe('asking', () => {
  test('a parcel refused at the door keeps its status, and carries the request', async () => {
    const seller = await openShop();

    const { data } = await ask(seller, await seller.orderIn('out_for_delivery'));

    expect(data).toMatchObject({
      status: 'out_for_delivery',
      cancelRequest: { reason: 'customer_refused', note: null, at: expect.any(String) },
    });
  });

  test('the reason "other" needs a note', async () => {
    const seller = await openShop();

    const answer = await ask(seller, await seller.orderIn('accepted'), { reason: 'other' });

    expect(answer).toMatchObject({ status: 422, data: { fields: { note: 'required' } } });
  });

  test.each(['new', 'delivered'] as const)('an order that is %s is refused', async (status) => {
    const seller = await openShop();

    expect((await ask(seller, await seller.orderIn(status))).status).toBe(409);
  });

  test('an order with a driver is refused', async () => {
    const { seller, order } = await orderWithDriver(await openShop());

    expect((await ask(seller, order)).status).toBe(409);
  });

  test('the customer is not shown the request', async () => {
    const { order } = await readyOrderWithRequest();

    expect((await ok(customer.get(`/customer/orders/${order.id}`))).cancelRequest).toBeNull();
  });
});

describe('what ends a request', () => {
  test('the seller withdraws it', async () => {
    const { seller, order } = await readyOrderWithRequest();

    const withdrawn = await ok(seller.api.delete(`/orders/${order.id}/cancel-request`));

    expect(withdrawn.cancelRequest).toBeNull();
  });

  test('a later move clears it', async () => {
    const { seller, order } = await readyOrderWithRequest();

    expect((await seller.takeTo(order, 'out_for_delivery')).cancelRequest).toBeNull();
  });

  test('the back office cancels the order, which leaves its list', async () => {
    const { seller, order } = await readyOrderWithRequest();

    await ok(backOffice.post(`/admin/orders/${order.id}/cancel`, { note: 'Refused at the door' }));

    expect(await listedFor(seller)).toEqual([]);
  });
});

test('the back office gets the oldest request first, though it was reworded since', async () => {
  const seller = await openShop();
  const [first, second] = [await seller.orderIn('accepted'), await seller.orderIn('accepted')];
  await ask(seller, second);
  await ask(seller, first);

  await ask(seller, second, { reason: 'cannot_supply' });

  expect(await listedFor(seller)).toEqual([2, 1]);
});
