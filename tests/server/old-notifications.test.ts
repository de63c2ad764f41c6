import { purgeNotifications } from '@warraq/server/notifications/purge-notifications';
import { addDays } from 'date-fns';
import { expect, test } from 'vitest';

import { ok } from '../support/caller';
import type { Seller } from '../support/seller';
import { serverForThisFile } from '../support/server-per-file';

const { openShop, backOffice, context } = await serverForThisFile();

const readAll = (seller: Seller) => ok(seller.api.put('/notifications', { read: true }));

async function kindsKeptAfter(days: number, seller: Seller) {
  await purgeNotifications({ ...context, now: () => addDays(new Date(), days) });
  return (await seller.notifications()).map(({ kind }) => kind);
}

test.each([
  [89, true],
  [91, false],
])("an order's read notification is kept after %i days: %s", async (days, isKept) => {
  const seller = await openShop();
  await seller.placeOrder();
  await readAll(seller);

  expect((await kindsKeptAfter(days, seller)).includes('new_order')).toBe(isKept);
});

test('an unread one is kept', async () => {
  const seller = await openShop();
  await seller.placeOrder();

  expect(await kindsKeptAfter(91, seller)).toContain('new_order');
});

test("the back office's notes and reviews are kept", async () => {
  const seller = await openShop();
  await ok(backOffice.post('/admin/notes', { title: 'Eid', body: 'No drivers on Friday.' }));
  await readAll(seller);

  expect(await kindsKeptAfter(91, seller)).toEqual(['admin_note', 'approval']);
});
