import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { ok } from '../support/caller';
import { bookDriver, companyOf } from '../support/deliveries';
import { everyPage } from '../support/pages';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';
import { pay, takingsOf } from '../support/takings';

const server = await serverForThisFile();
const { openShop, setClock } = server;

const balanceOf = (seller: Seller) => ok(seller.api.get('/cash/balance'));

/** Three days of 15,000 a delivery less a fee of 2,000, with two payments on the second. */
async function shopWithAnAccount() {
  const seller = await openShop();
  const { deliverOutsideOrder } = takingsOf(server, seller, 2_000);
  await setClock('2027-01-01T23:59+03:00');
  await deliverOutsideOrder();
  await deliverOutsideOrder();
  await setClock('2027-01-02T00:00+03:00');
  await deliverOutsideOrder();
  await ok(pay(seller, { amount: 26_000, note: 'Receipt 418' }));
  await ok(pay(seller, { amount: -1_000 }));
  await setClock('2027-01-03T12:00+03:00');
  await deliverOutsideOrder();
  return seller;
}

describe('the balance', () => {
  test("is all drivers' cash, less their fees, less payments", async () => {
    expect((await balanceOf(await shopWithAnAccount())).balance).toBe(27_000);
  });

  test('lists days and payments, newest first', async () => {
    expect((await balanceOf(await shopWithAnAccount())).items).toMatchObject([
      { kind: 'day', day: '2027-01-03' },
      { kind: 'payment', amount: -1_000, note: null },
      { kind: 'payment', amount: 26_000, note: 'Receipt 418' },
      { kind: 'day', day: '2027-01-02' },
      { kind: 'day', day: '2027-01-01', deliveries: 2, driverCash: 30_000, driverFees: 4_000 },
    ]);
  });

  test('pages through entries that share a time', async () => {
    const seller = await shopWithAnAccount();

    const pages = await everyPage(seller.api, '/cash/balance', { limit: 1 });

    expect(pages.flat()).toEqual((await balanceOf(seller)).items);
  });

  test("leaves out the seller's own deliveries, and those that failed or are on the way", async () => {
    const seller = await openShop();
    await takingsOf(server, seller).deliverMyself();
    await companyOf(server.anyone).report(await bookDriver(seller), 'failed');
    await bookDriver(seller);

    expect(await balanceOf(seller)).toMatchObject({ balance: 0, items: [] });
  });
});

describe('a payment', () => {
  async function shopWithPayment() {
    const seller = await openShop();
    return { seller, ...(await ok(pay(seller, { amount: 5_000 }))) };
  }

  test('sent twice at once is recorded once', async () => {
    const seller = await openShop();
    const payment = { id: randomUUID(), amount: 5_000 };

    await Promise.all([ok(pay(seller, payment)), ok(pay(seller, payment))]);

    expect((await balanceOf(seller)).balance).toBe(-5_000);
  });

  test('repeated with another amount stays as it was', async () => {
    const { seller, id } = await shopWithPayment();

    expect((await ok(pay(seller, { id, amount: 7_000 }))).amount).toBe(5_000);
  });

  test('that is removed leaves the balance and the list', async () => {
    const { seller, id } = await shopWithPayment();

    await ok(seller.api.delete(`/cash/payments/${id}`));

    expect(await balanceOf(seller)).toMatchObject({ balance: 0, items: [], lastPaymentAt: null });
  });

  test('that is removed is not brought back by a late repeat', async () => {
    const { seller, id } = await shopWithPayment();
    await ok(seller.api.delete(`/cash/payments/${id}`));

    expect((await pay(seller, { id, amount: 5_000 })).data.code).toBe('deleted');
  });

  test.each([
    [0, 'payment_out_of_range'],
    [2_000_000_000, 'payment_out_of_range'],
    [1.5, 'amount_invalid'],
  ])('of %d is refused', async (amount, code) => {
    expect((await pay(await openShop(), { amount })).data.fields).toEqual({ amount: code });
  });
});

describe('a statement', () => {
  test('runs from the balance before its first day to the balance after its last', async () => {
    const seller = await shopWithAnAccount();

    expect(await ok(seller.api.get('/cash/statement?from=2027-01-02&to=2027-01-02'))).toMatchObject(
      {
        openingBalance: 26_000,
        items: [{ day: '2027-01-02' }, { amount: 26_000 }, { amount: -1_000 }],
        closingBalance: 14_000,
      },
    );
  });

  test('that ends before it starts is refused', async () => {
    const seller = await openShop();

    expect((await seller.api.get('/cash/statement?from=2027-01-02&to=2027-01-01')).status).toBe(
      422,
    );
  });
});
