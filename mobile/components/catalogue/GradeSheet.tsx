import { curriculum } from '@warraq/domain/curriculum';
import type { TaughtGrade } from '@warraq/domain/curriculum';
import { hasBranches } from '@warraq/domain/school';
import { schoolLabel, stageNames } from '@warraq/domain/school-words';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { Sheet } from '../ui/Sheet';

const taughtStages = ['primary', 'intermediate', 'preparatory'] as const;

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
    label: schoolLabel(grade, language) ?? '',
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
