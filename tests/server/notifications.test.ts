import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { ok } from '../support/caller';
import { serverForThisFile } from '../support/server-per-file';

const { openShop, pendingShop, backOffice } = await serverForThisFile();

const sendNote = (title: string, shopId?: string) =>
  backOffice.post('/admin/notes', { title, body: 'Details', shopId });

test('a new order is worded with its number and total', async () => {
  const seller = await openShop();

  const order = await seller.placeOrder();

  expect((await seller.notifications())[0]).toMatchObject({
    kind: 'new_order',
    refId: order.id,
    title: 'New order #1',
    body: 'Cash total 4,500 IQD',
  });
});

test('marking those about one order leaves the others unread', async () => {
  const seller = await openShop();
  const [opened, other] = [await seller.placeOrder(), await seller.placeOrder()];

  await ok(seller.api.put('/notifications', { read: true, refId: opened.id }));

  expect(await seller.notifications()).toMatchObject([
    { refId: other.id, read: false },
    { refId: opened.id, read: true },
    { kind: 'approval', read: false },
  ]);
});

test('marking up to one notification leaves the later ones unread', async () => {
  const seller = await openShop();
  const [approval] = await seller.notifications();
  await seller.placeOrder();

  await ok(seller.api.put('/notifications', { read: true, upTo: approval.id }));

  expect(await seller.notifications()).toMatchObject([{ read: false }, { read: true }]);
});

test('old notifications follow a change of language', async () => {
  const seller = await openShop({ language: 'en' });

  await seller.updateShop({ language: 'ar' });

  expect(await seller.notifications()).toMatchObject([{ title: 'تم اعتماد مكتبتك' }]);
});

test('the list is worded in the language asked for, whatever the shop’s is', async () => {
  const { api } = await openShop({ language: 'ar' });

  const { items } = await ok(api.get('/notifications?language=en'));

  expect(items).toMatchObject([{ title: 'Your shop is approved' }]);
});

test('one notification is worded in the language asked for', async () => {
  const seller = await openShop({ language: 'ar' });
  const [{ id }] = await seller.notifications();

  const { title } = await ok(seller.api.get(`/notifications/${id}?language=en`));

  expect(title).toBe('Your shop is approved');
});

test('a language that Warraq does not have is refused', async () => {
  const { api } = await openShop();

  expect(await api.get('/notifications?language=fr')).toMatchObject({
    status: 422,
    data: { fields: { language: expect.any(String) } },
  });
});

test('a note from the back office stays as written', async () => {
  const seller = await pendingShop({ language: 'ar' });

  await sendNote('Eid hours', seller.shop.id);

  expect(await seller.notifications()).toMatchObject([
    { kind: 'admin_note', title: 'Eid hours', body: 'Details' },
  ]);
});

test('a note for one shop reaches no other', async () => {
  const [addressee, other] = [await pendingShop(), await pendingShop()];

  await ok(sendNote('For you', addressee.shop.id));

  expect(await other.notifications()).toEqual([]);
});

test('a note with no shop reaches every shop', async () => {
  const sellers = [await pendingShop(), await pendingShop()];

  await sendNote('For all');

  expect(await Promise.all(sellers.map((seller) => seller.notifications()))).toMatchObject([
    [{ title: 'For all' }],
    [{ title: 'For all' }],
  ]);
});

test('a note for an unknown shop is 404', async () => {
  expect((await sendNote('For nobody', randomUUID())).status).toBe(404);
});

test('the second page goes on from the first, newest first', async () => {
  const { api, shop } = await pendingShop();
  for (const title of ['First', 'Second', 'Third']) await sendNote(title, shop.id);
  const { nextCursor } = await ok(api.get('/notifications?limit=1'));

  const page = await ok(api.get('/notifications', { params: { cursor: nextCursor } }));

  expect(page).toMatchObject({
    items: [{ title: 'Second' }, { title: 'First' }],
    nextCursor: null,
  });
});

test('marking one read leaves the others unread', async () => {
  const seller = await openShop();
  await seller.placeOrder();
  const [latest] = await seller.notifications();

  const list = await ok(seller.api.put(`/notifications/${latest.id}`, { read: true }));

  expect(list).toMatchObject({ items: [{ read: true }, { read: false }], unreadCount: 1 });
});

test('marking all read leaves none unread', async () => {
  const seller = await openShop();
  await seller.placeOrder();

  expect((await ok(seller.api.put('/notifications', { read: true }))).unreadCount).toBe(0);
});
