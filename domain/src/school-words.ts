// In the domain because the app's badges, its search and the spreadsheet all use these words.
import type { Language } from './language';
import type { Branch, ProductKind, SchoolDetails, SchoolStage, Stage } from './school';

export const kindNames: Record<Language, Record<ProductKind, string>> = {
  ar: { book: 'كتاب دراسي', notes: 'ملزمة', stationery: 'قرطاسية', other: 'أخرى' },
  en: { book: 'Book', notes: 'Study notes', stationery: 'Stationery', other: 'Other' },
};

export const stageNames: Record<Language, Record<SchoolStage, string>> = {
  ar: {
    primary: 'الابتدائية',
    intermediate: 'المتوسطة',
    preparatory: 'الإعدادية',
    university: 'الجامعية',
  },
  en: {
    primary: 'Primary',
    intermediate: 'Intermediate',
    preparatory: 'Preparatory',
    university: 'University',
  },
};

export const branchNames: Record<Language, Record<Branch, string>> = {
  ar: { scientific: 'العلمي', literary: 'الأدبي' },
  en: { scientific: 'Scientific', literary: 'Literary' },
};

const gradeNames: Record<Language, readonly string[]> = {
  ar: ['الأول', 'الثاني', 'الثالث', 'الرابع', 'الخامس', 'السادس'],
  en: ['1st', '2nd', '3rd', '4th', '5th', '6th'],
};

// A school grade (الصف) is masculine and a university year (المرحلة) is feminine.
const arabicYearNames = ['الأولى', 'الثانية', 'الثالثة', 'الرابعة', 'الخامسة', 'السادسة'];
const arabicStageAfterGrade = {
  primary: 'الابتدائي',
  intermediate: 'المتوسط',
  preparatory: 'الإعدادي',
};

export function gradeName(stage: Stage, grade: number, language: Language): string {
  const names =
    language === 'ar' && stage === 'university' ? arabicYearNames : gradeNames[language];
  return names[grade - 1] ?? String(grade);
}

function arabicLabel(stage: SchoolStage, { grade, branch }: SchoolDetails): string {
  if (grade === null)
    return branch ? `${stageNames.ar[stage]}، ${branchNames.ar[branch]}` : stageNames.ar[stage];
  const ordinal = gradeName(stage, grade, 'ar');
  if (stage === 'university') return `المرحلة ${ordinal}`;
  return `${ordinal} ${branch ? branchNames.ar[branch] : arabicStageAfterGrade[stage]}`;
}

function englishLabel(stage: SchoolStage, { grade, branch }: SchoolDetails): string {
  if (grade === null) return branch ? `${stageNames.en[stage]}, ${branch}` : stageNames.en[stage];
  if (stage === 'university') return `University, year ${String(grade)}`;
  return `${gradeName(stage, grade, 'en')} ${branch ?? stage}`;
}

/** "6th preparatory" or "السادس العلمي"; null for a product with no stage. */
export function schoolLabel(details: SchoolDetails, language: Language): string | null {
  if (details.stage === 'none') return null;
  return language === 'ar'
    ? arabicLabel(details.stage, details)
    : englishLabel(details.stage, details);
}
