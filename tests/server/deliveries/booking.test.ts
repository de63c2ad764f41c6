import { checkDueDeliveries } from '@warraq/server/deliveries/check-due-deliveries';
import { CourierUnreachable } from '@warraq/server/gateways/courier';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  bookDriver,
  companyOf,
  confirm,
  deliveriesOf,
  deliveryNews,
  orderWithDriver,
  quoteFor,
  reload,
} from '../../support/deliveries';
import { serverForThisFile } from '../../support/server-per-file';

const { openShop, anyone, backOffice, setClock, clock, context, db } = await serverForThisFile();
const company = companyOf(anyone);

beforeEach(() => company.behave({ mode: 'manual' }));
afterEach(() => vi.restoreAllMocks());

async function quotedOrder() {
  const seller = await openShop();
  const order = await seller.orderIn('ready');
  return { seller, order, quote: await quoteFor(seller, { orderId: order.id }) };
}

/** The next booking request never reaches the company, without the wait of a real timeout. */
function loseNextBookingRequest() {
  return vi.spyOn(context.courier, 'book').mockRejectedValueOnce(new CourierUnreachable());
}

/** The company takes each booking, and its answer never arrives. */
function loseBookingAnswers() {
  const { book } = context.courier;
  vi.spyOn(context.courier, 'book').mockImplementation(async (reference, request) => {
    await book(reference, request);
    throw new CourierUnreachable();
  });
}

function leaveLookUpsUnanswered() {
  return vi.spyOn(context.courier, 'lookUp').mockRejectedValue(new CourierUnreachable());
}

function letMinutesPass(minutes: number) {
  return setClock(addMinutes(clock.now(), minutes));
}

describe('Confirm', () => {
  test('makes a requested delivery that names its order', async () => {
    const { order, delivery } = await orderWithDriver(await openShop());

    expect(delivery).toMatchObject({
      status: 'requested',
      confirming: false,
      orderId: order.id,
      orderNumber: order.number,
      events: [{ status: 'requested', at: delivery.createdAt }],
    });
  });

  test('twice at once books one driver', async () => {
    const { seller, quote } = await quotedOrder();

    const answers = await Promise.all([confirm(seller, quote), confirm(seller, quote)]);

    expect(answers[0].data.id).toBe(answers[1].data.id);
    expect(await company.driversBookedBy(seller)).toHaveLength(1);
  });

  test('on two phones, each with its own quote for one order, books one driver', async () => {
    const { seller, order, quote } = await quotedOrder();
    const otherQuote = await quoteFor(seller, { orderId: order.id });

    const answers = await Promise.all([confirm(seller, quote), confirm(seller, otherQuote)]);

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await company.driversBookedBy(seller)).toHaveLength(1);
  });

  test('repeated after the quote has expired gives the same delivery', async () => {
    const { seller, quote } = await quotedOrder();
    const first = await confirm(seller, quote);

    await letMinutesPass(11);

    expect((await confirm(seller, quote)).data).toEqual(first.data);
  });

  test('racing Deliver myself has one winner', async () => {
    const { seller, order, quote } = await quotedOrder();

    const answers = await Promise.all([
      confirm(seller, quote),
      seller.api.post(`/orders/${order.id}/transition`, { to: 'out_for_delivery' }),
    ]);

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('refused by the company leaves the order free', async () => {
    const { seller, order, quote } = await quotedOrder();
    await company.behave({ mode: 'refuse' });

    const answer = await confirm(seller, quote);

    expect(answer).toMatchObject({ status: 502, data: { code: 'courier_refused' } });
    expect(await seller.getOrder(order.id)).toMatchObject({
      status: 'ready',
      deliveryMode: 'none',
    });
  });

  test('stores our reference before the company is called', async () => {
    const seller = await openShop();
    let storedReferences;
    vi.spyOn(context.courier, 'book').mockImplementation(async () => {
      storedReferences = (await deliveriesOf(seller)).map(({ externalRef }) => externalRef);
      return { events: [] };
    });

    const delivery = await bookDriver(seller);

    expect(storedReferences).toEqual([delivery.externalRef]);
  });

  test('holds no transaction open while the company is called', async () => {
    let openTransactions;
    vi.spyOn(context.courier, 'book').mockImplementation(async () => {
      const { rows } = await sql`
        select pid from pg_stat_activity
        where datname = current_database() and state = 'idle in transaction'
      `.execute(db);
      openTransactions = rows;
      return { events: [] };
    });

    await orderWithDriver(await openShop());

    expect(openTransactions).toEqual([]);
  });
});

describe('an order with a driver on the way to the shop', () => {
  test('stays ready, and names its delivery', async () => {
    const { seller, order, delivery } = await orderWithDriver(await openShop());

    await company.report(delivery, 'assigned');

    expect(await seller.getOrder(order.id)).toMatchObject({
      status: 'ready',
      deliveryMode: 'driver',
      deliveryId: delivery.id,
    });
  });

  test('cannot be delivered by the seller', async () => {
    const { seller, order } = await orderWithDriver(await openShop());

    const answer = await seller.api.post(`/orders/${order.id}/transition`, {
      to: 'out_for_delivery',
    });

    expect(answer.status).toBe(409);
  });

  test('cannot be cancelled by the back office', async () => {
    const { order } = await orderWithDriver(await openShop());

    const answer = await backOffice.post(`/admin/orders/${order.id}/cancel`, { note: 'Stuck' });

    expect(answer.status).toBe(409);
  });
});

describe('a booking whose answer is lost', () => {
  test('gives one delivery and one driver when it is retried', async () => {
    const { seller, quote } = await quotedOrder();
    loseBookingAnswers();

    await confirm(seller, quote);
    await confirm(seller, quote);

    expect(await deliveriesOf(seller)).toHaveLength(1);
    expect(await company.driversBookedBy(seller)).toHaveLength(1);
  });

  test('is found by its reference when it is not retried', async () => {
    const { seller, quote } = await quotedOrder();
    loseBookingAnswers();
    await confirm(seller, quote);

    await letMinutesPass(1);

    expect(await deliveriesOf(seller)).toMatchObject([{ status: 'requested', confirming: false }]);
  });
});

describe('a booking whose outcome is unknown', () => {
  test('is confirming', async () => {
    loseNextBookingRequest();

    expect(await bookDriver(await openShop())).toMatchObject({
      status: 'requested',
      confirming: true,
    });
  });

  test('keeps its order from a second driver', async () => {
    loseNextBookingRequest();
    const { seller, order } = await orderWithDriver(await openShop());

    expect((await seller.api.post('/deliveries/quote', { orderId: order.id })).status).toBe(409);
  });

  test('keeps the account from being deleted', async () => {
    const seller = await openShop();
    loseNextBookingRequest();
    await bookDriver(seller);

    const answer = await seller.api.delete('/account', { data: { passcode: seller.passcode } });

    expect(answer.status).toBe(409);
  });

  test('stays confirming for as long as the company is silent', async () => {
    loseNextBookingRequest();
    const { seller, delivery } = await orderWithDriver(await openShop());
    leaveLookUpsUnanswered();

    await letMinutesPass(60);

    expect(await reload(seller, delivery)).toEqual(delivery);
  });

  test('is looked up again after a look-up that got no answer', async () => {
    loseNextBookingRequest();
    const { seller, delivery } = await orderWithDriver(await openShop());
    const lookUp = leaveLookUpsUnanswered();
    await letMinutesPass(1);
    lookUp.mockRestore();

    await letMinutesPass(1);

    expect((await reload(seller, delivery)).confirming).toBe(false);
  });

  test('is settled by an event that comes first', async () => {
    loseNextBookingRequest();
    const { seller, delivery } = await orderWithDriver(await openShop());

    await company.report(delivery, 'assigned');

    expect(await reload(seller, delivery)).toMatchObject({ status: 'assigned', confirming: false });
  });

  test('fails and frees its order if the company never had it', async () => {
    loseNextBookingRequest();
    const { seller, order, delivery } = await orderWithDriver(await openShop());

    await letMinutesPass(1);

    expect((await reload(seller, delivery)).status).toBe('failed');
    expect(await seller.getOrder(order.id)).toMatchObject({
      status: 'ready',
      deliveryMode: 'none',
    });
  });

  test('books nobody if its request turns up after it has failed', async () => {
    const book = loseNextBookingRequest();
    const { seller } = await orderWithDriver(await openShop());
    await letMinutesPass(1);

    await context.courier.book(...book.mock.calls[0]);

    expect(await company.driversBookedBy(seller)).toEqual([]);
  });

  test('is looked up by only one of two servers', async () => {
    loseNextBookingRequest();
    const { seller, delivery } = await orderWithDriver(await openShop());
    const lookUp = vi.spyOn(context.courier, 'lookUp');
    clock.stoppedAt = addMinutes(clock.now(), 1);

    await Promise.all([checkDueDeliveries(context), checkDueDeliveries(context)]);

    expect(lookUp.mock.calls.filter(([reference]) => reference === delivery.id)).toHaveLength(1);
    expect(await deliveryNews(seller)).toEqual(['Delivery failed']);
  });
});
