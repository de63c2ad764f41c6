import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { AmountField } from '../ui/AmountField';
import { Card } from '../ui/Card';
import { SettingsRow } from '../ui/SettingsRow';
import { Toggle } from '../ui/Toggle';
import type { PrintingControl } from './printing-form';

export function PrintingFields({ control }: { control: PrintingControl }): ReactNode {
  const { t } = useLocale();
  const { value: enabled, onChange } = useController({ control, name: 'printingEnabled' }).field;

  return (
    <>
      <Card flush>
        <SettingsRow
          icon="print-outline"
          tone={enabled ? 'blue' : 'grey'}
          title={t('settings.printing.toggle')}
          subtitle={t(enabled ? 'settings.printing.on' : 'settings.printing.off')}
          trailing={
            <Toggle label={t('settings.printing.toggle')} value={enabled} onChange={onChange} />
          }
        />
      </Card>
      <Card className="gap-4">
        <View className="flex-row gap-3">
          <AmountField
            control={control}
            name="printPriceBW"
            label={t('settings.printing.blackAndWhitePage')}
            className="flex-1"
          />
          <AmountField
            control={control}
            name="printPriceColor"
            label={t('settings.printing.colourPage')}
            className="flex-1"
          />
        </View>
        <AmountField
          optional
          control={control}
          name="bindingPrice"
          label={t('settings.printing.binding')}
          hint={t('settings.printing.bindingHint')}
        />
      </Card>
    </>
  );
}
