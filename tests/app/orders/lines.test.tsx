import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ok } from '../../support/caller';
import { tap } from '../../support/open-app';
import type { Seller } from '../../support/seller';
import { storedProducts } from '../../support/stored';
import { showLongOrder, showSchoolList } from './show-order';

const line = (name: RegExp) => screen.getByRole('checkbox', { name });

async function soldOutNames(seller: Seller) {
  return (await storedProducts(seller)).filter(({ soldOut }) => soldOut).map(({ name }) => name);
}

describe('what the lines show', () => {
  test('they follow the menu’s sections, with each product’s description', async () => {
    await showSchoolList();

    expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/6×.*Notebook.*Ruled, 100 sheets/);
  });

  test('a line names its subject and its teacher', async () => {
    await showSchoolList();

    expect(line(/Golden notes/)).toHaveTextContent(/Physics.*Ali Hassan/);
  });

  test('a new order points out a product that has sold out since', async () => {
    const { seller, order } = await showSchoolList('new');

    await ok(seller.api.patch(`/products/${order.items[0].productId}`, { soldOut: true }));

    expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  });

  test('a long order has every one of its lines', async () => {
    await showLongOrder(20);

    await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(20));
  });

  test('the customer’s note is shown with them', async () => {
    await showSchoolList();

    expect(screen.getByText('Blue covers')).toBeOnTheScreen();
  });
});

describe('picking', () => {
  test('a new order has nothing to tick', async () => {
    await showSchoolList('new');

    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  });

  test('a tick made offline survives a restart', async () => {
    const { phone } = await showSchoolList();
    phone.setAirplaneMode(true);
    await tap(/Notebook/, 'checkbox');

    await phone.restart();

    await screen.findByText('Picked 1 of 2');
    expect(line(/Notebook/)).toBeChecked();
  });

  test.each([
    [4, 6],
    [6, 4],
  ])('a line ticked at %i needs ticking again at %i', async (before, after) => {
    const { seller, order } = await showSchoolList();
    const setNotebooks = (qty: number) =>
      ok(seller.api.patch(`/orders/${order.id}/items`, { lines: [{ index: 1, qty }] }));
    await setNotebooks(before);
    await tap(new RegExp(`^${before} × Notebook`), 'checkbox');
    await screen.findByText('Picked 1 of 2');

    await setNotebooks(after);

    expect(await screen.findByText('Picked 0 of 2')).toBeOnTheScreen();
  });
});

describe('something missing', () => {
  async function removeNotes() {
    await tap('Something missing?');
    await tap('One fewer of Golden notes');
  }

  test('the sheet lists the lines in the picking list’s order', async () => {
    await showSchoolList();

    await tap('Something missing?');

    const [first] = await screen.findAllByRole('button', { name: /^One fewer/ });
    expect(first).toHaveAccessibleName('One fewer of Notebook');
  });

  test('the old and the new total show before anything is sent', async () => {
    const { seller, order } = await showSchoolList();

    await removeNotes();

    expect(await screen.findByText('12,000 IQD')).toBeOnTheScreen();
    expect(screen.getByText('20,000')).toBeOnTheScreen();
    expect((await seller.getOrder(order.id)).total).toBe(20_000);
  });

  test('a removed line stays, and is no longer to be picked', async () => {
    await showSchoolList();
    await removeNotes();

    await tap('Change the order');

    await screen.findByText('Picked 0 of 1');
    expect(line(/Golden notes/)).toHaveTextContent(/0×.*1 ordered/);
  });

  test('its product can be marked sold out in the same step, even if the reply is lost', async () => {
    const { seller, phone } = await showSchoolList();
    phone.network.loseReply('PATCH /orders');
    await removeNotes();

    await tap('Mark this product sold out', 'checkbox');
    await tap('Change the order');

    await waitFor(async () => expect(await soldOutNames(seller)).toEqual(['Golden notes']));
  });

  test('the sheet cannot be closed while the change is on its way', async () => {
    const { phone } = await showSchoolList();
    await removeNotes();
    phone.network.holdRequest('PATCH /orders');
    await tap('Change the order');
    const button = await screen.findByRole('button', { name: 'Change the order', busy: true });

    fireEvent(screen.getByText('What can you supply?'), 'accessibilityEscape');

    expect(button).toBeOnTheScreen();
  });

  test('an order cannot be emptied', async () => {
    await showSchoolList();
    await removeNotes();

    await tap('Remove Notebook');

    await screen.findByText(/^Keep at least one item/);
    expect(screen.getByRole('button', { name: 'Change the order' })).toBeDisabled();
  });

  test('offline, the sheet stays open with a retry message', async () => {
    const { phone } = await showSchoolList();
    await removeNotes();
    phone.setAirplaneMode(true);

    await tap('Change the order');

    await screen.findByText(/^No connection/);
    expect(screen.getByText('What can you supply?')).toBeOnTheScreen();
  });

  test('a delivery that starts meanwhile locks the sheet', async () => {
    const { seller, order } = await showSchoolList();
    await removeNotes();

    await seller.takeTo(order, 'out_for_delivery');

    expect(await screen.findByText('This order can no longer be changed.')).toBeOnTheScreen();
  });

  test('rejecting as out of stock marks the ticked product sold out', async () => {
    const { seller } = await showSchoolList('new');
    await tap('Reject');
    await tap('Out of stock', 'radio');

    await tap('Notebook', 'checkbox');
    await tap('Reject order');

    await waitFor(async () => expect(await soldOutNames(seller)).toEqual(['Notebook']));
  });
});
