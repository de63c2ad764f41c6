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

test('one order sends one SMS, however long it waits', async () => {
  const { reminders } = await shopWithNewOrder();

  for (const minute of [2, 13, 30]) await atMinute(minute);

  expect(await reminders()).toHaveLength(1);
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
