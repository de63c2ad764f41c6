import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';
import { debtorOf } from './balance-words';

interface BalanceCardProps {
  balance: number;
  lastPaymentAt: string | null;
  now: Date;
}

export function BalanceCard({ balance, lastPaymentAt, now }: BalanceCardProps): ReactNode {
  const { t, format } = useLocale();
  return (
    <View accessible aria-live="polite" className="mx-4 my-3 rounded-card bg-hero p-4">
      <Text color="on-hero">{t(`cash.balance.owedBy.${debtorOf(balance)}`)}</Text>
      <Text variant="display" color="on-hero" maxFontSizeMultiplier={1.3}>
        {format.money(Math.abs(balance))}
      </Text>
      <Text variant="caption" color="on-hero">
        {lastPaymentAt === null
          ? t('cash.balance.noPayment')
          : t('cash.balance.lastPayment', { day: format.day(lastPaymentAt, now) })}
      </Text>
    </View>
  );
}
