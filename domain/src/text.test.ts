import { expect, test } from 'vitest';

import { cleanText, foldText, matchesSearch, searchWords } from './text';

const finds = (query: string, name: string) => matchesSearch(foldText(name), searchWords(query));

test.each([
  ['فيزياء ملزمه', 'ملزمة الفيزياء'],
  ['الدفتر', 'دفتر رسم'],
  ['احياء', 'ملزمة الأحياء'],
  ['مَلْزَمَة', 'ملـــزمة'],
  ['کیمیاء', 'الكيمياء'],
  ['مصطفي', 'مصطفى'],
  ['١٠٠', 'دفتر 100 ورقة'],
  ['NOTES physics', 'Physics notes'],
])('%s finds %s', (query, name) => {
  expect(finds(query, name)).toBe(true);
});

test('every word of a query has to match', () => {
  expect(finds('ملزمة كيمياء', 'ملزمة الفيزياء')).toBe(false);
});

test('characters that cannot be stored are dropped', () => {
  expect(cleanText('a\u0000b\uD83Dc')).toBe('abc');
});

test('line breaks and emoji are kept', () => {
  expect(cleanText('Ready 📚\r\nin an hour')).toBe('Ready 📚\nin an hour');
});
