import { rejectReasons } from '@warraq/domain/order';
import type { Order } from '@warraq/domain/order';
import { rejectionSchema } from '@warraq/domain/order-moves';
import type { Transition } from '@warraq/domain/order-moves';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { nameInFull } from '../../i18n/describe-course';
import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';
import { TickBox } from '../ui/TickBox';
import { useSellingOut } from './lines/useSellingOut';
import { ReasonSheet } from './ReasonSheet';

interface RejectSheetProps {
  order: Order;
  onReject: (rejection: Transition) => Promise<unknown>;
  onClose: () => void;
}

export function RejectSheet({ order, onReject, onClose }: RejectSheetProps): ReactNode {
  const { t, language } = useLocale();
  const { onSale, markSoldOut } = useSellingOut(order.items);
  const [ticked, setTicked] = useState<Record<string, boolean>>({});

  function reject(rejection: Pick<Transition, 'reason' | 'note'>): Promise<unknown> {
    if (rejection.reason === 'out_of_stock') markSoldOut(onSale.filter(({ id }) => ticked[id]));
    return onReject({ to: 'rejected', ...rejection });
  }

  const soldOutChoices = onSale.length > 0 && (
    <View>
      <Text variant="label" color="soft">
        {t('orders.reject.markSoldOut')}
      </Text>
      {onSale.map((product) => (
        <TickBox
          key={product.id}
          label={nameInFull(product, language)}
          ticked={ticked[product.id] ?? false}
          onChange={(isTicked) => setTicked({ ...ticked, [product.id]: isTicked })}
        />
      ))}
    </View>
  );

  return (
    <ReasonSheet
      words="reject"
      reasons={rejectReasons.map((value) => ({ value, label: t(`orders.reasons.${value}`) }))}
      schema={rejectionSchema}
      followUps={{ out_of_stock: soldOutChoices }}
      onSend={reject}
      onClose={onClose}
    />
  );
}
