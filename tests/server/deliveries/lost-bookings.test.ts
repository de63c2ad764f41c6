import type { ReportedStatus } from '@warraq/domain/delivery-progress';
import { addMinutes } from 'date-fns/addMinutes';
import { beforeEach, describe, expect, test } from 'vitest';

import { ok } from '../../support/caller';
import { companyOf, deliveryNews, orderWithDriver, reload } from '../../support/deliveries';
import { serverForThisFile } from '../../support/server-per-file';

const { openShop, anyone, backOffice, setClock, clock } = await serverForThisFile();
const company = companyOf(anyone);

beforeEach(() => company.behave({ mode: 'manual' }));

async function letLookUpsHappen(count: number) {
  for (let done = 0; done < count; done += 1) await setClock(addMinutes(clock.now(), 3));
}

async function bookingLostAfter(step: ReportedStatus, lookUps = 3) {
  const booked = await orderWithDriver(await openShop());
  await company.report(booked.delivery, step);
  await company.loseBooking(booked.delivery);
  await letLookUpsHappen(lookUps);
  return booked;
}

async function idsWithSupport() {
  const { items } = await ok(backOffice.get('/admin/untraced-deliveries'));
  return items.map(({ id }) => id);
}

describe('a booking that the company loses before pickup', () => {
  test('stands through the first two such answers', async () => {
    const { seller, delivery } = await bookingLostAfter('assigned', 2);

    expect(await reload(seller, delivery)).toMatchObject({
      status: 'assigned',
      bookingProblem: null,
    });
  });

  test('fails at the third, and the seller is told why', async () => {
    const { seller } = await bookingLostAfter('assigned');

    expect((await seller.notifications())[0]).toMatchObject({
      deliveryStatus: 'failed',
      body: expect.stringContaining('no record of the booking'),
    });
  });

  test('frees its order', async () => {
    const { seller, order } = await bookingLostAfter('assigned');

    expect(await seller.getOrder(order.id)).toMatchObject({
      status: 'ready',
      deliveryMode: 'none',
    });
  });

  test('starts the count again at any word from the company', async () => {
    const { seller, delivery } = await bookingLostAfter('assigned', 2);

    await company.report(delivery, 'assigned');
    await letLookUpsHappen(2);

    expect((await reload(seller, delivery)).status).toBe('assigned');
  });
});

describe('a booking that the company loses after pickup', () => {
  test('leaves its order out for delivery', async () => {
    const { seller, order } = await bookingLostAfter('picked_up');

    expect((await seller.getOrder(order.id)).status).toBe('out_for_delivery');
  });

  test('sends the seller to support, once', async () => {
    const { seller } = await bookingLostAfter('picked_up', 6);

    expect(await deliveryNews(seller)).toEqual([
      'Picked up by the driver',
      'Call support about this delivery',
    ]);
  });

  test('is listed for the back office', async () => {
    const { delivery } = await bookingLostAfter('picked_up');

    expect(await idsWithSupport()).toContain(delivery.id);
  });

  test('is no longer a problem once the company reports its end', async () => {
    const { seller, delivery } = await bookingLostAfter('picked_up');

    await company.report(delivery, 'delivered');

    expect(await reload(seller, delivery)).toMatchObject({
      status: 'delivered',
      bookingProblem: null,
    });
  });
});
