import type { CashFigures } from '@warraq/domain/cash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { tintClasses } from '../../theme/tints';
import { Card } from '../ui/Card';
import { FactRow } from '../ui/FactRow';
import { Text } from '../ui/Text';
import { debtorOf, debtorTones } from './balance-words';

export function SettlementCard({ figures }: { figures: CashFigures }): ReactNode {
  const { t, format } = useLocale();
  const { driverCash, driverFees, toSettle, outsideOrdersDelivered } = figures;
  const debtor = debtorOf(toSettle);
  const tone = debtorTones[debtor];

  return (
    <Card className="gap-2.5">
      <View>
        <Text role="heading" variant="subheading">
          {t('cash.settlement.title')}
        </Text>
        {outsideOrdersDelivered > 0 && (
          <Text variant="caption" color="quiet">
            {t('cash.settlement.outsideOrders', { count: outsideOrdersDelivered })}
          </Text>
        )}
      </View>
      <FactRow label={t('cash.settlement.collected')} value={format.money(driverCash)} />
      <FactRow label={t('cash.settlement.fees')} value={format.money(driverFees)} />
      <View
        accessible
        className={`flex-row flex-wrap items-center justify-between gap-x-3 rounded-tile px-3 py-2.5 ${tintClasses[tone]}`}
      >
        <Text variant="strong" color={tone}>
          {t(`cash.settlement.owedBy.${debtor}`)}
        </Text>
        <Text variant="heading" color={tone}>
          {format.money(Math.abs(toSettle))}
        </Text>
      </View>
    </Card>
  );
}
