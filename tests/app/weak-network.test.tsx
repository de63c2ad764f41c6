import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import MenuTab from '@warraq/mobile/app/(app)/(tabs)/menu';
import NotificationsScreen from '@warraq/mobile/app/(app)/(tabs)/notifications';
import { RefreshControl } from 'react-native';

import { ok } from '../support/caller';
import { openApp, tap, untilSettled, world } from '../support/open-app';
import { tinyJpeg } from '../support/phone/tiny-jpeg';
import type { Seller } from '../support/seller';
import { showScreen } from '../support/show-screen';

function sendNote({ shop }: Seller, title: string) {
  return ok(world.backOffice.post('/admin/notes', { shopId: shop.id, title, body: 'Read me' }));
}

async function shopWithOldNotes(count: number) {
  const seller = await world.pendingShop();
  await Promise.all(Array.from({ length: count }, () => sendNote(seller, 'Old note')));
  return seller;
}

test('a menu row loads the thumbnail of its photo', async () => {
  const seller = await world.pendingShop();
  const form = new FormData();
  form.append('file', new File([new Uint8Array(tinyJpeg)], 'cover.jpg'));
  await seller.addProduct({ imageUrl: (await ok(seller.api.post('/images', form))).url });

  await showScreen(<MenuTab />, { as: seller });

  const row = await screen.findByRole('button', { name: 'A4 notebook' });
  const [photo] = row.findAll((node: typeof row) => node.props.source?.uri);
  expect(photo.props.source.uri).toMatch(/\.thumb\.jpg$/);
});

test('reaching the end of a list while it refreshes does not lose the new row', async () => {
  const seller = await shopWithOldNotes(61);
  const phone = await showScreen(<NotificationsScreen />, {
    as: seller,
    // Nothing but the seller's own pull can bring the new row.
    prepare: ({ network }) => {
      network.setLiveLinkDown(true);
      for (let attempt = 0; attempt < 5; attempt++) network.holdRequest('GET /sync');
    },
  });
  const [row] = await screen.findAllByText('Old note');
  await sendNote(seller, 'New note');
  const refresh = phone.network.holdReply('GET /notifications');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await refresh.reached;

  fireEvent(row, 'endReached');
  refresh.release();

  expect(await screen.findByText('New note')).toBeOnTheScreen();
});

describe('a scrolled Notifications tab behind another tab', () => {
  async function hearOfNoteOnMenu() {
    const seller = await shopWithOldNotes(21);
    const { network, notifications } = await openApp({ as: seller, at: '/notifications' });
    const laterPages = () => network.requests.filter((line) => line.includes('cursor='));
    fireEvent((await screen.findAllByText('Old note'))[0], 'endReached');
    await waitFor(() => expect(laterPages()).not.toHaveLength(0));
    await tap('Menu', 'tab');
    await untilSettled();

    async function hearOf(title: string) {
      await sendNote(seller, title);
      await waitFor(() => expect(notifications.shown.at(-1)).toMatchObject({ title }));
    }

    await hearOf('New note');
    return { hearOf, laterPages };
  }

  test('does not fetch its pages again at each live message', async () => {
    const { hearOf, laterPages } = await hearOfNoteOnMenu();
    const fetchedBefore = laterPages().length;

    await hearOf('Second note');
    await hearOf('Third note');

    expect(laterPages()).toHaveLength(fetchedBefore);
  });

  test('catches up when it is opened', async () => {
    await hearOfNoteOnMenu();

    await tap('Notifications', 'tab');

    expect(await screen.findByText('New note')).toBeOnTheScreen();
  });
});
