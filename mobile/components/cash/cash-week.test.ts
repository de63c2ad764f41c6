import { expect, test } from 'vitest';

import { weekAround } from './cash-week';

const today = '2027-01-09';

test.each(['2027-01-09', '2027-01-03'])('%s is in the seven days that end today', (day) => {
  expect(weekAround(day, today)).toEqual({ firstDay: '2027-01-03', lastDay: today });
});

test.each(['2027-01-02', '2026-12-27'])('%s is in the seven days before those', (day) => {
  expect(weekAround(day, today)).toEqual({ firstDay: '2026-12-27', lastDay: '2027-01-02' });
});
