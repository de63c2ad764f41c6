import { check } from '@warraq/domain/check';
import { textField } from '@warraq/domain/fields';
import { columnHeadings } from '@warraq/domain/spreadsheet';
import type { ImportReport } from '@warraq/domain/spreadsheet';
import { formatColumnMatches, isImportable } from '@warraq/domain/spreadsheet-choices';
import type { ColumnMatch, ImportChoices } from '@warraq/domain/spreadsheet-choices';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { countProductRows, faultIn, lacksStageColumn, matchesIn } from './column-matches';
import { EncodingNotice } from './EncodingNotice';
import { LayoutCard } from './LayoutCard';
import { LeftOutNotice } from './LeftOutNotice';
import { SectionSourceCard } from './SectionSourceCard';
import type { SectionSource } from './SectionSourceCard';
import { StageCard } from './StageCard';
import type { ReportStep } from './useMenuImport';

interface MatchColumnsScreenProps {
  step: ReportStep;
  onChoose: (choices: ImportChoices) => void;
  onBack: () => void;
}

/** Not when every row that was read is of a product that the menu has. */
function mayNeedSection(report: ImportReport, matches: ColumnMatch[]): boolean {
  const lacksColumn = matches.some((match) => isImportable(match) && !match.includes('section'));
  return lacksColumn && (report.withoutSection > 0 || !matchesIn(report).every(isImportable));
}

function hasTitles(report: ImportReport): boolean {
  return report.withoutSection > 0 && !report.missingColumns.includes('section');
}

function firstSource({ report, choices }: ReportStep, sheets: string[]): SectionSource {
  if (choices.section) return { from: 'oneSection', name: choices.section };
  if (choices.sectionFrom) return { from: 'sheets', name: '' };
  if (hasTitles(report)) return { from: 'titles', name: '' };
  return { from: sheets.length > 1 ? 'sheets' : 'oneSection', name: '' };
}

/** A step of the import, so going back from it leads to the preview and keeps the file. */
export function MatchColumnsScreen({ step, onChoose, onBack }: MatchColumnsScreenProps): ReactNode {
  const { t, language } = useLocale();
  const { file, choices, report } = step;
  const sheets = [...new Set(report.layouts.flatMap((layout) => layout.sheets))];
  const [matches, setMatches] = useState(() => matchesIn(report));
  const [source, setSource] = useState(() => firstSource(step, sheets));
  const [stage, setStage] = useState(choices.stage);
  const [hasTried, setHasTried] = useState(false);
  usePreventRemove(true, onBack);

  const sectionFrom = mayNeedSection(report, matches) ? source.from : undefined;
  // Until the rows are read, it is not known that any of them needs the name.
  const needsName =
    sectionFrom === 'oneSection' && (report.withoutSection > 0 || source.name !== '');
  const section = needsName ? check(textField('name'), source.name) : undefined;
  const fault = faultIn(matches, report.missingColumns);
  const nameError = section?.ok === false ? section.fields.body : undefined;
  const wasStageMissing = report.missingColumns.includes('stage') || choices.stage !== undefined;
  const asksStage = wasStageMissing && matches.some(lacksStageColumn);

  function preview(): void {
    setHasTried(true);
    if (fault || section?.ok === false || (asksStage && !stage)) return;
    onChoose({
      columns: formatColumnMatches(matches),
      section: section?.value,
      sectionFrom: sectionFrom === 'sheets' ? sectionFrom : undefined,
      stage: asksStage ? stage : undefined,
    });
  }

  return (
    <Screen
      title={t('spreadsheet.columns.title')}
      subtitle={file.name}
      failure={
        fault &&
        t(`spreadsheet.columns.${fault.kind}`, { column: columnHeadings[language][fault.column] })
      }
      footer={
        <Button
          label={t('spreadsheet.columns.preview', { count: countProductRows(report, matches) })}
          onPress={preview}
        />
      }
    >
      <EncodingNotice encoding={choices.encoding} onChoose={onChoose} />
      {asksStage && (
        <StageCard
          value={stage}
          error={hasTried && !stage ? t('errors.fields.stage_required') : undefined}
          onChange={setStage}
        />
      )}
      {report.layouts.map((layout, at) => (
        <LayoutCard
          key={at}
          layout={layout}
          titled={report.layouts.length > 1}
          match={matches[at] ?? []}
          onChange={(changed) =>
            setMatches(matches.map((match, of) => (of === at ? changed : match)))
          }
        />
      ))}
      {sectionFrom && (
        <SectionSourceCard
          hasTitles={hasTitles(report)}
          sheets={sheets}
          value={source}
          error={hasTried && nameError ? t(`errors.fields.${nameError}`) : undefined}
          onChange={setSource}
        />
      )}
      <LeftOutNotice report={report} />
    </Screen>
  );
}
