import { expect, test } from 'vitest';

import { locales } from '../../i18n/locales';
import { describePeriod } from './describe-period';

test.each([
  ['2027-01-07', '2027-01-07', '7 Jan 2027'],
  ['2027-01-01', '2027-01-07', '1 – 7 Jan 2027'],
  ['2026-12-27', '2027-01-02', '27 Dec 2026 – 2 Jan 2027'],
  ['2026-01-01', '2027-01-07', '1 Jan 2026 – 7 Jan 2027'],
])('the days from %s to %s read as %s', (from, to, words) => {
  expect(describePeriod(locales.en, { from, to })).toBe(words);
});
