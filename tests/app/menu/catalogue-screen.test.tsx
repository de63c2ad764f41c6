import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { curriculum } from '@warraq/domain/curriculum';
import CatalogueScreen from '@warraq/mobile/app/(app)/catalogue';
import MenuTab from '@warraq/mobile/app/(app)/(tabs)/menu';
import { ReadinessChecklist } from '@warraq/mobile/components/menu/ReadinessChecklist';

import { untilStored } from '../../support/menu';
import { fillIn, tap, world } from '../../support/open-app';
import { startPhoneClock } from '../../support/phone-clock';
import { destination, showScreen } from '../../support/show-screen';
import { storedProducts, storedSections } from '../../support/stored';

async function openCatalogue(shop = {}) {
  const seller = await world.pendingShop({ language: 'en', ...shop });
  const phone = await showScreen(<CatalogueScreen />, { as: seller });
  await screen.findByLabelText('One price for all');
  return { seller, phone };
}

test('the books of every grade go in with a price and two buttons each', async () => {
  const clock = startPhoneClock();
  const { seller } = await openCatalogue();

  for (const grade of curriculum) {
    await fillIn('One price for all', '5000');
    fireEvent.press(screen.getByText(`Add ${grade.subjects.length} books`));
    const onward = await screen.findByText(/^(Next: |Done)/);
    await clock.skip(0.5);
    fireEvent.press(onward);
  }

  await waitFor(async () => expect(await storedProducts(seller)).toHaveLength(110));
  expect(await storedSections(seller)).toMatchObject([{ nameEn: 'School books' }]);
});

test("a teacher's notes are named in the shop's language, not the phone's", async () => {
  const { seller } = await openCatalogue({ language: 'ar' });

  await tap('Notes', 'tab');
  await tap('Grade');
  await tap('6th scientific', 'radio');
  await tap('Select none');
  await fillIn('Teacher', 'هادي');
  await fillIn('Price of Physics', '8000');
  await tap('Add 1 set of notes');

  await untilStored(seller, [{ name: 'ملزمة الفيزياء', author: 'هادي', grade: 6, price: 8_000 }]);
});

test("a second teacher's notes start with the first one's ticks", async () => {
  await openCatalogue();
  await tap('Notes', 'tab');
  await fillIn('Teacher', 'Hadi');
  await fillIn('One price for all', '5000');
  await tap('Add 6 sets of notes');
  await screen.findByText('Next: 2nd primary');

  await fillIn('Teacher', 'Samer');

  expect(screen.getByText('Add 6 sets of notes')).toBeOnTheScreen();
});

test('a grade added offline is marked at once, and sent on reconnecting', async () => {
  const { seller, phone } = await openCatalogue();
  act(() => phone.setAirplaneMode(true));

  await fillIn('One price for all', '5000');
  await tap('Add 6 books');
  expect(await screen.findAllByText('In your menu')).toHaveLength(6);

  act(() => phone.setAirplaneMode(false));
  await untilStored(seller, Array(6).fill({ stage: 'primary', grade: 1 }));
});

test('a double tap adds once', async () => {
  const { seller } = await openCatalogue();
  await tap('Stationery', 'tab');
  await fillIn('Price of Pencil', '250');
  const add = screen.getByText('Add 1 product');

  act(() => {
    fireEvent.press(add);
    fireEvent.press(add);
  });
  await fillIn('Price of Ruler', '500');
  await tap('Add 1 product');

  await untilStored(seller, [{ name: 'Pencil' }, { name: 'Ruler' }]);
});

test('a double tap on Add stays on the grade that it added', async () => {
  await openCatalogue();
  await fillIn('One price for all', '5000');

  fireEvent.press(screen.getByText('Add 6 books'));
  fireEvent.press(screen.getByText('Next: 2nd primary'));

  expect(screen.getAllByText('In your menu')).toHaveLength(6);
});

test('adding without a price asks for one', async () => {
  await openCatalogue();

  await tap('Add 6 books');

  expect(await screen.findByHintText('This is required')).toHaveAccessibleName('One price for all');
});

test.each([
  ['the empty menu', MenuTab],
  ['the readiness list', ReadinessChecklist],
])('%s leads to it', async (_, Start) => {
  await showScreen(<Start />, { as: await world.pendingShop() });

  await tap('Add a grade’s books');

  expect(await destination()).toBe('/catalogue');
});
