import { CourierUnreachable } from '@warraq/server/gateways/courier';
import { addDays } from 'date-fns/addDays';
import { subSeconds } from 'date-fns/subSeconds';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import {
  bookDriver,
  companyOf,
  confirm,
  KUWAIT_CITY,
  outsideOrder,
  quoteFor,
} from '../../support/deliveries';
import { serverForThisFile } from '../../support/server-per-file';

const { openShop, pendingShop, anyone, setClock, context, db } = await serverForThisFile();
const company = companyOf(anyone);

beforeEach(() => company.behave({ mode: 'manual' }));

describe('a quote', () => {
  test("gives the company's fee, for ten minutes", async () => {
    const seller = await openShop();
    await company.behave({ fee: 3_500 });

    expect(await quoteFor(seller)).toMatchObject({ fee: 3_500, expiresInSeconds: 600 });
  });

  test('names an unfinished delivery to the same phone', async () => {
    const seller = await openShop();
    const delivery = await bookDriver(seller);

    expect((await quoteFor(seller)).activeDeliveryId).toBe(delivery.id);
  });

  test('names no delivery that has ended', async () => {
    const seller = await openShop();
    await company.report(await bookDriver(seller), 'delivered');

    expect((await quoteFor(seller)).activeDeliveryId).toBeNull();
  });

  test('names no delivery to another phone', async () => {
    const seller = await openShop();
    await bookDriver(seller, { ...outsideOrder, customerPhone: '+9647700000178' });

    expect((await quoteFor(seller)).activeDeliveryId).toBeNull();
  });

  test("names no delivery of another shop's", async () => {
    await bookDriver(await openShop());

    expect((await quoteFor(await openShop())).activeDeliveryId).toBeNull();
  });

  test('keeps its fee until its last second', async () => {
    const seller = await openShop();
    const quote = await quoteFor(seller);
    await company.behave({ fee: quote.fee + 1_000 });

    await setClock(subSeconds(quote.expiresAt, 1));

    expect((await confirm(seller, quote)).data).toMatchObject({ fee: quote.fee });
  });

  test('books nothing once it has expired', async () => {
    const seller = await openShop();
    const quote = await quoteFor(seller);

    await setClock(quote.expiresAt);

    expect(await confirm(seller, quote)).toMatchObject({
      status: 409,
      data: { code: 'quote_expired' },
    });
  });

  test('expires when the shop moves its pin', async () => {
    const seller = await openShop();
    const quote = await quoteFor(seller);

    await seller.updateShop({ lat: 36.19, lng: 44.01 });

    expect((await confirm(seller, quote)).data.code).toBe('quote_expired');
  });

  test('cannot be confirmed by another shop', async () => {
    const quote = await quoteFor(await openShop());

    expect((await confirm(await openShop(), quote)).status).toBe(404);
  });

  test('does not give its delivery away to another shop', async () => {
    const seller = await openShop();
    const quote = await quoteFor(seller);
    await confirm(seller, quote);

    expect((await confirm(await openShop(), quote)).status).toBe(404);
  });

  test('keeps its destination and amount, whatever is sent with Confirm', async () => {
    const seller = await openShop();
    const { quoteId } = await quoteFor(seller);

    const { data } = await seller.api.post('/deliveries', {
      quoteId,
      lat: 36.19,
      cashToCollect: 1,
    });

    expect(data).toMatchObject(outsideOrder);
  });

  test("is deleted with its customer's details if it is never used", async () => {
    const { quoteId, expiresAt } = await quoteFor(await openShop());

    await setClock(addDays(expiresAt, 2));

    expect(await db.selectFrom('quotes').select('id').where('id', '=', quoteId).execute()).toEqual(
      [],
    );
  });

  test('is 502 when the company refuses', async () => {
    const seller = await openShop();
    await company.behave({ mode: 'refuse' });

    const answer = await seller.api.post('/deliveries/quote', outsideOrder);

    expect(answer).toMatchObject({ status: 502, data: { code: 'courier_refused' } });
  });

  test('is 504 when the company does not answer', async () => {
    const seller = await openShop();
    vi.spyOn(context.courier, 'quote').mockRejectedValueOnce(new CourierUnreachable());

    const answer = await seller.api.post('/deliveries/quote', outsideOrder);

    expect(answer).toMatchObject({ status: 504, data: { code: 'courier_unreachable' } });
  });
});

describe('a platform order', () => {
  test('gets no quote before it is ready', async () => {
    const seller = await openShop();
    const order = await seller.orderIn('preparing');

    const answer = await seller.api.post('/deliveries/quote', { orderId: order.id });

    expect(answer).toMatchObject({
      status: 409,
      data: { code: 'order_not_ready', current: order },
    });
  });

  test('gets no quote for another shop', async () => {
    const order = await (await openShop()).orderIn('ready');
    const other = await openShop();

    expect((await other.api.post('/deliveries/quote', { orderId: order.id })).status).toBe(404);
  });

  test('has its total collected by the driver', async () => {
    const seller = await openShop();
    const order = await seller.orderIn('ready', { deliveryFee: 3_000 });

    const delivery = await bookDriver(seller, { orderId: order.id });

    expect(delivery.cashToCollect).toBe(1_500 + 3_000);
  });

  test('keeps the delivery fee that the customer agreed to', async () => {
    const seller = await openShop();
    const order = await seller.orderIn('ready', { deliveryFee: 3_000 });
    await company.behave({ fee: 5_000 });

    await bookDriver(seller, { orderId: order.id });

    expect(await seller.getOrder(order.id)).toMatchObject({
      deliveryFee: 3_000,
      total: order.total,
    });
  });

  test('still gets a driver after its shop is suspended', async () => {
    const seller = await openShop();
    const order = await seller.orderIn('ready');
    await seller.review('suspended', 'Complaints');

    expect((await bookDriver(seller, { orderId: order.id })).status).toBe('requested');
  });
});

describe('an outside order', () => {
  test('to Kuwait City is refused', async () => {
    const seller = await openShop();

    const answer = await seller.api.post('/deliveries/quote', { ...outsideOrder, ...KUWAIT_CITY });

    expect(answer).toMatchObject({ status: 422, data: { fields: { lat: 'pin_outside_iraq' } } });
  });

  test('to Al-Faw is accepted', async () => {
    const alFaw = { lat: 29.974, lng: 48.473 };

    expect(await bookDriver(await openShop(), { ...outsideOrder, ...alFaw })).toMatchObject(alFaw);
  });

  test('needs neither a name nor cash to collect', async () => {
    const prepaid = { ...outsideOrder, customerName: undefined, cashToCollect: 0 };

    expect(await bookDriver(await openShop(), prepaid)).toMatchObject({
      customerName: '',
      cashToCollect: 0,
    });
  });

  test('is refused until the shop is approved', async () => {
    const seller = await pendingShop();

    expect((await seller.api.post('/deliveries/quote', outsideOrder)).status).toBe(403);
  });

  test('is refused if the shop is suspended between the quote and Confirm', async () => {
    const seller = await openShop();
    const quote = await quoteFor(seller);

    await seller.review('suspended', 'Complaints');

    expect((await confirm(seller, quote)).status).toBe(403);
  });
});
