import type { ImportReport } from '@warraq/domain/spreadsheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { List } from '../ui/List';
import { Text } from '../ui/Text';

export interface ReportProps {
  fileName: string;
  report: ImportReport;
  onClose?: () => void;
}

interface ReportListProps<Row> {
  header: ReactNode;
  rows: Row[];
  /** More than the rows when the server listed only the first of them. */
  total: number;
  renderRow: (row: Row) => ReactNode;
}

export function ReportList<Row>({
  header,
  rows,
  total,
  renderRow,
}: ReportListProps<Row>): ReactNode {
  const { t } = useLocale();
  return (
    <List
      data={rows}
      ListHeaderComponent={<View className="gap-3 px-4 pb-3">{header}</View>}
      renderItem={({ item }) => (
        <View className="px-4 pb-2">
          <View accessible className="gap-2 rounded-row border border-line bg-card p-3">
            {renderRow(item)}
          </View>
        </View>
      )}
      ListFooterComponent={
        total > rows.length ? (
          <Text variant="label" color="quiet" className="p-3 text-center">
            {t('spreadsheet.notListed', { count: total - rows.length })}
          </Text>
        ) : null
      }
    />
  );
}
