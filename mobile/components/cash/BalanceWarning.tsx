import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCompanyAccount } from '../../hooks/useCash';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';

/** For a seller who is deleting the account while cash is still owed, either way. */
export function BalanceWarning(): ReactNode {
  const { t, format } = useLocale();
  const { balance } = useCompanyAccount();
  if (!balance) return null;

  const amount = format.money(Math.abs(balance));
  return (
    <Banner
      tone="amber"
      icon="wallet-outline"
      title={t(balance > 0 ? 'cash.warning.companyOwes' : 'cash.warning.shopOwes', { amount })}
      message={t('cash.warning.message')}
      action={{ label: t('cash.balance.title'), onPress: () => router.navigate('/balance') }}
    />
  );
}
