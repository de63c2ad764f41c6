import { createHmac, randomUUID } from 'node:crypto';

import { startCourierStandIn } from '@warraq/dev-server/courier/stand-in';
import { CourierUnreachable } from '@warraq/server/gateways/courier';
import { createHttpCourier } from '@warraq/server/gateways/http-courier';
import { assert, expect, onTestFinished, test } from 'vitest';

const shop = { name: 'دجلة', phone: '+9647700000001', addressText: '', lat: 33.34, lng: 44.39 };
const home = { name: 'زينب', phone: '+9647700000142', addressText: '', lat: 33.3, lng: 44.42 };
const trip = { pickup: shop, dropoff: home, cashToCollect: 17_900 };

async function startCompany() {
  const standIn = await startCourierStandIn(() => new Date());
  onTestFinished(standIn.close);
  const settings = { ...standIn.settings, timeoutMs: 5_000 };
  const courier = createHttpCourier(settings);
  const quote = await courier.quote(trip);
  assert(quote !== 'refused');
  const request = { ...trip, quoteRef: quote.quoteRef, note: null };
  return { company: standIn.company, settings, courier, quote, request, reference: randomUUID() };
}

test('the stand-in charges by distance, in multiples of 250', async () => {
  const { quote } = await startCompany();

  expect(quote.fee).toBe(2_000 + 5 * 250);
});

test('a reference sent twice books one driver', async () => {
  const { courier, company, reference, request } = await startCompany();

  await courier.book(reference, request);
  await courier.book(reference, request);

  expect(company.bookings()).toHaveLength(1);
});

test('a booking that arrives after its own cancel is refused', async () => {
  const { courier, reference, request } = await startCompany();

  await courier.cancel(reference);

  expect(await courier.book(reference, request)).toBe('refused');
});

test('a company that does not answer in time is unreachable', async () => {
  const { company, settings } = await startCompany();
  company.mode = 'timeout';

  const impatient = createHttpCourier({ ...settings, timeoutMs: 20 });

  await expect(impatient.quote(trip)).rejects.toThrow(CourierUnreachable);
});

test('a bare 404 is not read as "not booked"', async () => {
  const { settings, reference } = await startCompany();

  const misdirected = createHttpCourier({ ...settings, url: `${settings.url}/wrong-path` });

  await expect(misdirected.lookUp(reference)).rejects.toThrow(CourierUnreachable);
});

test('an event signed as the protocol describes is read', async () => {
  const { courier, settings, reference } = await startCompany();
  const event = { reference, sequence: 1, status: 'picked_up', at: '2027-01-09T13:33:00Z' };
  const rawBody = JSON.stringify(event, null, 2);
  const signature = createHmac('sha256', settings.signingSecret).update(`1800000000.${rawBody}`);
  const headers = {
    'x-courier-timestamp': '1800000000',
    'x-courier-signature': signature.digest('hex'),
  };

  const read = courier.readEvent({ headers, rawBody }, new Date(1_800_000_000_000));

  expect(read).toEqual({ ok: true, value: event });
});
