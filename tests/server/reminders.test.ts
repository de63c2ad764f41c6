import { addSeconds } from 'date-fns';
import { expect, test } from 'vitest';

import { serverForThisFile } from '../support/server-per-file';
import { newPhone } from '../support/world';

const { openShop, setClock, smsTo, sms } = await serverForThisFile();

const atMinute = (minute: number) => setClock(addSeconds('2027-01-09T09:00Z', minute * 60));

async function shopWithNewOrder(details = {}) {
  await atMinute(0);
  const seller = await openShop(details);
  const order = await seller.placeOrder();
  const reminders = async () => (await smsTo(seller.phone)).filter(({ code }) => !code);
  return { seller, order, reminders };
}

test('no SMS goes before two minutes', async () => {
  const { reminders } = await shopWithNewOrder();

  await atMinute(1.9);

  expect(await reminders()).toEqual([]);
});

test("an order unanswered for two minutes sends an SMS in the shop's language", async () => {
  const { reminders } = await shopWithNewOrder({ language: 'ar' });

  await atMinute(2);

  expect(await reminders()).toMatchObject([{ text: expect.stringContaining('طلب جديد') }]);
});

test("it goes to the owner's sign-in phone, not the shop's", async () => {
  const { seller, reminders } = await shopWithNewOrder();
  await seller.updateShop({ phone: newPhone() });

  await atMinute(2);

  expect(await reminders()).toHaveLength(1);
});

test('an answered order sends none', async () => {
  const { seller, order, reminders } = await shopWithNewOrder();
  await seller.takeTo(order, 'accepted');

  await atMinute(2);

  expect(await reminders()).toEqual([]);
});

test('an unanswered order sends an SMS every ten minutes, three in all', async () => {
  const { reminders } = await shopWithNewOrder();
  const countsByMinute: Record<number, number> = {};

  for (const minute of [2, 11, 12, 21, 22, 32, 480]) {
    await atMinute(minute);
    countsByMinute[minute] = (await reminders()).length;
  }

  expect(countsByMinute).toEqual({ 2: 1, 11: 1, 12: 2, 21: 2, 22: 3, 32: 3, 480: 3 });
});

test('answering the order ends its reminders', async () => {
  const { seller, order, reminders } = await shopWithNewOrder();
  await atMinute(2);
  await seller.takeTo(order, 'accepted');

  await atMinute(12);

  expect(await reminders()).toHaveLength(1);
});

test('a later order gets three of its own', async () => {
  const { seller, reminders } = await shopWithNewOrder();
  for (const minute of [2, 12, 22]) await atMinute(minute);
  await seller.placeOrder();

  for (const minute of [32, 42, 52, 62]) await atMinute(minute);

  expect(await reminders()).toHaveLength(6);
});

test.each([
  ['en', 1, 'Warraq: 1 new order is waiting for your answer. Open the app.'],
  ['en', 2, 'Warraq: 2 new orders are waiting for your answer. Open the app.'],
  ['ar', 2, 'ورّاق: لديك طلبان جديدان بانتظار ردّك. افتح التطبيق.'],
  ['ar', 3, 'ورّاق: لديك 3 طلبات جديدة بانتظار ردّك. افتح التطبيق.'],
  ['ar', 11, 'ورّاق: لديك 11 طلباً جديداً بانتظار ردّك. افتح التطبيق.'],
])('in %s the SMS says that %i wait', async (language, waiting, text) => {
  const { seller, reminders } = await shopWithNewOrder({ language });
  for (let placed = 1; placed < waiting; placed += 1) await seller.placeOrder();

  await atMinute(2);

  expect(await reminders()).toMatchObject([{ text }]);
});

test.each([
  [11, 1],
  [12, 2],
])('with a second order waiting, by minute %i the owner has %i', async (minute, count) => {
  const { seller, reminders } = await shopWithNewOrder();
  await atMinute(2);
  await seller.placeOrder();

  await atMinute(minute);

  expect(await reminders()).toHaveLength(count);
});

test('a reminder that the gateway could not take is sent when it is back', async () => {
  const { reminders } = await shopWithNewOrder();
  sms.outcome = 'unavailable';
  await atMinute(2);
  sms.outcome = 'sent';

  await atMinute(3);

  expect(await reminders()).toHaveLength(1);
});

test('a reminder that may have gone is not sent again', async () => {
  const { reminders } = await shopWithNewOrder();
  sms.outcome = 'unconfirmed';

  for (const minute of [2, 3]) await atMinute(minute);

  expect(await reminders()).toHaveLength(1);
});
