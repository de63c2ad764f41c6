import { setImmediate as nextTurn } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { inHashingTurn } from './hashing-turn';

test('of many sign-ins at once, only two hash at a time', async () => {
  let running = 0;
  async function countRunning() {
    const counted = (running += 1);
    await nextTurn();
    running -= 1;
    return counted;
  }

  const counts = await Promise.all(Array.from({ length: 300 }, () => inHashingTurn(countRunning)));

  expect(Math.max(...counts)).toBe(2);
});

test('a sign-in that would wait too long for its turn is refused', async () => {
  const turns = Array.from({ length: 600 }, () => inHashingTurn(() => nextTurn()));

  expect((await Promise.allSettled(turns)).at(-1)).toMatchObject({ reason: { status: 503 } });
});
