import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { bookDriver } from '../support/deliveries';
import { serverForThisFile } from '../support/server-per-file';
import { aroundTheClock } from '../support/world';

const lines: string[] = [];
const { anyone, customer, openShop, signUp, smsTo, db } = await serverForThisFile({
  log: { level: 'info', stream: { write: (line) => lines.push(line) } },
});

const entries = () => lines.map((line) => JSON.parse(line));
const logged = (secrets: (string | undefined)[]) =>
  secrets.filter((secret) => new RegExp(`\\b${secret}\\b`, 'i').test(lines.join('')));
const crash = {
  errorType: 'TypeError',
  frames: ['OrderCard:1:2048'],
  route: '/(app)/order/[id]',
  version: '1.0.0',
};

test('a request is logged under the id that its answer carries', async () => {
  const { headers } = await anyone.get('/health');

  await expect
    .poll(entries)
    .toContainEqual(
      expect.objectContaining({ reqId: headers['x-request-id'], route: '/health', status: 200 }),
    );
});

test('no phone, name, address, code, passcode or token is logged, from a body or a query', async () => {
  const seller = await signUp();
  await seller.updateShop({ hours: aroundTheClock() });
  await seller.review('approved');
  await seller.placeOrder();
  await bookDriver(seller);
  await seller.api.get('/orders?q=Zainab');
  await seller.api.get('/nowhere/Zainab?phone=07700000142');
  await seller.api.get('/orders/%E0?q=Zainab');
  const [{ code }] = await smsTo(seller.phone);

  expect(
    logged([
      seller.phone.slice(1),
      seller.passcode,
      seller.token,
      code,
      'Zainab',
      'Karrada',
      'Tigris',
      '07700000142',
    ]),
  ).toEqual([]);
});

test('a database error is logged without the value that it quotes', async () => {
  const seller = await openShop();
  await sql`alter table orders add constraint broken check ("customerName"::integer > 0) not valid`.execute(
    db,
  );
  onTestFinished(
    async () => void (await sql`alter table orders drop constraint broken`.execute(db)),
  );

  await customer.post('/customer/orders', await seller.orderRequest({ customerName: 'Maryam' }));

  expect(entries()).toContainEqual(
    expect.objectContaining({ err: expect.objectContaining({ type: 'DatabaseError' }) }),
  );
  expect(logged(['Maryam'])).toEqual([]);
});

test('a crash report is logged without any field but its own', async () => {
  await anyone.post('/crash-reports', { ...crash, message: 'Cannot read Omar' });

  expect(entries().map((entry) => entry.crash)).toContainEqual(crash);
  expect(logged(['Omar'])).toEqual([]);
});

test('a crash report with free text is refused', async () => {
  expect(
    (await anyone.post('/crash-reports', { ...crash, route: '/order/search?q=07701234567' }))
      .status,
  ).toBe(422);
});
