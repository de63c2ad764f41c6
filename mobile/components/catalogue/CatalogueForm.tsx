import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDiscardGuard } from '../../hooks/ui/useDiscardGuard';
import { useLocale } from '../../i18n/useLocale';
import type { Menu } from '../../services/menu/menu';
import { newProductLink } from '../menu/new-product-link';
import { Button } from '../ui/Button';
import { DiscardDialog } from '../ui/DiscardDialog';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { hasTypedPrices } from './catalogue-draft';
import { catalogueKinds } from './catalogue-entries';
import { CatalogueAction } from './CatalogueAction';
import { EditionFields } from './EditionFields';
import { EntryRow } from './EntryRow';
import { PricedRow } from './PricedRow';
import { ShelfChoices } from './ShelfChoices';
import { useCatalogue } from './useCatalogue';

export function CatalogueForm({ menu }: { menu: Menu }): ReactNode {
  const { t } = useLocale();
  const catalogue = useCatalogue(menu);
  const { kind, entries, chosen, draft, errors } = catalogue;
  const guard = useDiscardGuard(hasTypedPrices(draft));
  const noneChosen = chosen.length === 0;
  const mistakes = Object.keys(errors).length > 0 ? t('catalogue.mistakes') : null;

  return (
    <Screen
      title={t(`catalogue.title.${kind}`)}
      subtitle={t('catalogue.subtitle')}
      trailing={
        entries.some(({ inMenu }) => !inMenu) && (
          <Button
            small
            variant="secondary"
            label={t(noneChosen ? 'catalogue.all' : 'catalogue.none')}
            spokenLabel={t(noneChosen ? 'menu.selection.all' : 'menu.selection.none')}
            onPress={() => catalogue.changeRows(entries, { ticked: noneChosen })}
          />
        )
      }
      controls={
        <Segments
          options={catalogueKinds.map((value) => ({ value, label: t(`catalogue.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => catalogue.show({ kind: value })}
        />
      }
      footer={<CatalogueAction catalogue={catalogue} />}
      failure={catalogue.hasRoom ? mistakes : t('errors.fields.too_many_products')}
    >
      <View className="-mt-2 gap-2">
        <ShelfChoices catalogue={catalogue} sections={menu.sections} />
        <RowGroup>
          {kind === 'notes' && <EditionFields catalogue={catalogue} products={menu.products} />}
          <PricedRow
            label={t('catalogue.priceForAll')}
            placeholder={t('common.currency')}
            value={draft.priceForAll}
            error={errors.priceForAll}
            onChangeText={(priceForAll) => catalogue.type({ priceForAll })}
          >
            <Text aria-hidden variant="strong" className="flex-1 ps-1">
              {t('catalogue.priceForAll')}
            </Text>
          </PricedRow>
        </RowGroup>
        <RowGroup>
          {entries.map((entry) => (
            <EntryRow key={entry.key} entry={entry} catalogue={catalogue} />
          ))}
        </RowGroup>
        <Button
          small
          variant="plain"
          icon="add"
          label={t('catalogue.another')}
          onPress={() => router.navigate(newProductLink(catalogue.section?.id))}
        />
      </View>
      <DiscardDialog {...guard.dialog} />
    </Screen>
  );
}
