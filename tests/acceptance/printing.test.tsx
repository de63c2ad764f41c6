import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { openApp, tap, world } from '../support/open-app';
import { tinyJpeg } from '../support/phone/tiny-jpeg';
import { aPdf, orderPrintJob } from '../support/sample-files';
import type { PrintOrder } from '../support/sample-files';

const DOWNLOAD = 'GET /print-files';
const chapter3 = { uri: 'file:///downloads/Chapter 3.pdf', mimeType: 'application/pdf' };

async function openPrintOrder(job?: PrintOrder) {
  const seller = await world.openShop();
  const { order } = await orderPrintJob(world.customer, seller, job);
  const phone = await openApp({ as: seller, at: `/order/${order.id}` });
  await screen.findByRole('button', { name: /^Download/ });
  return phone;
}

test('check 10: two B/W copies of 12 pages at 100 cost 2,400, and Download opens the share sheet', async () => {
  const phone = await openPrintOrder({ file: await aPdf(12), color: false, copies: 2 });

  await tap('Download Chapter 3.pdf');

  expect(screen.getByText('12 pages · B/W · 2 copies')).toBeOnTheScreen();
  expect(screen.getByText('2,400')).toBeOnTheScreen();
  await waitFor(() => expect(phone.documents.shared).toEqual([chapter3]));
});

test('a print job says when it is in colour and bound', async () => {
  await openPrintOrder({ color: true, binding: true });

  expect(screen.getByText('12 pages · Colour · 1 copy · Binding')).toBeOnTheScreen();
});

test.each(['ملزمة الفيزياء [1] #2.pdf', '../x.pdf'])(
  '%s is shared under a safe name',
  async (name) => {
    const phone = await openPrintOrder({ name });

    await tap(/^Download/);

    const uri = expect.stringMatching(/^file:\/\/\/downloads\/[^/[\]#]+\.pdf$/);
    await waitFor(() => expect(phone.documents.shared).toMatchObject([{ uri }]));
  },
);

test('a download shows its progress', async () => {
  const phone = await openPrintOrder();
  phone.network.holdReply(DOWNLOAD);

  await tap(/^Download/);

  expect(
    await screen.findByRole('progressbar', { name: 'Downloading the file' }),
  ).toBeOnTheScreen();
});

test('Print sends a PDF to the print dialog', async () => {
  const phone = await openPrintOrder();

  await tap('Print Chapter 3.pdf');

  await waitFor(() => expect(phone.documents.printed).toEqual([{ uri: chapter3.uri }]));
});

test('a file is downloaded once, however often it is asked for', async () => {
  const phone = await openPrintOrder();
  await tap(/^Download/);
  await waitFor(() => expect(phone.documents.shared).toHaveLength(1));

  await tap('Print Chapter 3.pdf');

  await waitFor(() => expect(phone.documents.printed).toHaveLength(1));
  expect(phone.network.requests.filter((line) => line.startsWith(DOWNLOAD))).toHaveLength(1);
});

test('a picture has no Print, since the print dialog takes only PDFs', async () => {
  await openPrintOrder({ file: tinyJpeg, name: 'scan.jpg' });

  expect(screen.queryByRole('button', { name: 'Print scan.jpg' })).toBeNull();
});

test('a download with no connection says so', async () => {
  const phone = await openPrintOrder();
  phone.network.setDown(true);

  await tap(/^Download/);

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

test('a file that the server no longer keeps says so', async () => {
  const phone = await openPrintOrder();
  phone.network.answer(DOWNLOAD, 404);

  await tap(/^Download/);

  expect(await screen.findByText(/^This file is no longer kept/)).toBeOnTheScreen();
});

test('a download after the session has ended signs the seller out', async () => {
  const phone = await openPrintOrder();
  phone.network.answer(DOWNLOAD, 401);

  await tap(/^Download/);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
