import type { Subject } from './subjects';

export const productKinds = ['book', 'notes', 'stationery', 'other'] as const;
export type ProductKind = (typeof productKinds)[number];

export const schoolStages = ['primary', 'intermediate', 'preparatory', 'university'] as const;
export type SchoolStage = (typeof schoolStages)[number];

export const stages = [...schoolStages, 'none'] as const;
export type Stage = (typeof stages)[number];

export const branches = ['scientific', 'literary'] as const;
export type Branch = (typeof branches)[number];

export interface SchoolDetails {
  stage: Stage;
  grade: number | null;
  branch: Branch | null;
}

/** What a book or study notes are for: a subject, at a place in school. */
export interface Course extends SchoolDetails {
  subject: Subject | null;
}

export const gradesOf: Record<Stage, readonly number[]> = {
  primary: [1, 2, 3, 4, 5, 6],
  intermediate: [1, 2, 3],
  preparatory: [4, 5, 6],
  university: [1, 2, 3, 4, 5, 6],
  none: [],
};

export function needsStage(kind: ProductKind): boolean {
  return kind === 'book' || kind === 'notes';
}

export function hasBranches(stage: Stage): boolean {
  return stage === 'preparatory';
}

/** Clears what no longer fits after a change of type or stage. */
export function fitSchoolDetails(kind: ProductKind, details: Course): Course {
  const stage = needsStage(kind) ? details.stage : 'none';
  return {
    stage,
    grade: gradesOf[stage].find((grade) => grade === details.grade) ?? null,
    branch: hasBranches(stage) ? details.branch : null,
    subject: needsStage(kind) ? details.subject : null,
  };
}

/** Sorts by stage, grade and branch, with whatever is for no stage last. */
export function schoolRank({ stage, grade, branch }: SchoolDetails): number {
  return (
    stages.indexOf(stage) * 100 + (grade ?? 0) * 10 + (branch ? branches.indexOf(branch) + 1 : 0)
  );
}
