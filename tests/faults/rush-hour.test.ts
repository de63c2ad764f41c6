import { lineTotal } from '@warraq/domain/order';
import { beforeAll, expect, test } from 'vitest';

import { startPlatform } from '../support/platform';
import { runRushHour } from './rush-hour/run-rush-hour';

const orderCount = Number(process.env.ORDERS);
let outcome: Awaited<ReturnType<typeof runRushHour>>;

beforeAll(async () => {
  const platform = await startPlatform({
    onLog: (line) => line.includes('"internal"') && console.error(line),
  });
  outcome = await runRushHour(platform, orderCount, process.env.SEED ?? '1').finally(
    platform.close,
  );
});

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id).sort();
const storedOrder = (orderId: string) => outcome.orders.find(({ id }) => id === orderId);
const historyOf = (orderId: string) =>
  storedOrder(orderId)?.statusEvents.map(({ status }) => status) ?? [];
const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);
const repeatsIn = (values: unknown[]) => values.length - new Set(values).size;

test('no server ends by itself', () => {
  expect(outcome.crashedServers).toEqual([]);
});

test('the stored orders are exactly the acknowledged ones', () => {
  expect(outcome.orders).toHaveLength(orderCount);
  expect(idsOf(outcome.orders)).toEqual(outcome.acknowledged.map(({ orderId }) => orderId).sort());
});

test('no acknowledged move is missing', () => {
  expect(
    outcome.acknowledged.filter(({ orderId, statuses }) =>
      statuses.some((status) => !historyOf(orderId).includes(status)),
    ),
  ).toEqual([]);
});

test("every order's events are a path that an order can take, with no step doubled", () => {
  const possible =
    /^new( rejected| cancelled| accepted( preparing ready( out_for_delivery (delivered|ready))?)?)?$/;

  expect(
    outcome.orders.map(({ id }) => historyOf(id).join(' ')).filter((path) => !possible.test(path)),
  ).toEqual([]);
});

test('every order made one notification', () => {
  const announced = outcome.notifications
    .filter(({ facts }) => facts.kind === 'new_order')
    .map(({ refId }) => refId);

  expect(announced.sort()).toEqual(idsOf(outcome.orders));
});

test('the stored deliveries are exactly the acknowledged ones', () => {
  expect(outcome.deliveries).not.toHaveLength(0);
  expect(idsOf(outcome.deliveries)).toEqual(
    outcome.acknowledged.flatMap(({ deliveryId }) => deliveryId ?? []).sort(),
  );
});

test('no order has two drivers', () => {
  const orderOf = new Map(outcome.deliveries.map(({ id, orderId }) => [id, orderId]));

  expect(repeatsIn(outcome.drivers.map(({ deliveryId }) => orderOf.get(deliveryId)))).toBe(0);
});

test("every delivery ends as the company's books say, or as failed if it never got there", () => {
  const expected = new Map([
    ...outcome.deliveries.map(({ id }) => [id, 'failed'] as const),
    ...outcome.drivers.map(({ deliveryId, status }) => [deliveryId, status] as const),
  ]);

  expect(new Map(outcome.deliveries.map(({ id, status }) => [id, status]))).toEqual(expected);
});

test('no delivery step is doubled', () => {
  expect(
    repeatsIn(
      outcome.deliveries.flatMap(({ id, events }) => events.map(({ status }) => `${id} ${status}`)),
    ),
  ).toBe(0);
});

test('no delivery step is announced twice', () => {
  expect(
    repeatsIn(
      outcome.notifications.flatMap(({ refId, facts }) =>
        facts.kind === 'delivery_update' ? `${refId} ${facts.status}` : [],
      ),
    ),
  ).toBe(0);
});

test('every order agrees with its delivery', () => {
  const orderAfter = {
    delivered: { status: 'delivered', deliveryMode: 'driver' },
    failed: { status: 'ready', deliveryMode: 'none' },
  };

  expect(outcome.deliveries.map(({ orderId }) => storedOrder(orderId))).toMatchObject(
    outcome.deliveries.map(({ id, status }) => ({ ...orderAfter[status], deliveryId: id })),
  );
});

test('every total, reduced or not, is the one that the seller was told', () => {
  expect(outcome.orders.filter(({ itemsChangedAt }) => itemsChangedAt)).not.toHaveLength(0);
  expect(
    outcome.acknowledged.filter(({ orderId, total }) => storedOrder(orderId)?.total !== total),
  ).toEqual([]);
});

test('every total is the sum of its lines and its delivery fee', () => {
  expect(
    outcome.orders.filter(
      ({ items, deliveryFee, total }) => sum(items.map(lineTotal)) + deliveryFee !== total,
    ),
  ).toEqual([]);
});

test("every driver collects the order's total", () => {
  // A failed trip frees its order, which the seller may then reduce.
  const wasReducedAfterFailing = ({ orderId, status, endedAt }) =>
    status === 'failed' && storedOrder(orderId).itemsChangedAt >= endedAt;

  expect(
    outcome.deliveries
      .filter((trip) => !wasReducedAfterFailing(trip))
      .filter(({ orderId, cashToCollect }) => storedOrder(orderId)?.total !== cashToCollect),
  ).toEqual([]);
});

test("every balance is the drivers' cash, less their fees and the acknowledged payments", () => {
  function expectedBalance(shopId: string) {
    const delivered = outcome.deliveries.filter(
      (trip) => trip.shopId === shopId && trip.status === 'delivered',
    );
    const payments = outcome.acknowledged.filter(
      ({ orderId }) => storedOrder(orderId)?.shopId === shopId,
    );
    return (
      sum(delivered.map(({ cashToCollect, fee }) => cashToCollect - fee)) -
      sum(payments.map(({ payment }) => payment ?? 0))
    );
  }

  expect(outcome.acknowledged.filter(({ payment }) => payment)).not.toHaveLength(0);
  expect(outcome.balances).toEqual(
    outcome.balances.map(({ shopId }) => ({ shopId, balance: expectedBalance(shopId) })),
  );
});

test('no menu edit is missing', () => {
  expect(outcome.views.map(({ server }) => server.prices)).toEqual(
    outcome.views.map(({ typedPrices }) => typedPrices),
  );
});

test("every seller's phone has caught up", () => {
  expect(outcome.views.map(({ phone }) => phone)).toEqual(
    outcome.views.map(({ server }) => server),
  );
});
