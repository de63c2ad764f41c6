import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { workExample } from './print-example';
import type { WorkedSum } from './print-example';
import type { PrintingControl } from './printing-form';

interface PrintExampleProps {
  control: PrintingControl;
  title: string;
  /** As typed. */
  bindingPrice?: string;
}

/** What one job would cost. It follows the prices as they are typed. */
export function PrintExample({ control, title, bindingPrice = '' }: PrintExampleProps): ReactNode {
  const { t } = useLocale();
  const [blackAndWhite, colour] = useWatch({ control, name: ['printPriceBW', 'printPriceColor'] });

  return (
    <View className="gap-2 rounded-tile bg-blue-tint py-3">
      <View className="flex-row items-center gap-1.5 px-3">
        <Icon name="calculator-outline" size={16} color="blue" />
        <Text role="heading" variant="label" color="blue" className="flex-1">
          {title}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <Sum label={t('printing.blackAndWhite')} sum={workExample(blackAndWhite, bindingPrice)} />
        <Sum label={t('printing.colour')} sum={workExample(colour, bindingPrice)} />
      </View>
    </View>
  );
}

function Sum({ label, sum }: { label: string; sum: WorkedSum | null }): ReactNode {
  const { t, format } = useLocale();
  return (
    <View accessible className="ms-3 flex-1">
      <Text variant="caption" color="soft">
        {label}
      </Text>
      <Text variant="subheading">{sum ? format.money(sum.total) : '–'}</Text>
      <Text variant="caption" color="soft">
        {sum?.working ?? t('settings.printing.needsPrice')}
      </Text>
    </View>
  );
}
