import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import MenuTab from '@warraq/mobile/app/(app)/(tabs)/menu';
import SectionsScreen from '@warraq/mobile/app/(app)/sections';

import { stockPens } from '../../support/menu';
import { fillIn, tap, world } from '../../support/open-app';
import type { Seller } from '../../support/seller';
import { destination, showScreen } from '../../support/show-screen';
import { storedSections } from '../../support/stored';
import { showStockedMenu } from './stocked-menu';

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

test('a name that another section has is refused on its field', async () => {
  const seller = await world.pendingShop();
  await seller.addSection({ nameAr: 'الأقلام' });
  await showScreen(<SectionsScreen />, { as: seller });

  await tap('Add a section');
  await fillIn('Section name', 'الاقلام');
  await tap('Add the section');

  expect(await screen.findByHintText(/already have a section/)).toHaveDisplayValue('الاقلام');
});

test('a first section is listed before it has any product', async () => {
  const seller = await world.pendingShop();
  await seller.addSection({ nameAr: 'Pens' });

  await showScreen(<MenuTab />, { as: seller });

  expect(await screen.findByRole('button', { name: 'Add a product to Pens' })).toBeOnTheScreen();
});
