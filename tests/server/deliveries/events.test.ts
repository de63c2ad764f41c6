import { randomUUID } from 'node:crypto';

import { signatureHeaders } from '@warraq/dev-server/courier/signature';
import type { Delivery } from '@warraq/domain/delivery';
import { addMinutes } from 'date-fns/addMinutes';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  bookDriver,
  companyOf,
  deliveryNews,
  orderWithDriver,
  reload,
} from '../../support/deliveries';
import { serverForThisFile } from '../../support/server-per-file';

const { openShop, anyone, setClock, courier, db } = await serverForThisFile();
const company = companyOf(anyone);

beforeEach(() => company.behave({ mode: 'manual' }));

function stepsOf({ events }: Delivery) {
  return events.map(({ status }) => status);
}

describe("the company's events", () => {
  test('name the driver', async () => {
    const { seller, delivery } = await orderWithDriver(await openShop());

    await company.report(delivery, 'assigned', {
      driverName: 'Haider',
      driverPhone: '0780 000 0311',
    });

    expect(await reload(seller, delivery)).toMatchObject({
      driverName: 'Haider',
      driverPhone: '+9647800000311',
    });
  });

  test('send the order out for delivery at pickup', async () => {
    const { seller, order, delivery } = await orderWithDriver(await openShop());

    await company.report(delivery, 'picked_up');

    expect(await seller.getOrder(order.id)).toMatchObject({
      status: 'out_for_delivery',
      deliveryMode: 'driver',
    });
  });

  test('are the only way to delivered for an order that a driver has', async () => {
    const { seller, order, delivery } = await orderWithDriver(await openShop());
    await company.report(delivery, 'picked_up');

    const answer = await seller.api.post(`/orders/${order.id}/transition`, { to: 'delivered' });

    expect(answer.status).toBe(409);
  });

  test('give the customer the pickup that delivered implies', async () => {
    const { seller, order, delivery } = await orderWithDriver(await openShop());

    await company.report(delivery, 'delivered');

    expect((await seller.statusHistory(order.id)).slice(-3)).toEqual([
      'ready',
      'out_for_delivery',
      'delivered',
    ]);
  });

  test('each make a notification that opens the delivery', async () => {
    const { seller, delivery } = await orderWithDriver(await openShop());

    await company.report(delivery, 'assigned');
    await company.report(delivery, 'picked_up');

    expect((await seller.notifications()).slice(0, 2)).toMatchObject([
      { kind: 'delivery_update', refId: delivery.id, title: 'Picked up by the driver' },
      { kind: 'delivery_update', refId: delivery.id, title: 'Driver assigned' },
    ]);
  });

  test('make one step and one notification when repeated', async () => {
    const { seller, delivery } = await orderWithDriver(await openShop());

    await Promise.all([company.report(delivery, 'assigned'), company.report(delivery, 'assigned')]);

    expect(stepsOf(await reload(seller, delivery))).toEqual(['requested', 'assigned']);
    expect(await deliveryNews(seller)).toEqual(['Driver assigned']);
  });

  test('tell the seller of a second driver who replaces the first', async () => {
    const { seller, delivery } = await orderWithDriver(await openShop());
    await company.report(delivery, 'assigned', { driverName: 'Haider' });

    await company.report(delivery, 'assigned', { driverName: 'Mustafa' });

    expect((await reload(seller, delivery)).driverName).toBe('Mustafa');
    expect((await seller.notifications())[0].body).toContain('Mustafa');
  });

  test('take a delivery to its end when the stand-in runs on its timer', async () => {
    await company.behave({ mode: 'timer' });
    const { seller, delivery } = await orderWithDriver(await openShop());

    await setClock(addMinutes(delivery.createdAt, 1));

    expect(stepsOf(await reload(seller, delivery))).toEqual([
      'requested',
      'assigned',
      'picked_up',
      'delivered',
    ]);
  });
});

describe('a failed delivery', () => {
  test('returns the order to ready, and a second driver completes it', async () => {
    const { seller, order, delivery } = await orderWithDriver(await openShop());
    await company.report(delivery, 'picked_up');
    await company.report(delivery, 'failed');

    await company.report(await bookDriver(seller, { orderId: order.id }), 'delivered');

    expect((await seller.statusHistory(order.id)).slice(-4)).toEqual([
      'out_for_delivery',
      'ready',
      'out_for_delivery',
      'delivered',
    ]);
  });

  test('lets the seller deliver the order', async () => {
    const { seller, order, delivery } = await orderWithDriver(await openShop());
    await company.report(delivery, 'failed');

    expect(await seller.takeTo(order, 'delivered')).toMatchObject({ deliveryMode: 'self' });
  });

  test('leaves the order alone when its late events come during the next attempt', async () => {
    const { seller, order, delivery } = await orderWithDriver(await openShop());
    await company.report(delivery, 'failed');
    await bookDriver(seller, { orderId: order.id });
    const withSecondDriver = await seller.getOrder(order.id);

    await company.report(delivery, 'delivered');
    await company.report(delivery, 'cancelled');

    expect(await seller.getOrder(order.id)).toEqual(withSecondDriver);
  });
});

describe('a quiet delivery', () => {
  test('catches up on the events that never came', async () => {
    const { seller, order, delivery } = await orderWithDriver(await openShop());
    await company.report(delivery, 'delivered', { lost: true });

    await setClock(addMinutes(delivery.createdAt, 3));

    expect((await seller.getOrder(order.id)).status).toBe('delivered');
  });

  test('gives the phone nothing to fetch when there is no news', async () => {
    const { delivery } = await orderWithDriver(await openShop());
    const lastWrite = db.selectFrom('deliveries').select('changedIn').where('id', '=', delivery.id);
    const before = await lastWrite.execute();

    await setClock(addMinutes(delivery.createdAt, 3));

    expect(await lastWrite.execute()).toEqual(before);
  });
});

describe('the signature', () => {
  const secret = courier.settings.signingSecret;

  function sendDelivered(
    reference: string,
    sign: (body: string) => Record<string, string>,
    at = new Date().toISOString(),
  ) {
    const body = JSON.stringify({ reference, sequence: 1, status: 'delivered', at });
    return anyone.post('/courier/events', body, {
      headers: { 'content-type': 'application/json', ...sign(body) },
    });
  }

  function signRightly(body: string) {
    return signatureHeaders(secret, body, new Date());
  }

  test.each<[string, typeof signRightly]>([
    ['missing', () => ({})],
    ['made with another secret', (body) => signatureHeaders('guess', body, new Date())],
    ['made for another body', (body) => signRightly(`${body} `)],
    ['six minutes old', (body) => signatureHeaders(secret, body, addMinutes(new Date(), -6))],
    ['cut short', (body) => ({ ...signRightly(body), 'x-courier-signature': 'ab' })],
  ])('changes nothing when it is %s', async (_how, sign) => {
    const seller = await openShop();
    const delivery = await bookDriver(seller);

    const answer = await sendDelivered(delivery.id, sign);

    expect(answer.status).toBe(401);
    expect(await reload(seller, delivery)).toEqual(delivery);
  });

  test('does not make an unknown reference known', async () => {
    expect((await sendDelivered(randomUUID(), signRightly)).status).toBe(404);
  });

  test('does not excuse a field that cannot be read', async () => {
    const answer = await sendDelivered(randomUUID(), signRightly, 'yesterday');

    expect(answer).toMatchObject({ status: 422, data: { fields: { at: 'invalid' } } });
  });
});
