import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import MenuTab from '@warraq/mobile/app/(app)/(tabs)/menu';
import OrdersScreen from '@warraq/mobile/app/(app)/(tabs)/orders';

import { stockPens, untilStored } from '../../support/menu';
import { tap, untilGone, world } from '../../support/open-app';
import { startPhoneClock } from '../../support/phone-clock';
import { destination, showScreen } from '../../support/show-screen';
import { storedSections } from '../../support/stored';
import { listed, showStockedMenu, soldOutSwitches, untilListed } from './stocked-menu';

describe('the list', () => {
  test('a row shows its price and its school badge', async () => {
    await showStockedMenu();

    expect(screen.getByRole('button', { name: 'Physics' })).toHaveTextContent(
      /1,500.*6th preparatory/,
    );
  });

  test("a row names the product's teacher", async () => {
    await showStockedMenu();

    expect(screen.getByRole('button', { name: 'Physics' })).toHaveTextContent(/Hadi Salman/);
  });

  test('a section sorted by grade stays so after a restart', async () => {
    const seller = await world.pendingShop();
    await seller.addProduct({ name: 'Arabic', kind: 'book', stage: 'intermediate' });
    await seller.addProduct({ name: 'Science', kind: 'book', stage: 'primary' });
    const phone = await showScreen(<MenuTab />, { as: seller });
    await tap('Options for Notebooks');
    await tap('Sort products by grade');

    await phone.restart();

    const [first] = await screen.findAllByLabelText(/^Sold out: /);
    expect(first).toHaveAccessibleName('Sold out: Science');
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

test('a line of the readiness checklist opens its screen', async () => {
  await showScreen(<OrdersScreen />, { as: await world.pendingShop() });
  await screen.findByText('1 of 4');

  await tap('Products');

  expect(await destination()).toBe('/menu');
});
