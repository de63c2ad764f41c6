import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import type { Language } from '@warraq/domain/language';
import { WORKBOOK_TYPE } from '@warraq/domain/spreadsheet';

import { goTo, openApp, tap, world } from '../support/open-app';
import { storedProducts } from '../support/stored';

const PREVIEW = 'POST /products/import?dryRun=true';
const APPLY = 'POST /products/import?dryRun=false';
const PRICES = 'Name,Section,Price\nA4 notebook,Notebooks,1750\nGel pen,Writing,500';

/** A pending shop with an A4 notebook at 1,500, whose picker will give this file. */
async function openWith(file: string | Buffer, language: Language = 'en') {
  const seller = await world.pendingShop();
  await seller.addProduct({ name: 'A4 notebook', price: 1_500 });
  const phone = await openApp({ as: seller, at: '/spreadsheet', language });
  phone.documents.next = { name: 'prices.csv', bytes: Buffer.from(file) };
  return { seller, phone };
}

test('an empty menu offers the template through the share sheet', async () => {
  const phone = await openApp({ as: await world.pendingShop(), at: '/spreadsheet' });

  await tap('Get the template');

  const template = { uri: 'file:///downloads/Warraq template.xlsx', mimeType: WORKBOOK_TYPE };
  await waitFor(() => expect(phone.documents.shared).toEqual([template]));
});

test('the preview names what will be added', async () => {
  await openWith(PRICES);

  await tap('Choose a file');

  expect(await screen.findByText('Gel pen')).toBeOnTheScreen();
  expect(screen.getByText('1 new section')).toBeOnTheScreen();
});

test('the preview shows each change with its old and new value', async () => {
  await openWith(PRICES);

  await tap('Choose a file');
  await tap('Changed', 'tab');

  expect(await screen.findByLabelText('Price: from 1,500 to 1,750')).toBeOnTheScreen();
});

test('a pending shop applies a file and finds its products in the menu', async () => {
  await openWith(PRICES);

  await tap('Choose a file');
  await tap('Apply the changes');
  await tap('Open the menu');

  expect(await screen.findByText('Gel pen')).toBeOnTheScreen();
  expect(screen.getByText('1,750 IQD')).toBeOnTheScreen();
});

test('the menu is up to date as soon as the screen says so', async () => {
  const { phone } = await openWith(PRICES);
  await tap('Choose a file');
  await screen.findByText('1 new section');
  phone.network.holdRequest('GET /sync');

  await tap('Apply the changes');
  await screen.findByText('Your menu is up to date');
  phone.setAirplaneMode(true);
  await tap('Open the menu');

  expect(await screen.findByText('1,750 IQD')).toBeOnTheScreen();
});

test('applying shows its progress', async () => {
  const { phone } = await openWith(PRICES);
  phone.network.holdReply(APPLY);

  await tap('Choose a file');
  await tap('Apply the changes');

  expect(await screen.findByRole('progressbar', { name: 'Saving the products' })).toBeOnTheScreen();
});

test('applying again after a lost reply adds nothing twice', async () => {
  const { seller, phone } = await openWith(PRICES);
  phone.network.loseReply(APPLY);
  await tap('Choose a file');
  await tap('Apply the changes');
  await screen.findByText(/^No connection/);

  await tap('Apply the changes');

  await screen.findByText('Your menu is up to date');
  expect(await storedProducts(seller)).toHaveLength(2);
});

test.each([
  ['en', 'Choose a file', ['Row 3', 'Price', '1600', 'Use a multiple of 250']],
  ['ar', 'اختر ملفاً', ['السطر 3', 'السعر', '1600', /مضاعفات 250/]],
] as const)(
  'a problem is shown by row and column in %s',
  async (language, choose, [row, ...rest]) => {
    await openWith('Name,Section,Price\nPen,Pens,500\nRuler,Pens,1600', language);

    await tap(choose);

    await screen.findByText(row);
    for (const text of rest) expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('a file with a problem cannot be applied', async () => {
  await openWith('Name,Section,Price\nPen,Pens,500\nRuler,Pens,free');

  await tap('Choose a file');

  await screen.findByText('1 problem to fix');
  expect(screen.queryByRole('button', { name: 'Apply the changes' })).toBeNull();
});

test('a problem that arises after the preview is shown in place of success', async () => {
  const { seller } = await openWith(PRICES);
  await tap('Choose a file');
  await screen.findByText('Gel pen');
  await seller.addProduct({ name: 'A4 notebook' });

  await tap('Apply the changes');

  expect(await screen.findByText(/^Several of your products match/)).toBeOnTheScreen();
});

test('a file in another encoding is refused with the way to save it', async () => {
  await openWith(Buffer.from('Name,Section,Price\n\xDE\xE1\xE3,Pens,500', 'latin1'));

  await tap('Choose a file');

  expect(await screen.findByText(/Save it as \.xlsx or CSV UTF-8/)).toBeOnTheScreen();
});

test('a file over 5 MB is refused without being sent', async () => {
  const { phone } = await openWith(Buffer.alloc(5 * 1024 * 1024 + 1));

  await tap('Choose a file');

  await screen.findByText(/^A file is at most 5 MB/);
  expect(phone.network.requests.filter((line) => line.startsWith(PREVIEW))).toEqual([]);
});

test('a check that got no answer can be retried without choosing the file again', async () => {
  const { phone } = await openWith(PRICES);
  phone.network.loseRequest(PREVIEW);
  await tap('Choose a file');

  await tap('Retry');

  expect(await screen.findByText('Gel pen')).toBeOnTheScreen();
});

test('importing waits for the menu edits that are still on the phone', async () => {
  const seller = await world.pendingShop();
  await seller.addProduct();
  const phone = await openApp({ as: seller, at: '/menu' });
  phone.network.holdRequest('PATCH /products');
  await tap('Sold out: A4 notebook', 'switch');

  goTo('/spreadsheet');

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeDisabled();
});
