import { formatAmount } from '@warraq/domain/amount';
import type { OrderItem } from '@warraq/domain/order';
import { lineTotal } from '@warraq/domain/order';
import { schoolLabel } from '@warraq/domain/school-words';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describePrintOptions } from '../../i18n/describe-print-options';
import { leftToRight } from '../../i18n/left-to-right';
import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';

/** The name is never cut short: its last words may be all that tells two study notes apart. */
export function OrderLine({ item }: { item: OrderItem }): ReactNode {
  const { t, format, language } = useLocale();
  const stage = schoolLabel(item, language);
  return (
    <View accessible className="flex-row items-start gap-3">
      <View className="mt-0.5 min-h-9 min-w-9 items-center justify-center rounded-tile bg-well px-1">
        <Text variant="strong" weight="bold">
          {leftToRight(`${item.qty}×`)}
        </Text>
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="grow basis-3/5">
          <Text variant="strong">{item.name}</Text>
          <View className="flex-row flex-wrap gap-x-2">
            {stage !== null && (
              <Text variant="label" color="violet">
                {stage}
              </Text>
            )}
            <Text variant="detail" color="quiet">
              {item.printJob
                ? describePrintOptions(item.printJob, t)
                : format.money(item.unitPrice)}
            </Text>
          </View>
        </View>
        <Text variant="strong">{formatAmount(lineTotal(item))}</Text>
      </View>
    </View>
  );
}
