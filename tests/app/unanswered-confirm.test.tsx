import { beforeEach, describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { companyOf, deliveriesOf } from '../support/deliveries';
import { fillIn, openApp, tap, world } from '../support/open-app';
import {
  CONFIRM,
  fillInForm,
  showFilledForm,
  untilDeliveryOpens,
} from '../support/outside-order-form';
import type { FakePhone } from '../support/phone/fake-phone';
import { destination } from '../support/show-screen';

const CONFIRM_REQUEST = /^POST \/deliveries$/;
const company = () => companyOf(world.anyone);

beforeEach(() => company().behave({ mode: 'manual', fee: 2_750 }));

async function confirmWithNoAnswer() {
  await tap('See the fee');
  await tap(CONFIRM);
  await screen.findByText('Your request may have gone through');
}

async function loseAnswerToConfirm(phone: FakePhone) {
  phone.network.loseReply(CONFIRM_REQUEST);
  await confirmWithNoAnswer();
}

describe('the form, after a Confirm whose answer was lost,', () => {
  test('opens the delivery that was booked when the same order is sent again', async () => {
    const { seller, phone } = await showFilledForm();
    await loseAnswerToConfirm(phone);
    await tap('Not now');

    await tap('See the fee');

    await untilDeliveryOpens();
    expect(await company().driversBookedBy(seller)).toHaveLength(1);
  });

  test('opens the failed delivery when the trip ended before Try again', async () => {
    const { seller, phone } = await showFilledForm();
    await loseAnswerToConfirm(phone);
    const [delivery] = await deliveriesOf(seller);
    await company().report(delivery, 'picked_up');
    await company().report(delivery, 'failed');

    await tap('Try again');

    expect(await destination()).toBe(`/delivery/${delivery.id}`);
  });

  test('stays open when it turns out to have been a refusal', async () => {
    const { phone } = await showFilledForm();
    await tap('See the fee');
    await screen.findByText(/^Valid for/);
    await company().behave({ mode: 'refuse' });
    phone.network.loseReply(CONFIRM_REQUEST);
    await tap(CONFIRM);

    await tap('Try again');

    expect(await screen.findByText(/cannot take this trip/)).toBeOnTheScreen();
  });

  test('says on leaving that a driver may be booked', async () => {
    const phone = await openApp({ as: await world.openShop(), at: '/deliveries' });
    await tap('Send order to driver');
    await fillInForm();
    await loseAnswerToConfirm(phone);
    await tap('Not now');

    await tap('Back');

    expect(await screen.findByText(/^Look in My deliveries/)).toBeOnTheScreen();
  });
});

test('Try again on a quote that has expired shows the new one, and books nothing yet', async () => {
  const { seller, phone } = await showFilledForm();
  phone.network.loseRequest(CONFIRM_REQUEST);
  await confirmWithNoAnswer();
  await world.setClock(new Date(Date.now() + 12 * 60_000));

  await tap('Try again');

  await screen.findByRole('button', { name: CONFIRM, disabled: false });
  expect(await deliveriesOf(seller)).toEqual([]);
});

describe('a form that is corrected after an unanswered Confirm', () => {
  const corrected = { cashToCollect: 25_000, customerPhone: '+9647805554321', lat: 33.35 };

  async function correctTheForm() {
    await tap('Not now');
    await fillIn('Cash to collect', '25,000');
    await fillIn('Customer’s phone', '0780 555 4321');
    await fillIn('Map link or coordinates', '33.35, 44.42');
    await tap('See the fee');
  }

  test('books only what is on screen', async () => {
    const { seller, phone } = await showFilledForm();
    phone.network.loseRequest(CONFIRM_REQUEST);
    await confirmWithNoAnswer();

    await correctTheForm();
    await tap(CONFIRM);

    await untilDeliveryOpens();
    expect(await deliveriesOf(seller)).toMatchObject([corrected]);
  });

  test('replaces the driver whom that Confirm had booked', async () => {
    const { seller, phone } = await showFilledForm();
    await loseAnswerToConfirm(phone);

    await correctTheForm();
    await tap('Cancel it, and send this one');
    await tap(CONFIRM);

    await untilDeliveryOpens();
    expect(await deliveriesOf(seller)).toMatchObject([corrected, { status: 'cancelled' }]);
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
    expect(screen.queryByRole('button', { name: CONFIRM })).toBeNull();
  });

  test('leads to that delivery without booking another', async () => {
    const seller = await typeItAgain();

    await tap('View the delivery');

    await untilDeliveryOpens();
    expect(await company().driversBookedBy(seller)).toHaveLength(1);
  });

  test('books a second driver when the seller asks for one', async () => {
    const seller = await typeItAgain();

    await tap(/^Book another/);

    await untilDeliveryOpens();
    expect(await company().driversBookedBy(seller)).toHaveLength(2);
  });
});
