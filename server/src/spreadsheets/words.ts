// The words that people put in headings and cells: the app's own, in both languages, and others.
import { languages } from '@warraq/domain/language';
import type { Language } from '@warraq/domain/language';
import { branches, gradesOf, productKinds, schoolStages } from '@warraq/domain/school';
import type { Stage } from '@warraq/domain/school';
import { branchNames, gradeName, kindNames, stageNames } from '@warraq/domain/school-words';
import { columnHeadings, sheetColumns } from '@warraq/domain/spreadsheet';
import { searchWords } from '@warraq/domain/text';

/** What a text means, or undefined for an unknown word. */
type Vocabulary<Meaning> = (text: string) => Meaning | undefined;

type Entry<Meaning> = [meaning: Meaning, words: string[]];

/** One key for "Sold out", "sold_out" and "SoldOut", and for "الإعدادية" and "اعداديه". */
function keyOf(text: string): string {
  return searchWords(text.replace(/[_\-–—.:*()]/g, ' ')).join('');
}

function vocabulary<Meaning>(entries: Entry<Meaning>[]): Vocabulary<Meaning> {
  const meanings = new Map(
    entries.flatMap(([meaning, words]) => words.map((word) => [keyOf(word), meaning] as const)),
  );
  return (text) => meanings.get(keyOf(text));
}

function namesOf<Code extends string>(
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

export const columnNamed = vocabulary(
  namesOf(sheetColumns, columnHeadings, {
    name: ['Product name', 'اسم المنتج'],
    section: ['اسم القسم'],
    price: ['Price (IQD)', 'السعر (د.ع)', 'السعر (دينار)', 'السعر بالدينار'],
    type: ['Kind', 'نوع المنتج'],
    stage: ['School stage', 'المرحلة الدراسية'],
    soldOut: ['نفذت الكمية', 'نفد', 'نفدت'],
    hidden: ['مخفية'],
  }),
);

export const kindNamed = vocabulary(
  namesOf(productKinds, kindNames, {
    book: ['Books', 'School book', 'كتاب', 'كتب', 'كتب دراسية'],
    notes: ['ملازم'],
    other: ['آخر'],
  }),
);

export const stageNamed = vocabulary<Stage>([
  ...namesOf(schoolStages, stageNames, {
    primary: ['ابتدائي', 'المرحلة الابتدائية'],
    intermediate: ['متوسط', 'المرحلة المتوسطة'],
    preparatory: ['إعدادي', 'المرحلة الإعدادية'],
    university: ['جامعي', 'جامعة', 'المرحلة الجامعية'],
  }),
  ['none', ['', 'None', 'بدون', 'لا يوجد']],
]);

export const gradeNamed = vocabulary<number | null>([
  ...gradesOf.primary.map((grade): Entry<number> => [
    grade,
    languages.flatMap((language) => schoolStages.map((stage) => gradeName(stage, grade, language))),
  ]),
  [null, ['']],
]);

export const branchNamed = vocabulary([...namesOf(branches, branchNames), [null, ['']]]);

export const answerNamed = vocabulary([
  [true, [answerNames.ar.yes, answerNames.en.yes, 'Y', 'True', '1', '✓', 'صح', 'صحيح']],
  [false, [answerNames.ar.no, answerNames.en.no, 'N', 'False', '0', '', 'كلا', 'خطأ']],
]);
