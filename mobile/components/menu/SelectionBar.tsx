import type { BulkProductChanges } from '@warraq/domain/menu-changes';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useToast } from '../../contexts/toast';
import { useEdits } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import type { OptimisticProduct, OptimisticSection } from '../../services/edits/optimistic';
import { shadows } from '../../theme/tokens';
import { SectionPicker } from '../sections/SectionPicker';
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
  sections: OptimisticSection[];
  selected: OptimisticProduct[];
  onDone: () => void;
}

export function SelectionBar({ sections, selected, onDone }: SelectionBarProps): ReactNode {
  const { t } = useLocale();
  const toast = useToast();
  const { queueBulkProductChanges } = useEdits();
  const [moving, setMoving] = useState(false);
  const products = t('menu.products', { count: selected.length });

  function apply(action: BulkAction, changes: Changes): void {
    lightTap();
    queueBulkProductChanges({ ids: selected.map(({ id }) => id), ...changes });
    toast(t(`menu.selection.done.${action}`, { products }));
    onDone();
  }

  if (selected.length === 0) return null;
  return (
    <View role="toolbar" className="flex-row rounded-card bg-hero px-1" style={shadows.floating}>
      {oneTapActions.map(({ action, icon, changes }) => (
        <BarButton
          key={action}
          action={action}
          icon={icon}
          onPress={() => apply(action, changes)}
        />
      ))}
      <BarButton action="move" icon="albums-outline" onPress={() => setMoving(true)} />
      {moving && (
        <SectionPicker
          title={t('menu.selection.moveTitle')}
          subtitle={products}
          sections={sections}
          chosenId={null}
          onChoose={(sectionId) => apply('move', { sectionId })}
          onClose={() => setMoving(false)}
        />
      )}
    </View>
  );
}

interface BarButtonProps {
  action: BulkAction;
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
      className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5 active:opacity-60"
    >
      <Icon name={icon} color="on-hero" />
      <Text variant="tiny" color="on-hero" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {t(`menu.selection.actions.${action}`)}
      </Text>
    </Pressable>
  );
}
