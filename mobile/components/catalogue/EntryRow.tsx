import { formatAmount, parseAmount } from '@warraq/domain/amount';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useLocale } from '../../i18n/useLocale';
import { Chip } from '../ui/Chip';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { TickBox } from '../ui/TickBox';
import { rowOf } from './catalogue-draft';
import type { CatalogueEntry } from './catalogue-entries';
import { PricedRow } from './PricedRow';
import type { Catalogue } from './useCatalogue';

interface EntryRowProps {
  entry: CatalogueEntry;
  catalogue: Catalogue;
}

export function EntryRow({ entry, catalogue }: EntryRowProps): ReactNode {
  const { t, language } = useLocale();
  const isNarrow = useIsNarrow();
  const { draft, errors, changeRows } = catalogue;
  const { ticked, price } = rowOf(draft, entry);
  const name = entry.labels[language];
  const priceForAll = ticked ? parseAmount(draft.priceForAll) : null;

  const tickBox = (
    <TickBox
      label={name}
      ticked={ticked && !entry.inMenu}
      disabled={entry.inMenu}
      onChange={(isTicked) => changeRows([entry], { ticked: isTicked })}
      className="flex-1"
    >
      {!isNarrow && <IconTile {...entry.look} size={34} />}
      <Text variant="strong" className="flex-1">
        {name}
      </Text>
    </TickBox>
  );

  if (entry.inMenu) {
    return (
      <View className="min-h-[54px] flex-row items-center gap-2 px-3">
        {tickBox}
        <Chip tone="grey" label={t('catalogue.inMenu')} />
      </View>
    );
  }
  return (
    <PricedRow
      label={t('catalogue.priceOf', { name })}
      value={price}
      placeholder={priceForAll === null ? t('common.currency') : formatAmount(priceForAll)}
      error={errors[entry.key]}
      onChangeText={(typed) => changeRows([entry], { price: typed, ticked: true })}
    >
      {tickBox}
    </PricedRow>
  );
}
