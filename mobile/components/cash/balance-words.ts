import { formatAmount } from '@warraq/domain/amount';
import { balanceChange } from '@warraq/domain/cash-balance';
import type { BalanceEntry } from '@warraq/domain/cash-balance';

import { leftToRight } from '../../i18n/left-to-right';
import type { Locale } from '../../i18n/locales';
import type { Tone } from '../../theme/tokens';

type Debtor = 'company' | 'shop' | 'nobody';

export const debtorTones: Record<Debtor, Tone> = { company: 'green', shop: 'red', nobody: 'grey' };

export function debtorOf(balance: number): Debtor {
  if (balance === 0) return 'nobody';
  return balance > 0 ? 'company' : 'shop';
}

/** An entry as the list and the statement show it. `day` is its day, already in words. */
export function describeEntry(
  { t }: Locale,
  entry: BalanceEntry,
  day: string,
): Record<'title' | 'detail' | 'change', string> {
  const amount = balanceChange(entry);
  const change = leftToRight(`${amount < 0 ? '−' : '+'}${formatAmount(Math.abs(amount))}`);
  if (entry.kind === 'payment') {
    return {
      title: t(entry.amount > 0 ? 'cash.balance.received' : 'cash.balance.paid'),
      detail: [day, entry.note].filter(Boolean).join(' · '),
      change,
    };
  }
  return {
    title: `${day} · ${t('cash.balance.deliveries', { count: entry.deliveries })}`,
    detail: t('cash.balance.cashLessFees', {
      cash: formatAmount(entry.driverCash),
      fees: formatAmount(entry.driverFees),
    }),
    change,
  };
}
