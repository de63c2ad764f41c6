import type { ImportChoices } from '@warraq/domain/spreadsheet-choices';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { Segments } from '../ui/Segments';
import { SettingsRow } from '../ui/SettingsRow';
import { FileCard } from './FileCard';
import { ReportNotices } from './ReportNotices';
import { NotListed, ReportRow } from './ReportRow';
import type { ReportEntry } from './ReportRow';
import type { ReportStep } from './useMenuImport';

const lists = [
  { entries: 'problems', count: 'problemCount' },
  { entries: 'additions', count: 'added' },
  { entries: 'updates', count: 'updated' },
  { entries: 'leftOut', count: 'leftOutCount' },
] as const;

interface ImportPreviewProps {
  step: ReportStep;
  /** None while the file is being saved. */
  actions?: {
    close: () => void;
    matchColumns: () => void;
    choose: (choices: ImportChoices) => void;
  };
}

function ColumnsRow({ ignored, onPress }: { ignored: string[]; onPress: () => void }): ReactNode {
  const { t } = useLocale();
  const headings = ignored.join(' · ');
  return (
    <View className="-mx-4 -mb-4 overflow-hidden rounded-b-card border-t border-line">
      <SettingsRow
        icon="grid-outline"
        tone={headings ? 'amber' : 'grey'}
        title={t('spreadsheet.columns.title')}
        subtitle={headings ? t('spreadsheet.columns.ignored', { headings }) : undefined}
        onPress={onPress}
      />
    </View>
  );
}

/** What becomes of each row of a file. */
export function ImportPreview({ step, actions }: ImportPreviewProps): ReactNode {
  const { t } = useLocale();
  const { name, file, report } = step;
  const filled = lists.filter(({ count }) => report[count] > 0);
  const [chosen, setChosen] = useState<string>();
  const shown = filled.find(({ count }) => count === chosen) ?? filled[0] ?? lists[0];
  const entries: ReportEntry[] = report[shown.entries];
  const whyEmpty = report.unchanged > 0 ? 'nothingToDo' : 'noRows';

  return (
    <List
      data={entries}
      ListHeaderComponent={
        <View className="gap-3 px-4 pb-3">
          <FileCard name={file.name} status={name} counts={report} onClose={actions?.close}>
            {actions && (
              <ColumnsRow ignored={report.ignoredHeadings} onPress={actions.matchColumns} />
            )}
          </FileCard>
          {actions && <ReportNotices step={step} onChoose={actions.choose} />}
          {report.added + report.updated + report.problemCount === 0 && (
            <EmptyState
              icon="reader-outline"
              tone="grey"
              title={t(`spreadsheet.${whyEmpty}.title`)}
              message={t(`spreadsheet.${whyEmpty}.message`)}
            />
          )}
          {filled.length > 1 && (
            <Segments
              options={filled.map(({ count }) => ({
                value: count,
                label: t(`spreadsheet.counts.${count}`),
              }))}
              value={shown.count}
              onChange={setChosen}
            />
          )}
        </View>
      }
      renderItem={({ item }) => (
        <View className="px-4 pb-2">
          <ReportRow entry={item} />
        </View>
      )}
      ListFooterComponent={<NotListed count={report[shown.count] - entries.length} />}
    />
  );
}
