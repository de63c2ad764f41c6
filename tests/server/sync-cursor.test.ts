import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { ok } from '../support/caller';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';

const { pendingShop, setClock, db } = await serverForThisFile();

const sync = (seller: Seller, since?: string) => ok(seller.api.get('/sync', { params: { since } }));

test('a transaction that stays open makes no change repeat', async () => {
  const seller = await pendingShop();
  const open = await db.startTransaction().execute();
  onTestFinished(() => open.rollback().execute());
  await sql`select pg_current_xact_id()`.execute(open);
  await seller.addProduct();

  const { cursor } = await sync(seller);

  expect((await sync(seller, cursor)).changes).toEqual([]);
});

// These leave `database_runs` as each event does, since a test cannot restart PostgreSQL.
const restartCleanly = sql`update database_runs set "startedAt" = "startedAt" - interval '1 day'`;
const crashOrFailOver = sql`truncate database_runs`;
const restoreDump = sql`update database_runs set copy = 'dumped from ' || copy`;

test('after a clean restart, a cursor names only what has changed', async () => {
  const seller = await pendingShop();
  const { cursor } = await sync(seller);
  await restartCleanly.execute(db);

  await seller.addSection();

  expect((await sync(seller, cursor)).changes).toEqual([{ kind: 'sections' }]);
});

test.each([
  ['a crash or a failover', crashOrFailOver],
  ['a restore', restoreDump],
])('after %s, a cursor asks for everything', async (_, event) => {
  const seller = await pendingShop();
  const { cursor } = await sync(seller);

  await event.execute(db);

  expect((await sync(seller, cursor)).changes).toEqual([{ kind: 'everything' }]);
});

test('after a machine is rolled back, a cursor from its lost future asks for everything', async () => {
  const seller = await pendingShop();
  const [run, , firstUnseen] = (await sync(seller)).cursor.split(':');
  const later = Number(firstUnseen) + 1_000_000;

  const { changes } = await sync(seller, `${run}:${later}:${later}:`);

  expect(changes).toEqual([{ kind: 'everything' }]);
});

test('a cursor that release 1.0 saved has expired', async () => {
  const { api } = await pendingShop();

  expect(await api.get('/products/changes?since=1799370000-16412:90871')).toMatchObject({
    status: 409,
    data: { code: 'cursor_expired' },
  });
});

test("indexing a shop's hours is no change to it", async () => {
  const seller = await pendingShop();
  const { cursor } = await sync(seller);

  await setClock(new Date());

  expect((await sync(seller, cursor)).changes).toEqual([]);
});
