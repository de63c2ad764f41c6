import { field, recordOf } from '@warraq/domain/fields';
import { foldText } from '@warraq/domain/text';
import type { ObjectSchema } from 'yup';

/** Accepts the word in any case or spelling, since a keyboard adds capitals and spaces by itself. */
export function confirmationSchema(
  word: string,
): ObjectSchema<{ word: string }, object, undefined, 'd'> {
  const isTheWord = (typed: unknown): typed is string => typed === foldText(word);
  return recordOf({ word: field(isTheWord, 'confirmation_mismatch', foldText) });
}
