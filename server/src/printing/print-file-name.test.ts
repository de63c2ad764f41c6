import { expect, test } from 'vitest';

import { printFileName } from './print-file-name';

test('a name that fits is kept as the customer wrote it', () => {
  expect(printFileName('ملزمة الفيزياء [1] #2.PDF', 'application/pdf')).toBe(
    'ملزمة الفيزياء [1] #2.PDF',
  );
});

test('a name ends in what the file really is', () => {
  expect(printFileName('notes.apk', 'image/png')).toBe('notes.apk.png');
});

test('a long name is cut to 120 characters and keeps its extension', () => {
  expect(printFileName(`${'📘'.repeat(300)}.jpeg`, 'image/jpeg')).toBe(`${'📘'.repeat(115)}.jpeg`);
});

test('a name with nothing visible in it gets a plain one', () => {
  expect(printFileName('\u202E\u0000 ', 'application/pdf')).toBe('file.pdf');
});
