import type { Checker } from '@warraq/domain/check';
import { field, recordOf } from '@warraq/domain/fields';
import { foldText } from '@warraq/domain/text';

/** Accepts the word in any case or spelling, since a keyboard adds capitals and spaces by itself. */
export function confirmationSchema(word: string): Checker<{ word: string }> {
  const isTheWord = (typed: unknown): typed is string => typed === foldText(word);
  return recordOf({ word: field(isTheWord, 'confirmation_mismatch', foldText) });
}
