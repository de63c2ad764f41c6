import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

import { untilStored } from '../support/menu';
import { fillIn, openApp, tap, world } from '../support/open-app';
import { storedProducts } from '../support/stored';
import { newPhone, PASSCODE } from '../support/world';

async function signUp() {
  const phone = newPhone();
  await tap('Create account');
  await fillIn('Phone number', phone);
  await fillIn('Passcode', PASSCODE);
  await fillIn('Confirm passcode', PASSCODE);
  await tap('Continue');
  await fillIn('Shop name', 'Tigris Bookshop');
  await tap('Send the code');
  await screen.findByText('Enter the code');
  const [sms] = await world.smsTo(phone);
  await fillIn('SMS code', sms.code);
  // With an empty cache, Babel compiles all the tabs during this wait.
  await screen.findByRole('tab', { name: 'Menu' }, { timeout: 100_000 });
}

const notebookRow = () => screen.findByRole('button', { name: /^A4 notebook/ });
const stockBadge = () => screen.getByRole('switch', { name: 'Sold out: A4 notebook' });

test('check 1: a new shop adds a section and a product while it is under review', async () => {
  await openApp();
  await signUp();

  await tap('Add a product');
  await fillIn('Name', 'A4 notebook');
  await fillIn('Price', '1500');
  await tap('Section');
  await fillIn('Section name', 'Notebooks');
  await tap('Add the section');
  await screen.findByText('Notebooks');
  await tap('Stationery', 'radio');
  await tap('Save');

  expect(await notebookRow()).toHaveTextContent(/1,500\sIQD/);
  expect(await screen.findByRole('heading', { name: 'Notebooks' })).toBeOnTheScreen();
  expect(screen.getByText('Under review; you can prepare your menu')).toBeOnTheScreen();
});

test('check 3: a product marked sold out cannot be ordered until a second tap restores it', async () => {
  const seller = await world.openShop();
  const { id: productId } = await seller.addProduct();
  const order = async () =>
    world.customer.post(
      '/customer/orders',
      await seller.orderRequest({ items: [{ productId, qty: 1 }] }),
    );
  await openApp({ as: seller, at: '/menu' });

  await tap('Sold out: A4 notebook', 'switch');

  await waitFor(() => expect(stockBadge()).toHaveTextContent(/Sold out/));
  await untilStored(seller, [{ soldOut: true }]);
  expect((await order()).data.code).toBe('product_unavailable');

  await tap('Sold out: A4 notebook', 'switch');

  await untilStored(seller, [{ soldOut: false }]);
  expect(stockBadge()).toHaveTextContent(/In stock/);
  expect((await order()).data.status).toBe('new');
});

test('check 4: study notes with no stage get an error on the stage', async () => {
  const seller = await world.pendingShop();
  await seller.addSection();
  await openApp({ as: seller, at: '/product/new' });

  await fillIn('Name', 'Physics notes 2027');
  await fillIn('Price', '8000');
  await tap('Study notes', 'radio');
  await tap('Save');

  expect(await screen.findByRole('alert', { name: 'Choose a school stage' })).toBeOnTheScreen();
  expect(await storedProducts(seller)).toEqual([]);
});

test('check 12: a price edited in airplane mode syncs on reconnecting', async () => {
  const seller = await world.openShop();
  await seller.addProduct({ price: 1_500 });
  const phone = await openApp({ as: seller, at: '/menu' });
  await notebookRow();

  act(() => phone.setAirplaneMode(true));
  await tap(/^A4 notebook/);
  await fillIn('Price', '1750');
  await tap('Save');

  expect(await notebookRow()).toHaveTextContent(/1,750\sIQD/);
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(await storedProducts(seller)).toMatchObject([{ price: 1_500 }]);

  act(() => phone.setAirplaneMode(false));

  await untilStored(seller, [{ price: 1_750 }]);
  await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());
});
