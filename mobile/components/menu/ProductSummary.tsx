import { formatAmount } from '@warraq/domain/amount';
import { schoolLabel } from '@warraq/domain/school-words';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasWaitingEdit } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import type { OptimisticProduct } from '../../services/edits/optimistic';
import { Text } from '../ui/Text';
import { nameLines } from './name-lines';
import { ProductTile } from './ProductTile';
import { WaitingMark } from './WaitingMark';

export function ProductSummary({ product }: { product: OptimisticProduct }): ReactNode {
  const { format, language } = useLocale();
  const isWaiting = useHasWaitingEdit(product.id);
  const school = schoolLabel(product, language);
  // A small phone's row has no room for the currency beside a grade.
  const price = school === null ? format.money(product.price) : formatAmount(product.price);

  return (
    <View className="flex-1 flex-row items-center gap-2.5">
      <View>
        <ProductTile product={product} size={46} />
        {isWaiting && (
          <View className="absolute -inset-x-3 -bottom-1.5 items-center">
            <WaitingMark />
          </View>
        )}
      </View>
      <View className="flex-1">
        <ProductName name={product.name} />
        {product.author !== null && (
          <Text variant="caption" color="soft" numberOfLines={1} ellipsizeMode="middle">
            {product.author}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="label" weight="bold" color="action">
            {price}
          </Text>
          {school !== null && (
            <Text variant="caption" weight="semibold" color="violet" className="shrink">
              {school}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

// Android can shorten only the end of text that has several lines.
function ProductName({ name }: { name: string }): ReactNode {
  const lines = nameLines(name);
  if (!lines) return <Text variant="strong">{name}</Text>;
  const [start, ending] = lines;
  return (
    <View aria-label={name}>
      <Text variant="strong" numberOfLines={1}>
        {start}
      </Text>
      <Text variant="strong">{ending}</Text>
    </View>
  );
}
