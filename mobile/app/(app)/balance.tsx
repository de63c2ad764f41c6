import type { Payment } from '@warraq/domain/cash-balance';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { BalanceCard } from '../../components/cash/BalanceCard';
import { BalanceEntryRow } from '../../components/cash/BalanceEntryRow';
import { RecordPaymentButton } from '../../components/cash/RecordPaymentButton';
import { RemovePaymentDialog } from '../../components/cash/RemovePaymentDialog';
import { statementPeriods } from '../../components/cash/statement-periods';
import { StatementSheet } from '../../components/cash/StatementSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ListLeadContext } from '../../contexts/list-lead';
import { useNow } from '../../hooks/ui/useNow';
import { useCompanyAccount } from '../../hooks/useCash';
import { useLocale } from '../../i18n/useLocale';

export default function BalanceScreen(): ReactNode {
  const { t } = useLocale();
  const now = useNow(60);
  const { query, items, balance = 0, lastPaymentAt, fetchBalance } = useCompanyAccount();
  const [isSharing, setIsSharing] = useState(false);
  const [toRemove, setToRemove] = useState<Payment | null>(null);
  const lead = items ? (
    <BalanceCard balance={balance} lastPaymentAt={lastPaymentAt} now={now} />
  ) : null;

  return (
    <Screen
      title={t('cash.balance.title')}
      scroll={false}
      trailing={
        items && (
          <IconButton
            icon="share-social-outline"
            label={t('cash.statement.share')}
            onPress={() => setIsSharing(true)}
          />
        )
      }
      footer={items && <RecordPaymentButton entries={items} fetchBalance={fetchBalance} />}
    >
      <ListLeadContext value={lead}>
        <PagedList
          joined
          query={query}
          items={items}
          renderItem={(entry) => <BalanceEntryRow entry={entry} now={now} onRemove={setToRemove} />}
          empty={
            <EmptyState
              icon="wallet-outline"
              title={t('cash.balance.empty.title')}
              message={t('cash.balance.empty.message')}
            />
          }
        />
      </ListLeadContext>
      {toRemove && <RemovePaymentDialog payment={toRemove} onClose={() => setToRemove(null)} />}
      {isSharing && (
        <StatementSheet
          periods={statementPeriods(now, lastPaymentAt)}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
  );
}
