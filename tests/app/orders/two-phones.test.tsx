import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { ok } from '../../support/caller';
import { bookDriver } from '../../support/deliveries';
import { tap, untilGone, world } from '../../support/open-app';
import { startPhoneClock } from '../../support/phone-clock';
import type { FakePhone } from '../../support/phone/fake-phone';
import { MOVE, showOrder } from './show-order';

/** Lets `change` reach the server before the tap does. With sync held up, only the refusal tells the phone. */
async function tapTooLate(phone: FakePhone, button: string, change: () => Promise<unknown>) {
  phone.network.holdRequest('GET /sync');
  const move = phone.network.holdRequest(MOVE);
  await tap(button);
  await change();
  move.release();
}

describe('a question that another phone answers first', () => {
  test('a rejection that is being typed gives way to a lasting notice', async () => {
    const clock = startPhoneClock();
    const { seller, order } = await showOrder();
    await tap('Reject');
    const sheet = await screen.findByText('Reject this order?');

    await seller.takeTo(order, 'accepted');
    await untilGone(sheet);

    expect(screen.queryByText('Order accepted')).not.toBeOnTheScreen();
    await clock.skip(10);
    expect(screen.getByText('Another phone accepted it')).toBeOnTheScreen();
  });

  test('Deliver myself gives way to a driver', async () => {
    const { seller, order } = await showOrder('ready');
    await tap('Deliver myself');

    await bookDriver(seller, { orderId: order.id });

    expect(await screen.findByText('Another phone requested a driver for it')).toBeOnTheScreen();
  });
});

describe('a tap that comes second', () => {
  test('the second to confirm Deliver myself is told so', async () => {
    const { seller, order, phone } = await showOrder('ready');
    await tap('Deliver myself');

    await tapTooLate(phone, 'Start the delivery', () => seller.takeTo(order, 'out_for_delivery'));

    expect(await screen.findByText('Another phone started its delivery')).toBeOnTheScreen();
  });

  test('the second to reject is told so', async () => {
    const { seller, order, phone } = await showOrder();
    await tap('Reject');
    await tap('Too busy', 'radio');

    await tapTooLate(phone, 'Reject order', () =>
      ok(seller.api.post(`/orders/${order.id}/transition`, { to: 'rejected', reason: 'too_busy' })),
    );

    expect(await screen.findByText('Another phone rejected it')).toBeOnTheScreen();
  });

  test('a phone whose Accept was lost on the way does not take the credit for another’s', async () => {
    const { seller, order, phone } = await showOrder();
    phone.network.loseRequest(MOVE);
    await tap('Accept');
    await screen.findByText(/^No connection/);

    await seller.takeTo(order, 'accepted');

    expect(await screen.findByText('Another phone accepted it')).toBeOnTheScreen();
  });

  test('Accept after another phone went further offers the move that is now next', async () => {
    const clock = startPhoneClock();
    const { seller, order, phone } = await showOrder();

    await tapTooLate(phone, 'Accept', () => seller.takeTo(order, 'preparing'));
    await screen.findByText('Another phone started preparing it');
    await clock.skip(1);

    expect(
      await screen.findByRole('button', { name: 'Mark ready', disabled: false }),
    ).toBeOnTheScreen();
  });

  test('Accept after the customer’s cancel shows the cancelled order and says so', async () => {
    const { order, phone } = await showOrder();

    await tapTooLate(phone, 'Accept', () =>
      ok(world.customer.post(`/customer/orders/${order.id}/cancel`)),
    );

    expect(await screen.findByText('Cancelled by the customer')).toBeOnTheScreen();
  });
});
