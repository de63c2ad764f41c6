import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { ok } from '../support/caller';
import { untilStored } from '../support/menu';
import { fillIn, openApp, tap, world } from '../support/open-app';
import { tinyJpeg } from '../support/phone/tiny-jpeg';

const OFFER = 'You have a product that is not saved yet';

async function leaveNewProduct(name: string) {
  const seller = await world.pendingShop();
  await seller.addSection();
  const phone = await openApp({ as: seller, at: '/product/new' });
  await fillIn('Name', name);
  act(() => phone.setInFront(false));
  return { seller, phone };
}

test('a product and its photo survive the system ending the app behind the camera', async () => {
  const { seller, phone } = await leaveNewProduct('A4 notebook');
  phone.camera.pending = tinyJpeg;

  await phone.restart();
  await fillIn('Price', '1500');
  await tap('Stationery', 'radio');
  await tap('Save');

  await untilStored(seller, [{ name: 'A4 notebook', imageUrl: expect.any(String) }]);
});

test('an edit that was left comes back on top of what another phone changed', async () => {
  const seller = await world.pendingShop();
  const { id } = await seller.addProduct({ name: 'Ruler', price: 500 });
  const phone = await openApp({ as: seller, at: `/product/${id}` });
  await fillIn('Name', 'Steel ruler');
  act(() => phone.setInFront(false));
  await ok(seller.api.patch(`/products/${id}`, { price: 750 }));

  await phone.restart();
  await screen.findByText(/750/);
  await tap('Continue editing');

  expect(await screen.findByDisplayValue('Steel ruler')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('750')).toBeOnTheScreen();
});

test('an editor with nothing typed is not offered again', async () => {
  const { phone } = await leaveNewProduct('');

  await phone.restart();

  await screen.findByRole('heading', { name: 'Menu' });
  expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
});

test('a product that the seller came back to is not offered again', async () => {
  const { phone } = await leaveNewProduct('A4 notebook');
  act(() => phone.setInFront(true));

  await phone.restart();

  await screen.findByRole('heading', { name: 'Menu' });
  expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
});
