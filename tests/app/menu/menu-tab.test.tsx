import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import MenuTab from '@warraq/mobile/app/(app)/(tabs)/menu';
import OrdersScreen from '@warraq/mobile/app/(app)/(tabs)/orders';
import SectionsScreen from '@warraq/mobile/app/(app)/sections';

import { stockPens, untilStored } from '../../support/menu';
import { fillIn, tap, untilGone, world } from '../../support/open-app';
import { startPhoneClock } from '../../support/phone-clock';
import type { Seller } from '../../support/seller';
import { destination, showScreen } from '../../support/show-screen';
import { storedSections } from '../../support/stored';

async function showStockedMenu() {
  const seller = await world.pendingShop();
  const notes = { kind: 'notes', stage: 'preparatory' } as const;
  await seller.addProduct({ name: 'Biology', ...notes, grade: 5, soldOut: true });
  await seller.addProduct({ name: 'Physics', ...notes, grade: 6 });
  await seller.addProduct({ name: 'Sketch pad', hidden: true });
  const archive = await seller.addSection({ nameAr: 'Last year' });
  const clock = startPhoneClock();
  const phone = await showScreen(<MenuTab />, { as: seller });
  await screen.findByText('3 products in 2 sections');

  async function search(text: string) {
    await fillIn('Search products', text);
    await clock.skip(1);
  }

  return { seller, archive, phone, search };
}

const soldOutSwitches = () => screen.queryAllByLabelText(/^Sold out: /);
const listed = () =>
  soldOutSwitches()
    .map(({ props }) => props.accessibilityLabel.replace('Sold out: ', ''))
    .sort();
const untilListed = (names: string[]) => waitFor(() => expect(listed()).toEqual(names));

describe('the list', () => {
  test('a row shows its price and its school badge', async () => {
    await showStockedMenu();

    expect(screen.getByRole('button', { name: 'Physics' })).toHaveTextContent(
      /1,500\sIQD.*6th preparatory/,
    );
  });

  test('one tap hides a product', async () => {
    const { seller } = await showStockedMenu();

    await tap('Hidden: Physics', 'switch');

    await untilStored(seller, [{ hidden: false }, { name: 'Physics', hidden: true }, {}]);
  });

  test('a row edited offline is marked as waiting', async () => {
    const { phone } = await showStockedMenu();
    act(() => phone.setAirplaneMode(true));

    await tap('Sold out: Physics', 'switch');

    expect(await screen.findByRole('button', { name: 'Waiting' })).toHaveTextContent(/Physics/);
  });

  test('a row stops waiting once the server has its edit', async () => {
    const { phone } = await showStockedMenu();
    act(() => phone.setAirplaneMode(true));
    await tap('Sold out: Physics', 'switch');
    const mark = await screen.findByText('Waiting');

    act(() => phone.setAirplaneMode(false));

    await untilGone(mark);
  });

  describe('when it fails to load', () => {
    async function showFailedMenu() {
      const seller = await world.pendingShop();
      await seller.addProduct();
      const clock = startPhoneClock();
      const phone = await showScreen(<MenuTab />, {
        as: seller,
        prepare: ({ network }) => network.setDown(true),
      });
      await screen.findByText('Offline');
      await clock.skip(1);
      return { phone, retry: await screen.findByRole('button', { name: 'Retry' }) };
    }

    test('it does not look empty', async () => {
      await showFailedMenu();

      expect(screen.queryByText('Add your first product')).not.toBeOnTheScreen();
    });

    test('Retry brings it', async () => {
      const { phone, retry } = await showFailedMenu();
      // Sync would bring it too, a moment later.
      phone.network.holdRequest('GET /sync');
      phone.network.setDown(false);

      fireEvent.press(retry);

      await untilListed(['A4 notebook']);
    });
  });
});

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
});

describe('selecting several', () => {
  async function markAllSoldOut() {
    await tap('Manage the menu');
    await tap('Select several');
    await tap('Select all');
    await tap('Mark the selected as sold out');
  }

  test('Select all takes only what the search found', async () => {
    const { seller, search } = await showStockedMenu();
    await search('preparatory');
    await untilListed(['Biology', 'Physics']);

    await markAllSoldOut();

    await untilStored(seller, [{ soldOut: true }, { soldOut: true }, { soldOut: false }]);
  });

  test('the selected products change in one request', async () => {
    const { seller, phone } = await showStockedMenu();

    await markAllSoldOut();

    await untilStored(seller, Array(3).fill({ soldOut: true }));
    expect(phone.network.requests.filter((line) => line.startsWith('PATCH'))).toHaveLength(1);
  });

  test('a long press starts a selection that moves to another section', async () => {
    const { seller, archive } = await showStockedMenu();
    const [notebooks] = await storedSections(seller);

    fireEvent(screen.getByRole('button', { name: 'Biology' }), 'longPress');
    await tap('Sketch pad', 'checkbox');
    await tap('Move the selected');
    await tap('Last year', 'radio');

    await untilStored(
      seller,
      [archive, notebooks, archive].map(({ id }) => ({ sectionId: id })),
    );
  });
});

describe('a long menu', () => {
  async function showLongMenu(sections = 1) {
    const seller = await world.pendingShop();
    await stockPens(seller, { products: 500, sections });
    const phone = await showScreen(<MenuTab />, { as: seller });
    await screen.findByText('Pen 0009');
    return phone;
  }

  function scrollTo(y: number) {
    fireEvent.scroll(soldOutSwitches()[0], {
      nativeEvent: { contentOffset: { x: 0, y }, contentSize: {}, layoutMeasurement: {} },
    });
  }

  test('mounts only the rows in view', async () => {
    await showLongMenu();

    expect(listed().length).toBeLessThan(20);
  });

  test('redraws one row for a sold-out tap', async () => {
    const { network } = await showLongMenu();
    const edit = network.holdRequest('PATCH /products');
    const drawnBefore = soldOutSwitches().map(({ props }) => props);

    await tap('Sold out: Pen 0003', 'switch');
    const mark = await screen.findByText('Waiting');
    edit.release();
    await untilGone(mark);

    const drawnAfter = soldOutSwitches().map(({ props }) => props);
    expect(drawnBefore.filter((props) => !drawnAfter.includes(props))).toHaveLength(1);
  });

  test('scrolls on past its first hundred rows', async () => {
    await showLongMenu();

    scrollTo(9_000);
    await screen.findByText('Pen 0095');
    scrollTo(15_000);

    expect(await screen.findByText('Pen 0155')).toBeOnTheScreen();
  });

  test('reaches its last section through the section filter', async () => {
    await showLongMenu(4);

    await tap('Section');
    await tap('Shelf 4', 'radio');

    expect(await screen.findByRole('heading', { name: 'Shelf 4' })).toBeOnTheScreen();
  });
});

describe('sections', () => {
  const untilSections = (seller: Seller, sections: object[]) =>
    waitFor(async () => expect(await storedSections(seller)).toMatchObject(sections));

  test('a new section is saved with both its names', async () => {
    const seller = await world.pendingShop();
    await showScreen(<SectionsScreen />, { as: seller });

    await tap('Add a section');
    await fillIn('Section name', 'الدفاتر');
    await fillIn('English name', 'Notebooks');
    await tap('Add the section');

    await untilSections(seller, [{ nameAr: 'الدفاتر', nameEn: 'Notebooks' }]);
  });

  test('a section with an English name is shown by it in English', async () => {
    const seller = await world.pendingShop();
    await seller.addSection({ nameAr: 'الدفاتر', nameEn: 'Notebooks' });

    await showScreen(<SectionsScreen />, { as: seller });

    expect(await screen.findByText('Notebooks')).toBeOnTheScreen();
  });

  test('a section is renamed from its heading', async () => {
    const { seller } = await showStockedMenu();

    await tap('Options for Last year');
    await tap('Rename');
    await fillIn('Section name', 'Old editions');
    await tap('Save');

    await untilSections(seller, [{ nameAr: 'Notebooks' }, { nameAr: 'Old editions' }]);
  });

  test('a heading leads to reordering', async () => {
    await showStockedMenu();

    await tap('Options for Last year');
    await tap('Reorder sections');

    expect(await destination()).toBe('/sections');
  });

  test('an arrow moves a section up', async () => {
    const seller = await world.pendingShop();
    await seller.addSection({ nameAr: 'Notebooks' });
    await seller.addSection({ nameAr: 'Last year' });
    await showScreen(<SectionsScreen />, { as: seller });

    await tap('Move Last year up');

    await untilSections(seller, [{ nameAr: 'Last year' }, { nameAr: 'Notebooks' }]);
  });

  test('an empty section is deleted after a confirmation', async () => {
    const { seller } = await showStockedMenu();

    await tap('Options for Last year');
    await tap('Delete the section');
    await tap('Delete');

    await untilSections(seller, [{ nameAr: 'Notebooks' }]);
  });

  test('a section with products says why it cannot be deleted', async () => {
    await showStockedMenu();

    await tap('Options for Notebooks');

    expect(await screen.findByText('Move or delete its products first')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete the section' })).not.toBeOnTheScreen();
  });

  test('the 201st section is refused on the phone', async () => {
    const seller = await world.pendingShop();
    await stockPens(seller, { products: 200, sections: 200 });
    const phone = await showScreen(<SectionsScreen />, { as: seller });

    await tap('Add a section');
    await fillIn('Section name', 'One more');
    await tap('Add the section');

    expect(await screen.findByText('A shop has at most 200 sections')).toBeOnTheScreen();
    expect(phone.network.requests.join()).not.toContain('PUT /sections');
  });
});

test('a line of the readiness checklist opens its screen', async () => {
  await showScreen(<OrdersScreen />, { as: await world.pendingShop() });
  await screen.findByText('1 of 4');

  await tap('Products');

  expect(await destination()).toBe('/menu');
});
