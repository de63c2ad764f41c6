import { parseAmount } from '@warraq/domain/amount';
import type { SchoolDetails, Stage } from '@warraq/domain/school';
import type { ImportProblem } from '@warraq/domain/spreadsheet';

import { branchNamed, gradeNamed, meansNone, stageNamed, wordsOf } from './words';

type SchoolColumn = keyof SchoolDetails;

interface SchoolReading {
  details: Partial<SchoolDetails>;
  codes: Partial<Record<SchoolColumn, ImportProblem['code']>>;
}

const schoolColumns = ['stage', 'grade', 'branch'] as const;

const FILLER_WORDS = wordsOf('الصف المرحلة الفرع Grade Class Year Stage Branch');
/** A university year is a مرحلة, where a school's is a صف. */
const [UNIVERSITY_YEAR] = wordsOf('المرحلة');

function detailNamed(word: string): Partial<SchoolDetails> | undefined {
  const stage = stageNamed(word);
  if (stage) return { stage };
  const branch = branchNamed(word);
  if (branch) return { branch };
  const grade = parseAmount(word) ?? gradeNamed(word);
  return grade === undefined ? undefined : { grade };
}

/** What a cell such as 6, الصف السادس or السادس العلمي says. Undefined if a word of it is unknown. */
export function readLabel(text: string): Partial<SchoolDetails> | undefined {
  if (meansNone(text)) return {};
  // Splitting into words would break 6.0 in two, and drop the sign of -1.
  if (!/\p{L}/u.test(text)) return detailNamed(text);
  const words = wordsOf(text);
  const details = words.filter((word) => !FILLER_WORDS.includes(word)).map(detailNamed);
  const label = details.reduce<Partial<SchoolDetails>>((all, one) => ({ ...all, ...one }), {});
  // Fewer details than words means an unknown word, or two grades in one cell.
  if (details.length === 0 || Object.keys(label).length < details.length) return undefined;
  return label;
}

/** The stage that goes without saying, given a row's other school details and their text. */
function impliedStage({ grade, branch }: Partial<SchoolDetails>, text: string): Stage | undefined {
  if (branch) return 'preparatory';
  return grade && wordsOf(text)[0] === UNIVERSITY_YEAR ? 'university' : undefined;
}

/** Reads the stage, grade and branch cells that a row has. Any of them may hold a whole label. */
export function readSchool(texts: Partial<Record<SchoolColumn, string>>): SchoolReading {
  const details: Partial<SchoolDetails> = {};
  const codes: SchoolReading['codes'] = {};
  for (const column of schoolColumns) {
    const label = readLabel(texts[column] ?? '');
    const contradicts = (detail: SchoolColumn): boolean =>
      label !== undefined &&
      detail in label &&
      detail in details &&
      label[detail] !== details[detail];
    if (!label) codes[column] = `${column}_unknown`;
    else if (schoolColumns.some(contradicts)) codes[column] = 'grade_not_in_stage';
    else Object.assign(details, label);
  }

  const stage = details.stage ?? impliedStage(details, `${texts.stage ?? ''} ${texts.grade ?? ''}`);
  // An empty cell means none, where a missing column says nothing.
  if (stage || 'stage' in texts) details.stage = stage ?? 'none';
  if ('grade' in texts) details.grade ??= null;
  if ('branch' in texts) details.branch ??= null;
  return { details, codes };
}
