import { formatAmount } from '@warraq/domain/amount';
import type { ImportReport } from '@warraq/domain/spreadsheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { tintClasses } from '../../theme/tints';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const figures = [
  { outcome: 'added', tone: 'green' },
  { outcome: 'updated', tone: 'blue' },
  { outcome: 'unchanged', tone: 'grey' },
  { outcome: 'leftOutCount', tone: 'grey' },
] as const;

interface FileCardProps {
  name: string;
  status?: 'preview' | 'saving' | 'unconfirmed' | 'done';
  counts?: ImportReport;
  onClose?: () => void;
  children?: ReactNode;
}

/** The chosen file, and what its rows come to once that is known. */
export function FileCard({
  name,
  status = 'preview',
  counts,
  onClose,
  children,
}: FileCardProps): ReactNode {
  const { t } = useLocale();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="document-text-outline" />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" color="quiet">
            {t(`spreadsheet.status.${status}`)}
          </Text>
        </View>
        {onClose && <IconButton icon="close" label={t('spreadsheet.putAway')} onPress={onClose} />}
      </View>
      {counts && figures.some(({ outcome }) => counts[outcome] > 0) && (
        <View className="flex-row flex-wrap gap-1">
          {figures.map(({ outcome, tone }) => (
            <View
              key={outcome}
              accessible
              aria-label={`${t(`spreadsheet.counts.${outcome}`)}: ${counts[outcome]}`}
              className={`min-w-10 grow items-center rounded-tile px-1 py-1.5 ${tintClasses[tone]}`}
            >
              <Text variant="heading" color={tone} maxFontSizeMultiplier={1.3}>
                {formatAmount(counts[outcome])}
              </Text>
              <Text variant="caption" weight="semibold" color={tone} className="text-center">
                {t(`spreadsheet.counts.${outcome}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
      {children}
    </Card>
  );
}
