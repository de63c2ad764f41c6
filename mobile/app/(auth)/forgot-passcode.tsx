import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CodeStep } from '../../components/accounts/CodeStep';
import { PasscodeStep } from '../../components/accounts/PasscodeStep';
import { PhoneStep } from '../../components/accounts/PhoneStep';
import { usePasscodeReset } from '../../components/accounts/usePasscodeReset';
import { useLocale } from '../../i18n/useLocale';

export default function ForgotPasscodeScreen(): ReactNode {
  const { t } = useLocale();
  const { phone } = useLocalSearchParams<{ phone?: string }>();
  const step = usePasscodeReset(phone ?? '');

  switch (step.name) {
    case 'phone':
      return <PhoneStep {...step} />;
    case 'code':
      return <CodeStep {...step} step={2} action={t('common.continue')} />;
    case 'passcode':
      return <PasscodeStep {...step} />;
  }
}
