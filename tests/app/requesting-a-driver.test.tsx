import { beforeEach, describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import SendToDriverScreen from '@warraq/mobile/app/(app)/delivery/new';
import OrderScreen from '@warraq/mobile/app/(app)/order/[id]';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import { bookDriver, companyOf, deliveriesOf, outsideOrder } from '../support/deliveries';
import { fillIn, openApp, tap, world } from '../support/open-app';
import { fillInOutsideOrder } from '../support/outside-order-form';
import { startPhoneClock } from '../support/phone-clock';
import type { FakePhone } from '../support/phone/fake-phone';
import { destination, showScreen } from '../support/show-screen';

const CONFIRM_REQUEST = /^POST \/deliveries$/;
const company = () => companyOf(world.anyone);
const button = (name: string) => screen.queryByRole('button', { name });
const untilDeliveryOpens = async () =>
  expect(await destination()).toMatch(/^\/delivery\/[\da-f-]{36}$/);

beforeEach(() => company().behave({ mode: 'manual', fee: 2_750 }));

async function showReadyOrder() {
  const seller = await world.openShop();
  const order = await seller.orderIn('ready');
  return {
    seller,
    order,
    phone: await showScreen(<OrderScreen />, { as: seller, params: { id: order.id } }),
  };
}

async function fillInForm(details?: { cash: string }) {
  await fillInOutsideOrder(details);
  await fillIn('Map link or coordinates', 'https://maps.google.com/maps?q=33.3128%2C44.3361&z=17');
}

async function showFilledForm(details?: { cash: string }) {
  const seller = await world.openShop();
  const phone = await showScreen(<SendToDriverScreen />, { as: seller });
  await fillInForm(details);
  return { seller, phone };
}

async function loseAnswerToConfirm(phone: FakePhone) {
  phone.network.loseReply(CONFIRM_REQUEST);
  await tap('See the fee');
  await tap('Confirm');
  await screen.findByText('Your request may have gone through');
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

    await tap('Confirm');

    await untilDeliveryOpens();
    expect(await deliveriesOf(seller)).toMatchObject([{ fee: 2_750 }]);
  });

  test('needs a new Confirm when the renewed fee is another', async () => {
    const { seller } = await showFilledForm();
    await tap('See the fee');
    await screen.findByText(/^Valid for/);
    await company().behave({ fee: 4_000 });
    await world.setClock(addMinutes(new Date(), 11));

    await tap('Confirm');

    expect(await screen.findByText(/^The fee has changed from 2,750/)).toBeOnTheScreen();
    expect(await deliveriesOf(seller)).toEqual([]);
  });

  test('books after Retry when the company had refused the booking', async () => {
    const { seller } = await showReadyOrder();
    await tap('Request driver');
    await screen.findByText(/^Valid for/);
    await company().behave({ mode: 'refuse' });
    await tap('Confirm');
    await screen.findByText(/cannot take this trip/);
    await company().behave({ mode: 'manual' });

    await tap('Retry');
    await tap('Confirm');

    await untilDeliveryOpens();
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

    await tap('Confirm');

    expect(await screen.findByText('This order has changed')).toBeOnTheScreen();
  });

  test('books one driver when the answer to Confirm is lost and the seller starts again', async () => {
    const { seller, phone } = await showFilledForm();
    await loseAnswerToConfirm(phone);
    await tap('Not now');

    await tap('See the fee');
    await tap('Try again');

    await untilDeliveryOpens();
    expect(await company().driversBookedBy(seller)).toHaveLength(1);
  });
});

describe('an outside order typed again after a lost answer and a restart', () => {
  async function typeItAgain() {
    const { seller, phone } = await showFilledForm();
    await loseAnswerToConfirm(phone);
    await phone.restart();
    await fillInForm();
    await tap('See the fee');
    return seller;
  }

  test('warns of the delivery in progress in place of a plain Confirm', async () => {
    await typeItAgain();

    expect(await screen.findByText(/to this phone is already in progress/)).toBeOnTheScreen();
    expect(button('Confirm')).toBeNull();
  });

  test('leads to that delivery without booking another', async () => {
    const seller = await typeItAgain();

    await tap('View the delivery');

    await untilDeliveryOpens();
    expect(await company().driversBookedBy(seller)).toHaveLength(1);
  });

  test('books a second driver when the seller asks for one', async () => {
    const seller = await typeItAgain();

    await tap('Book another driver');

    await untilDeliveryOpens();
    expect(await company().driversBookedBy(seller)).toHaveLength(2);
  });
});

describe('Send order to driver', () => {
  test('sends what was typed, with the pin of a pasted link', async () => {
    const { seller } = await showFilledForm();
    await fillIn('Note for the driver', 'Second floor');

    await tap('See the fee');
    await tap('Confirm');

    await untilDeliveryOpens();
    expect(await deliveriesOf(seller)).toMatchObject([{ ...outsideOrder, note: 'Second floor' }]);
  });

  test('has no pin until one is placed', async () => {
    await showScreen(<SendToDriverScreen />, { as: await world.openShop() });
    await fillInOutsideOrder();

    await tap('See the fee');

    expect(await screen.findByText('Place the pin on the map')).toBeOnTheScreen();
  });

  test('drops a pasted pin when a link without coordinates is pasted over it', async () => {
    await showFilledForm();

    await fillIn('Map link or coordinates', 'https://maps.app.goo.gl/4xKq9');

    expect(await screen.findByText('Place the pin on the map')).toBeOnTheScreen();
    expect(screen.getByText(/^This link holds no coordinates/)).toBeOnTheScreen();
  });

  test('says on leaving after a lost answer that a driver may be booked', async () => {
    const phone = await openApp({ as: await world.openShop(), at: '/deliveries' });
    await tap('Send order to driver');
    await fillInForm();
    await loseAnswerToConfirm(phone);
    await tap('Not now');

    await tap('Back');

    expect(await screen.findByText(/^Look in My deliveries/)).toBeOnTheScreen();
  });

  test('stays open when a lost answer turns out to have been a refusal', async () => {
    const { phone } = await showFilledForm();
    await tap('See the fee');
    await screen.findByText(/^Valid for/);
    await company().behave({ mode: 'refuse' });
    phone.network.loseReply(CONFIRM_REQUEST);
    await tap('Confirm');

    await tap('Try again');

    expect(await screen.findByText(/cannot take this trip/)).toBeOnTheScreen();
  });

  test('sends a failed outside order again with no typing', async () => {
    const seller = await world.openShop();
    const failed = await bookDriver(seller);
    await company().report(failed, 'failed');
    await openApp({ as: seller, at: `/delivery/${failed.id}` });

    await tap('Send it again');
    await tap('See the fee');
    await tap('Confirm');

    await screen.findByRole('button', { name: 'Cancel delivery' });
    expect((await deliveriesOf(seller))[0]).toMatchObject({ ...outsideOrder, status: 'requested' });
  });

  test('keeps what was typed after a refusal', async () => {
    await showFilledForm();
    await company().behave({ mode: 'refuse' });
    await tap('See the fee');
    await screen.findByText(/cannot take this trip/);

    await tap('Not now');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue(outsideOrder.addressText);
  });
});
