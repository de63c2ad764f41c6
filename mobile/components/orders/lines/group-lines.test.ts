import { expect, test } from 'vitest';

import { firstLines } from './group-lines';
import type { Line } from './group-lines';

function group(title: string, indexes: number[]) {
  return { id: title, title, lines: indexes.map((index) => ({ index }) as Line) };
}

test('the first lines end inside a group, and leave the later groups out', () => {
  const groups = [group('Pens', [4, 1]), group('Books', [0, 3]), group('Paper', [2])];

  expect(firstLines(groups, 3)).toEqual([group('Pens', [4, 1]), group('Books', [0])]);
});
