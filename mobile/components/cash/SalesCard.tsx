import { formatAmount } from '@warraq/domain/amount';
import type { CashFigures } from '@warraq/domain/cash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { tintClasses } from '../../theme/tints';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { collectorLooks } from './collectors';
import type { Collector } from './collectors';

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
      <View className="flex-row flex-wrap gap-2">
        <Collected by="seller" amount={figures.sellerCash} />
        <Collected by="drivers" amount={figures.driverCash} />
      </View>
    </Card>
  );
}

function Collected({ by, amount }: { by: Collector; amount: number }): ReactNode {
  const { t, format } = useLocale();
  const { icon, tone } = collectorLooks[by];
  return (
    <View accessible className={`min-w-[48%] grow gap-0.5 rounded-tile p-3 ${tintClasses[tone]}`}>
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color={tone} />
        <Text variant="caption" weight="semibold" color={tone}>
          {t(`cash.collectedBy.${by}`)}
        </Text>
      </View>
      <Text variant="subheading">{format.money(amount)}</Text>
    </View>
  );
}
