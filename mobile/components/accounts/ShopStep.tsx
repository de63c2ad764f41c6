import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { PinField } from '../location/PinField';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { AuthScreen } from './AuthScreen';
import type { ShopForm } from './step-forms';
import type { StartingPin } from './useStartingPin';

interface ShopStepProps {
  form: ShopForm;
  startingPin: StartingPin;
  onContinue: () => void;
}

export function ShopStep({ form, startingPin, onContinue }: ShopStepProps): ReactNode {
  const { t } = useLocale();
  return (
    <AuthScreen
      step={2}
      title={t('accounts.shop.title')}
      subtitle={t('accounts.shop.subtitle')}
      form={form}
      action={t('accounts.sendCode')}
      onContinue={onContinue}
    >
      <Card className="gap-4">
        <FormTextField
          control={form.control}
          name="name"
          label={t('accounts.shop.name')}
          autoCapitalize="words"
          autoComplete="organization"
        />
        <PinField
          control={form.control}
          lat="lat"
          lng="lng"
          label={t('accounts.shop.location')}
          hint={t(`accounts.shop.pin.${startingPin.source}`)}
          onPlace={startingPin.markPlaced}
        />
        <FormTextField
          optional
          control={form.control}
          name="addressText"
          label={t('accounts.shop.landmark')}
        />
      </Card>
    </AuthScreen>
  );
}
