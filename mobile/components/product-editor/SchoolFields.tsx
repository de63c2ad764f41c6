import {
  branches,
  fitSchoolDetails,
  gradesOf,
  hasBranches,
  needsStage,
  productKinds,
  schoolStages,
} from '@warraq/domain/school';
import { branchNames, gradeName, kindNames, stageNames } from '@warraq/domain/school-words';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useFieldError } from '../../hooks/ui/useFieldError';
import { useLocale } from '../../i18n/useLocale';
import type { ProductDraft } from '../../services/menu/product-draft';
import { Card } from '../ui/Card';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { SubjectField } from './SubjectField';
import type { ProductFields } from './useProductEditor';

const fieldNames = ['kind', 'stage', 'grade', 'branch', 'subject'] as const;

/** The type, and as much of stage, grade, branch and subject as it has. A second tap clears an optional one. */
export function SchoolFields({ form }: { form: ProductFields }): ReactNode {
  const { t, language } = useLocale();
  const { control, getValues, setValue } = form;
  const [kind, stage, grade, branch, subject] = useWatch({ control, name: fieldNames });
  const {
    field: { ref: stageRef },
    fieldState,
    formState: { isSubmitted },
  } = useController({ control, name: 'stage' });
  const stageError = useFieldError(fieldState.error);

  function choose(choice: Partial<ProductDraft>): void {
    const chosen = { ...getValues(), ...choice };
    const fitted = { ...chosen, ...fitSchoolDetails(chosen.kind, chosen) };
    for (const name of fieldNames) {
      setValue(name, fitted[name], { shouldDirty: true, shouldValidate: isSubmitted });
    }
  }

  return (
    <Card className="gap-3">
      <ChoiceGrid
        label={t('menu.editor.kind')}
        hint={kind === 'book' ? t('menu.editor.generalBooks') : undefined}
        options={productKinds.map((value) => ({ value, label: kindNames[language][value] }))}
        value={kind}
        onChange={(value) => choose({ kind: value })}
      />
      {needsStage(kind) && (
        <ChoiceGrid
          label={t('menu.editor.stage')}
          error={stageError}
          focusRef={stageRef}
          options={schoolStages.map((value) => ({ value, label: stageNames[language][value] }))}
          value={stage}
          onChange={(value) => choose({ stage: value })}
        />
      )}
      {stage !== 'none' && (
        <ChoiceGrid
          optional
          label={t(stage === 'university' ? 'menu.editor.year' : 'menu.editor.grade')}
          columns={3}
          options={gradesOf[stage].map((value) => ({
            value,
            label: gradeName(stage, value, language),
          }))}
          value={grade}
          onChange={(value) => choose({ grade: value === grade ? null : value })}
        />
      )}
      {hasBranches(stage) && (
        <ChoiceGrid
          optional
          label={t('menu.editor.branch')}
          options={branches.map((value) => ({ value, label: branchNames[language][value] }))}
          value={branch}
          onChange={(value) => choose({ branch: value === branch ? null : value })}
        />
      )}
      {needsStage(kind) && (
        <SubjectField
          course={{ stage, grade, branch, subject }}
          onChange={(value) => choose({ subject: value })}
        />
      )}
    </Card>
  );
}
