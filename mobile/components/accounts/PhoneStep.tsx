import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { PhoneField } from '../ui/PhoneField';
import { AuthScreen } from './AuthScreen';
import type { PhoneForm } from './step-forms';

interface PhoneStepProps {
  form: PhoneForm;
  onContinue: () => void;
}

export function PhoneStep({ form, onContinue }: PhoneStepProps): ReactNode {
  const { t } = useLocale();
  return (
    <AuthScreen
      step={1}
      title={t('accounts.reset.title')}
      subtitle={t('accounts.reset.subtitle')}
      form={form}
      action={t('accounts.sendCode')}
      onContinue={onContinue}
    >
      <Card>
        <PhoneField
          control={form.control}
          name="phone"
          label={t('common.phone')}
          autoComplete="tel"
          enterKeyHint="send"
          onSubmitEditing={onContinue}
        />
      </Card>
    </AuthScreen>
  );
}
