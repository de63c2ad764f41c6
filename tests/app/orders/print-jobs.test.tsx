import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import OrderScreen from '@warraq/mobile/app/(app)/order/[id]';

import { openApp, tap, world } from '../../support/open-app';
import { tinyJpeg } from '../../support/phone/tiny-jpeg';
import { orderPrintJob } from '../../support/sample-files';
import type { PrintOrder } from '../../support/sample-files';
import { showScreen } from '../../support/show-screen';

const DOWNLOAD = 'GET /print-files';

async function showPrintOrder(job?: PrintOrder) {
  const seller = await world.openShop();
  const { order } = await orderPrintJob(world.customer, seller, job);
  const phone = await showScreen(<OrderScreen />, { as: seller, params: { id: order.id } });
  await screen.findByRole('button', { name: /^Download/ });
  return phone;
}

test('a print job says when it is in colour and bound', async () => {
  await showPrintOrder({ color: true, binding: true });

  expect(screen.getByText('12 pages · Colour · 1 copy · Binding')).toBeOnTheScreen();
});

test.each(['ملزمة الفيزياء [1] #2.pdf', '../x.pdf'])(
  '%s is shared under a safe name',
  async (name) => {
    const phone = await showPrintOrder({ name });

    await tap(/^Download/);

    const uri = expect.stringMatching(/^file:\/\/\/downloads\/[^/[\]#]+\.pdf$/);
    await waitFor(() => expect(phone.documents.shared).toMatchObject([{ uri }]));
  },
);

test('a download shows its progress', async () => {
  const phone = await showPrintOrder();
  phone.network.holdReply(DOWNLOAD);

  await tap(/^Download/);

  expect(
    await screen.findByRole('progressbar', { name: 'Downloading the file' }),
  ).toBeOnTheScreen();
});

test('Print sends a PDF to the print dialog', async () => {
  const phone = await showPrintOrder();

  await tap('Print Chapter 3.pdf');

  await waitFor(() =>
    expect(phone.documents.printed).toEqual([{ uri: 'file:///downloads/Chapter 3.pdf' }]),
  );
});

test('a file is downloaded once, however often it is asked for', async () => {
  const phone = await showPrintOrder();
  await tap(/^Download/);
  await waitFor(() => expect(phone.documents.shared).toHaveLength(1));

  await tap('Print Chapter 3.pdf');

  await waitFor(() => expect(phone.documents.printed).toHaveLength(1));
  expect(phone.network.requests.filter((line) => line.startsWith(DOWNLOAD))).toHaveLength(1);
});

test('a picture can be printed too', async () => {
  const phone = await showPrintOrder({ file: tinyJpeg, name: 'scan.jpg' });

  await tap('Print scan.jpg');

  await waitFor(() =>
    expect(phone.documents.printed).toEqual([{ uri: 'file:///downloads/scan.jpg' }]),
  );
});

test('a downloaded file still says so after a restart, and prints offline', async () => {
  const phone = await showPrintOrder();
  await tap(/^Download/);
  await screen.findByText(/^Downloaded/);
  phone.setAirplaneMode(true);
  await phone.restart();
  await screen.findByText(/^Downloaded/);

  await tap('Print Chapter 3.pdf');

  await waitFor(() => expect(phone.documents.printed).toHaveLength(1));
});

test('a cancelled download offers Download again, and reports no failure', async () => {
  const phone = await showPrintOrder();
  phone.network.holdReply(DOWNLOAD);
  await tap(/^Download/);

  await tap('Cancel the download');

  await screen.findByRole('button', { name: 'Download Chapter 3.pdf' });
  expect(screen.queryByText(/^(No connection|This phone could not)/)).not.toBeOnTheScreen();
});

test('a download with no connection says so', async () => {
  const phone = await showPrintOrder();
  phone.network.setDown(true);

  await tap(/^Download/);

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

test('a file that the server no longer keeps says so', async () => {
  const phone = await showPrintOrder();
  phone.network.answer(DOWNLOAD, 404);

  await tap(/^Download/);

  expect(await screen.findByText(/^This file is no longer kept/)).toBeOnTheScreen();
});

test('a download after the session has ended signs the seller out', async () => {
  const seller = await world.openShop();
  const { order } = await orderPrintJob(world.customer, seller);
  const phone = await openApp({ as: seller, at: `/order/${order.id}` });
  phone.network.answer(DOWNLOAD, 401);

  await tap(/^Download/);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
