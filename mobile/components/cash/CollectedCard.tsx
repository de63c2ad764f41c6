import type { CashFigures } from '@warraq/domain/cash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { tintClasses } from '../../theme/tints';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { collectorLooks } from './collectors';
import type { Collector } from './collectors';

/** All that customers handed over, above the two parts that add up to it. */
export function CollectedCard({ figures }: { figures: CashFigures }): ReactNode {
  const { t, format } = useLocale();
  const { sellerCash, driverCash } = figures;
  return (
    <Card className="gap-3">
      <View>
        <FactRow
          total
          label={t('cash.collected.title')}
          value={format.money(sellerCash + driverCash)}
        />
        <Text variant="caption" color="quiet">
          {t('cash.collected.hint')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Collected by="seller" amount={sellerCash} />
        <Collected by="drivers" amount={driverCash} />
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
