import { expect, test } from 'vitest';

import { statementPeriods } from './statement-periods';

test("last month is December as soon as Baghdad's January begins", () => {
  expect(statementPeriods(new Date('2026-12-31T21:00Z'), null)).toContainEqual({
    name: 'lastMonth',
    from: '2026-12-01',
    to: '2026-12-31',
  });
});
