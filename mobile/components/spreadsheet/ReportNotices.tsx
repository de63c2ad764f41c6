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

function ProblemsNotice({ step, onChoose }: ReportNoticesProps): ReactNode {
  const { t } = useLocale();
  const toRound = step.choices.prices ? 0 : step.report.offStepPrices;
  const toFix = step.report.problemCount - toRound;
  const round = {
    label: t('spreadsheet.offStep.action'),
    onPress: () => onChoose({ prices: 'rounded' }),
  };
  useAnnouncement(t('spreadsheet.problemCount', { count: step.report.problemCount }));
  return (
    <>
      {toFix > 0 && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          title={t('spreadsheet.problemCount', { count: toFix })}
          message={t('spreadsheet.fixProblems')}
        />
      )}
      {toRound > 0 && (
        <Banner
          tone="amber"
          icon="cash-outline"
          title={t('spreadsheet.offStep.title', { count: toRound })}
          // With nothing else to fix, rounding is the screen's main button.
          action={toFix > 0 ? round : undefined}
        />
      )}
    </>
  );
}

/** What the seller should know of a file before applying it, and can decide otherwise. */
export function ReportNotices({ step, onChoose }: ReportNoticesProps): ReactNode {
  const { t } = useLocale();
  const { report, choices } = step;
  const { problemCount, offStepPrices, similar, newSections, withoutExportCode, stockKept } =
    report;
  return (
    <>
      {problemCount > 0 && <ProblemsNotice step={step} onChoose={onChoose} />}
      <EncodingNotice encoding={choices.encoding} onChoose={onChoose} />
      {withoutExportCode + stockKept > 0 && (
        <Banner
          tone="amber"
          icon="time-outline"
          title={t('spreadsheet.oldExport.title')}
          message={t(`spreadsheet.oldExport.${stockKept > 0 ? 'keepsStock' : 'appliesAll'}`)}
        />
      )}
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
