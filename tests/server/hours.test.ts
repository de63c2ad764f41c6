import { expect, test } from 'vitest';

import { serverForThisFile } from '../support/server-per-file';

const { pendingShop } = await serverForThisFile();
const monday = { weekday: 1, closed: false, opensAt: '08:00', closesAt: '13:00' } as const;

test('closing a day keeps the times that another phone gave it', async () => {
  const seller = await pendingShop();
  await seller.updateShop({ hours: [{ weekday: 1, opensAt: '08:00', closesAt: '13:00' }] });

  const { hours } = await seller.updateShop({ hours: [{ weekday: 1, closed: true }] });

  expect(hours[1]).toEqual({ ...monday, closed: true });
});

test('new times leave a day closed that another phone closed', async () => {
  const seller = await pendingShop();
  await seller.updateShop({ hours: [{ weekday: 1, closed: true }] });

  const { hours } = await seller.updateShop({
    hours: [{ weekday: 1, opensAt: '08:00', closesAt: '13:00' }],
  });

  expect(hours[1]).toEqual({ ...monday, closed: true });
});

test('a weekday named twice is refused', async () => {
  const { api } = await pendingShop();
  const hours = [monday, { ...monday, opensAt: '16:00', closesAt: '21:00' }];

  expect(await api.put('/shop', { hours })).toMatchObject({
    status: 422,
    data: { fields: { hours: 'day_repeated' } },
  });
});

test('one time without the other is refused', async () => {
  const { api } = await pendingShop();

  expect(await api.put('/shop', { hours: [{ weekday: 1, opensAt: '21:00' }] })).toMatchObject({
    status: 422,
    data: { fields: { 'hours[0].closesAt': 'required' } },
  });
});
