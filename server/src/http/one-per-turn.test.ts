import { setImmediate as nextTurn } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { onePerTurn } from './one-per-turn';

test('other work gets its turn after one of a crowd', async () => {
  let admitted = 0;
  const crowd = Array.from({ length: 300 }, () => onePerTurn().then(() => (admitted += 1)));

  await nextTurn();
  const admittedFirst = admitted;
  await Promise.all(crowd);

  expect(admittedFirst).toBe(1);
});

test('a request behind more than a thousand is refused', async () => {
  const crowd = Array.from({ length: 1_100 }, onePerTurn);

  expect((await Promise.allSettled(crowd)).at(-1)).toMatchObject({ reason: { status: 503 } });
});
