import { formatAmount } from '@warraq/domain/amount';
import { columnHeadings } from '@warraq/domain/spreadsheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';

const samples = [
  { product: 'notes', price: 8_000 },
  { product: 'notebook', price: 1_500 },
  { product: 'pen', price: 500 },
] as const;

const columns = [
  { column: 'name', flex: 9 },
  { column: 'section', flex: 8 },
  { column: 'price', flex: 5 },
] as const;

interface SampleRowProps {
  cells: Record<'name' | 'section' | 'price', string>;
  header?: boolean;
}

function SampleRow({ cells, header = false }: SampleRowProps): ReactNode {
  return (
    <View className="flex-row gap-px">
      {columns.map(({ column, flex }) => (
        <View
          key={column}
          className={`px-2.5 py-1.5 ${header ? 'bg-green-tint' : 'bg-card'}`}
          style={{ flex }}
        >
          <Text
            variant="caption"
            weight={header ? 'bold' : 'medium'}
            color={header ? 'green' : 'ink'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {cells[column]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A picture of the least that a file needs. */
export function SampleSheet(): ReactNode {
  const { t, language } = useLocale();
  return (
    <View
      accessible
      role="img"
      aria-label={t('spreadsheet.sample.label')}
      className="overflow-hidden rounded-card bg-hero p-5"
    >
      <View className="absolute -end-10 -top-16 size-44 rounded-full bg-accent/20" />
      <View className="absolute -bottom-16 -start-10 size-36 rounded-full bg-accent/20" />
      <View className="gap-px overflow-hidden rounded-tile bg-line">
        <SampleRow header cells={columnHeadings[language]} />
        {samples.map(({ product, price }) => (
          <SampleRow
            key={product}
            cells={{
              name: t(`spreadsheet.sample.${product}.name`),
              section: t(`spreadsheet.sample.${product}.section`),
              price: formatAmount(price),
            }}
          />
        ))}
      </View>
    </View>
  );
}
