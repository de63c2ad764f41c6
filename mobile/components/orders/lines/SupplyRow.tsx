import type { OrderItem } from '@warraq/domain/order';
import type { LineChange } from '@warraq/domain/order-lines';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeCourse } from '../../../i18n/describe-course';
import { useLocale } from '../../../i18n/useLocale';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';

// Above this many, one button takes the line all the way down or back.
const MOST_STEPS = 3;

interface SupplyRowProps extends LineChange {
  item: OrderItem;
  onChange: (change: LineChange) => void;
}

export function SupplyRow({ item, index, qty, onChange }: SupplyRowProps): ReactNode {
  const { t, language } = useLocale();
  const { name, orderedQty } = item;
  const details = [
    t('orders.ordered', { quantity: orderedQty }),
    describeCourse(item, language),
    item.author,
  ];
  const loweredColor = qty === 0 ? 'red' : 'amber';

  return (
    <View className="flex-row items-center">
      <View className="flex-1 pe-2">
        <Text variant="strong" className={qty === 0 ? 'line-through' : ''}>
          {name}
        </Text>
        <Text variant="caption" color="quiet">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {orderedQty > MOST_STEPS && (
        <IconButton
          variant="plain"
          icon={qty === 0 ? 'arrow-undo-outline' : 'trash-outline'}
          label={t(qty === 0 ? 'orders.supply.all' : 'orders.supply.none', { name })}
          onPress={() => onChange({ index, qty: qty === 0 ? orderedQty : 0 })}
        />
      )}
      <IconButton
        icon="remove"
        label={t('orders.supply.fewer', { name })}
        disabled={qty === 0}
        onPress={() => onChange({ index, qty: qty - 1 })}
      />
      <Text
        aria-live="polite"
        variant="subheading"
        color={qty < orderedQty ? loweredColor : 'ink'}
        className="min-w-9 text-center"
      >
        {qty}
      </Text>
      <IconButton
        icon="add"
        label={t('orders.supply.more', { name })}
        disabled={qty === orderedQty}
        onPress={() => onChange({ index, qty: qty + 1 })}
      />
    </View>
  );
}
