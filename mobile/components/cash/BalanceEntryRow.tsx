import type { BalanceEntry, Payment } from '@warraq/domain/cash-balance';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';
import { TileRow } from '../ui/TileRow';
import { describeEntry } from './balance-words';

interface BalanceEntryRowProps {
  entry: BalanceEntry;
  now: Date;
  onRemove: (payment: Payment) => void;
}

/** A day opens its cash summary, and a payment offers to be removed. */
export function BalanceEntryRow({ entry, now, onRemove }: BalanceEntryRowProps): ReactNode {
  const locale = useLocale();
  const { title, detail, change } = describeEntry(locale, entry, locale.format.day(entry.at, now));
  const isDay = entry.kind === 'day';

  return (
    <TileRow
      icon={isDay ? 'bicycle-outline' : 'cash'}
      tone={isDay ? 'blue' : 'green'}
      title={title}
      detail={detail}
      detailLines={2}
      onPress={() => (isDay ? router.push(`/cash?day=${entry.day}`) : onRemove(entry))}
      trailing={
        <Text variant="strong" color={isDay ? 'ink' : 'action'}>
          {change}
        </Text>
      }
    />
  );
}
