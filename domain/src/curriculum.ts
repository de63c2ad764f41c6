// Iraq's federal curriculum for 2026-27, from public timetables. No teacher has checked it.
import type { Language } from './language';
import type { Branch, SchoolDetails, SchoolStage } from './school';
import { subjectNames } from './subjects';
import type { Subject } from './subjects';

export interface TaughtGrade extends SchoolDetails {
  subjects: Subject[];
  /** Taught only in some schools. */
  rarerSubjects: Subject[];
}

const core: Subject[] = ['islamic_education', 'arabic', 'english', 'mathematics'];
const sciences: Subject[] = ['physics', 'chemistry', 'biology'];
const humanities: Subject[] = ['history', 'geography'];
const preparatoryExtras: Subject[] = ['french', 'kurdish', 'baath_crimes'];

function taught(
  stage: SchoolStage,
  grade: number,
  branch: Branch | null,
  besidesCore: Subject[],
  rarerSubjects: Subject[] = [],
): TaughtGrade {
  return { stage, grade, branch, subjects: [...core, ...besidesCore], rarerSubjects };
}

/** In school order. University has no fixed subjects. */
// prettier-ignore
export const curriculum = [
  taught('primary', 1, null, ['science', 'ethics']),
  taught('primary', 2, null, ['science', 'ethics']),
  taught('primary', 3, null, ['science']),
  taught('primary', 4, null, ['science', 'social_studies']),
  taught('primary', 5, null, ['science', 'social_studies']),
  taught('primary', 6, null, ['science', 'social_studies']),
  taught('intermediate', 1, null, [...sciences, 'social_studies', 'ethics', 'computing'], ['french']),
  taught('intermediate', 2, null, [...sciences, 'social_studies', 'ethics', 'computing'], ['french']),
  taught('intermediate', 3, null, [...sciences, 'social_studies'], ['french', 'computing']),
  taught('preparatory', 4, 'scientific', [...sciences, 'computing'], preparatoryExtras),
  taught('preparatory', 4, 'literary', [...humanities, 'sociology', 'computing'], preparatoryExtras),
  taught('preparatory', 5, 'scientific', [...sciences, 'computing'], [...preparatoryExtras, 'earth_science']),
  taught('preparatory', 5, 'literary', [...humanities, 'philosophy', 'economics', 'computing'], preparatoryExtras),
  taught('preparatory', 6, 'scientific', sciences, ['french']),
  taught('preparatory', 6, 'literary', [...humanities, 'economics'], ['french']),
] as const;

/** The usual subjects of a grade, or of a whole stage where no grade is given. */
export function subjectsTaught({ stage, grade, branch }: SchoolDetails): Subject[] {
  const grades = curriculum.filter(
    (candidate) =>
      candidate.stage === stage &&
      (grade === null || candidate.grade === grade) &&
      (branch === null || candidate.branch === branch),
  );
  return [...new Set(grades.flatMap(({ subjects }) => subjects))];
}

/** "كتاب الفيزياء" or "Physics notes". The grade is no part of it, since it is shown beside it. */
export function courseTitle(kind: 'book' | 'notes', subject: Subject, language: Language): string {
  const name = subjectNames[language][subject];
  if (language === 'en') return `${name} ${kind}`;
  return `${kind === 'book' ? 'كتاب' : 'ملزمة'} ${name}`;
}
