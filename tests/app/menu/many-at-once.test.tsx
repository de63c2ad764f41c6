import { describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import MenuTab from '@warraq/mobile/app/(app)/(tabs)/menu';

import { ok } from '../../support/caller';
import { untilStored } from '../../support/menu';
import { fillIn, tap, world } from '../../support/open-app';
import { tinyJpeg } from '../../support/phone/tiny-jpeg';
import { showScreen } from '../../support/show-screen';

async function openMenu() {
  const seller = await world.pendingShop();
  const bag = await seller.addProduct({ name: 'Bag', price: 8_000 });
  await seller.addProduct({ name: 'Pad', price: 2_500 });
  await seller.addProduct({ name: 'Pen', price: 500 });
  const phone = await showScreen(<MenuTab />, { as: seller });
  await screen.findByText('Pen');
  return { seller, bag, phone };
}

async function select(...names: string[]) {
  await tap('Manage the menu');
  await tap('Select several');
  for (const name of names) await tap(name, 'checkbox');
}

describe('repricing', () => {
  const priced = (...prices: number[]) => prices.map((price) => ({ price }));

  async function typeTenPercentMore() {
    await tap('Options for Notebooks');
    await tap('Change its prices');
    await fillIn('Raise by', '10');
  }

  test('the preview shows old and new prices, and how many stay the same', async () => {
    await openMenu();

    await typeTenPercentMore();

    expect(screen.getByLabelText('Bag: from 8,000 IQD to 8,750 IQD')).toBeOnTheScreen();
    expect(screen.getByText('2 prices change; 1 stays the same')).toBeOnTheScreen();
  });

  test('the preview tells a school book by its grade', async () => {
    const { seller } = await openMenu();
    await seller.addProduct({
      name: 'Arabic',
      price: 5_000,
      kind: 'book',
      stage: 'primary',
      grade: 2,
    });
    await screen.findByText('Arabic');

    await typeTenPercentMore();

    expect(screen.getByLabelText(/from 5,000 IQD/)).toHaveTextContent(/2nd primary/);
  });

  test('a section takes one request', async () => {
    const { seller, phone } = await openMenu();

    await typeTenPercentMore();
    await tap('Change prices');

    await untilStored(seller, priced(8_750, 2_750, 500));
    expect(
      phone.network.requests.filter((line) => /^(PUT|PATCH) \/products/.test(line)),
    ).toHaveLength(1);
  });

  test('the selected products are set to one price', async () => {
    const { seller } = await openMenu();
    await select('Pad', 'Pen');

    await tap('Change the prices of the selected');
    await tap('Set to', 'tab');
    await fillIn('New price', '1000');
    await tap('Change prices');

    await untilStored(seller, priced(8_000, 1_000, 1_000));
  });

  test('offline, the prices are said to be waiting', async () => {
    const { phone } = await openMenu();
    act(() => phone.setAirplaneMode(true));

    await typeTenPercentMore();
    await tap('Change prices');

    expect(await screen.findByText('2 prices are waiting')).toBeOnTheScreen();
  });

  test('Undo brings back the old prices, except one that another phone has changed since', async () => {
    const { seller, bag } = await openMenu();
    await typeTenPercentMore();
    await tap('Change prices');
    await screen.findByText('2 prices changed');
    await ok(seller.api.patch(`/products/${bag.id}`, { price: 9_500 }));
    await screen.findByText('9,500 IQD');

    await tap('Undo');

    await untilStored(seller, priced(9_500, 2_500, 500));
  });
});

test('deleting the selected asks first, with their number', async () => {
  const { seller } = await openMenu();
  await select('Bag', 'Pen');

  await tap('Delete the selected');
  await screen.findByText('Delete 2 products?');
  await tap('Delete');

  await untilStored(seller, [{ name: 'Pad' }]);
});

test('No photo leads through its products one by one, with Skip', async () => {
  const { seller, phone } = await openMenu();
  const withPhoto = { imageUrl: expect.stringMatching(/^\/images\//) };
  await tap('No photo');
  await tap('Photograph 3 products');

  phone.camera.next = tinyJpeg;
  await tap('Take a photo');
  await screen.findByText('2 of 3');
  await tap('Skip');
  phone.camera.next = tinyJpeg;
  await tap('Take a photo');

  await untilStored(seller, [withPhoto, { imageUrl: null }, withPhoto]);
});
