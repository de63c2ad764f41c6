import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { openApp, tap, world } from '../support/open-app';
import { aPdf, orderPrintJob } from '../support/sample-files';

test('check 10: two B/W copies of 12 pages at 100 cost 2,400, and Download opens the share sheet', async () => {
  const seller = await world.openShop();
  const job = { file: await aPdf(12), color: false, copies: 2 };
  const { order } = await orderPrintJob(world.customer, seller, job);
  const phone = await openApp({ as: seller, at: `/order/${order.id}` });

  await tap('Download Chapter 3.pdf');

  expect(screen.getByText('12 pages · B/W · 2 copies')).toBeOnTheScreen();
  expect(screen.getByText('2,400')).toBeOnTheScreen();
  await waitFor(() =>
    expect(phone.documents.shared).toEqual([
      { uri: 'file:///downloads/Chapter 3.pdf', mimeType: 'application/pdf' },
    ]),
  );
});
