import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { stockPens, untilStored } from '../../support/menu';
import { fillIn, openApp, tap, world } from '../../support/open-app';
import type { Seller } from '../../support/seller';
import { storedSections } from '../../support/stored';

async function openStockedMenu() {
  const seller = await world.pendingShop();
  const notes = { kind: 'notes', stage: 'preparatory' } as const;
  await seller.addProduct({ name: 'Biology', ...notes, grade: 5, soldOut: true });
  await seller.addProduct({ name: 'Physics', ...notes, grade: 6 });
  await seller.addProduct({ name: 'Sketch pad', hidden: true });
  const archive = await seller.addSection({ nameAr: 'Last year' });
  const phone = await openApp({ as: seller, at: '/menu' });
  await screen.findByText('3 products in 2 sections');
  return { seller, archive, phone };
}

const soldOutSwitches = () => screen.queryAllByLabelText(/^Sold out: /);
const listed = () =>
  soldOutSwitches()
    .map(({ props }) => props.accessibilityLabel.replace('Sold out: ', ''))
    .sort();
const untilListed = (names: string[]) => waitFor(() => expect(listed()).toEqual(names));

describe('the list', () => {
  test('a row shows its price and its school badge', async () => {
    await openStockedMenu();

    expect(screen.getByRole('button', { name: 'Physics' })).toHaveTextContent(
      /6th preparatory.*1,500\sIQD/,
    );
  });

  test('one tap hides a product', async () => {
    const { seller } = await openStockedMenu();

    await tap('Hidden: Physics', 'switch');

    await untilStored(seller, [{ hidden: false }, { name: 'Physics', hidden: true }, {}]);
  });

  test('a row edited offline is marked until the server has the edit', async () => {
    const { phone } = await openStockedMenu();

    act(() => phone.setAirplaneMode(true));
    await tap('Sold out: Physics', 'switch');
    expect(await screen.findByRole('button', { name: 'Waiting' })).toHaveTextContent(/Physics/);

    act(() => phone.setAirplaneMode(false));
    await waitFor(() => expect(screen.queryByText('Waiting')).not.toBeOnTheScreen());
  });

  test('a menu that failed to load offers Retry and does not look empty', async () => {
    const seller = await world.pendingShop();
    await seller.addProduct();
    const phone = await openApp({
      as: seller,
      at: '/menu',
      prepare: ({ network }) => network.setDown(true),
    });
    const retry = await screen.findByRole('button', { name: 'Retry' });

    phone.network.setDown(false);
    fireEvent.press(retry);

    await untilListed(['A4 notebook']);
  });
});

describe('search and filters', () => {
  test('an Arabic stage word finds a product with an English name', async () => {
    await openStockedMenu();

    await fillIn('Search products', 'سادس');

    await untilListed(['Physics']);
  });

  test.each([
    ['Sold out', 'Biology'],
    ['Hidden', 'Sketch pad'],
  ])('the %s chip lists only such products', async (chip, name) => {
    await openStockedMenu();

    fireEvent.press(screen.getByLabelText(chip));

    await untilListed([name]);
  });

  test('the stage filter counts each grade and lists the chosen one', async () => {
    await openStockedMenu();

    await tap('Stage');
    await tap('Preparatory', 'radio');
    await tap('5th · 1', 'radio');
    await tap('Show 1 product');

    await untilListed(['Biology']);
  });

  test('No matches leads back to all the products', async () => {
    await openStockedMenu();
    await fillIn('Search products', 'chemistry');

    await tap('Show all products');

    await untilListed(['Biology', 'Physics', 'Sketch pad']);
  });
});

describe('selecting several', () => {
  test('Select all takes what the search found, and changes it in one request', async () => {
    const { seller, phone } = await openStockedMenu();
    await fillIn('Search products', 'preparatory');
    await untilListed(['Biology', 'Physics']);

    await tap('Manage the menu');
    await tap('Select several');
    await tap('Select all');
    await tap('Mark the selected as sold out');

    await untilStored(seller, [{ soldOut: true }, { soldOut: true }, { soldOut: false }]);
    expect(phone.network.requests.filter((line) => line.startsWith('PATCH'))).toHaveLength(1);
  });

  test('a long press starts a selection that moves to another section', async () => {
    const { seller, archive } = await openStockedMenu();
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
  async function openLongMenu(sections = 1) {
    const seller = await world.pendingShop();
    await stockPens(seller, { products: 1_000, sections });
    await openApp({ as: seller, at: '/menu' });
    await screen.findByText('Pen 0009');
  }

  function scrollTo(y: number) {
    fireEvent.scroll(soldOutSwitches()[0], {
      nativeEvent: { contentOffset: { x: 0, y }, contentSize: {}, layoutMeasurement: {} },
    });
  }

  test('mounts only the rows in view', async () => {
    await openLongMenu();

    expect(listed().length).toBeLessThan(20);
  });

  test('redraws one row for a sold-out tap', async () => {
    await openLongMenu();
    const drawnBefore = soldOutSwitches().map(({ props }) => props);

    await tap('Sold out: Pen 0003', 'switch');
    await waitFor(() => expect(screen.queryByText('Waiting')).not.toBeOnTheScreen());

    const drawnAfter = soldOutSwitches().map(({ props }) => props);
    expect(drawnBefore.filter((props) => !drawnAfter.includes(props))).toHaveLength(1);
  });

  test('scrolls on past its first hundred rows', async () => {
    await openLongMenu();

    scrollTo(9_000);
    await screen.findByText('Pen 0095');
    scrollTo(15_000);

    expect(await screen.findByText('Pen 0155')).toBeOnTheScreen();
  });

  test('reaches its last section through the section filter', async () => {
    await openLongMenu(4);

    await tap('Section');
    await tap('Shelf 4', 'radio');

    expect(await screen.findByRole('heading', { name: 'Shelf 4' })).toBeOnTheScreen();
  });
});

describe('sections', () => {
  const untilSections = (seller: Seller, sections: object[]) =>
    waitFor(async () => expect(await storedSections(seller)).toMatchObject(sections));

  test('a section with an English name is shown by it in English', async () => {
    const seller = await world.pendingShop();
    await openApp({ as: seller, at: '/sections' });

    await tap('Add a section');
    await fillIn('Section name', 'الدفاتر');
    await fillIn('English name', 'Notebooks');
    await tap('Add the section');

    expect(await screen.findByText('Notebooks')).toBeOnTheScreen();
    await untilSections(seller, [{ nameAr: 'الدفاتر', nameEn: 'Notebooks' }]);
  });

  test('a section is renamed from its heading', async () => {
    const { seller } = await openStockedMenu();

    await tap('Options for Last year');
    await tap('Rename');
    await fillIn('Section name', 'Old editions');
    await tap('Save');

    await untilSections(seller, [{ nameAr: 'Notebooks' }, { nameAr: 'Old editions' }]);
  });

  test('an arrow moves a section up', async () => {
    const { seller } = await openStockedMenu();

    await tap('Options for Last year');
    await tap('Reorder sections');
    await tap('Move Last year up');

    await untilSections(seller, [{ nameAr: 'Last year' }, { nameAr: 'Notebooks' }]);
  });

  test('an empty section is deleted after a confirmation', async () => {
    const { seller } = await openStockedMenu();

    await tap('Options for Last year');
    await tap('Delete the section');
    await tap('Delete');

    await untilSections(seller, [{ nameAr: 'Notebooks' }]);
  });

  test('a section with products says why it cannot be deleted', async () => {
    await openStockedMenu();

    await tap('Options for Notebooks');

    expect(await screen.findByText('Move or delete its products first')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete the section' })).not.toBeOnTheScreen();
  });

  test('the 201st section is refused on the phone', async () => {
    const seller = await world.pendingShop();
    await stockPens(seller, { products: 200, sections: 200 });
    const phone = await openApp({ as: seller, at: '/sections' });

    await tap('Add a section');
    await fillIn('Section name', 'One more');
    await tap('Add the section');

    expect(await screen.findByText('A shop has at most 200 sections')).toBeOnTheScreen();
    expect(phone.network.requests.join()).not.toContain('PUT /sections');
  });
});

test('a line of the readiness checklist opens its screen', async () => {
  await openApp({ as: await world.pendingShop(), at: '/orders' });
  await screen.findByText('1 of 4');

  await tap('Products');

  expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
});
