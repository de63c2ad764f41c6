import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useCompanyAccount } from '../../hooks/useCash';
import { useLocale } from '../../i18n/useLocale';
import { tintClasses } from '../../theme/tints';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { debtorOf, debtorTones } from './balance-words';

/** It has its room before the balance loads, so the list under it does not jump. */
export function BalanceLink(): ReactNode {
  const { t, format } = useLocale();
  const { balance } = useCompanyAccount();
  const isNarrow = useIsNarrow();
  const debtor = debtorOf(balance ?? 0);
  const tone = debtorTones[debtor];

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/balance')}
      className={`min-h-11 flex-row items-center gap-2 rounded-row px-3 py-1 active:opacity-70 ${tintClasses[tone]}`}
    >
      {!isNarrow && <Icon name="wallet-outline" color={tone} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" color={tone}>
          {t(balance === undefined ? 'cash.balance.title' : `cash.balance.owedBy.${debtor}`)}
        </Text>
        {balance ? (
          <Text variant="strong" weight="bold" color={tone}>
            {format.money(Math.abs(balance))}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={16} color={tone} />
    </Pressable>
  );
}
