import { beforeEach, expect, test } from 'vitest';

import { ok } from '../../support/caller';
import { companyOf, confirm, deliveriesOf, quoteFor } from '../../support/deliveries';
import { serverForThisFile } from '../../support/server-per-file';

const { openShop, anyone } = await serverForThisFile();

beforeEach(() => companyOf(anyone).behave({ mode: 'manual' }));

/** Two items at 1,500, and 3,000 for delivery. */
async function quotedOrder() {
  const seller = await openShop();
  const items = [{ productId: (await seller.addProduct({ price: 1_500 })).id, qty: 2 }];
  const order = await seller.orderIn('ready', { items, deliveryFee: 3_000 });
  const removeAnItem = () =>
    seller.api.patch(`/orders/${order.id}/items`, { lines: [{ index: 0, qty: 1 }] });
  return { seller, order, removeAnItem, quote: await quoteFor(seller, { orderId: order.id }) };
}

test("a quote made before an order's total changed books nothing, and leaves it free", async () => {
  const { seller, order, quote, removeAnItem } = await quotedOrder();
  await ok(removeAnItem());

  expect((await confirm(seller, quote)).data.code).toBe('quote_expired');
  expect((await seller.getOrder(order.id)).deliveryMode).toBe('none');
});

test('the next quote is for the new total', async () => {
  const { seller, order, removeAnItem } = await quotedOrder();
  await ok(removeAnItem());

  expect((await quoteFor(seller, { orderId: order.id })).cashToCollect).toBe(4_500);
});

test('when a change races a booking, exactly one wins', async () => {
  const { seller, order, quote, removeAnItem } = await quotedOrder();

  const [change, booking] = await Promise.all([removeAnItem(), confirm(seller, quote)]);

  const { total } = await seller.getOrder(order.id);
  const driversCash = (await deliveriesOf(seller)).map(({ cashToCollect }) => cashToCollect);
  expect([change.status, booking.status, total, driversCash]).toBeOneOf([
    [200, 409, 4_500, []],
    [409, 200, 6_000, [6_000]],
  ]);
});

test("a booking clears the order's cancel request", async () => {
  const { seller, order, quote } = await quotedOrder();
  await ok(seller.api.put(`/orders/${order.id}/cancel-request`, { reason: 'cannot_supply' }));

  await ok(confirm(seller, quote));

  expect((await seller.getOrder(order.id)).cancelRequest).toBeNull();
});
