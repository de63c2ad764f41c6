import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { OrderStatus } from '@warraq/domain/order';
import { Linking } from 'react-native';

import { ok } from '../support/caller';
import { fillIn, openApp, tap, world } from '../support/open-app';

const MOVE = /^POST \/orders\/.+\/transition/;
const RETRY_MESSAGE = 'No connection. Check your internet and try again.';

async function openOrder(status: OrderStatus = 'new') {
  const seller = await world.openShop();
  const order = await seller.orderIn(status);
  const phone = await openApp({ as: seller, at: `/order/${order.id}` });
  await screen.findByText('Cash total');
  return { seller, order, phone };
}

const findButton = (name: string) => screen.findByRole('button', { name });

describe('what an order shows', () => {
  test('a line names its school stage', async () => {
    const seller = await world.openShop();
    const notes = await seller.addProduct({ kind: 'notes', stage: 'preparatory', grade: 6 });
    const order = await seller.placeOrder({ items: [{ productId: notes.id, qty: 1 }] });

    await openApp({ as: seller, at: `/order/${order.id}`, language: 'ar' });

    expect(await screen.findByText('السادس الإعدادي')).toBeOnTheScreen();
  });

  test('the map is centred on the customer’s pin', async () => {
    const { order, phone } = await openOrder();

    expect(phone.map.previewCentre()).toEqual({ lat: order.lat, lng: order.lng });
  });

  test.each([
    ['Call Zainab Ali', 'tel:+9647700000142'],
    ['Problem with this order?', 'tel:+9647700000000'],
  ])('"%s" dials %s', async (button, link) => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openOrder();

    await tap(button);

    expect(openURL).toHaveBeenLastCalledWith(link);
  });

  test('an order that the back office cancels says why', async () => {
    const { order } = await openOrder('preparing');

    await ok(world.backOffice.post(`/admin/orders/${order.id}/cancel`, { note: 'Wrong address' }));

    expect(await screen.findByText('Cancelled by Warraq')).toBeOnTheScreen();
    expect(screen.getByText('Wrong address')).toBeOnTheScreen();
  });

  test('another shop’s order is not found', async () => {
    const order = await (await world.openShop()).placeOrder();

    await openApp({ as: await world.openShop(), at: `/order/${order.id}` });

    expect(await screen.findByText('This order was not found')).toBeOnTheScreen();
  });
});

describe('moves', () => {
  test('the seller delivers an order in person, confirming its start and its end', async () => {
    const { seller, order } = await openOrder('ready');

    await tap('Deliver myself');
    await tap('Start the delivery');
    await tap('Mark delivered');
    await tap('Yes, delivered');

    expect(await screen.findByText('You delivered this order')).toBeOnTheScreen();
    expect(await seller.getOrder(order.id)).toMatchObject({
      status: 'delivered',
      deliveryMode: 'self',
    });
  });

  test('Mark delivered shows the cash to take', async () => {
    await openOrder('out_for_delivery');

    await tap('Mark delivered');

    const dialog = await screen.findByLabelText('Is the order delivered?');
    expect(dialog).toHaveTextContent(/Cash to collect4,500 IQD/);
  });

  test('rejecting for another reason needs a note', async () => {
    const { seller, order } = await openOrder();

    await tap('Reject');
    await tap('Another reason', 'radio');
    await tap('Reject order');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(await seller.statusHistory(order.id)).toEqual(['new']);
  });

  test('a rejected order shows the seller’s note', async () => {
    await openOrder();

    await tap('Reject');
    await tap('Another reason', 'radio');
    await fillIn('Note to the customer', 'The power is out');
    await tap('Reject order');

    expect(await screen.findByText('The power is out')).toBeOnTheScreen();
  });

  test('closing the reject sheet asks before it loses a typed note', async () => {
    await openOrder();
    await tap('Reject');
    await tap('Too busy', 'radio');
    await fillIn('Note to the customer', 'The power is out');

    await tap('Not now');
    await tap('Keep editing');

    expect(screen.getByLabelText('Note to the customer')).toHaveDisplayValue('The power is out');
  });

  test('a double tap sends one move', async () => {
    const { phone } = await openOrder();
    const accept = await findButton('Accept');

    act(() => {
      fireEvent.press(accept);
      fireEvent.press(accept);
    });
    await findButton('Start preparing');

    expect(phone.network.requests.filter((line) => MOVE.test(line))).toHaveLength(1);
  });

  test('right after a move there is no next button for a second tap to land on', async () => {
    await openOrder();

    await tap('Accept');

    await waitFor(() => {
      expect(screen.queryByText('Order accepted')).toBeOnTheScreen();
      expect(screen.queryByText('Start preparing')).not.toBeOnTheScreen();
    });
  });
});

describe('an order that changes elsewhere', () => {
  /** Taps Accept, and lets `change` reach the server first. With sync held up, only the 409 tells the phone. */
  async function acceptAfter(
    { phone }: Awaited<ReturnType<typeof openOrder>>,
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
    const opened = await openOrder();

    await acceptAfter(opened, () =>
      ok(world.customer.post(`/customer/orders/${opened.order.id}/cancel`)),
    );

    expect(await screen.findByText('Cancelled by the customer')).toBeOnTheScreen();
  });

  test('Accept after another phone went further says where the order is', async () => {
    const opened = await openOrder();

    await acceptAfter(opened, () => opened.seller.takeTo(opened.order, 'preparing'));

    expect(await screen.findByText('Another phone moved it to “Preparing”.')).toBeOnTheScreen();
    expect(await findButton('Mark ready')).toBeOnTheScreen();
  });

  test('Accept after another phone accepted is a success', async () => {
    const opened = await openOrder();

    await acceptAfter(opened, () => opened.seller.takeTo(opened.order, 'accepted'));
    await screen.findByRole('button', { name: 'Start preparing', disabled: false });

    expect(screen.queryByText('This order had already changed')).not.toBeOnTheScreen();
  });

  test('the reject sheet closes when another phone accepts', async () => {
    const { seller, order } = await openOrder();
    await tap('Reject');

    await seller.takeTo(order, 'accepted');

    await waitFor(() => expect(screen.queryByText('Reject this order?')).not.toBeOnTheScreen());
  });
});

describe('a weak network', () => {
  test('a move made offline gives a retry message and is never sent later', async () => {
    const { seller, order, phone } = await openOrder();
    phone.setAirplaneMode(true);

    await tap('Accept');
    await screen.findByText(RETRY_MESSAGE);
    phone.setAirplaneMode(false);
    await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());

    expect(await seller.statusHistory(order.id)).toEqual(['new']);
  });

  test('a confirmation whose request is lost stays open for another try', async () => {
    const { phone } = await openOrder('ready');
    phone.network.loseRequest(MOVE);
    await tap('Deliver myself');
    await tap('Start the delivery');
    await screen.findByText(RETRY_MESSAGE);

    await tap('Start the delivery');

    expect(await findButton('Mark delivered')).toBeOnTheScreen();
  });

  test('a move whose reply is lost ends as made, with no retry message', async () => {
    const { phone } = await openOrder();
    phone.network.loseReply(MOVE);

    await tap('Accept');
    await screen.findByRole('button', { name: 'Start preparing', disabled: false });

    expect(screen.queryByText(RETRY_MESSAGE)).not.toBeOnTheScreen();
  });
});

describe('the slip', () => {
  test('it goes to the print dialog', async () => {
    const { phone } = await openOrder();

    await tap('Print the slip');

    expect(phone.documents.printed).toEqual([{ html: expect.stringContaining('Zainab Ali') }]);
  });

  test('it is shared as a PDF named after the order', async () => {
    const { order, phone } = await openOrder();

    await tap('Share the slip');

    expect(phone.documents.shared).toEqual([
      { html: expect.stringContaining('Zainab Ali'), fileName: `order-${order.number}.pdf` },
    ]);
  });
});
