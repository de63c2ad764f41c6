import { WORKBOOK_TYPE } from '@warraq/domain/spreadsheet';

const EXTENSIONS: Record<string, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'image/heic': '.heic',
  'image/webp': '.webp',
  [WORKBOOK_TYPE]: '.xlsx',
};
const KNOWN_EXTENSION = /\.(pdf|jpe?g|png|hei[cf]|webp|xlsx)\s*$/i;
// A slash would leave the folder, and brackets and bars throw on Android.
const UNSAFE_RUN = /[^\p{L}\p{M}\p{N}._()-]+/gu;
// A name may take 255 bytes, and a character up to four.
const MAX_CHARACTERS = 60;

/** A name that any phone can store, with the extension by which other apps know the file. */
export function safeFileName(fileName: string, mimeType: string): string {
  const stem = fileName
    .replace(KNOWN_EXTENSION, '')
    .replace(UNSAFE_RUN, ' ')
    .replace(/^[. ]+/, '');
  const shortStem = Array.from(stem).slice(0, MAX_CHARACTERS).join('').trim();
  return (shortStem || 'file') + (EXTENSIONS[mimeType] ?? '');
}
