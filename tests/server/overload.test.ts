import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { serverForThisFile } from '../support/server-per-file';

const { openShop, customer, db } = await serverForThisFile();

const POOL_SIZE = 10;

/** Asks while every connection is taken, and this many queries wait for one. */
async function behindQueries<Answer>(count: number, ask: () => Promise<Answer>) {
  const holders = await Promise.all(
    Array.from({ length: POOL_SIZE }, () => db.startTransaction().execute()),
  );
  const queued = Promise.allSettled(Array.from({ length: count }, () => sql`select`.execute(db)));
  const answer = await ask();
  await Promise.all([queued, ...holders.map((holder) => holder.rollback().execute())]);
  return answer;
}

test('an overloaded server says at once when to try again', async () => {
  expect(await behindQueries(400, () => customer.get('/customer/shops'))).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
    data: { code: 'overloaded' },
  });
});

test('an order that an overloaded server refused is not stored later', async () => {
  const request = await (await openShop()).orderRequest();

  const { data } = await behindQueries(700, () => customer.post('/customer/orders', request));

  expect(data.code).toBe('overloaded');
  expect((await customer.get(`/customer/orders/${request.id}`)).status).toBe(404);
});
