import { expect, test } from 'vitest';

import {
  cleanText,
  foldedWords,
  foldName,
  foldText,
  matchesSearch,
  searchRank,
  searchWords,
} from './text';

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
  ['عبدالله', 'أحمد عبد الله'],
  ['عبد الله', 'أحمد عبدالله'],
  ['نورالهدى', 'نور الهدى'],
  ['مويد', 'مؤيد'],
  ['امعلي', 'أم علي'],
  ['abdulrahman', 'Abdul-Rahman'],
  ['abdul-rahman', 'Abdulrahman'],
  ['علاءالدين', 'علاء الدين'],
  ['قرائة', 'القراءة'],
  ['قرائتي', 'قراءتي'],
  ['قراء', 'قرائتي'],
  ['برائة', 'براءة'],
  ['مسئول', 'مسؤول'],
  ['رءوف', 'رؤوف'],
  ['هيأة', 'هيئة'],
  ['رايد', 'رائد'],
  ['انكليزي', 'الإنگليزية'],
  ['جلبي', 'الچلبي'],
  ['francais', 'Français'],
  ['\uFEDB\uFE98\uFE8E\uFE8F', 'كتاب'],
  ['ا\u0654حمد', 'أحمد'],
  ["teacher's", 'Teacher’s book'],
])('%s finds %s', (query, name) => {
  expect(finds(query, name)).toBe(true);
});

test('every word of a query has to match', () => {
  expect(finds('ملزمة كيمياء', 'ملزمة الفيزياء')).toBe(false);
});

test('a short word is not found across the gap between two words', () => {
  expect(finds('دعل', 'أحمد علي')).toBe(false);
});

test('a name that has the typed word whole ranks above one that only contains it', () => {
  const rankOf = (name: string) => searchRank(foldText(name), foldedWords('آلاء'));
  expect(rankOf('آلاء حسن')).toBeGreaterThan(rankOf('علاء حسن'));
});

test('a name is the same whether its words are joined or apart', () => {
  expect(foldName('ملزمة عبد الله ج 1')).toBe(foldName('ملزمه عبدالله ج1'));
});

test('two numbers in a name do not run together', () => {
  expect(foldName('Set 1 12')).not.toBe(foldName('Set 11 2'));
});

test('characters that cannot be stored are dropped', () => {
  expect(cleanText('a\u0000b\uD83Dc')).toBe('abc');
});

test('line breaks and emoji are kept', () => {
  expect(cleanText('Ready 📚\r\nin an hour')).toBe('Ready 📚\nin an hour');
});
