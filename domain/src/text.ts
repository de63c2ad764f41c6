const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

// Contacts and WhatsApp wrap copied text in these.
const DIRECTION_MARKS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
// Control characters, halves of a cut emoji and non-characters: a database or workbook refuses them.
const UNSTORABLE = /(?![\n\t])\p{Cc}|\p{Cs}|[\uFDD0-\uFDEF\uFFFD-\uFFFF]/gu;
// Once text is decomposed, accents and the hamza on a seat are marks, as Arabic's vowels are.
const MARKS_AND_TATWEEL = /\p{M}|[\u0640\u200C]|\u200D/gu;

// Words that are written with more than one seat: رءوف and رئوف for رؤوف, and هيأة for هيئة.
const HAMZA_BEFORE_WAW = /(?:ء|ي\u0654)(?=و)/g;
const HAMZA_AFTER_YA = /يا\u0654(?=[ةه])/g;

/**
 * Letters of Iraqi, Persian and Kurdish keyboards, and autocorrect's punctuation. A hamza with no
 * seat gets the one that people often give it, as in قرائة for قراءة.
 */
// prettier-ignore
const PLAIN_FORMS: Record<string, string> = {
  'ٱ': 'ا', 'پ': 'ب', 'چ': 'ج', 'ڕ': 'ر', 'ژ': 'ز', 'ڤ': 'ف', 'ک': 'ك', 'گ': 'ك', 'ڵ': 'ل',
  'ة': 'ه', 'ە': 'ه', 'ھ': 'ه', 'ۆ': 'و', 'ء': 'ي', 'ى': 'ي', 'ی': 'ي', 'ێ': 'ي',
  '‘': "'", '’': "'", '“': "'", '”': "'", '"': "'", '–': '-', '—': '-',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

// A shorter word would often be found by chance across the gap between two others.
const SHORTEST_JOINED_NAME = 5;

export function toLatinDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, (digit) => String(ARABIC_DIGITS.indexOf(digit)))
    .replace(/[۰-۹]/g, (digit) => String(PERSIAN_DIGITS.indexOf(digit)));
}

/** Typed or pasted text without its invisible characters and outer spaces. */
export function cleanText(text: string): string {
  return text.replace(DIRECTION_MARKS, '').replace(UNSTORABLE, '').trim();
}

export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

/** Counts an emoji as one character, as PostgreSQL does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** One spelling for all the ways that people write the same words. */
export function foldText(text: string): string {
  const bare = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(HAMZA_BEFORE_WAW, 'و')
    .replace(HAMZA_AFTER_YA, 'يي')
    .replace(MARKS_AND_TATWEEL, '');
  return toLatinDigits(cleanLine(bare)).replace(
    HAS_PLAIN_FORM,
    (character) => PLAIN_FORMS[character] ?? character,
  );
}

/** Equal for two spellings of one name, such as عبد الله and عبدالله. Numbers stay apart. */
export function foldName(name: string): string {
  return foldText(name).replace(/(\d[ -]+)(?=\d)|[ -]/g, '$1');
}

export function foldedWords(text: string): string[] {
  return foldText(text)
    .split(' ')
    .filter((word) => word !== '');
}

/** A query's folded words, each without its ال so that it matches with or without one. */
export function searchWords(query: string): string[] {
  return foldedWords(query).map((word) => word.replace(/^ال(?=..)/, ''));
}

/** Whether a search word may be two words typed as one, as عبدالله is. */
export function mayBeJoined(word: string): boolean {
  return word.length >= SHORTEST_JOINED_NAME;
}

export function joinWords(foldedText: string): string {
  return foldedText.replace(/[ -]/g, '');
}

export interface SearchText {
  folded: string;
  joined: string;
}

export function toSearchText(folded: string): SearchText {
  return { folded, joined: joinWords(folded) };
}

/** For searching thousands of texts, each of which is prepared once. */
export function searchMatcher(words: readonly string[]): (text: SearchText) => boolean {
  const shortWords = words.filter((word) => !mayBeJoined(word));
  const longWords = words.filter(mayBeJoined).map(joinWords);
  return ({ folded, joined }) =>
    longWords.every((word) => joined.includes(word)) &&
    shortWords.every((word) => folded.includes(word));
}

export function matchesSearch(foldedText: string, words: readonly string[]): boolean {
  return searchMatcher(words)(toSearchText(foldedText));
}

/** How many of a query's `foldedWords` the text has whole. Of two matches, the higher comes first. */
export function searchRank(foldedText: string, words: readonly string[]): number {
  return words.filter((word) => ` ${foldedText} `.includes(` ${word} `)).length;
}
