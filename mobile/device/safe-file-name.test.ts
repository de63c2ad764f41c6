import fc from 'fast-check';
import { expect, test } from 'vitest';

import { safeFileName } from './safe-file-name';

const PDF = 'application/pdf';

test.each([
  ['Chapter 3 (final).pdf', 'Chapter 3 (final).pdf'],
  ['ملزمة الفيزياء [1] #2.pdf', 'ملزمة الفيزياء 1 2.pdf'],
  ['../x.pdf', 'x.pdf'],
  ['a|b%2F?.PDF', 'a b 2F.pdf'],
  ['scan', 'scan.pdf'],
  ['..', 'file.pdf'],
  ['invoice.apk', 'invoice.apk.pdf'],
])('a PDF named %s is stored as %s', (given, stored) => {
  expect(safeFileName(given, PDF)).toBe(stored);
});

test.each([
  ['photo.png', 'image/jpeg', 'photo.jpg'],
  ['photo.HEIF', 'image/heic', 'photo.heic'],
  ['photo.jpg', 'image/webp', 'photo.webp'],
])('%s, which is really %s, is stored as %s', (given, mimeType, stored) => {
  expect(safeFileName(given, mimeType)).toBe(stored);
});

test('the longest name fits the 255 bytes that a phone allows', () => {
  expect(Buffer.byteLength(safeFileName('𠀀'.repeat(300), PDF))).toBeLessThanOrEqual(255);
});

test('no name can leave its folder or hold a character that Android refuses', () => {
  const names = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(names, (name) => {
      expect(safeFileName(name, PDF)).toMatch(/^(?!\.)[^/\\[\]|#?%^]+\.pdf$/);
    }),
    { seed: 1 },
  );
});
