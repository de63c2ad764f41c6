import { fastify } from 'fastify';
import { expect, test } from 'vitest';

import { forAnyone, forCustomers } from './guard';
import { shedLoad } from './shed-load';

const routes = [
  { method: 'GET', url: '/customer/shops', ...forCustomers },
  { method: 'POST', url: '/customer/orders', ...forCustomers },
  { method: 'GET', url: '/orders' },
  { method: 'GET', url: '/health', ...forAnyone },
] as const;

async function refusedWith(length: number, longestWaitMs: number) {
  const app = fastify();
  shedLoad(app, { length, longestWaitMs });
  for (const route of routes) app.route({ ...route, handler: () => 'done' });
  const refused = [];
  for (const { method, url } of routes) {
    if ((await app.inject({ method, url })).statusCode === 503) refused.push(url);
  }
  return refused;
}

test('a brief burst is not refused', async () => {
  expect(await refusedWith(300, 500)).toEqual([]);
});

test('a long wait in a short queue is not refused', async () => {
  expect(await refusedWith(50, 4_000)).toEqual([]);
});

test("customers' reads are refused first", async () => {
  expect(await refusedWith(400, 500)).toEqual(['/customer/shops']);
});

test('a queue that moves slowly is refused sooner', async () => {
  expect(await refusedWith(200, 800)).toEqual(['/customer/shops']);
});

test('sellers are still served when new orders are refused', async () => {
  expect(await refusedWith(800, 500)).toEqual(['/customer/shops', '/customer/orders']);
});

test('in the end everything but the health check is refused', async () => {
  expect(await refusedWith(5_000, 500)).toEqual(['/customer/shops', '/customer/orders', '/orders']);
});
