import { curriculum } from '@warraq/domain/curriculum';
import type { TaughtGrade } from '@warraq/domain/curriculum';
import type { Language } from '@warraq/domain/language';
import { hasBranches } from '@warraq/domain/school';
import { gradeName, schoolLabel, stageNames } from '@warraq/domain/school-words';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { Sheet } from '../ui/Sheet';

const taughtStages = ['primary', 'intermediate', 'preparatory'] as const;

function labelWithinStage(taught: TaughtGrade, language: Language): string {
  const { stage, grade, branch } = taught;
  if (grade !== null && branch === null) return gradeName(stage, grade, language);
  return schoolLabel(taught, language) ?? '';
}

interface GradeSheetProps {
  chosen: TaughtGrade;
  onChoose: (grade: TaughtGrade) => void;
  onClose: () => void;
}

export function GradeSheet({ chosen, onChoose, onClose }: GradeSheetProps): ReactNode {
  const { t, language } = useLocale();
  const options = curriculum.map((grade, place) => ({
    stage: grade.stage,
    value: place,
    label: labelWithinStage(grade, language),
  }));

  function choose(place: number): void {
    onChoose(curriculum[place] ?? chosen);
    onClose();
  }

  return (
    <Sheet title={t('catalogue.chooseGrade')} onClose={onClose}>
      {taughtStages.map((stage) => (
        <ChoiceGrid
          key={stage}
          label={stageNames[language][stage]}
          columns={hasBranches(stage) ? 2 : 3}
          options={options.filter((option) => option.stage === stage)}
          value={curriculum.indexOf(chosen)}
          onChange={choose}
        />
      ))}
    </Sheet>
  );
}
