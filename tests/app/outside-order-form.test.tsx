import { beforeEach, describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import type { ReportedStatus } from '@warraq/domain/delivery-progress';
import SendToDriverScreen from '@warraq/mobile/app/(app)/delivery/new';

import { bookDriver, companyOf, deliveriesOf, outsideOrder } from '../support/deliveries';
import { fillIn, openApp, tap, world } from '../support/open-app';
import {
  CONFIRM,
  fillInOutsideOrder,
  showFilledForm,
  untilDeliveryOpens,
} from '../support/outside-order-form';
import { showScreen } from '../support/show-screen';

const company = () => companyOf(world.anyone);

beforeEach(() => company().behave({ mode: 'manual', fee: 2_750 }));

describe('Send order to driver', () => {
  test('sends what was typed, with the pin of a pasted link', async () => {
    const { seller } = await showFilledForm();
    await fillIn('Note for the driver', 'Second floor');

    await tap('See the fee');
    await tap(CONFIRM);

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
    expect(screen.getByText(/^A short link/)).toBeOnTheScreen();
  });

  test.each([
    ['cut short', 'https://maps.google.com/maps?q=33.3128%2C44.3'],
    ['retyped', '33.3128, 44.3361 '],
  ])('keeps a pin corrected by hand while its link is %s and cleared', async (_change, link) => {
    const { seller, phone } = await showFilledForm();
    await tap('Move the pin');
    act(() => phone.map.moveTo({ lat: 33.35, lng: 44.42 }));
    await tap('Confirm location');

    await fillIn('Map link or coordinates', link);
    await tap('Clear the link');
    await tap('See the fee');
    await tap(CONFIRM);

    await untilDeliveryOpens();
    expect(await deliveriesOf(seller)).toMatchObject([{ lat: 33.35, lng: 44.42 }]);
  });

  test('sends a repeat customer’s parcel in five taps, with the fee added', async () => {
    const seller = await world.openShop();
    await company().report(await bookDriver(seller), 'delivered');
    await openApp({ as: seller, at: '/deliveries' });

    await tap('Send order to driver');
    await fillIn('Customer’s phone', '0177');
    await tap(/0770 000 0177/);
    await fillIn('Cash to collect', '8000');
    await tap('See the fee');
    await tap('Add the fee to the cash', 'switch');
    await screen.findByText(/^10,750.IQD$/);
    await tap(CONFIRM);

    await screen.findByRole('button', { name: 'Cancel delivery' });
    expect((await deliveriesOf(seller))[0]).toMatchObject({
      ...outsideOrder,
      cashToCollect: 10_750,
    });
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

describe('Send it again', () => {
  async function sendAgainAfter(end: ReportedStatus, request = outsideOrder) {
    const seller = await world.openShop();
    const ended = await bookDriver(seller, request);
    await company().report(ended, end);
    const phone = await openApp({ as: seller, at: `/delivery/${ended.id}` });
    await tap('Send it again');
    return { seller, phone };
  }

  test('needs no typing after a failure', async () => {
    const { seller } = await sendAgainAfter('failed');

    await tap('See the fee');
    await tap(CONFIRM);

    await screen.findByRole('button', { name: 'Cancel delivery' });
    expect((await deliveriesOf(seller))[0]).toMatchObject({ ...outsideOrder, status: 'requested' });
  });

  test('leaves out the fee that was added, so that it is not charged twice', async () => {
    await sendAgainAfter('failed', { ...outsideOrder, addFee: true });

    expect(await screen.findByLabelText('Cash to collect')).toHaveDisplayValue('15,000');
  });

  test('keeps the customer but not the cash of a delivered parcel', async () => {
    await sendAgainAfter('delivered');

    expect(await screen.findByLabelText('Address')).toHaveDisplayValue(outsideOrder.addressText);
    expect(screen.getByLabelText('Cash to collect')).toHaveDisplayValue('');
  });

  test('asks for no quote while a pasted link cannot be read', async () => {
    const { phone } = await sendAgainAfter('failed');
    await fillIn('Map link or coordinates', 'https://maps.app.goo.gl/4xKq9');

    await tap('See the fee');

    await screen.findByText(/Ask the customer to send their location/);
    await screen.findByRole('button', { name: 'See the fee', busy: false });
    expect(phone.network.requests).not.toContain('POST /deliveries/quote');
    expect(screen.queryByRole('button', { name: 'Getting the fee' })).toBeNull();
  });
});
