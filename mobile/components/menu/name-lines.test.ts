import { expect, test } from 'vitest';

import { nameLines } from './name-lines';

test('a name that fits two lines is left to wrap', () => {
  expect(nameLines('ملزمة الفيزياء، الجزء الأول')).toBeNull();
});

test('a long name keeps its last words', () => {
  expect(nameLines('ملزمة الفيزياء للأستاذ عبد الرحمن الموسوي الجزء الثاني')).toEqual([
    'ملزمة الفيزياء للأستاذ عبد الرحمن',
    'الموسوي الجزء الثاني',
  ]);
});

test.each([
  ['ملزمة الفيزياء، الجزء الأول، مع حلول الأسئلة الوزارية 2027', 'الجزء الأول … 2027'],
  ['ملزمة الفيزياء ج٢ مع حلول الأسئلة الوزارية للسنوات السابقة', 'ج٢ … للسنوات السابقة'],
  ['Physics notes (part two) with solved ministry questions 2027', 'part two … 2027'],
])('the part in the middle of "%s" is kept too', (name, ending) => {
  expect(nameLines(name)?.[1]).toBe(ending);
});

test('a long name with no spaces keeps its last letters', () => {
  expect(nameLines(`${'a'.repeat(50)}2`)?.[1]).toMatch(/^a+2$/);
});
