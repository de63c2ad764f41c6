import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { serverForThisFile } from '../support/server-per-file';

const { openShop, customer, backOffice, db } = await serverForThisFile();

describe("the seller's moves", () => {
  test("every step to delivered is in the customer's events", async () => {
    const seller = await openShop();
    const order = await seller.placeOrder();
    const steps = ['accepted', 'preparing', 'ready', 'out_for_delivery', 'delivered'];

    for (const to of steps) await seller.api.post(`/orders/${order.id}/transition`, { to });

    expect(await seller.statusHistory(order.id)).toEqual(['new', ...steps]);
  });

  test('going out for delivery means that the seller delivers', async () => {
    const seller = await openShop();

    const order = await seller.orderIn('out_for_delivery');

    expect(order.deliveryMode).toBe('self');
  });

  test.each(['new', 'preparing', 'ready', 'out_for_delivery', 'delivered', 'cancelled'])(
    'a new order cannot be made %s',
    async (to) => {
      const seller = await openShop();
      const order = await seller.placeOrder();

      const answer = await seller.api.post(`/orders/${order.id}/transition`, { to });

      expect(answer).toMatchObject({
        status: 409,
        data: { current: { id: order.id, status: 'new' } },
      });
    },
  );

  test('two identical moves at once record one event', async () => {
    const seller = await openShop();
    const order = await seller.placeOrder();
    const accept = () => seller.api.post(`/orders/${order.id}/transition`, { to: 'accepted' });

    await Promise.all([accept(), accept()]);

    expect(await seller.statusHistory(order.id)).toEqual(['new', 'accepted']);
  });

  test('they make no notification', async () => {
    const seller = await openShop();

    await seller.orderIn('delivered');

    expect((await seller.notifications()).map(({ kind }) => kind)).toEqual([
      'new_order',
      'approval',
    ]);
  });

  test('a paused shop finishes the orders that it has', async () => {
    const seller = await openShop();
    const order = await seller.placeOrder();
    await seller.updateShop({ isOpen: false });

    expect(await seller.takeTo(order, 'delivered')).toMatchObject({ status: 'delivered' });
  });

  test('a suspended shop finishes the orders that it has', async () => {
    const seller = await openShop();
    const order = await seller.placeOrder();
    await seller.review('suspended', 'Unpaid fees');

    expect(await seller.takeTo(order, 'delivered')).toMatchObject({ status: 'delivered' });
  });

  test('the database refuses a status without its event', async () => {
    const order = await (await openShop()).placeOrder();

    const update = db.updateTable('orders').set({ status: 'accepted' }).where('id', '=', order.id);

    await expect(update.execute()).rejects.toMatchObject({ constraint: 'status_has_its_event' });
  });
});

describe('a move with an id', () => {
  async function acceptedWithId() {
    const seller = await openShop();
    const order = await seller.placeOrder();
    const move = (body: object) => seller.api.post(`/orders/${order.id}/transition`, body);
    const accept = { to: 'accepted', moveId: randomUUID() };
    await move(accept);
    return { move, accept };
  }

  test('repeating it answers with the order as it now stands', async () => {
    const { move, accept } = await acceptedWithId();
    await move({ to: 'preparing', moveId: randomUUID() });

    expect(await move(accept)).toMatchObject({ status: 200, data: { status: 'preparing' } });
  });

  test('the same move under another id is refused', async () => {
    const { move } = await acceptedWithId();

    expect((await move({ to: 'accepted', moveId: randomUUID() })).status).toBe(409);
  });

  test('another move under the same id is no repeat', async () => {
    const { move, accept } = await acceptedWithId();

    expect((await move({ ...accept, to: 'rejected', reason: 'too_busy' })).status).toBe(409);
  });

  test('two copies at once both succeed, with one event', async () => {
    const seller = await openShop();
    const order = await seller.placeOrder();
    const body = { to: 'accepted', moveId: randomUUID() };
    const accept = () => seller.api.post(`/orders/${order.id}/transition`, body);

    expect(await Promise.all([accept(), accept()])).toMatchObject([
      { status: 200 },
      { status: 200 },
    ]);
    expect(await seller.statusHistory(order.id)).toEqual(['new', 'accepted']);
  });
});

describe('rejecting', () => {
  async function reject(details: object) {
    const seller = await openShop();
    const order = await seller.placeOrder();
    return seller.api.post(`/orders/${order.id}/transition`, { to: 'rejected', ...details });
  }

  test('it needs a reason', async () => {
    expect(await reject({})).toMatchObject({
      status: 422,
      data: { fields: { reason: 'required' } },
    });
  });

  test('the reason "other" needs a note', async () => {
    expect(await reject({ reason: 'other', note: ' ' })).toMatchObject({
      status: 422,
      data: { fields: { note: 'required' } },
    });
  });

  test('the order keeps the reason and the note', async () => {
    const { data } = await reject({ reason: 'other', note: 'Power cut' });

    expect(data).toMatchObject({
      status: 'rejected',
      rejectReason: 'other',
      rejectNote: 'Power cut',
    });
  });
});

describe('cancelling', () => {
  test('a customer cancels a new order', async () => {
    const order = await (await openShop()).placeOrder();

    const { data } = await customer.post(`/customer/orders/${order.id}/cancel`);

    expect(data).toMatchObject({ status: 'cancelled', cancelledBy: 'customer' });
  });

  test('a customer cannot cancel an accepted order', async () => {
    const order = await (await openShop()).orderIn('accepted');

    const answer = await customer.post(`/customer/orders/${order.id}/cancel`);

    expect(answer).toMatchObject({ status: 409, data: { current: { status: 'accepted' } } });
  });

  test('a repeated cancel makes one notification', async () => {
    const seller = await openShop();
    const order = await seller.placeOrder();

    await customer.post(`/customer/orders/${order.id}/cancel`);
    await customer.post(`/customer/orders/${order.id}/cancel`);

    const cancellations = (await seller.notifications()).filter(
      ({ kind }) => kind === 'order_cancelled',
    );
    expect(cancellations).toMatchObject([{ refId: order.id }]);
  });

  test('the back office cancels an order that cannot be finished', async () => {
    const order = await (await openShop()).orderIn('out_for_delivery');

    const { data } = await backOffice.post(`/admin/orders/${order.id}/cancel`, {
      note: 'Nobody home',
    });

    expect(data).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'platform',
      cancelNote: 'Nobody home',
    });
  });

  test('the back office cannot cancel a delivered order', async () => {
    const order = await (await openShop()).orderIn('delivered');

    const answer = await backOffice.post(`/admin/orders/${order.id}/cancel`, { note: 'Too late' });

    expect(answer.status).toBe(409);
  });

  test(
    "Accept racing the customer's cancel has one winner and one event",
    { repeats: 5 },
    async () => {
      const seller = await openShop();
      const order = await seller.placeOrder();

      const answers = await Promise.all([
        seller.api.post(`/orders/${order.id}/transition`, { to: 'accepted' }),
        customer.post(`/customer/orders/${order.id}/cancel`),
      ]);

      const winners = answers.filter(({ status }) => status === 200).map(({ data }) => data.status);
      expect(winners).toHaveLength(1);
      expect(await seller.statusHistory(order.id)).toEqual(['new', ...winners]);
    },
  );
});
