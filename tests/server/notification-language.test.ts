import { expect, test } from 'vitest';

import { ok } from '../support/caller';
import { serverForThisFile } from '../support/server-per-file';

const { openShop } = await serverForThisFile();

test('the list is worded in the language asked for, whatever the shop’s is', async () => {
  const { api } = await openShop({ language: 'ar' });

  const { items } = await ok(api.get('/notifications?language=en'));

  expect(items).toMatchObject([{ title: 'Your shop is approved' }]);
});

test('one notification is worded in the language asked for', async () => {
  const seller = await openShop({ language: 'ar' });
  const [{ id }] = await seller.notifications();

  const { title } = await ok(seller.api.get(`/notifications/${id}?language=en`));

  expect(title).toBe('Your shop is approved');
});

test('a language that Warraq does not have is refused', async () => {
  const { api } = await openShop();

  expect(await api.get('/notifications?language=fr')).toMatchObject({
    status: 422,
    data: { fields: { language: expect.any(String) } },
  });
});
