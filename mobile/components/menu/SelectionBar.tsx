import type { Section } from '@warraq/domain/menu';
import type { BulkProductChanges } from '@warraq/domain/menu-changes';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useEdits, useToastWhenSaved } from '../../hooks/useEdits';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useLocale } from '../../i18n/useLocale';
import type { OptimisticProduct } from '../../services/edits/optimistic';
import { SectionPicker } from '../sections/SectionPicker';
import { Dialog } from '../ui/Dialog';
import { lightTap } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

type BulkAction = 'soldOut' | 'inStock' | 'hide' | 'show' | 'move';
type Changes = Omit<BulkProductChanges, 'ids'>;

const oneTapActions: { action: BulkAction; icon: IconName; changes: Changes }[] = [
  { action: 'soldOut', icon: 'remove-circle-outline', changes: { soldOut: true } },
  { action: 'inStock', icon: 'checkmark-circle-outline', changes: { soldOut: false } },
  { action: 'hide', icon: 'eye-off-outline', changes: { hidden: true } },
  { action: 'show', icon: 'eye-outline', changes: { hidden: false } },
];

interface SelectionBarProps {
  sections: Section[];
  selected: OptimisticProduct[];
  onReprice: () => void;
  onDone: () => void;
}

export function SelectionBar({
  sections,
  selected,
  onReprice,
  onDone,
}: SelectionBarProps): ReactNode {
  const { t } = useLocale();
  const toastWhenSaved = useToastWhenSaved();
  const { queueBulkProductChanges, queueBulkProductDeletion } = useEdits();
  const [asking, setAsking] = useState<'move' | 'delete' | null>(null);
  // On a narrow screen, seven targets fit on one line only from edge to edge.
  const sides = useIsNarrow() ? '-mx-4' : 'rounded-card px-0.5';
  const ids = selected.map(({ id }) => id);
  const products = t('menu.products', { count: selected.length });

  function apply(action: BulkAction, changes: Changes): void {
    lightTap();
    queueBulkProductChanges({ ids, ...changes });
    toastWhenSaved(t(`menu.selection.done.${action}`, { products }), ids);
    onDone();
  }

  function remove(): void {
    queueBulkProductDeletion(ids);
    toastWhenSaved(t('menu.selection.done.delete', { products }), ids);
    onDone();
  }

  return (
    <View role="toolbar" className={`flex-row flex-wrap bg-hero ${sides}`}>
      {oneTapActions.map(({ action, icon, changes }) => (
        <BarButton
          key={action}
          action={action}
          icon={icon}
          onPress={() => apply(action, changes)}
        />
      ))}
      <BarButton action="move" icon="albums-outline" onPress={() => setAsking('move')} />
      <BarButton action="price" icon="pricetags-outline" onPress={onReprice} />
      <BarButton action="delete" icon="trash-outline" onPress={() => setAsking('delete')} />
      <Dialog
        visible={asking === 'delete'}
        icon="trash-outline"
        tone="red"
        title={t('menu.selection.deleteTitle', { count: selected.length })}
        message={t('menu.selection.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={remove}
        onCancel={() => setAsking(null)}
      />
      {asking === 'move' && (
        <SectionPicker
          title={t('menu.selection.moveTitle')}
          subtitle={products}
          sections={sections}
          chosenId={null}
          onChoose={(sectionId) => apply('move', { sectionId })}
          onClose={() => setAsking(null)}
        />
      )}
    </View>
  );
}

interface BarButtonProps {
  action: BulkAction | 'price' | 'delete';
  icon: IconName;
  onPress: () => void;
}

function BarButton({ action, icon, onPress }: BarButtonProps): ReactNode {
  const { t } = useLocale();
  return (
    <Pressable
      role="button"
      aria-label={t(`menu.selection.spoken.${action}`)}
      onPress={onPress}
      className="min-h-14 min-w-11 grow items-center justify-center gap-0.5 px-px py-1.5 active:opacity-60"
    >
      <Icon name={icon} color="on-hero" />
      <Text variant="tiny" color="on-hero" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {t(`menu.selection.actions.${action}`)}
      </Text>
    </Pressable>
  );
}
