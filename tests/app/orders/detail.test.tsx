import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import OrderScreen from '@warraq/mobile/app/(app)/order/[id]';
import { Linking } from 'react-native';

import { ok } from '../../support/caller';
import { fillIn, tap, untilGone, world } from '../../support/open-app';
import { startPhoneClock } from '../../support/phone-clock';
import { showScreen } from '../../support/show-screen';
import { MOVE, showOrder } from './show-order';

const RETRY_MESSAGE = 'No connection. Check your internet and try again.';

const findButton = (name: string) => screen.findByRole('button', { name });

describe('what an order shows', () => {
  test('a line names its school stage', async () => {
    const seller = await world.openShop();
    const notes = await seller.addProduct({ kind: 'notes', stage: 'preparatory', grade: 6 });
    const order = await seller.placeOrder({ items: [{ productId: notes.id, qty: 1 }] });

    await showScreen(<OrderScreen />, { as: seller, params: { id: order.id }, language: 'ar' });

    expect(await screen.findByText('السادس الإعدادي')).toBeOnTheScreen();
  });

  test('the map is centred on the customer’s pin', async () => {
    const { order, phone } = await showOrder();

    expect(phone.map.previewCentre()).toEqual({ lat: order.lat, lng: order.lng });
  });

  test.each([
    ['Call Zainab Ali', 'tel:+9647700000142'],
    ['Message Zainab Ali on WhatsApp', 'whatsapp://send?phone=9647700000142'],
    ['Problem with this order?', 'tel:+9647700000000'],
  ])('"%s" opens %s', async (button, link) => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await showOrder();

    await tap(button);

    expect(openURL).toHaveBeenLastCalledWith(link);
  });

  test('a phone without WhatsApp says so', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No app takes this link'));
    await showOrder();

    await tap(/WhatsApp/);

    expect(await screen.findByText('WhatsApp is not installed on this phone.')).toBeOnTheScreen();
  });

  test('an order that the back office cancels says why', async () => {
    const { order } = await showOrder('preparing');

    await ok(world.backOffice.post(`/admin/orders/${order.id}/cancel`, { note: 'Wrong address' }));

    expect(await screen.findByText('Cancelled by Warraq')).toBeOnTheScreen();
    expect(screen.getByText('Wrong address')).toBeOnTheScreen();
  });

  test('another shop’s order is not found', async () => {
    const order = await (await world.openShop()).placeOrder();

    await showScreen(<OrderScreen />, { as: await world.openShop(), params: { id: order.id } });

    expect(await screen.findByText('This order was not found')).toBeOnTheScreen();
  });
});

describe('moves', () => {
  test('Deliver myself, once confirmed, takes the order out in the seller’s own hands', async () => {
    const { seller, order } = await showOrder('ready');

    await tap('Deliver myself');
    await tap('Start the delivery');

    await screen.findByText('The order is on its way');
    expect(await seller.getOrder(order.id)).toMatchObject({
      status: 'out_for_delivery',
      deliveryMode: 'self',
    });
  });

  test('Mark delivered, once confirmed, ends the seller’s own delivery', async () => {
    const { seller, order } = await showOrder('out_for_delivery');

    await tap('Mark delivered');
    await tap('Yes, delivered');

    await screen.findByText('Your shop delivered this order');
    expect(await seller.getOrder(order.id)).toMatchObject({ status: 'delivered' });
  });

  test('Mark delivered shows the cash to take', async () => {
    await showOrder('out_for_delivery');

    await tap('Mark delivered');

    const dialog = await screen.findByLabelText('Is the order delivered?');
    expect(dialog).toHaveTextContent(/Cash to collect4,500 IQD/);
  });

  test('rejecting for another reason needs a note', async () => {
    const { seller, order } = await showOrder();

    await tap('Reject');
    await tap('Another reason', 'radio');
    await tap('Reject order');

    expect(await screen.findByHintText('This is required')).toHaveAccessibleName(
      'Note to the customer',
    );
    expect(await seller.statusHistory(order.id)).toEqual(['new']);
  });

  test('a rejected order shows the seller’s note', async () => {
    await showOrder();

    await tap('Reject');
    await tap('Another reason', 'radio');
    await fillIn('Note to the customer', 'The power is out');
    await tap('Reject order');

    await screen.findByText(/^Rejected: /);
    expect(screen.getByText('The power is out')).toBeOnTheScreen();
  });

  test('closing the reject sheet asks before it loses a typed note', async () => {
    await showOrder();
    await tap('Reject');
    await tap('Too busy', 'radio');
    await fillIn('Note to the customer', 'The power is out');

    await tap('Not now');
    await tap('Keep editing');

    expect(screen.getByLabelText('Note to the customer')).toHaveDisplayValue('The power is out');
  });

  test('a double tap sends one move', async () => {
    const { phone } = await showOrder();
    const accept = await findButton('Accept');

    act(() => {
      fireEvent.press(accept);
      fireEvent.press(accept);
    });
    await screen.findByText('Order accepted');

    expect(phone.network.requests.filter((line) => MOVE.test(line))).toHaveLength(1);
  });

  test('right after a move there is no next button for a second tap to land on', async () => {
    await showOrder();

    await tap('Accept');

    await screen.findByText('Order accepted');
    expect(screen.queryByText('Start preparing')).not.toBeOnTheScreen();
  });

  test('the next button comes within a second of a move', async () => {
    const clock = startPhoneClock();
    await showOrder();
    await tap('Accept');
    await screen.findByText('Order accepted');

    await clock.skip(1);

    expect(screen.getByRole('button', { name: 'Start preparing' })).toBeEnabled();
  });
});

describe('an order that cannot be finished', () => {
  async function askToCancel() {
    const shown = await showOrder('out_for_delivery');
    await tap('Problem with this order?');
    await tap('Customer refused it', 'radio');
    await tap('Send request');
    return { ...shown, notice: await screen.findByText('You asked Warraq to cancel this order') };
  }

  test('the seller asks Warraq to cancel it, with a reason', async () => {
    const { seller, order } = await askToCancel();

    expect((await seller.getOrder(order.id)).cancelRequest?.reason).toBe('customer_refused');
  });

  test('the seller is told that carrying on withdraws the request', async () => {
    await askToCancel();

    expect(screen.getByText(/Carrying on with the order withdraws your request/)).toBeOnTheScreen();
  });

  test('the request can be withdrawn', async () => {
    const { seller, order, notice } = await askToCancel();

    await tap('Withdraw the request');

    await untilGone(notice);
    expect((await seller.getOrder(order.id)).cancelRequest).toBeNull();
  });

  test('a call to support is still offered', async () => {
    await showOrder('out_for_delivery');

    await tap('Problem with this order?');

    expect(await findButton('Call Warraq support')).toBeOnTheScreen();
  });
});

describe('a weak network', () => {
  test('a move made offline gives a retry message', async () => {
    const { phone } = await showOrder();
    phone.setAirplaneMode(true);

    await tap('Accept');

    expect(await screen.findByText(RETRY_MESSAGE)).toBeOnTheScreen();
  });

  test('a move made offline is not sent on reconnecting', async () => {
    const { seller, order, phone } = await showOrder();
    phone.setAirplaneMode(true);
    await tap('Accept');
    await screen.findByText(RETRY_MESSAGE);

    phone.setAirplaneMode(false);
    await seller.placeOrder();
    await waitFor(() => expect(phone.sound.ringing).toBe(true));

    expect(await seller.statusHistory(order.id)).toEqual(['new']);
  });

  test('a confirmation whose request is lost stays open for another try', async () => {
    const { phone } = await showOrder('ready');
    phone.network.loseRequest(MOVE);
    await tap('Deliver myself');
    await tap('Start the delivery');
    await screen.findByText(RETRY_MESSAGE);

    await tap('Start the delivery');

    expect(await screen.findByText('The order is on its way')).toBeOnTheScreen();
  });

  test('a move whose reply is lost ends as this phone’s own, with no retry message', async () => {
    const clock = startPhoneClock();
    const { phone } = await showOrder();
    phone.network.loseReply(MOVE);

    await tap('Accept');
    await screen.findByText('Accepted');
    await clock.skip(1);
    await screen.findByRole('button', { name: 'Start preparing', disabled: false });

    expect(screen.queryByText(/^(No connection|Another phone)/)).not.toBeOnTheScreen();
  });
});

describe('the slip', () => {
  test('it goes to the print dialog', async () => {
    const { phone } = await showOrder();

    await tap('Print the slip');

    expect(phone.documents.printed).toEqual([{ html: expect.stringContaining('Zainab Ali') }]);
  });

  test('it is shared as a PDF named after the order', async () => {
    const { order, phone } = await showOrder();

    await tap('Share the slip');

    expect(phone.documents.shared).toEqual([
      { html: expect.stringContaining('Zainab Ali'), fileName: `order-${order.number}.pdf` },
    ]);
  });
});
