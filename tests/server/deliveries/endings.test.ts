import type { Delivery } from '@warraq/domain/delivery';
import { CourierUnreachable } from '@warraq/server/gateways/courier';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { ok } from '../../support/caller';
import {
  bookDriver,
  companyOf,
  deliveryNews,
  orderWithDriver,
  reload,
} from '../../support/deliveries';
import type { Seller } from '../../support/seller';
import { serverForThisFile } from '../../support/server-per-file';

const { openShop, anyone, backOffice, context } = await serverForThisFile();
const company = companyOf(anyone);

beforeEach(() => company.behave({ mode: 'manual' }));

function cancel(seller: Seller, { id }: Delivery) {
  return seller.api.post(`/deliveries/${id}/cancel`);
}

function resolve({ id }: Delivery, status: string) {
  return backOffice.post(`/admin/deliveries/${id}/resolve`, { status });
}

describe("the seller's cancel", () => {
  test('calls the driver off', async () => {
    const { seller, delivery } = await orderWithDriver(await openShop());
    await company.report(delivery, 'assigned');

    await cancel(seller, delivery);

    expect(await company.driversBookedBy(seller)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('leaves the order ready and free', async () => {
    const { seller, order, delivery } = await orderWithDriver(await openShop());

    await cancel(seller, delivery);

    expect(await seller.getOrder(order.id)).toMatchObject({
      status: 'ready',
      deliveryMode: 'none',
    });
  });

  test('makes no notification', async () => {
    const { seller, delivery } = await orderWithDriver(await openShop());

    await ok(cancel(seller, delivery));

    expect(await deliveryNews(seller)).toEqual([]);
  });

  test('succeeds again when repeated', async () => {
    const { seller, delivery } = await orderWithDriver(await openShop());

    const cancelled = await ok(cancel(seller, delivery));

    expect(await ok(cancel(seller, delivery))).toEqual(cancelled);
  });

  test('ends a booking whose outcome was unknown', async () => {
    vi.spyOn(context.courier, 'book').mockRejectedValueOnce(new CourierUnreachable());
    const { seller, delivery } = await orderWithDriver(await openShop());

    expect(await ok(cancel(seller, delivery))).toMatchObject({
      status: 'cancelled',
      confirming: false,
    });
  });

  test('is too late after pickup', async () => {
    const { seller, delivery } = await orderWithDriver(await openShop());
    await company.report(delivery, 'picked_up');

    expect(await cancel(seller, delivery)).toMatchObject({
      status: 409,
      data: { code: 'too_late_to_cancel', current: { status: 'picked_up' } },
    });
  });

  test('loses to a pickup whose event has yet to come, and the order follows', async () => {
    const { seller, order, delivery } = await orderWithDriver(await openShop());
    await company.report(delivery, 'picked_up', { lost: true });

    const answer = await cancel(seller, delivery);

    expect(answer.status).toBe(409);
    expect((await seller.getOrder(order.id)).status).toBe('out_for_delivery');
  });

  test('racing pickup leaves delivery and order agreeing', async () => {
    const { seller, order, delivery } = await orderWithDriver(await openShop());

    const [answer] = await Promise.all([
      cancel(seller, delivery),
      company.report(delivery, 'picked_up'),
    ]);

    const { status, deliveryMode } = await seller.getOrder(order.id);
    expect([
      answer.status,
      (await reload(seller, delivery)).status,
      status,
      deliveryMode,
    ]).toBeOneOf([
      [200, 'cancelled', 'ready', 'none'],
      [409, 'picked_up', 'out_for_delivery', 'driver'],
    ]);
  });

  test('changes nothing when the company refuses', async () => {
    const { seller, delivery } = await orderWithDriver(await openShop());
    await company.behave({ mode: 'refuse' });

    expect((await cancel(seller, delivery)).data.code).toBe('cancel_refused');
    expect(await reload(seller, delivery)).toEqual(delivery);
  });

  test('changes nothing when the company does not answer', async () => {
    const { seller, delivery } = await orderWithDriver(await openShop());
    vi.spyOn(context.courier, 'cancel').mockRejectedValueOnce(new CourierUnreachable());

    expect((await cancel(seller, delivery)).data.code).toBe('cancel_unanswered');
    expect(await reload(seller, delivery)).toEqual(delivery);
  });
});

describe('the back office', () => {
  test.each([
    { end: 'delivered', status: 'delivered' },
    { end: 'failed', status: 'ready' },
  ])('ends a delivery as $end, which makes its order $status', async ({ end, status }) => {
    const { seller, order, delivery } = await orderWithDriver(await openShop());
    await company.report(delivery, 'picked_up');

    await ok(resolve(delivery, end));

    expect((await seller.getOrder(order.id)).status).toBe(status);
  });

  test('cannot change how a delivery ended', async () => {
    const delivery = await bookDriver(await openShop());
    await company.report(delivery, 'delivered');

    expect(await resolve(delivery, 'failed')).toMatchObject({
      status: 409,
      data: { current: { status: 'delivered' } },
    });
  });
});

test('the list pages through the active deliveries, then the ended ones', async () => {
  const seller = await openShop();
  const older = await bookDriver(seller);
  const newer = await bookDriver(seller);
  const ended = await ok(cancel(seller, await bookDriver(seller)));

  const first = await ok(seller.api.get('/deliveries?limit=1'));
  const rest = await ok(seller.api.get(`/deliveries?cursor=${first.nextCursor}`));

  expect([...first.items, ...rest.items]).toEqual([newer, older, ended]);
});
