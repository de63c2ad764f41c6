import { columnHeadings } from '@warraq/domain/spreadsheet';
import type { ImportAddition, ImportUpdate } from '@warraq/domain/spreadsheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Inset } from '../ui/Inset';
import { Text } from '../ui/Text';

function ProductTitle({ name, detail }: { name: string; detail: string }): ReactNode {
  return (
    <View className="flex-1">
      <Text variant="strong" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="caption" color="quiet" numberOfLines={2}>
        {detail}
      </Text>
    </View>
  );
}

function Change({ column, from, to }: ImportUpdate['changes'][number]): ReactNode {
  const { t, language } = useLocale();
  const empty = t('spreadsheet.emptyCell');
  const words = { column: columnHeadings[language][column], from: from || empty, to: to || empty };
  return (
    <View
      accessible
      aria-label={t('spreadsheet.change', words)}
      className="flex-row flex-wrap items-center gap-x-2"
    >
      <Text variant="detail" color="quiet" className="grow">
        {words.column}
      </Text>
      <Text variant="detail" color="quiet" className="shrink">
        {words.from}
      </Text>
      <View className="shrink flex-row items-center gap-2">
        <Icon name="arrow-forward" size={14} color="quiet" />
        <Text variant="label" className="shrink">
          {words.to}
        </Text>
      </View>
    </View>
  );
}

export function AdditionRow({ row, name, section, price }: ImportAddition): ReactNode {
  const { t, format } = useLocale();
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon="add" size={36} />
      <ProductTitle name={name} detail={`${t('spreadsheet.row', { row })} · ${section}`} />
      <Text variant="strong" weight="bold" color="action">
        {format.money(price)}
      </Text>
    </View>
  );
}

export function UpdateRow({ row, name, changes }: ImportUpdate): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconTile icon="create-outline" tone="blue" size={36} />
        <ProductTitle name={name} detail={t('spreadsheet.row', { row })} />
      </View>
      <Inset>
        {changes.map((change) => (
          <Change key={change.column} {...change} />
        ))}
      </Inset>
    </>
  );
}
