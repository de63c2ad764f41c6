import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { AmountField } from '../ui/AmountField';
import { Card } from '../ui/Card';
import { SettingsRow } from '../ui/SettingsRow';
import { Toggle } from '../ui/Toggle';
import { exampleJob } from './print-example';
import { PrintExample } from './PrintExample';
import type { PrintingControl } from './printing-form';

interface CardProps {
  control: PrintingControl;
}

/** Each example sits right under its prices, so that the keyboard hides it as little as it can. */
export function PrintingFields({ control }: CardProps): ReactNode {
  return (
    <>
      <ServiceCard control={control} />
      <PagePricesCard control={control} />
      <BindingCard control={control} />
    </>
  );
}

function ServiceCard({ control }: CardProps): ReactNode {
  const { t } = useLocale();
  const { value: enabled, onChange } = useController({ control, name: 'printingEnabled' }).field;
  const title = t('settings.printing.toggle');
  return (
    <Card flush>
      <SettingsRow
        icon="print-outline"
        tone={enabled ? 'blue' : 'grey'}
        title={title}
        subtitle={t(enabled ? 'settings.printing.on' : 'settings.printing.off')}
        trailing={<Toggle label={title} value={enabled} onChange={onChange} />}
      />
    </Card>
  );
}

function PagePricesCard({ control }: CardProps): ReactNode {
  const { t } = useLocale();
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-3">
        <AmountField
          control={control}
          name="printPriceBW"
          label={t('settings.printing.blackAndWhitePage')}
          className="min-w-[120px] flex-1"
        />
        <AmountField
          control={control}
          name="printPriceColor"
          label={t('settings.printing.colourPage')}
          className="min-w-[120px] flex-1"
        />
      </View>
      <PrintExample
        control={control}
        title={t('settings.printing.example', {
          pages: t('printing.pages', { count: exampleJob.pages }),
          copies: t('printing.copies', { count: exampleJob.copies }),
        })}
      />
    </Card>
  );
}

function BindingCard({ control }: CardProps): ReactNode {
  const { t } = useLocale();
  const bindingPrice = useWatch({ control, name: 'bindingPrice' });
  return (
    <Card className="gap-3">
      <AmountField
        optional
        control={control}
        name="bindingPrice"
        label={t('settings.printing.binding')}
        hint={t('settings.printing.bindingHint')}
      />
      {bindingPrice.trim() !== '' && (
        <PrintExample
          control={control}
          title={t('settings.printing.boundExample')}
          bindingPrice={bindingPrice}
        />
      )}
    </Card>
  );
}
