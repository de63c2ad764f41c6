import { addDays, addMinutes } from 'date-fns';
import { constantFrom, integer, record, sample } from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { ok } from '../support/caller';
import { bookDriver, companyOf, outsideOrder } from '../support/deliveries';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';

const { openShop, anyone, setClock, clock } = await serverForThisFile();
const company = companyOf(anyone);
const firstMidnight = new Date('2027-01-01T00:00+03:00');
beforeEach(() => setClock(firstMidnight));

const cashOn = (seller: Seller, day: string) => ok(seller.api.get('/cash', { params: { day } }));

const anySale = record({
  way: constantFrom('self', 'driver', 'outside', 'failed'),
  price: integer({ min: 1, max: 200 }).map((steps) => steps * 250),
  fee: constantFrom(2_000, 3_250, 5_000),
  minutesPastMidnight: constantFrom(-1, 0, 1),
});

/** Orders half an hour before `at`, and ends the delivery at `at`. */
async function sell(seller: Seller, { way, price, fee, at }) {
  clock.stoppedAt = addMinutes(at, -30);
  await company.behave({ mode: 'manual', fee });
  const items = [{ productId: (await seller.addProduct({ price })).id, qty: 1 }];
  const order =
    way === 'outside' ? null : await seller.orderIn('ready', { items, deliveryFee: 3_000 });
  const trip = order ? { orderId: order.id } : { ...outsideOrder, cashToCollect: price };
  const delivery = way === 'self' ? null : await bookDriver(seller, trip);

  clock.stoppedAt = at;
  if (delivery) await company.report(delivery, way === 'failed' ? 'failed' : 'delivered');
  else await seller.takeTo(order, 'delivered');
}

function independentSum(sales) {
  const sum = (ways: string[], amount) =>
    sales.filter(({ way }) => ways.includes(way)).reduce((total, sale) => total + amount(sale), 0);
  const driverCash =
    sum(['driver'], ({ price }) => price + 3_000) + sum(['outside'], ({ price }) => price);
  const driverFees = sum(['driver', 'outside'], ({ fee }) => fee);
  return {
    ordersDelivered: sum(['self', 'driver'], () => 1),
    outsideOrdersDelivered: sum(['outside'], () => 1),
    sales: sum(['self', 'driver'], ({ price }) => price),
    sellerCash: sum(['self'], ({ price }) => price + 3_000),
    driverCash,
    driverFees,
    toSettle: driverCash - driverFees,
  };
}

test('a month of deliveries on both sides of Baghdad midnight equals an independent sum', async () => {
  const seller = await openShop();
  const dayOf = (at: Date) => at.toLocaleDateString('en-CA', { timeZone: 'Asia/Baghdad' });
  const sales = sample(anySale, { seed: 7, numRuns: 62 }).map((sale, index) => ({
    ...sale,
    at: addMinutes(addDays(firstMidnight, Math.floor(index / 2)), sale.minutesPastMidnight),
  }));
  const days = [...new Set(sales.map(({ at }) => dayOf(at)))];
  for (const sale of sales) await sell(seller, sale);

  const figures = await Promise.all(days.map((day) => cashOn(seller, day)));

  expect(figures).toMatchObject(
    days.map((day) => independentSum(sales.filter(({ at }) => dayOf(at) === day))),
  );
}, 60_000);

test('a row names the order behind it', async () => {
  const seller = await openShop();

  const order = await seller.orderIn('delivered');

  expect((await cashOn(seller, '2027-01-01')).rows).toMatchObject([
    { orderId: order.id, deliveryId: null, cash: order.total },
  ]);
});

test('a week is the seven days that end on the day asked for', async () => {
  const seller = await openShop();
  await seller.orderIn('delivered');

  const { items } = await ok(seller.api.get('/cash/week?day=2027-01-03'));

  expect(items.map(({ sales }) => sales)).toEqual([0, 0, 0, 0, 1_500, 0, 0]);
});

test('a day that does not exist is refused', async () => {
  expect((await (await openShop()).api.get('/cash?day=2027-02-30')).status).toBe(422);
});
