import { formatAmount } from '@warraq/domain/amount';
import { sectionName } from '@warraq/domain/menu';
import type { Section } from '@warraq/domain/menu';
import { router } from 'expo-router';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasWaitingEdit } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { newProductLink } from './new-product-link';
import { WaitingMark } from './WaitingMark';

interface SectionHeadingProps {
  section: Section;
  count: number;
  onOptions: (sectionId: string) => void;
}

export const SectionHeading = memo(function SectionHeading({
  section,
  count,
  onOptions,
}: SectionHeadingProps): ReactNode {
  const { t, language } = useLocale();
  const isWaiting = useHasWaitingEdit(section.id);
  const name = sectionName(section, language);

  return (
    <View className="px-4">
      <View className="-me-1.5 flex-row items-center ps-1">
        <View className="flex-1 flex-row items-center gap-2">
          <Text role="heading" variant="subheading" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text variant="detail" color="quiet" aria-label={t('menu.products', { count })}>
            {formatAmount(count)}
          </Text>
          {isWaiting && <WaitingMark />}
        </View>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t('menu.sections.options', { name })}
          onPress={() => onOptions(section.id)}
        />
      </View>
      {count === 0 && (
        <Button
          small
          variant="plain"
          icon="add"
          label={t('menu.sections.addProduct')}
          spokenLabel={t('menu.sections.addProductTo', { name })}
          onPress={() => router.navigate(newProductLink(section.id))}
          className="mb-2 border border-dashed border-outline"
        />
      )}
    </View>
  );
});
