import type { ImportAddition, ImportUpdate } from '@warraq/domain/spreadsheet';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { Segments } from '../ui/Segments';
import { FileCard } from './FileCard';
import { IgnoredHeadings } from './IgnoredHeadings';
import { AdditionRow, UpdateRow } from './PreviewRows';
import { ReportList } from './ReportList';
import type { ReportProps } from './ReportList';

const outcomes = ['added', 'updated'] as const;
type Outcome = (typeof outcomes)[number];

/** What a file with no problems will add and change. */
export function ImportPreview({ fileName, report, onClose }: ReportProps): ReactNode {
  const { t } = useLocale();
  const { added, updated, unchanged, newSections } = report;
  const [shown, setShown] = useState<Outcome>(added > 0 ? 'added' : 'updated');
  const whyEmpty = unchanged > 0 ? 'nothingToDo' : 'noRows';

  return (
    <ReportList<ImportAddition | ImportUpdate>
      header={
        <>
          <FileCard name={fileName} counts={report} onClose={onClose} />
          <IgnoredHeadings headings={report.ignoredHeadings} />
          {newSections.length > 0 && (
            <Banner
              tone="violet"
              icon="albums-outline"
              title={t('spreadsheet.newSections', { count: newSections.length })}
              message={newSections.join(' · ')}
            />
          )}
          {added > 0 && updated > 0 && (
            <Segments
              options={outcomes.map((value) => ({ value, label: t(`spreadsheet.${value}`) }))}
              value={shown}
              onChange={setShown}
            />
          )}
          {added + updated === 0 && (
            <EmptyState
              icon="reader-outline"
              tone="grey"
              title={t(`spreadsheet.${whyEmpty}.title`)}
              message={t(`spreadsheet.${whyEmpty}.message`)}
            />
          )}
        </>
      }
      rows={shown === 'added' ? report.additions : report.updates}
      total={report[shown]}
      renderRow={(row) => ('changes' in row ? <UpdateRow {...row} /> : <AdditionRow {...row} />)}
    />
  );
}
