import { once } from 'node:events';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { waitForBlockedQueries } from '../support/blocked-queries';
import { serverForThisFile } from '../support/server-per-file';

const errors: string[] = [];
const { app, openShop, customer, db } = await serverForThisFile({
  log: { level: 'error', stream: { write: (line) => errors.push(line) } },
});

test('an order whose sender gave up while it waited is not stored', async () => {
  const order = await (await openShop()).orderRequest();
  const blocker = await db.startTransaction().execute();
  await sql`lock table products`.execute(blocker);
  const arrival = once(app.server, 'request');
  void Promise.allSettled([customer.post('/customer/orders', order)]);
  const [{ socket }] = await arrival;
  await waitForBlockedQueries(db, 1);

  socket.destroy();
  await blocker.rollback().execute();

  await expect.poll(() => errors).toHaveLength(1);
  expect((await customer.get(`/customer/orders/${order.id}`)).status).toBe(404);
});
