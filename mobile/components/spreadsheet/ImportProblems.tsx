import { isFieldErrorCode } from '@warraq/domain/field-errors';
import { columnHeadings } from '@warraq/domain/spreadsheet';
import type { ImportProblem } from '@warraq/domain/spreadsheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { FileCard } from './FileCard';
import { IgnoredHeadings } from './IgnoredHeadings';
import { ReportList } from './ReportList';
import type { ReportProps } from './ReportList';

function ProblemRow({ row, column, code, value }: ImportProblem): ReactNode {
  const { t, language } = useLocale();
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <Chip tone="red" label={t('spreadsheet.row', { row })} />
        {column && <Chip tone="grey" label={columnHeadings[language][column]} />}
        <Text variant="strong" numberOfLines={2} className="shrink">
          {value}
        </Text>
      </View>
      <Text variant="detail" color="soft">
        {t(isFieldErrorCode(code) ? `errors.fields.${code}` : `spreadsheet.problems.${code}`)}
      </Text>
    </>
  );
}

export function ImportProblems({ fileName, report, onClose }: ReportProps): ReactNode {
  const { t } = useLocale();
  const title = t('spreadsheet.problemCount', { count: report.problemCount });
  useAnnouncement(title);
  return (
    <ReportList
      header={
        <>
          <FileCard name={fileName} onClose={onClose} />
          <Banner
            tone="red"
            icon="alert-circle-outline"
            title={title}
            message={t('spreadsheet.fixProblems')}
          />
          <IgnoredHeadings headings={report.ignoredHeadings} />
        </>
      }
      rows={report.problems}
      total={report.problemCount}
      renderRow={(problem) => <ProblemRow {...problem} />}
    />
  );
}
