import type { ImportReport } from '@warraq/domain/spreadsheet';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { countProductRows, matchesIn } from './column-matches';
import { NotListed, ReportRow } from './ReportRow';

/** A sheet draws all its rows at once. The preview lists the rest. */
const LISTED_ROWS = 20;

/** The titles, totals and notes of a file. Rows that only wait for their columns are not among them. */
export function LeftOutNotice({ report }: { report: ImportReport }): ReactNode {
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const allRows = report.layouts.reduce((sum, layout) => sum + layout.productRows, 0);
  const unmatchedRows = allRows - countProductRows(report, matchesIn(report));
  const count = report.leftOutCount - unmatchedRows;
  if (count === 0) return null;

  const title = t('spreadsheet.columns.leftOut', { count });
  const listed = report.leftOut
    .filter(({ reason }) => reason !== 'no_columns')
    .slice(0, LISTED_ROWS);
  return (
    <>
      <Pressable
        role="button"
        aria-label={title}
        onPress={() => setOpen(true)}
        className="min-h-11 flex-row items-center gap-2.5 rounded-row bg-amber-tint px-3.5 py-2 active:opacity-70"
      >
        <Icon name="eye-off-outline" color="amber" />
        <Text variant="label" color="amber" className="flex-1">
          {title}
        </Text>
        <Icon name="chevron-forward" size={16} color="amber" />
      </Pressable>
      <Sheet
        visible={isOpen}
        onClose={() => setOpen(false)}
        title={t('spreadsheet.counts.leftOutCount')}
      >
        {listed.map((entry, at) => (
          <ReportRow key={at} entry={entry} />
        ))}
        <NotListed count={count - listed.length} />
      </Sheet>
    </>
  );
}
