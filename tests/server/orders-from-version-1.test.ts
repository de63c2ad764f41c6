import { randomUUID } from 'node:crypto';

import { connectDatabase } from '@warraq/server/database/connect';
import { migrate } from '@warraq/server/database/migrate';
import { shopsAndAccounts } from '@warraq/server/database/migrations/001-shops-and-accounts';
import { files } from '@warraq/server/database/migrations/002-files';
import { menu } from '@warraq/server/database/migrations/003-menu';
import { orders } from '@warraq/server/database/migrations/004-orders';
import { getOrder } from '@warraq/server/orders/get-order';
import { listOrders } from '@warraq/server/orders/list-orders';
import { Migrator, sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { createTestDatabase } from '../support/database';

const own = { id: randomUUID(), shopId: randomUUID() };
const lines = [
  { name: 'دفتر', qty: 6, unitPrice: 1_500 },
  { name: 'Bag', qty: 1, unitPrice: 15_000 },
];

const database = await createTestDatabase();
const db = connectDatabase(database.url);
afterAll(() => db.destroy().then(database.drop));

const upToOrders = {
  '001-shops-and-accounts': shopsAndAccounts,
  '002-files': files,
  '003-menu': menu,
  '004-orders': orders,
};
await new Migrator({ db, provider: { getMigrations: async () => upToOrders } }).migrateToLatest();
await sql`
  with shop as (
    insert into shops (id, name, phone, lat, lng, language, hours, "createdAt")
    values (${own.shopId}, 'Tigris', '+9647700000001', 33, 44, 'ar', '[0,1,2,3,4,5,6]', now())
    returning id
  )
  insert into orders (
    id, "shopId", number, status, segment, "statusEvents", items, subtotal, "deliveryFee", total,
    "customerName", "foldedName", "customerPhone", "addressText", lat, lng, "createdAt", "updatedAt"
  )
  select ${own.id}, id, 1, 'new', 'new', '[{"status":"new"}]', ${JSON.stringify(lines)}, 24000, 0, 24000,
    'مؤيد', 'مؤيد', '+9647700000142', 'Karrada', 33, 44, now(), now()
  from shop
`.execute(db);
await migrate(database.url);

test('an order that version 1 stored is answered with every later field', async () => {
  expect(await getOrder(db, own)).toMatchObject({
    customerNote: null,
    itemsChangedAt: null,
    cancelRequest: null,
    items: lines.map((line) => ({ ...line, orderedQty: line.qty, subject: null, author: null })),
  });
});

test('its customer is found by a spelling that version 1 missed', async () => {
  expect((await listOrders(db, own.shopId, { q: 'مويد', limit: 1 })).items).toHaveLength(1);
});
