import { expect, test } from 'vitest';

import { serverForThisFile } from '../support/server-per-file';
import { newPhone } from '../support/world';

const { anyone, openShop, setClock, sms, smsTo } = await serverForThisFile({ smsPerHour: 3 });

async function askForCodes(count: number) {
  const ask = () =>
    anyone.post('/auth/sms-code', { phone: newPhone(), purpose: 'sign_up', language: 'ar' });
  const answers = await Promise.all(Array.from({ length: count }, ask));
  return answers.map(({ status }) => status).sort();
}

test("codes stop short of the hour's ceiling", async () => {
  await setClock('2027-01-09T09:10Z');

  expect(await askForCodes(4)).toEqual([200, 200, 429, 429]);
});

test('the next hour starts afresh', async () => {
  await setClock('2027-01-10T09:10Z');
  await askForCodes(2);
  await setClock('2027-01-10T10:10Z');

  expect(await askForCodes(2)).toEqual([200, 200]);
});

test('tries while the gateway is down do not use up the hour', async () => {
  await setClock('2027-01-11T09:10Z');
  sms.outcome = 'unavailable';
  await askForCodes(2);
  sms.outcome = 'sent';

  expect(await askForCodes(2)).toEqual([200, 200]);
});

test('a flood of codes leaves room for a reminder', async () => {
  await setClock('2027-01-12T09:10Z');
  const seller = await openShop();
  await seller.placeOrder();
  await askForCodes(4);

  await setClock('2027-01-12T09:12Z');

  expect((await smsTo(seller.phone))[0].text).toContain('1 new order is waiting');
});
