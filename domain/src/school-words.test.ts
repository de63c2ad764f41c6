import { expect, test } from 'vitest';

import { schoolLabel } from './school-words';

test.each([
  ['ar', 'intermediate', 3, null, 'الثالث المتوسط'],
  ['ar', 'preparatory', 6, null, 'السادس الإعدادي'],
  ['ar', 'preparatory', 6, 'scientific', 'السادس العلمي'],
  ['ar', 'university', 1, null, 'المرحلة الأولى'],
  ['ar', 'primary', null, null, 'الابتدائية'],
  ['en', 'preparatory', 6, null, '6th preparatory'],
  ['en', 'preparatory', 6, 'scientific', '6th scientific'],
  ['en', 'preparatory', null, 'literary', 'Preparatory, literary'],
  ['en', 'university', 2, null, 'University, year 2'],
  ['en', 'none', null, null, null],
] as const)(
  'in %s, %s with grade %s and branch %s reads %s',
  (language, stage, grade, branch, label) => {
    expect(schoolLabel({ stage, grade, branch }, language)).toBe(label);
  },
);
