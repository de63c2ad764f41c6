import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { ok } from '../../support/caller';
import { openApp, tap, world } from '../../support/open-app';

async function offlineWithUnreadNote() {
  const seller = await world.pendingShop();
  const sendNote = (title: string) =>
    ok(world.backOffice.post('/admin/notes', { shopId: seller.shop.id, title, body: 'Read me' }));
  await sendNote('Eid hours');
  const phone = await openApp({ as: seller, at: '/notifications' });
  await screen.findByRole('button', { name: 'Mark all read' });
  await screen.findByText('Eid hours');
  phone.setAirplaneMode(true);
  return { seller, phone, sendNote };
}

async function readTheNote() {
  await tap(/^Unread, Eid hours/);
  await tap('Back');
}

test('a note read offline stays read, even after a restart', async () => {
  const { phone } = await offlineWithUnreadNote();
  await readTheNote();

  await phone.restart('/notifications');

  expect(await screen.findByRole('button', { name: /^Eid hours/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark all read' })).toBeNull();
});

test('a note read offline is read on the server after reconnecting', async () => {
  const { seller, phone } = await offlineWithUnreadNote();
  await readTheNote();

  phone.setAirplaneMode(false);

  await waitFor(async () => expect(await seller.notifications()).toMatchObject([{ read: true }]));
});

test('Mark all read, tapped offline, leaves a later note unread', async () => {
  const { seller, phone, sendNote } = await offlineWithUnreadNote();
  await tap('Mark all read');
  await sendNote('New fees');

  phone.setAirplaneMode(false);

  await waitFor(async () =>
    expect(await seller.notifications()).toMatchObject([{ read: false }, { read: true }]),
  );
});
