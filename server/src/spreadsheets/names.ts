import type { Section } from '@warraq/domain/menu';
import { foldText } from '@warraq/domain/text';

import { wordsOf } from './words';

/** Also undoes what autocorrect and copying from a PDF do to a name, which would add it twice. */
export function foldName(name = ''): string {
  return foldText(name.normalize('NFKC'))
    .replace(/[‘’“”"]/g, "'")
    .replace(/[–—]/g, '-');
}

/** The same for names that differ in the order of their words, in punctuation or in ال. */
export function looseName(name = ''): string {
  return wordsOf(foldName(name).replace(/\d+/g, ' $& ')).sort().join(' ');
}

/** A section answers to its name in either language. */
export function foldedNamesOf({ nameAr, nameEn }: Section): string[] {
  return [nameAr, nameEn ?? nameAr].map(foldName);
}
