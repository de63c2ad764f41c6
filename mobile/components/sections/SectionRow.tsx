import { sectionName } from '@warraq/domain/menu';
import type { Section } from '@warraq/domain/menu';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useHasWaitingEdit } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import { WaitingMark } from '../menu/WaitingMark';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface SectionRowProps {
  section: Section;
  productCount: number;
  /** Counted from 0. */
  place: number;
  isLast: boolean;
  onMove: (place: number) => void;
  onOptions: () => void;
}

export function SectionRow({
  section,
  productCount,
  place,
  isLast,
  onMove,
  onOptions,
}: SectionRowProps): ReactNode {
  const { t, language } = useLocale();
  const isWaiting = useHasWaitingEdit(section.id);
  const isNarrow = useIsNarrow();
  const name = sectionName(section, language);
  const products = t('menu.products', { count: productCount });

  return (
    <View className="mx-4 mb-2 flex-row items-center gap-1.5 rounded-row border border-line bg-card pe-3">
      <Pressable
        role="button"
        aria-label={t('menu.sections.options', { name })}
        aria-valuetext={products}
        onPress={onOptions}
        className="flex-1 flex-row items-center gap-2.5 py-3 pe-1 ps-3 active:opacity-70"
      >
        {!isNarrow && (
          <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-amber-tint px-1">
            <Text variant="label" weight="bold" color="amber">
              {place + 1}
            </Text>
          </View>
        )}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="detail" color="quiet">
              {products}
            </Text>
            {isWaiting && <WaitingMark />}
          </View>
        </View>
        <Icon name="ellipsis-horizontal" size={18} color="quiet" />
      </Pressable>
      <IconButton
        icon="arrow-up"
        label={t('menu.sections.moveUp', { name })}
        disabled={place === 0}
        onPress={() => onMove(place - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('menu.sections.moveDown', { name })}
        disabled={isLast}
        onPress={() => onMove(place + 1)}
      />
    </View>
  );
}
