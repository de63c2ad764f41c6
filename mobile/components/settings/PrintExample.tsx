import { formatAmount } from '@warraq/domain/amount';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { exampleJob, priceExample } from './print-example';
import type { ExamplePrices } from './print-example';
import type { PrintingControl } from './printing-form';

/** What one job would cost. It follows the prices as they are typed. */
export function PrintExample({ control }: { control: PrintingControl }): ReactNode {
  const { t } = useLocale();
  const [blackAndWhite, colour, binding] = useWatch({
    control,
    name: ['printPriceBW', 'printPriceColor', 'bindingPrice'],
  });

  return (
    <View className="gap-3 rounded-card bg-blue-tint p-3">
      <View className="flex-row items-center gap-2 px-1">
        <Icon name="calculator-outline" color="blue" />
        <Text role="heading" variant="label" color="blue" className="flex-1">
          {t('settings.printing.example', {
            pages: t('printing.pages', { count: exampleJob.pages }),
            copies: t('printing.copies', { count: exampleJob.copies }),
          })}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <Sum title={t('printing.blackAndWhite')} prices={priceExample(blackAndWhite, binding)} />
        <Sum title={t('printing.colour')} prices={priceExample(colour, binding)} />
      </View>
    </View>
  );
}

function Sum({ title, prices }: { title: string; prices: ExamplePrices | null }): ReactNode {
  const { t, format } = useLocale();
  return (
    <View accessible className="flex-1 rounded-tile bg-card p-3">
      <Text variant="label" color="soft">
        {title}
      </Text>
      <Text variant="heading" color={prices ? 'ink' : 'quiet'}>
        {prices ? format.money(prices.unbound) : '–'}
      </Text>
      <Text variant="caption" color="quiet">
        {prices
          ? `${exampleJob.pages} × ${exampleJob.copies} × ${formatAmount(prices.page)}`
          : t('settings.printing.needsPrice')}
      </Text>
      {prices && prices.bound !== null && (
        <View className="mt-2 border-t border-line pt-2">
          <Text variant="caption" color="quiet">
            {t('printing.bound')}
          </Text>
          <Text variant="strong">{format.money(prices.bound)}</Text>
        </View>
      )}
    </View>
  );
}
