import { expect, test } from 'vitest';

import { finishedSteps } from './readiness';

const sunday = { weekday: 0, closed: false, opensAt: '09:00', closesAt: '21:00' };
const newShop = { hours: [sunday], logoUrl: null, prepNote: '' };

test('it starts a new shop with only its hours done', () => {
  expect(finishedSteps(newShop, 0)).toEqual(['hours']);
});

test('it does not count hours that never open', () => {
  expect(finishedSteps({ ...newShop, hours: [{ ...sunday, closed: true }] }, 0)).toEqual([]);
});

test('it counts a logo that is still waiting to be sent', () => {
  expect(finishedSteps({ ...newShop, waitingPhoto: 'logo.jpg' }, 0)).toContain('logo');
});

test('it finishes with a product, a logo and a preparation note', () => {
  const shop = { ...newShop, logoUrl: '/images/logo.jpg', prepNote: 'Ready in an hour' };
  expect(finishedSteps(shop, 1)).toEqual(['products', 'hours', 'logo', 'prepNote']);
});
