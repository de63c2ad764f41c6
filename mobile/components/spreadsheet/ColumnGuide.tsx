import { columnHeadings, sheetColumns } from '@warraq/domain/spreadsheet';
import type { SheetColumn } from '@warraq/domain/spreadsheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const neededColumns: SheetColumn[] = ['name', 'section', 'price'];

interface ColumnGuideProps {
  visible: boolean;
  onClose: () => void;
}

export function ColumnGuide({ visible, onClose }: ColumnGuideProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      icon="grid-outline"
      title={t('spreadsheet.edit.action')}
      subtitle={t('spreadsheet.guide.subtitle')}
      footer={<Button variant="secondary" label={t('common.done')} onPress={onClose} />}
    >
      {sheetColumns.map((column) => (
        <View key={column} accessible className="gap-0.5 border-t border-line pt-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="strong">{columnHeadings[language][column]}</Text>
            {neededColumns.includes(column) && (
              <Chip tone="amber" label={t('spreadsheet.guide.required')} />
            )}
          </View>
          <Text variant="detail" color="quiet">
            {t(`spreadsheet.guide.${column}`)}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}
