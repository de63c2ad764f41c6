import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { AuthScreen } from './AuthScreen';
import { NewPasscodeFields } from './NewPasscodeFields';
import type { PasscodeForm } from './step-forms';

interface PasscodeStepProps {
  form: PasscodeForm;
  onContinue: () => void;
}

export function PasscodeStep({ form, onContinue }: PasscodeStepProps): ReactNode {
  const { t } = useLocale();
  return (
    <AuthScreen
      step={3}
      title={t('accounts.reset.passcodeTitle')}
      subtitle={t('accounts.reset.passcodeSubtitle')}
      form={form}
      action={t('accounts.reset.save')}
      onContinue={onContinue}
    >
      <Card className="gap-4">
        <NewPasscodeFields
          form={form}
          name="passcode"
          againName="passcodeAgain"
          label={t('accounts.newPasscode')}
          onDone={onContinue}
        />
      </Card>
    </AuthScreen>
  );
}
