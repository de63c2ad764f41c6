import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ok } from '../support/caller';
import { openApp, tap, world } from '../support/open-app';
import { tinyJpeg } from '../support/phone/tiny-jpeg';

test('a menu row loads the thumbnail of its photo', async () => {
  const seller = await world.pendingShop();
  const form = new FormData();
  form.append('file', new File([new Uint8Array(tinyJpeg)], 'cover.jpg'));
  await seller.addProduct({ imageUrl: (await ok(seller.api.post('/images', form))).url });

  await openApp({ as: seller, at: '/menu' });

  const row = await screen.findByRole('button', { name: 'A4 notebook' });
  const [photo] = row.findAll((node: typeof row) => node.props.source?.uri);
  expect(photo.props.source.uri).toMatch(/\.thumb\.jpg$/);
});

describe('a scrolled Notifications tab behind another tab', () => {
  async function hearOfNoteOnMenu() {
    const seller = await world.pendingShop();
    const sendNote = (title: string) =>
      ok(world.backOffice.post('/admin/notes', { shopId: seller.shop.id, title, body: 'Read me' }));
    await Promise.all(Array.from({ length: 21 }, () => sendNote('Old note')));
    const { network, notifications } = await openApp({ as: seller, at: '/notifications' });
    const laterPages = () => network.requests.filter((line) => line.includes('cursor='));
    fireEvent((await screen.findAllByText('Old note'))[0], 'endReached');
    await waitFor(() => expect(laterPages()).not.toHaveLength(0));
    await tap('Menu', 'tab');

    async function hearOf(title: string) {
      await sendNote(title);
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
