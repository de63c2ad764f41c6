import { expect, test } from 'vitest';

import { changedDetails } from './shop-details';

const details = { name: 'Tigris Bookshop', prepNote: 'Ready in an hour', lat: 33.34, lng: 44.38 };

test('fields that are the same are left out', () => {
  expect(changedDetails(details, { ...details, prepNote: '' })).toEqual({ prepNote: '' });
});

test('a pin moved due east is still sent whole', () => {
  expect(changedDetails(details, { ...details, lng: 44.4 })).toEqual({ lat: 33.34, lng: 44.4 });
});
