import { formatAmount } from '@warraq/domain/amount';
import type { CashFigures } from '@warraq/domain/cash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

export function SalesCard({ figures, now }: { figures: CashFigures; now: Date }): ReactNode {
  const { t, format } = useLocale();
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="subheading">
          {format.day(figures.day, now)}
        </Text>
        {figures.ordersDelivered > 0 && (
          <Chip
            tone="green"
            icon="checkmark-done"
            label={t('cash.delivered', { count: figures.ordersDelivered })}
          />
        )}
      </View>
      <View accessible>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="display" maxFontSizeMultiplier={1.3}>
            {formatAmount(figures.sales)}
          </Text>
          <Text variant="subheading" color="soft">
            {t('common.currency')}
          </Text>
        </View>
        <Text variant="detail" color="quiet">
          {t('cash.sales')}
        </Text>
      </View>
    </Card>
  );
}
