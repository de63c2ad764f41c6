import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { limits } from '@warraq/domain/limits';
import { RefreshControl } from 'react-native';

import { ok } from '../support/caller';
import { openApp, world } from '../support/open-app';

test('reaching the end of a list while it refreshes does not lose the new row', async () => {
  const seller = await world.pendingShop();
  const sendNote = (title: string) =>
    ok(world.backOffice.post('/admin/notes', { shopId: seller.shop.id, title, body: 'Hello' }));
  await Promise.all(Array.from({ length: limits.pageSize.max }, () => sendNote('Old note')));
  await sendNote('Last note');
  const phone = await openApp({
    as: seller,
    at: '/notifications',
    // Nothing but the seller's own pull can bring the new row.
    prepare: ({ network }) => {
      network.setLiveLinkDown(true);
      for (let attempt = 0; attempt < 5; attempt++) network.holdRequest('GET /sync');
    },
  });
  const row = await screen.findByText('Last note');
  await sendNote('New note');
  const refresh = phone.network.holdReply('GET /notifications');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await refresh.reached;

  fireEvent(row, 'endReached');
  refresh.release();

  expect(await screen.findByText('New note')).toBeOnTheScreen();
});
