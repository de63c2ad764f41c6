import { hasTwin, sectionNamed } from '@warraq/mobile/components/menu/twins';
import { expect, test } from 'vitest';

import { product, section } from './records';

const physics = product({
  name: 'ملزمة الفيزياء',
  author: 'عبد الله',
  stage: 'preparatory',
  grade: 6,
});

test('another spelling of the same name and teacher is a twin', () => {
  expect(hasTwin([physics], { ...physics, name: 'ملزمه  الفيزياء', author: 'عبدالله' })).toBe(true);
});

test.each([{ author: 'هادي' }, { grade: 5 }, { branch: 'literary' }, { kind: 'book' }] as const)(
  'one that differs in %j is no twin',
  (difference) => {
    expect(hasTwin([physics], { ...physics, ...difference })).toBe(false);
  },
);

test.each(['الاقلام', 'PENS'])('a section answers to "%s"', (name) => {
  const pens = { ...section('pens'), nameAr: 'الأقلام', nameEn: 'Pens' };

  expect(sectionNamed([section('bags'), pens], name)).toBe(pens);
});
