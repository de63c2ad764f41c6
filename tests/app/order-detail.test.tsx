import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { OrderStatus } from '@warraq/domain/order';
import OrderScreen from '@warraq/mobile/app/(app)/order/[id]';
import { Linking } from 'react-native';

import { ok } from '../support/caller';
import { fillIn, tap, untilGone, world } from '../support/open-app';
import { startPhoneClock } from '../support/phone-clock';
import { showScreen } from '../support/show-screen';

const MOVE = /^POST \/orders\/.+\/transition/;
const RETRY_MESSAGE = 'No connection. Check your internet and try again.';

async function showOrder(status: OrderStatus = 'new') {
  const seller = await world.openShop();
  const order = await seller.orderIn(status);
  const phone = await showScreen(<OrderScreen />, { as: seller, params: { id: order.id } });
  await screen.findByText('Cash total');
  return { seller, order, phone };
}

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
    ['Problem with this order?', 'tel:+9647700000000'],
  ])('"%s" dials %s', async (button, link) => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await showOrder();

    await tap(button);

    expect(openURL).toHaveBeenLastCalledWith(link);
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

    await screen.findByText('You delivered this order');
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

describe('an order that changes elsewhere', () => {
  /** Taps Accept, and lets `change` reach the server first. With sync held up, only the 409 tells the phone. */
  async function acceptAfter(
    { phone }: Awaited<ReturnType<typeof showOrder>>,
    change: () => Promise<unknown>,
  ) {
    const sync = phone.network.holdRequest('GET /sync');
    phone.returnToApp();
    await sync.reached;
    const accept = phone.network.holdRequest(MOVE);
    await tap('Accept');
    await change();
    accept.release();
  }

  test('Accept after the customer’s cancel shows the cancelled order and says so', async () => {
    const opened = await showOrder();

    await acceptAfter(opened, () =>
      ok(world.customer.post(`/customer/orders/${opened.order.id}/cancel`)),
    );

    expect(await screen.findByText('Cancelled by the customer')).toBeOnTheScreen();
  });

  test('Accept after another phone went further says where the order is', async () => {
    const opened = await showOrder();

    await acceptAfter(opened, () => opened.seller.takeTo(opened.order, 'preparing'));

    expect(await screen.findByText('Another phone moved it to “Preparing”.')).toBeOnTheScreen();
  });

  test('Accept after another phone went further offers the move that is now next', async () => {
    const clock = startPhoneClock();
    const opened = await showOrder();

    await acceptAfter(opened, () => opened.seller.takeTo(opened.order, 'preparing'));
    await screen.findByText('This order had already changed');
    await clock.skip(1);

    expect(await findButton('Mark ready')).toBeOnTheScreen();
  });

  test('Accept after another phone accepted is a success', async () => {
    const clock = startPhoneClock();
    const opened = await showOrder();

    await acceptAfter(opened, () => opened.seller.takeTo(opened.order, 'accepted'));
    await screen.findByText('Order accepted');
    await clock.skip(1);
    await screen.findByRole('button', { name: 'Start preparing', disabled: false });

    expect(screen.queryByText('This order had already changed')).not.toBeOnTheScreen();
  });

  test('the reject sheet closes when another phone accepts', async () => {
    const { seller, order } = await showOrder();
    await tap('Reject');
    const sheet = await screen.findByText('Reject this order?');

    await seller.takeTo(order, 'accepted');

    await untilGone(sheet);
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

  test('a move whose reply is lost ends as made, with no retry message', async () => {
    const clock = startPhoneClock();
    const { phone } = await showOrder();
    phone.network.loseReply(MOVE);

    await tap('Accept');
    await screen.findByText('Order accepted');
    await clock.skip(1);
    await screen.findByRole('button', { name: 'Start preparing', disabled: false });

    expect(screen.queryByText(RETRY_MESSAGE)).not.toBeOnTheScreen();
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
