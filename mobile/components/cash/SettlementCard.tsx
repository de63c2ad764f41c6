import type { CashFigures } from '@warraq/domain/cash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MessageKey } from '../../i18n/translate';
import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { FactRow } from '../ui/FactRow';
import { Text } from '../ui/Text';

function whoOwes(toSettle: number): MessageKey {
  if (toSettle === 0) return 'cash.settlement.even';
  return toSettle > 0 ? 'cash.settlement.companyOwes' : 'cash.settlement.shopOwes';
}

export function SettlementCard({ figures }: { figures: CashFigures }): ReactNode {
  const { t, format } = useLocale();
  const { driverCash, driverFees, toSettle, outsideOrdersDelivered } = figures;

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
      <Divider />
      <FactRow total label={t(whoOwes(toSettle))} value={format.money(Math.abs(toSettle))} />
    </Card>
  );
}
