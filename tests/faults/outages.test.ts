import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { waitForBlockedQueries } from '../support/blocked-queries';
import { listenLive } from '../support/live-listener';
import { startPlatform } from '../support/platform';

const { db, startServer, setDatabaseAway, setStandby, cutDatabaseConnections, close } =
  await startPlatform();
afterAll(close);

async function newServer() {
  const server = await startServer();
  onTestFinished(async () => void (await server.stop()));
  return server;
}

async function countListeningSince(instant: Date) {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and query like 'LISTEN%' and query_start > ${instant}`.execute(
    db,
  );
  return rows.length;
}

test('with the database away, requests get 503', async () => {
  const server = await newServer();
  const seller = await server.openShop();
  onTestFinished(() => setDatabaseAway(false));

  await setDatabaseAway(true);

  const answers = [
    await server.anyone.get('/health'),
    await seller.api.get('/orders'),
    await seller.api.put('/shop', { isOpen: false }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([503, 503, 503]);
});

test('the server recovers by itself when the database is back', async () => {
  const seller = await (await newServer()).openShop();
  onTestFinished(() => setDatabaseAway(false));
  await setDatabaseAway(true);
  await seller.api.get('/orders');

  await setDatabaseAway(false);

  await expect.poll(async () => (await seller.api.get('/orders')).status).toBe(200);
});

test('live messages still cross between servers after the connections are cut again and again', async () => {
  const [first, second] = await Promise.all([newServer(), newServer()]);
  const seller = await first.openShop();
  const listener = await listenLive(second.url, seller.token);
  onTestFinished(listener.close);
  for (let cut = 0; cut < 3; cut += 1) {
    await cutDatabaseConnections();
    const cutAt = new Date();
    await expect.poll(() => countListeningSince(cutAt)).toBe(2);
  }

  const { id } = await seller.placeOrder();

  await expect.poll(() => listener.changes).toContainEqual({ kind: 'order', id });
});

test('on a standby, the health check gets 503', async () => {
  const { anyone } = await newServer();
  onTestFinished(() => setStandby(false));

  await setStandby(true);

  // The first may only have met a connection that was cut.
  await anyone.get('/health');
  expect((await anyone.get('/health')).status).toBe(503);
});

test('once a standby is promoted, live messages cross between servers again', async () => {
  const [first, second] = await Promise.all([newServer(), newServer()]);
  const seller = await first.openShop();
  const listener = await listenLive(second.url, seller.token);
  onTestFinished(listener.close);
  onTestFinished(() => setStandby(false));
  await setStandby(true);
  await first.anyone.get('/health');

  await setStandby(false);

  const changeShop = () => seller.api.put('/shop', { prepNote: 'An hour' });
  await expect
    .poll(() => changeShop().then(() => listener.changes))
    .toContainEqual({ kind: 'shop' });
});

test('SIGTERM finishes the request in hand, then exits cleanly', async () => {
  const server = await newServer();
  const seller = await server.openShop();
  onTestFinished((await listenLive(server.url, seller.token)).close);
  const blocker = await db.startTransaction().execute();
  await blocker
    .selectFrom('shops')
    .select('id')
    .where('id', '=', seller.shop.id)
    .forUpdate()
    .execute();
  const inHand = seller.api.put('/shop', { name: 'Euphrates' });
  await waitForBlockedQueries(db, 1);

  const exitCode = server.stop('SIGTERM');
  await expect
    .poll(() =>
      server.anyone.get('/health').then(
        () => 'listening',
        () => 'closed',
      ),
    )
    .toBe('closed');
  await blocker.commit().execute();

  expect({ status: (await inHand).status, exitCode: await exitCode }).toEqual({
    status: 200,
    exitCode: 0,
  });
});
