import { afterAll, expect, test } from 'vitest';

import { startPlatform } from '../support/platform';
import { runRushHour } from './rush-hour/run-rush-hour';

const orderCount = Number(process.env.ORDERS);
const platform = await startPlatform({
  onLog: (line) => line.includes('"internal"') && console.error(line),
});
afterAll(platform.close);

const { acknowledged, views, crashedServers } = await runRushHour(
  platform,
  orderCount,
  process.env.SEED ?? '1',
).catch(async (error) => {
  await platform.close();
  throw error;
});
const orders = await platform.db.selectFrom('orders').selectAll().execute();
const deliveries = await platform.db.selectFrom('deliveries').selectAll().execute();
const notifications = await platform.db.selectFrom('notifications').selectAll().execute();
const drivers = platform.courier.company.bookings();

const orderById = new Map(orders.map((order) => [order.id, order]));
const deliveryById = new Map(deliveries.map((delivery) => [delivery.id, delivery]));
const historyOf = (orderId: string) =>
  orderById.get(orderId)?.statusEvents.map(({ status }) => status) ?? [];
const repeatsIn = (values: unknown[]) => values.length - new Set(values).size;

test('no server ends by itself', () => {
  expect(crashedServers).toEqual([]);
});

test('the stored orders are exactly the acknowledged ones', () => {
  expect(orders).toHaveLength(orderCount);
  expect(new Set(orderById.keys())).toEqual(new Set(acknowledged.map(({ orderId }) => orderId)));
});

test('no acknowledged move is missing', () => {
  expect(
    acknowledged.filter(({ orderId, statuses }) =>
      statuses.some((status) => !historyOf(orderId).includes(status)),
    ),
  ).toEqual([]);
});

test("every order's events are a path that an order can take, with no step doubled", () => {
  const possible =
    /^new( rejected| cancelled| accepted( preparing ready( out_for_delivery (delivered|ready))?)?)?$/;

  expect(
    orders.map(({ id }) => historyOf(id).join(' ')).filter((path) => !possible.test(path)),
  ).toEqual([]);
});

test('every order made one notification', () => {
  const announced = notifications
    .filter(({ facts }) => facts.kind === 'new_order')
    .map(({ refId }) => refId);

  expect(announced.sort()).toEqual([...orderById.keys()].sort());
});

test('the stored deliveries are exactly the acknowledged ones', () => {
  expect(new Set(deliveryById.keys())).toEqual(
    new Set(acknowledged.flatMap(({ deliveryId }) => deliveryId ?? [])),
  );
});

test('no order has two drivers', () => {
  expect(repeatsIn(drivers.map(({ deliveryId }) => deliveryById.get(deliveryId)?.orderId))).toBe(0);
});

test("every delivery ends as the company's books say, or as failed if it never got there", () => {
  const expected = new Map([
    ...deliveries.map(({ id }) => [id, 'failed'] as const),
    ...drivers.map(({ deliveryId, status }) => [deliveryId, status] as const),
  ]);

  expect(new Map(deliveries.map(({ id, status }) => [id, status]))).toEqual(expected);
});

test('no delivery step is doubled', () => {
  expect(
    repeatsIn(
      deliveries.flatMap(({ id, events }) => events.map(({ status }) => `${id} ${status}`)),
    ),
  ).toBe(0);
});

test('no delivery step is announced twice', () => {
  expect(
    repeatsIn(
      notifications.flatMap(({ refId, facts }) =>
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

  expect(deliveries.map(({ orderId }) => orderById.get(orderId))).toMatchObject(
    deliveries.map(({ id, status }) => ({ ...orderAfter[status], deliveryId: id })),
  );
});

test('no menu edit is missing', () => {
  expect(views.map(({ server }) => server.prices)).toEqual(
    views.map(({ typedPrices }) => typedPrices),
  );
});

test("every seller's phone has caught up", () => {
  expect(views.map(({ phone }) => phone)).toEqual(views.map(({ server }) => server));
});
