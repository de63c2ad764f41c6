import { schoolStages } from '@warraq/domain/school';
import type { SchoolStage } from '@warraq/domain/school';
import { stageNames } from '@warraq/domain/school-words';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { ChoiceGrid } from '../ui/ChoiceGrid';

interface StageCardProps {
  value: SchoolStage | undefined;
  error: string | undefined;
  onChange: (stage: SchoolStage) => void;
}

/** Asks for one stage, for a file's books and study notes that name none. */
export function StageCard({ value, error, onChange }: StageCardProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <Card>
      <ChoiceGrid
        label={t('spreadsheet.columns.stageQuestion')}
        options={schoolStages.map((stage) => ({
          value: stage,
          label: stageNames[language][stage],
        }))}
        value={value ?? null}
        error={error}
        onChange={onChange}
      />
    </Card>
  );
}
