const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

// Contacts and WhatsApp wrap copied text in these.
const DIRECTION_MARKS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
// Control characters, halves of a cut emoji and non-characters: a database or workbook refuses them.
const UNSTORABLE = /(?![\n\t])\p{Cc}|\p{Cs}|[\uFDD0-\uFDEF\uFFFD-\uFFFF]/gu;
const VOWEL_MARKS_AND_TATWEEL = /[\u064B-\u065F\u0670]|\u0640/g;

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
  return toLatinDigits(cleanLine(text))
    .toLowerCase()
    .replace(VOWEL_MARKS_AND_TATWEEL, '')
    .replace(/[أإآٱ]/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك');
}

/** A query's folded words, each without its ال so that it matches with or without one. */
export function searchWords(query: string): string[] {
  return foldText(query)
    .split(' ')
    .filter((word) => word !== '')
    .map((word) => word.replace(/^ال(?=..)/, ''));
}

export function matchesSearch(foldedText: string, words: readonly string[]): boolean {
  return words.every((word) => foldedText.includes(word));
}
