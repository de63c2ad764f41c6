import type { ReactNode } from 'react';

import { AccountStep } from '../../components/accounts/AccountStep';
import { CodeStep } from '../../components/accounts/CodeStep';
import { ShopStep } from '../../components/accounts/ShopStep';
import { useSignUp } from '../../components/accounts/useSignUp';
import { useLocale } from '../../i18n/useLocale';

export default function SignUpScreen(): ReactNode {
  const { t } = useLocale();
  const step = useSignUp();

  switch (step.name) {
    case 'account':
      return <AccountStep {...step} />;
    case 'shop':
      return <ShopStep {...step} />;
    case 'code':
      return <CodeStep {...step} step={3} action={t('accounts.createAccount')} />;
  }
}
