import { bookingSchema } from '@warraq/server/gateways/courier-messages';
import { beforeEach, describe, expect, test } from 'vitest';

import { ok } from '../../support/caller';
import {
  bookDriver,
  companyOf,
  deliveryNews,
  orderWithDriver,
  reload,
} from '../../support/deliveries';
import { serverForThisFile } from '../../support/server-per-file';

const { openShop, anyone, setClock, context } = await serverForThisFile();
const company = companyOf(anyone);

beforeEach(() => company.behave({ mode: 'manual', fee: 3_000 }));

test("a failure keeps the company's reason, and its notification gives it", async () => {
  const seller = await openShop();
  const delivery = await bookDriver(seller);

  await company.report(delivery, 'failed', { reason: 'No answer at the door' });

  expect((await reload(seller, delivery)).endReason).toBe('No answer at the door');
  expect((await seller.notifications())[0].body).toBe(
    'Outside order 1 · Noor Hassan · No answer at the door',
  );
});

test.each([9_000, 0])('%i collected counts in place of the cash to collect', async (cash) => {
  const seller = await openShop();

  await company.report(await bookDriver(seller), 'delivered', { cashCollected: cash });

  expect((await ok(seller.api.get('/cash'))).driverCash).toBe(cash);
  expect((await ok(seller.api.get('/cash/balance'))).balance).toBe(cash - 3_000);
});

test('a failure that follows a lost pickup is looked up, so the seller learns who has the goods', async () => {
  const seller = await openShop();
  await setClock('2027-01-09T13:00:00Z');
  const delivery = await bookDriver(seller);
  await company.report(delivery, 'picked_up', { lost: true });
  await company.report(delivery, 'failed');

  await setClock('2027-01-09T13:03:00Z');

  const { events } = await reload(seller, delivery);
  expect(events.map(({ status }) => status)).toEqual(['requested', 'picked_up', 'failed']);
});

test('a look-up is read though its reason is too long', () => {
  const event = {
    sequence: 1,
    status: 'failed',
    at: '2027-01-09T13:00:00Z',
    reason: 'م'.repeat(201),
  };

  expect(bookingSchema.validateSync({ events: [event] }).events[0].reason).toBe('م'.repeat(200));
});

describe('an event that arrives after the end', () => {
  test('fills in its time and its driver', async () => {
    const seller = await openShop();
    await setClock('2027-01-09T13:00:00Z');
    const delivery = await bookDriver(seller);
    await setClock('2027-01-09T13:00:30Z');
    await company.report(delivery, 'picked_up', { driverName: 'Haider', lost: true });
    await setClock('2027-01-09T13:01:00Z');
    await company.report(delivery, 'delivered');

    await company.report(delivery, 'picked_up', { driverName: 'Haider' });

    expect(await reload(seller, delivery)).toMatchObject({
      status: 'delivered',
      driverName: 'Haider',
      events: [{}, { status: 'picked_up', at: '2027-01-09T13:00:30.000Z' }, {}],
    });
  });

  test('neither moves the order nor makes a notification', async () => {
    const { seller, order, delivery } = await orderWithDriver(await openShop());
    await company.report(delivery, 'failed');
    await bookDriver(seller, { orderId: order.id });

    await company.report(delivery, 'picked_up');

    expect((await seller.getOrder(order.id)).status).toBe('ready');
    expect(await deliveryNews(seller)).toEqual(['Delivery failed']);
  });

  test("brings no driver's name into a deleted account", async () => {
    const seller = await openShop();
    const delivery = await bookDriver(seller);
    await company.report(delivery, 'delivered');
    await ok(seller.api.delete('/account', { data: { passcode: seller.passcode } }));

    await company.report(delivery, 'assigned');

    const stored = context.db.selectFrom('deliveries').select('driverName');
    expect(await stored.where('id', '=', delivery.id).execute()).toEqual([{ driverName: null }]);
  });
});
