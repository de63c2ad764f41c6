import { beforeEach, describe, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import OrderScreen from '@warraq/mobile/app/(app)/order/[id]';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import { bookDriver, companyOf, deliveriesOf } from '../support/deliveries';
import { tap, world } from '../support/open-app';
import { CONFIRM, showFilledForm, untilDeliveryOpens } from '../support/outside-order-form';
import { startPhoneClock } from '../support/phone-clock';
import { showScreen } from '../support/show-screen';

const company = () => companyOf(world.anyone);

beforeEach(() => company().behave({ mode: 'manual', fee: 2_750 }));

async function showReadyOrder({ qty = 1 } = {}) {
  const seller = await world.openShop();
  const order = await seller.orderIn('ready', {
    items: [{ productId: (await seller.addProduct()).id, qty }],
  });
  return {
    seller,
    order,
    phone: await showScreen(<OrderScreen />, { as: seller, params: { id: order.id } }),
  };
}

describe('the quote sheet', () => {
  test('shows the customer’s fee beside the driver’s', async () => {
    await showReadyOrder();

    await tap('Request driver');

    await screen.findByText(/^2,750.IQD$/);
    expect(screen.root).toHaveTextContent(/Customer’s delivery fee3,000.IQD/);
  });

  test('shows what the shop is left with after the driver’s fee', async () => {
    await showReadyOrder();

    await tap('Request driver');

    expect(await screen.findByText(/^1,750.IQD$/)).toBeOnTheScreen();
  });

  test('says that the shop pays when there is no cash to collect', async () => {
    await showFilledForm({ cash: '0' });

    await tap('See the fee');

    expect(await screen.findByText('You pay the company')).toBeOnTheScreen();
  });

  test("counts down from ten minutes although the phone's clock is a day out", async () => {
    await showFilledForm();
    await world.setClock(addDays(new Date(), 1));

    await tap('See the fee');

    expect(await screen.findByText(/^Valid for \D?(10:00|9:\d\d)\D?$/)).toBeOnTheScreen();
  });

  test('fetches a new quote by itself when the time is up', async () => {
    const clock = startPhoneClock();
    const { phone } = await showFilledForm();
    phone.network.answer('POST /deliveries/quote', 200, { fee: 2_000, expiresInSeconds: 10 });
    await tap('See the fee');
    await screen.findByText(/^2,000.IQD$/);

    await clock.skip(11);

    expect(await screen.findByText(/^2,750.IQD$/)).toBeOnTheScreen();
  });

  test('books on one Confirm when an expired quote is renewed at the same fee', async () => {
    const { seller } = await showFilledForm();
    await tap('See the fee');
    await screen.findByText(/^Valid for/);
    await world.setClock(addMinutes(new Date(), 11));

    await tap(CONFIRM);

    await untilDeliveryOpens();
    expect(await deliveriesOf(seller)).toMatchObject([{ fee: 2_750 }]);
  });

  test('needs a new Confirm when the renewed fee is another', async () => {
    const { seller } = await showFilledForm();
    await tap('See the fee');
    await screen.findByText(/^Valid for/);
    await company().behave({ fee: 4_000 });
    await world.setClock(addMinutes(new Date(), 11));

    await tap(CONFIRM);

    expect(await screen.findByText(/^The fee has changed from 2,750/)).toBeOnTheScreen();
    expect(await deliveriesOf(seller)).toEqual([]);
  });

  test('takes no tap on a new fee until there has been time to read it', async () => {
    const clock = startPhoneClock();
    const { seller } = await showFilledForm();
    await tap('See the fee');
    await screen.findByText(/^Valid for/);
    await company().behave({ fee: 9_000 });
    await world.setClock(addMinutes(new Date(), 11));
    await tap(CONFIRM);

    const confirm = await screen.findByRole('button', { name: /^Confirm for 9,000/ });
    expect(confirm).toBeDisabled();
    await clock.skip(2);
    fireEvent.press(confirm);

    await untilDeliveryOpens();
    expect(await deliveriesOf(seller)).toMatchObject([{ fee: 9_000 }]);
  });

  test('needs a new Confirm when the order’s total has changed', async () => {
    const { seller, order } = await showReadyOrder({ qty: 2 });
    await tap('Request driver');
    await screen.findByText(/^Valid for/);
    await seller.api.patch(`/orders/${order.id}/items`, { lines: [{ index: 0, qty: 1 }] });

    await tap(CONFIRM);

    expect(await screen.findByText(/total has changed from 6,000/)).toBeOnTheScreen();
    expect(await deliveriesOf(seller)).toEqual([]);
  });

  test('warns, and books nothing, when another phone has sent the same outside order', async () => {
    const { seller } = await showFilledForm();
    await tap('See the fee');
    await screen.findByText(/^Valid for/);
    await bookDriver(seller);

    await tap(CONFIRM);

    expect(await screen.findByText(/to this phone is already in progress/)).toBeOnTheScreen();
    expect(await deliveriesOf(seller)).toHaveLength(1);
  });

  test('books after Retry when the company had refused the booking', async () => {
    const { seller } = await showReadyOrder();
    await tap('Request driver');
    await screen.findByText(/^Valid for/);
    await company().behave({ mode: 'refuse' });
    await tap(CONFIRM);
    await screen.findByText(/cannot take this trip/);
    await company().behave({ mode: 'manual' });

    await tap('Retry');
    await tap(CONFIRM);

    await screen.findByText(/^Driver requested for order/);
    expect(await company().driversBookedBy(seller)).toHaveLength(1);
  });

  test('keeps a refusal on screen through a sync', async () => {
    const { seller, phone } = await showReadyOrder();
    await company().behave({ mode: 'refuse' });
    await tap('Request driver');
    await screen.findByText(/cannot take this trip/);
    await company().behave({ mode: 'manual' });

    await seller.placeOrder();
    phone.returnToApp();

    await waitFor(() => expect(phone.sound.ringing).toBe(true));
    expect(screen.getByText(/cannot take this trip/)).toBeOnTheScreen();
  });

  test('offers Deliver myself when the quote times out', async () => {
    const { phone } = await showReadyOrder();
    phone.network.answer('POST /deliveries/quote', 504, {
      code: 'courier_unreachable',
      message: '',
    });
    await tap('Request driver');
    await screen.findByText(/company did not answer/);

    await tap('Deliver myself');

    expect(await screen.findByText('Deliver this order yourself?')).toBeOnTheScreen();
  });

  test('says so when another phone has taken the order out meanwhile', async () => {
    const { seller, order } = await showReadyOrder();
    await tap('Request driver');
    await screen.findByText(/^Valid for/);
    await seller.takeTo(order, 'out_for_delivery');

    await tap(CONFIRM);

    expect(await screen.findByText('This order has changed')).toBeOnTheScreen();
  });
});
