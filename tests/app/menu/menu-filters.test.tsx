import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ok } from '../../support/caller';
import { untilStored } from '../../support/menu';
import { tap } from '../../support/open-app';
import { listed, showStockedMenu, soldOutSwitches, untilListed } from './stocked-menu';

describe('search and filters', () => {
  test('an Arabic stage word finds a product with an English name', async () => {
    const { search } = await showStockedMenu();

    await search('سادس');

    await untilListed(['Physics']);
  });

  test.each([
    ['Sold out', 'Biology'],
    ['Hidden', 'Sketch pad'],
  ])('the %s chip lists only such products', async (chip, name) => {
    await showStockedMenu();

    fireEvent.press(screen.getByLabelText(chip));

    await untilListed([name]);
  });

  test('the stage filter counts the products of each grade', async () => {
    await showStockedMenu();

    await tap('Stage');
    await tap('Preparatory', 'radio');

    expect(await screen.findByRole('radio', { name: '5th · 1' })).toBeOnTheScreen();
  });

  test('the stage filter lists the chosen grade', async () => {
    await showStockedMenu();

    await tap('Stage');
    await tap('Preparatory', 'radio');
    await tap(/^5th/, 'radio');
    await tap('Show 1 product');

    await untilListed(['Biology']);
  });

  test('No matches leads back to all the products', async () => {
    const { search } = await showStockedMenu();
    await search('chemistry');

    await tap('Show all products');

    await untilListed(['Biology', 'Physics', 'Sketch pad']);
  });

  test('All is unlit under a stage filter, and clears it', async () => {
    await showStockedMenu();
    await tap('Stage');
    await tap('Preparatory', 'radio');
    await tap('Show 2 products');

    fireEvent.press(await screen.findByRole('button', { name: 'All', selected: false }));

    await untilListed(['Biology', 'Physics', 'Sketch pad']);
  });

  test('deleting the section that is filtered on clears the filter', async () => {
    await showStockedMenu();
    await tap('Section');
    await tap('Last year', 'radio');

    await tap('Options for Last year');
    await tap('Delete the section');
    await tap('Delete');

    await untilListed(['Biology', 'Physics', 'Sketch pad']);
  });
});

describe('under the Sold out filter', () => {
  async function showTwoSoldOut() {
    const { seller } = await showStockedMenu();
    const ruler = await seller.addProduct({ name: 'Ruler', soldOut: true });
    fireEvent.press(screen.getByLabelText('Sold out'));
    await untilListed(['Biology', 'Ruler']);
    return { seller, ruler };
  }

  function touchFirstSwitch(timeStamp: number) {
    fireEvent(soldOutSwitches()[0], 'pressIn', { timeStamp });
    fireEvent.press(soldOutSwitches()[0]);
  }

  test('a double tap on a switch changes one product', async () => {
    const { seller } = await showTwoSoldOut();

    touchFirstSwitch(1_000);
    await screen.findByText('In stock');
    touchFirstSwitch(1_150);
    await tap('Hidden: Biology', 'switch');

    await untilStored(seller, [
      { soldOut: false, hidden: true },
      {},
      { name: 'Ruler', soldOut: true },
      {},
    ]);
  });

  test('a row that another phone restocks stays in its place', async () => {
    const { seller, ruler } = await showTwoSoldOut();

    await ok(seller.api.patch(`/products/${ruler.id}`, { soldOut: false }));
    await screen.findByText('In stock');

    expect(listed()).toEqual(['Biology', 'Ruler']);
  });

  test('a restocked row goes when the list is refreshed', async () => {
    await showTwoSoldOut();
    await tap('Sold out: Ruler', 'switch');

    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    await untilListed(['Biology']);
  });
});
