import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { AuthScreen } from './AuthScreen';
import { CodeField } from './CodeField';
import { ResendCode } from './ResendCode';
import type { CodeForm } from './step-forms';
import type { SmsCode } from './useSmsCode';

interface CodeStepProps {
  step: number;
  action: string;
  form: CodeForm;
  phone: string;
  sms: SmsCode;
  onContinue: () => void;
}

export function CodeStep({ step, action, form, phone, sms, onContinue }: CodeStepProps): ReactNode {
  const { t, format } = useLocale();
  return (
    <AuthScreen
      step={step}
      title={t('accounts.code.title')}
      subtitle={t('accounts.code.subtitle', { phone: format.phone(phone) })}
      form={form}
      action={action}
      onContinue={onContinue}
    >
      <Card>
        <CodeField control={form.control} onComplete={onContinue} />
      </Card>
      <ResendCode phone={phone} sms={sms} onSent={() => form.reset()} />
    </AuthScreen>
  );
}
