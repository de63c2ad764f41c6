import { expect, test } from 'vitest';

import { planPhoto } from './photo-size';

test('a large photo keeps its shape, with its long side at 1600', () => {
  expect(planPhoto({ width: 4000, height: 3000 }, 'original').size).toEqual({
    width: 1600,
    height: 1200,
  });
});

test('a small photo is not enlarged', () => {
  expect(planPhoto({ width: 640, height: 480 }, 'original').size).toEqual({
    width: 640,
    height: 480,
  });
});

test('a square is cut from the middle', () => {
  const { crop } = planPhoto({ width: 800, height: 600 }, 'square');
  expect(crop).toEqual({ originX: 100, originY: 0, width: 600, height: 600 });
});

test('the thinnest panorama is still one pixel high', () => {
  expect(planPhoto({ width: 9000, height: 2 }, 'original').size.height).toBe(1);
});
