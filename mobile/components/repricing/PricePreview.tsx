import { formatAmount } from '@warraq/domain/amount';
import { schoolLabel } from '@warraq/domain/school-words';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Inset } from '../ui/Inset';
import { Text } from '../ui/Text';
import type { RepricedProduct } from './useRepricing';

const MOST_EXAMPLES = 3;

/** Products of one price change alike, so each example has a price of its own. */
function examplesOf(products: RepricedProduct[]): RepricedProduct[] {
  const examples = new Map<number, RepricedProduct>();
  for (const product of products) {
    if (!examples.has(product.before)) examples.set(product.before, product);
    if (examples.size === MOST_EXAMPLES) break;
  }
  return [...examples.values()];
}

interface PricePreviewProps {
  changing: RepricedProduct[];
  staying: RepricedProduct[];
}

export function PricePreview({ changing, staying }: PricePreviewProps): ReactNode {
  const { t } = useLocale();
  const summary = t('catalogue.prices.changing', { count: changing.length });
  return (
    <Inset>
      {examplesOf([...changing, ...staying]).map((example) => (
        <Example key={example.id} {...example} />
      ))}
      <Text variant="detail" color="quiet">
        {changing.length === 0
          ? summary
          : t('catalogue.prices.staying', { changing: summary, count: staying.length })}
      </Text>
    </Inset>
  );
}

function Example({ product, before, after }: RepricedProduct): ReactNode {
  const { t, format, language } = useLocale();
  const school = schoolLabel(product, language);
  return (
    <View
      accessible
      aria-label={t('catalogue.prices.fromTo', {
        name: school === null ? product.name : `${product.name} (${school})`,
        before: format.money(before),
        after: format.money(after),
      })}
      className="flex-row items-center gap-2"
    >
      <View className="flex-1">
        <Text variant="detail" color="soft" numberOfLines={1} ellipsizeMode="middle">
          {product.name}
        </Text>
        {school !== null && (
          <Text variant="tiny" color="violet">
            {school}
          </Text>
        )}
      </View>
      {after !== before && (
        <Text variant="detail" color="quiet" className="line-through">
          {formatAmount(before)}
        </Text>
      )}
      <Text variant="strong" weight="bold">
        {formatAmount(after)}
      </Text>
    </View>
  );
}
