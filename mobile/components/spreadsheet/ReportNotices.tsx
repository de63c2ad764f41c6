import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';
import type { ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { EncodingNotice } from './EncodingNotice';
import type { ReportStep } from './useMenuImport';

const readingsOfSimilarRows = [
  { taken: 'new', other: 'same' },
  { taken: 'same', other: 'new' },
] as const;

interface ReportNoticesProps {
  step: ReportStep;
  onChoose: (choices: ImportChoices) => void;
}

function ProblemsNotice({ report, choices }: ReportStep): ReactNode {
  const { t } = useLocale();
  const title = t('spreadsheet.problemCount', { count: report.problemCount });
  const toRound = choices.prices ? 0 : report.offStepPrices;
  useAnnouncement(title);
  return (
    <Banner
      tone="red"
      icon="alert-circle-outline"
      title={title}
      message={
        toRound > 0
          ? t('spreadsheet.offStep.title', { count: toRound })
          : t('spreadsheet.fixProblems')
      }
    />
  );
}

/** What the seller should know of a file before applying it, and can decide otherwise. */
export function ReportNotices({ step, onChoose }: ReportNoticesProps): ReactNode {
  const { t } = useLocale();
  const { report, choices } = step;
  const { problemCount, offStepPrices, similar, newSections } = report;
  return (
    <>
      {problemCount > 0 && <ProblemsNotice {...step} />}
      <EncodingNotice encoding={choices.encoding} onChoose={onChoose} />
      {readingsOfSimilarRows
        .filter(({ taken }) => similar[taken] > 0)
        .map(({ taken, other }) => (
          <Banner
            key={taken}
            tone="amber"
            icon="copy-outline"
            title={t(`spreadsheet.similar.${taken}.title`, { count: similar[taken] })}
            action={
              choices.similar === other
                ? undefined
                : {
                    label: t(`spreadsheet.similar.${taken}.action`),
                    onPress: () => onChoose({ similar: other }),
                  }
            }
          />
        ))}
      {choices.prices && offStepPrices > 0 && (
        <Banner
          tone="blue"
          icon="cash-outline"
          title={t('spreadsheet.offStep.done', { count: offStepPrices })}
        />
      )}
      {problemCount === 0 && newSections.length > 0 && (
        <Banner
          tone="violet"
          icon="albums-outline"
          title={t('spreadsheet.newSections', { count: newSections.length })}
          message={newSections.join(' · ')}
        />
      )}
    </>
  );
}
