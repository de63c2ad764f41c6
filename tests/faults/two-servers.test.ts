import { subMinutes } from 'date-fns';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { caller, ok } from '../support/caller';
import { listenLive } from '../support/live-listener';
import { startPlatform } from '../support/platform';
import { runServices } from '../support/run-services';
import { newPhone, PASSCODE, shopDetails } from '../support/world';

const platform = await startPlatform();
afterAll(platform.close);
const [first, second] = await Promise.all([platform.startServer(), platform.startServer()]);

/** Sends the request to both servers, `times` each, all at once. */
async function statusesFromBoth(times: number, path: string, body: object) {
  const requests = Array.from({ length: times }, () => [
    first.anyone.post(path, body),
    second.anyone.post(path, body),
  ]);
  return (await Promise.all(requests.flat())).map(({ status }) => status);
}

test('an order placed on one server rings a phone connected to the other', async () => {
  const seller = await first.openShop();
  const phone = await runServices(second.url, seller);

  await seller.placeOrder();

  // Well before the phone's next poll, so it is the live link that rings.
  await expect.poll(() => phone.sound.ringing, { timeout: 15_000 }).toBe(true);
});

test('a note to every shop reaches the phones on both servers', async () => {
  const { token } = await first.pendingShop();
  const phones = await Promise.all([first, second].map(({ url }) => listenLive(url, token)));
  for (const phone of phones) onTestFinished(phone.close);

  await ok(first.backOffice.post('/admin/notes', { title: 'Eid', body: 'No drivers on Friday.' }));

  await expect
    .poll(() => phones.map(({ changes }) => changes))
    .toEqual([[{ kind: 'notifications' }], [{ kind: 'notifications' }]]);
});

test('signing out on one server ends the session on the other at once', async () => {
  const { token, api } = await first.pendingShop();
  const onSecond = caller(second.url, token);
  await ok(onSecond.get('/shop'));

  await ok(api.post('/auth/logout'));

  expect((await onSecond.get('/shop')).status).toBe(401);
});

test('the two together compare only five of many passcode guesses', async () => {
  const { phone } = await first.pendingShop();

  const statuses = await statusesFromBoth(10, '/auth/login', { phone, passcode: 'not-this' });

  expect(statuses.filter((status) => status !== 429)).toEqual([422, 422, 422, 422, 422]);
});

test('the two together send one code for many requests', async () => {
  const phone = newPhone();

  await statusesFromBoth(5, '/auth/sms-code', { phone, purpose: 'sign_up', language: 'ar' });

  expect(await first.smsTo(phone)).toHaveLength(1);
});

test('the two together compare only five of many code guesses', async () => {
  const phone = newPhone();
  const code = (await first.requestCode(phone)) === '000000' ? '111111' : '000000';

  await statusesFromBoth(10, '/auth/verify', {
    phone,
    code,
    passcode: PASSCODE,
    shop: shopDetails,
  });

  expect(
    await platform.db
      .selectFrom('sms_codes')
      .select('wrongTries')
      .where('phone', '=', phone)
      .execute(),
  ).toEqual([{ wrongTries: 5 }]);
});

test('timed work that several servers run at once takes effect once', async () => {
  const seller = await first.openShop();
  const { id } = await seller.placeOrder();
  await platform.db
    .updateTable('orders')
    .set({ createdAt: subMinutes(new Date(), 3) })
    .where('id', '=', id)
    .execute();

  // A server runs its timed work as it starts, and finishes it before it stops.
  const starting = await Promise.all([platform.startServer(), platform.startServer()]);
  await Promise.all(starting.map((server) => server.stop('SIGTERM')));

  await expect
    .poll(async () => (await first.smsTo(seller.phone)).filter(({ code }) => !code))
    .toHaveLength(1);
});
