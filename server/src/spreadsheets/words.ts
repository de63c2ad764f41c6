// The words that people put in cells: the app's own, in both languages, and others.
import { languages } from '@warraq/domain/language';
import type { Language } from '@warraq/domain/language';
import { branches, gradesOf, productKinds, schoolStages } from '@warraq/domain/school';
import { branchNames, gradeName, kindNames, stageNames } from '@warraq/domain/school-words';
import { subjectNames, subjects } from '@warraq/domain/subjects';
import { searchWords } from '@warraq/domain/text';

/** What a text means, or undefined for an unknown word. */
type Vocabulary<Meaning> = (text: string) => Meaning | undefined;

type Entry<Meaning> = [meaning: Meaning, words: string[]];

/** A text's folded words, without punctuation or ال. */
export function wordsOf(text: string): string[] {
  return searchWords(text.replace(/[_\-–—.,،:*/()[\]]/g, ' '));
}

/** One key for "Sold out", "sold_out" and "SoldOut", and for "الإعدادية" and "اعداديه". */
export function keyOf(text: string): string {
  return wordsOf(text).join('');
}

export function vocabulary<Meaning>(entries: Entry<Meaning>[]): Vocabulary<Meaning> {
  const meanings = new Map(
    entries.flatMap(([meaning, words]) =>
      words.flatMap((word) => [[word, meaning] as const, [keyOf(word), meaning] as const]),
    ),
  );
  // Most cells hold a word just as we write it, and need no folding.
  return (text) => meanings.get(meanings.has(text) ? text : keyOf(text));
}

export function namesOf<Code extends string>(
  codes: readonly Code[],
  appNames: Record<Language, Record<Code, string>>,
  otherNames: Partial<Record<Code, string[]>> = {},
): Entry<Code>[] {
  return codes.map((code) => [
    code,
    [code, appNames.ar[code], appNames.en[code], ...(otherNames[code] ?? [])],
  ]);
}

export const answerNames: Record<Language, { yes: string; no: string }> = {
  ar: { yes: 'نعم', no: 'لا' },
  en: { yes: 'Yes', no: 'No' },
};

export const meansNone = vocabulary([[true, ['', 'None', 'بدون', 'لا يوجد']]]);

export const kindNamed = vocabulary(
  namesOf(productKinds, kindNames, {
    book: ['Books', 'School book', 'كتاب', 'كتب', 'كتب دراسية'],
    notes: ['ملازم'],
    other: ['آخر'],
  }),
);

export const stageNamed = vocabulary(
  namesOf(schoolStages, stageNames, {
    primary: ['ابتدائي'],
    intermediate: ['متوسط'],
    preparatory: ['إعدادي'],
    university: ['جامعي', 'جامعة'],
  }),
);

const englishOrdinals = ['First', 'Second', 'Third', 'Fourth', 'Fifth', 'Sixth'];

export const gradeNamed = vocabulary(
  gradesOf.primary.map((grade): Entry<number> => [
    grade,
    [
      ...englishOrdinals.slice(grade - 1, grade),
      ...languages.flatMap((language) =>
        schoolStages.map((stage) => gradeName(stage, grade, language)),
      ),
    ],
  ]),
);

export const branchNamed = vocabulary(namesOf(branches, branchNames));

export const subjectNamed = vocabulary(
  namesOf(subjects, subjectNames, {
    islamic_education: ['Islamic', 'إسلامية'],
    arabic: ['عربي', 'العربية'],
    english: ['إنكليزي', 'الإنكليزية', 'إنجليزي', 'الإنجليزية', 'اللغة الإنجليزية'],
    mathematics: ['Maths', 'Math'],
    geography: ['الجغرافيا'],
    philosophy: ['الفلسفة'],
    ethics: ['أخلاقية'],
    computing: ['Computer', 'حاسبات'],
    french: ['فرنسي', 'الفرنسية'],
    kurdish: ['كردي', 'الكردية'],
  }),
);

export const answerNamed = vocabulary([
  [true, [answerNames.ar.yes, answerNames.en.yes, 'Y', 'True', '1', '✓', '☑', 'صح', 'صحيح']],
  [false, [answerNames.ar.no, answerNames.en.no, 'N', 'False', '0', '', '☐', 'كلا', 'خطأ']],
]);
