import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { ok } from '../support/caller';
import { openApp, tap, world } from '../support/open-app';
import type { Seller } from '../support/seller';

function sendNote(seller: Seller, title = 'Eid hours', body = 'Drivers stop at 6 PM during Eid.') {
  return ok(world.backOffice.post('/admin/notes', { shopId: seller.shop.id, title, body }));
}

test('a note from the back office appears while the list is open', async () => {
  const seller = await world.pendingShop();
  await openApp({ as: seller, at: '/notifications' });
  await screen.findByText('No notifications yet');

  await sendNote(seller);

  expect(await screen.findByRole('button', { name: /^Unread, Eid hours/ })).toBeOnTheScreen();
});

test('a listed note opens offline after a restart', async () => {
  const seller = await world.pendingShop();
  await sendNote(seller);
  const phone = await openApp({ as: seller, at: '/notifications' });
  await screen.findByText('Eid hours');

  phone.setAirplaneMode(true);
  await phone.restart('/notifications');
  await tap(/Eid hours/);

  expect(await screen.findByRole('heading', { name: 'Eid hours' })).toBeOnTheScreen();
});
