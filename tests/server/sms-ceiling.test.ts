import { expect, test } from 'vitest';

import { serverForThisFile } from '../support/server-per-file';
import { newPhone } from '../support/world';

const { anyone, setClock, sms } = await serverForThisFile({ smsPerHour: 2 });

async function askForCodes(count: number) {
  const ask = () =>
    anyone.post('/auth/sms-code', { phone: newPhone(), purpose: 'sign_up', language: 'ar' });
  const answers = await Promise.all(Array.from({ length: count }, ask));
  return answers.map(({ status }) => status).sort();
}

test('no more SMS than the ceiling go out in an hour', async () => {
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
