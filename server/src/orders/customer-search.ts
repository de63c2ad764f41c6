import { compactPhone } from '@warraq/domain/phone';
import { foldedWords, foldText, joinWords, mayBeJoined, searchWords } from '@warraq/domain/text';
import { sql } from 'kysely';
import type { Expression, RawBuilder } from 'kysely';

// Fewer digits than this would match most phones.
const SHORTEST_PHONE_PART = 4;
// Higher than any count of whole words.
const RANK_OF_THE_NUMBER = 1000;

const MARKED_NUMBER = /# ?(\d+)|(\d+) ?#/;
const DIGITS_AS_TYPED = /[+(]*\d[\d\s().\-\u2010-\u2015]*/;
const PUNCTUATION = /\p{P}/gu;
const WORDS_BEFORE_A_NUMBER = /(?:^| )(?:(?:ال)?(?:طلب|رقم|خارجي)|order|outside|number|no)(?= |$)/g;

export interface CustomerSearch {
  matches: RawBuilder<boolean>;
  /** Higher for a better match: the very number, and then names that have the words whole. */
  rank: RawBuilder<number>;
}

function nameHas(word: string): RawBuilder<boolean> {
  return mayBeJoined(word)
    ? sql`strpos(replace(replace("foldedName", ' ', ''), '-', ''), ${joinWords(word)}) > 0`
    : sql`strpos("foldedName", ${word}) > 0`;
}

function nameHasWhole(word: string): RawBuilder<boolean> {
  return sql`strpos(' ' || "foldedName" || ' ', ${` ${word} `}) > 0`;
}

export function phoneHas(digits: string): RawBuilder<boolean> {
  if (digits.length < SHORTEST_PHONE_PART) return sql`false`;
  const asDialledInIraq = digits.replace(/^(?:\+964|00964|964(?=0?7\d{9}$))0?/, '0');
  return sql`strpos(replace("customerPhone", '+964', '0'), ${asDialledInIraq}) > 0`;
}

function searchByName(name: string): CustomerSearch {
  const wholeWords = foldedWords(name).map((word) => sql`(${nameHasWhole(word)})::int`);
  return {
    matches: sql`${sql.join([sql`true`, ...searchWords(name).map(nameHas)], sql` and `)}`,
    rank: sql`${sql.join([sql`0::int`, ...wholeWords], sql` + `)}`,
  };
}

/**
 * A search of any table that has "foldedName" and "customerPhone". `#42` is the record's number,
 * other digits are its number or part of a phone, and words are a name.
 */
export function customerSearch(typed: string, number: Expression<unknown>): CustomerSearch {
  const query = foldText(typed);
  const marked = MARKED_NUMBER.exec(query);
  if (marked)
    return { matches: sql`${number}::text = ${marked[1] ?? marked[2]}`, rank: sql`0::int` };

  const digits = compactPhone(DIGITS_AS_TYPED.exec(query)?.[0] ?? '');
  if (digits === '') return searchByName(query);

  const words = query.replace(DIGITS_AS_TYPED, ' ').replace(PUNCTUATION, ' ');
  const name = searchByName(words.replace(WORDS_BEFORE_A_NUMBER, ''));
  const isNumber = sql`${number}::text = ${digits}`;
  // Beside words, the digits may also be part of a name, such as Ali2000.
  const isName = words.trim() === '' ? sql`false` : searchByName(query).matches;
  return {
    matches: sql`((${name.matches} and (${isNumber} or ${phoneHas(digits)})) or (${isName}))`,
    rank: sql`${name.rank} + (${isNumber} is true)::int * ${sql.lit(RANK_OF_THE_NUMBER)}`,
  };
}
