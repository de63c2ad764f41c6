import { describe, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import type { Language } from '@warraq/domain/language';
import { WORKBOOK_TYPE } from '@warraq/domain/spreadsheet';

import SpreadsheetScreen from '../../mobile/app/(app)/spreadsheet';
import { fillIn, goTo, openApp, tap, world } from '../support/open-app';
import { showScreen } from '../support/show-screen';
import { storedProducts } from '../support/stored';

const PREVIEW = 'POST /products/import?dryRun=true';
const APPLY = 'POST /products/import?dryRun=false';
const PRICES = 'Name,Section,Price\nA4 notebook,Notebooks,1750\nGel pen,Writing,500';

/** A pending shop with an A4 notebook at 1,500, whose picker will give this file. */
async function openWith(
  file: string | Buffer,
  { language, wholeApp }: { language?: Language; wholeApp?: boolean } = {},
) {
  const seller = await world.pendingShop();
  await seller.addProduct({ name: 'A4 notebook', price: 1_500 });
  const phone = wholeApp
    ? await openApp({ as: seller, at: '/spreadsheet', language })
    : await showScreen(<SpreadsheetScreen />, { as: seller, language });
  phone.documents.next = { name: 'prices.csv', bytes: Buffer.from(file) };
  return { seller, phone };
}

test('an empty menu offers the template through the share sheet', async () => {
  const phone = await showScreen(<SpreadsheetScreen />, { as: await world.pendingShop() });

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
  await openWith(PRICES, { wholeApp: true });

  await tap('Choose a file');
  await tap('Apply the changes');
  await tap('Open the menu');

  expect(await screen.findByText('Gel pen')).toBeOnTheScreen();
  expect(screen.getByText('1,750 IQD')).toBeOnTheScreen();
});

test('the menu is up to date as soon as the screen says so', async () => {
  const { phone } = await openWith(PRICES, { wholeApp: true });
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

describe('when applying gets no answer', () => {
  const SETTLE = 'POST /products/import/settle';

  test('the screen says that it could not confirm, and not that nothing is saved', async () => {
    const { phone } = await openWith(PRICES);
    phone.network.loseReply(APPLY);
    phone.network.holdRequest(SETTLE);
    await tap('Choose a file');

    await tap('Apply the changes');

    await screen.findByText('We could not confirm the import');
    expect(screen.queryByText('Nothing is saved yet')).toBeNull();
  });

  test.each([
    ['loseReply', 'Your menu is up to date'],
    ['loseRequest', /nothing was saved/],
  ] as const)('it then tells the truth, after %s', async (fault, truth) => {
    const { phone } = await openWith(PRICES);
    phone.network[fault](APPLY);
    await tap('Choose a file');

    await tap('Apply the changes');

    expect(await screen.findByText(truth)).toBeOnTheScreen();
  });
});

test.each([
  ['en', 'Choose a file', ['Row 3', 'Price', '1600', 'Use a multiple of 250']],
  ['ar', 'اختر ملفاً', ['السطر 3', 'السعر', '1600', 'استخدم مضاعفات 250']],
] as const)(
  'a problem is shown by row and column in %s',
  async (language, choose, [row, ...rest]) => {
    await openWith('Name,Section,Price\nPen,Pens,500\nRuler,Pens,1600', { language });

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

test('a file in another encoding is previewed once the seller says how it was saved', async () => {
  await openWith(Buffer.from('Name,Section,Price\n\xDE\xE1\xE3,Pens,500', 'latin1'));
  await tap('Choose a file');

  await tap('Saved by Arabic Excel');

  expect(await screen.findByText('قلم')).toBeOnTheScreen();
});

test('prices off the step are rounded with one tap', async () => {
  await openWith('Name,Price\nA4 notebook,1650');
  await tap('Choose a file');

  await tap('Round to the nearest 250');

  expect(await screen.findByLabelText('Price: from 1,500 to 1,750')).toBeOnTheScreen();
});

test('a new row that looks like a product can change that product instead', async () => {
  await openWith('Name,Section,Price\nNotebook A4,Notebooks,1750');
  await tap('Choose a file');
  await screen.findByText('Like “A4 notebook” in Notebooks');

  await tap('Change what I have instead');

  expect(await screen.findByLabelText('Price: from 1,500 to 1,750')).toBeOnTheScreen();
});

describe('a list with unknown headings', () => {
  const LIST = 'Name,Bought,Sold\nGel pen,350,500';

  test('is stored with the columns and the section that the seller chose', async () => {
    const { seller } = await openWith(LIST);
    await tap('Choose a file');

    await tap('Sold');
    await tap('Price', 'radio');
    await fillIn('Section for this file’s products', 'Pens');
    await tap('Preview 1 product');
    await tap('Apply the changes');

    await screen.findByText('Your menu is up to date');
    expect(await storedProducts(seller)).toMatchObject([{}, { name: 'Gel pen', price: 500 }]);
  });

  test('is kept when the seller goes back from its columns', async () => {
    await openWith(LIST, { wholeApp: true });
    await tap('Choose a file');
    await screen.findByText('Choose the column that holds: Price');

    await tap('Back');

    expect(await screen.findByText('1 problem to fix')).toBeOnTheScreen();
  });
});

test('a file over 16 MB is refused without being sent', async () => {
  const { phone } = await openWith(Buffer.alloc(16 * 1024 * 1024 + 1));

  await tap('Choose a file');

  await screen.findByText(/^A file is at most 16 MB/);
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

test('grades with no stage take the one that the seller chooses', async () => {
  await openWith('Name,Section,Grade,Price\nMaths,Books,6,3000');
  await tap('Choose a file');

  await tap('Primary', 'radio');
  await tap('Preview 1 product');

  expect(await screen.findByText('6th primary')).toBeOnTheScreen();
});

test('the preview of a file with ids and no export codes says that every cell applies', async () => {
  const seller = await world.pendingShop();
  const { id } = await seller.addProduct({ price: 1_500 });
  const phone = await showScreen(<SpreadsheetScreen />, { as: seller });
  phone.documents.next = { name: 'old.csv', bytes: Buffer.from(`ID,Price\n${id},500`) };

  await tap('Choose a file');

  expect(await screen.findByText(/Every cell applies/)).toBeOnTheScreen();
});
