import { expect, test } from 'vitest';

import { isInIraq } from './pin';

test.each([
  ['Baghdad', 33.315, 44.366],
  ['Al-Faw', 29.974, 48.473],
  ['Zakho', 37.149, 42.686],
])('%s is in Iraq', (_, lat, lng) => {
  expect(isInIraq({ lat, lng })).toBe(true);
});

test.each([
  ['Kuwait City', 29.37, 47.978],
  ['Kermanshah', 34.314, 47.065],
  ['Amman', 31.95, 35.93],
])('%s is not in Iraq', (_, lat, lng) => {
  expect(isInIraq({ lat, lng })).toBe(false);
});
