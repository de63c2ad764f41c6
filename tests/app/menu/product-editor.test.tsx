import { randomUUID } from 'node:crypto';

import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import ProductScreen from '@warraq/mobile/app/(app)/product/[id]';
import NewProductScreen from '@warraq/mobile/app/(app)/product/new';
import { AddProduct } from '@warraq/mobile/components/product-editor/AddProduct';
import { firstDraft } from '@warraq/mobile/components/product-editor/drafts';

import { ok } from '../../support/caller';
import { untilStored } from '../../support/menu';
import { fillIn, openApp, tap, untilGone, world } from '../../support/open-app';
import { tinyJpeg } from '../../support/phone/tiny-jpeg';
import { upload } from '../../support/sample-files';
import { destination, showScreen } from '../../support/show-screen';
import { product as aProduct, section as aSection } from './records';

const sixthScientific = {
  kind: 'notes',
  stage: 'preparatory',
  grade: 6,
  branch: 'scientific',
} as const;
const anImage = expect.stringMatching(/^\/images\//);

async function fillInNotebook() {
  await fillIn('Name', 'A4 notebook');
  await fillIn('Price', '1500');
  await tap('Stationery', 'radio');
}

async function startNotebook() {
  const seller = await world.pendingShop();
  await seller.addSection();
  const phone = await showScreen(<NewProductScreen />, { as: seller });
  await fillInNotebook();
  return { seller, phone };
}

async function shopWithPhysics() {
  const seller = await world.pendingShop();
  return { seller, product: await seller.addProduct({ name: 'Physics', ...sixthScientific }) };
}

async function editPhysics() {
  const { seller, product } = await shopWithPhysics();
  await showScreen(<ProductScreen />, { as: seller, params: { id: product.id } });
  await screen.findByDisplayValue('Physics');
  return { seller, product };
}

async function editPhysicsFromMenu() {
  const { seller, product } = await shopWithPhysics();
  await openApp({ as: seller, at: '/menu' });
  await tap('Physics');
  await screen.findByDisplayValue('Physics');
  return { seller, product };
}

describe('a new product', () => {
  test('a price typed as ١٥٠٠ is saved as 1500', async () => {
    const { seller } = await startNotebook();

    await fillIn('Price', '١٥٠٠');
    await tap('Save');

    await untilStored(seller, [{ price: 1_500 }]);
  });

  test('a price that is no multiple of 250 gets an error on its field', async () => {
    await startNotebook();

    await fillIn('Price', '1600');
    await tap('Save');

    expect(await screen.findByHintText('Use a multiple of 250')).toHaveDisplayValue('1600');
  });

  test('choosing a stage takes away its error', async () => {
    await startNotebook();
    await tap('Book', 'radio');
    await tap('Save');
    const error = await screen.findByText('Choose a school stage');

    await tap('Primary', 'radio');

    await untilGone(error);
  });

  test('a double tap on Save adds one product', async () => {
    const seller = await world.pendingShop();
    await seller.addSection();
    await openApp({ as: seller, at: '/product/new' });
    await fillInNotebook();
    const save = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(save);
    fireEvent.press(save);

    expect(await screen.findByText('1 product in 1 section')).toBeOnTheScreen();
  });

  test('Save and add another keeps the section, type and school details', async () => {
    const { seller } = await startNotebook();
    for (const choice of ['Study notes', 'Preparatory', '6th', 'Scientific'])
      await tap(choice, 'radio');

    await tap('Save and add another');
    await screen.findByText('1 added so far');
    await fillIn('Name', 'Chemistry');
    await fillIn('Price', '9000');
    await tap('Save');

    await untilStored(seller, [
      { name: 'A4 notebook', ...sixthScientific },
      { name: 'Chemistry', price: 9_000, ...sixthScientific },
    ]);
  });

  test('its photo reaches the server', async () => {
    const { seller, phone } = await startNotebook();
    phone.camera.next = tinyJpeg;
    await tap('Photo');
    const sheet = await screen.findByText('Take a photo');

    await tap('Take a photo');
    await untilGone(sheet);
    await tap('Save');

    await untilStored(seller, [{ imageUrl: anImage }]);
  });

  test('it is saved without a photo when the camera is refused', async () => {
    const { seller, phone } = await startNotebook();
    phone.camera.next = 'denied';

    await tap('Photo');
    await tap('Take a photo');
    await screen.findByText(/go on without a photo/);
    await tap('Close');
    await tap('Save');

    await untilStored(seller, [{ imageUrl: null }]);
  });

  test('the 10,001st is refused on the phone, with what was typed kept', async () => {
    const menu = {
      sections: [aSection(randomUUID())],
      products: Array(10_000).fill(aProduct({ name: 'Pen' })),
    };
    await showScreen(
      <AddProduct
        menu={menu}
        draft={firstDraft(menu, {})}
        subtitle={undefined}
        onAddAnother={() => {}}
      />,
      { as: await world.pendingShop() },
    );
    await fillInNotebook();

    await tap('Save');

    expect(await screen.findByHintText('A shop has at most 10,000 products')).toHaveDisplayValue(
      'A4 notebook',
    );
  });
});

describe('editing a product', () => {
  test.each([
    ['Intermediate', { stage: 'intermediate', grade: null, branch: null }],
    ['Primary', { stage: 'primary', grade: 6, branch: null }],
    ['Stationery', { kind: 'stationery', stage: 'none', grade: null, branch: null }],
  ])('choosing %s clears the school details that no longer fit', async (choice, expected) => {
    const { seller } = await editPhysics();

    await tap(choice, 'radio');
    await tap('Save');

    await untilStored(seller, [expected]);
  });

  test('a second tap on the grade clears it', async () => {
    const { seller } = await editPhysics();

    await tap('6th', 'radio');
    await tap('Save');

    await untilStored(seller, [{ ...sixthScientific, grade: null }]);
  });

  test('another phone’s change to another field survives', async () => {
    const { seller, product } = await editPhysicsFromMenu();
    await ok(seller.api.patch(`/products/${product.id}`, { name: 'Physics 2027' }));
    await screen.findByText('Physics 2027', { includeHiddenElements: true });

    await fillIn('Price', '9000');
    await tap('Save');

    await untilStored(seller, [{ name: 'Physics 2027', price: 9_000 }]);
  });

  test('one that another phone deletes meanwhile can be saved again', async () => {
    const { seller, product } = await editPhysics();
    await fillIn('Price', '9000');
    await ok(seller.api.delete(`/products/${product.id}`));
    await screen.findByText(/no longer in your menu/);

    await tap('Save');

    await untilStored(seller, [{ name: 'Physics', price: 9_000 }]);
  });

  test('Keep editing keeps what was typed', async () => {
    await editPhysicsFromMenu();
    await fillIn('Price', '9000');

    await tap('Back');
    await tap('Keep editing');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('9000');
  });

  test('Discard leaves the product as it was', async () => {
    await editPhysicsFromMenu();
    await tap('Primary', 'radio');

    await tap('Back');
    await tap('Discard');

    expect(await screen.findByRole('button', { name: 'Physics' })).toHaveTextContent(
      /6th scientific/,
    );
  });

  test('Delete, once confirmed, removes it', async () => {
    const { seller } = await editPhysics();

    await tap('Delete the product');
    await tap('Delete');

    expect(await destination()).toBe('/');
    await untilStored(seller, []);
  });

  test('Delete that is not confirmed leaves it to be edited', async () => {
    const { seller, product } = await editPhysics();

    await tap('Delete the product');
    await tap('Not now');
    await fillIn('Price', '9000');
    await tap('Save');

    await untilStored(seller, [{ id: product.id, price: 9_000 }]);
  });

  test('Duplicate adds an in-stock copy with the same details and photo', async () => {
    const seller = await world.pendingShop();
    const { url: imageUrl } = await ok(upload(seller.api, '/images', tinyJpeg));
    const { id } = await seller.addProduct({
      name: 'Physics',
      ...sixthScientific,
      soldOut: true,
      imageUrl,
    });
    await openApp({ as: seller, at: `/product/${id}` });

    await tap('Duplicate');
    await screen.findByText('New product');
    await fillIn('Name', 'Physics, part 2');
    await tap('Save');

    await untilStored(seller, [
      { name: 'Physics', soldOut: true },
      { name: 'Physics, part 2', soldOut: false, imageUrl, ...sixthScientific },
    ]);
  });
});
