// The two copies hold what release 1.0 stored and answered. If a test fails, mend a migration.
import { readFile } from 'node:fs/promises';

import { connectDatabase } from '@warraq/server/database/connect';
import { createFolderFileStore } from '@warraq/server/gateways/folder-file-store';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { caller, ok } from '../support/caller';
import { createTestDatabase } from '../support/database';
import { startTestServer } from '../support/test-server';
import type { TestServer } from '../support/test-server';
import { PASSCODE } from '../support/world';
import saved from './server-version-1.json';

const [activeOrder] = saved.answers.seller['/orders?segment=active'].items;

/** Today's server, started on that database and those files at the time when they were saved. */
async function startUpgradedServer() {
  const database = await createTestDatabase();
  const dump = await readFile(new URL('database-version-1.sql', import.meta.url), 'utf8');
  const db = connectDatabase(database.url);
  await sql.raw(dump).execute(db);
  await db.destroy();

  const server = await startTestServer({ databaseUrl: database.url });
  const files = createFolderFileStore(server.filesFolder);
  for (const [key, base64] of Object.entries(saved.files)) {
    await files.put(key, Buffer.from(base64, 'base64'));
  }
  await server.setClock(saved.savedAt);
  return {
    ...server,
    seller: caller(server.url, saved.token),
    close: () => server.close().then(database.drop),
  };
}

const upgraded = await startUpgradedServer();
afterAll(upgraded.close);

describe.each(Object.entries(saved.answers))('the %s still gets', (party, answers) => {
  test.each(Object.entries(answers))('all that 1.0 answered to %s', async (path, answer) => {
    expect(await ok(upgraded[party].get(path))).toMatchObject(answer);
  });
});

test.each(Object.entries(saved.files))('the file %s is served whole', async (key, base64) => {
  const bytes = await ok(upgraded.seller.get(`/${key}`, { responseType: 'arraybuffer' }));

  expect(bytes.toString('base64')).toBe(base64);
});

test('the old passcode signs in', async () => {
  const answer = await upgraded.anyone.post('/auth/login', {
    phone: saved.phone,
    passcode: PASSCODE,
  });

  expect(answer.status).toBe(200);
});

test("a phone's old cursor is told to fetch everything", async () => {
  const { changes } = await ok(
    upgraded.seller.get('/sync', { params: { since: saved.syncCursor } }),
  );

  expect(changes).toEqual([{ kind: 'everything' }]);
});

test("an old order's lines say what was ordered", async () => {
  const { items } = await ok(upgraded.seller.get(`/orders/${activeOrder.id}`));

  expect(items).toMatchObject([
    { orderedQty: 1, subject: null, author: null },
    { orderedQty: 6, subject: null, author: null },
  ]);
});

test('an old order has no note, change or cancel request', async () => {
  const order = await ok(upgraded.seller.get(`/orders/${activeOrder.id}`));

  expect(order).toMatchObject({ customerNote: null, itemsChangedAt: null, cancelRequest: null });
});

test("today's search finds an old order", async () => {
  const { items } = await ok(upgraded.seller.get('/orders', { params: { q: 'مويد عبدالله' } }));

  expect(items).toMatchObject([{ customerName: 'مؤيد عبد الله' }]);
});

test("today's search finds an old delivery", async () => {
  const { items } = await ok(upgraded.seller.get('/deliveries', { params: { q: 'الاء' } }));

  expect(items).toMatchObject([{ customerName: 'آلاء حسن' }]);
});

test('old outside orders are numbered in the order of their booking', async () => {
  const { items } = await ok(upgraded.seller.get('/deliveries'));

  expect(items.map(({ outsideNumber }) => outsideNumber)).toEqual([null, 2, 1]);
});

test("the company's balance counts an old delivery", async () => {
  expect(await ok(upgraded.seller.get('/cash/balance'))).toMatchObject({ balance: 15_000 - 3_000 });
});

test('an old order can be reduced', async () => {
  const { seller, close } = await startUpgradedServer();
  onTestFinished(close);

  const lines = [{ index: 1, qty: 2 }];
  const order = await ok(seller.patch(`/orders/${activeOrder.id}/items`, { lines }));

  expect(order.total).toBe(8_000 + 2 * 500 + 3_000);
});

test('an upgraded database has the columns of a new one', async () => {
  const fresh = await startTestServer();
  onTestFinished(fresh.close);
  const columnsOf = ({ db }: Pick<TestServer, 'db'>) => db.introspection.getTables();

  expect(await columnsOf(upgraded)).toEqual(await columnsOf(fresh));
});
