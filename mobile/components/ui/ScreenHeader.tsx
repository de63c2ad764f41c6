import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '../../hooks/ui/go-back';
import { useLocale } from '../../i18n/useLocale';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Sits opposite the title. */
  trailing?: ReactNode;
  /** A search well or the like, under the title. */
  controls?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  trailing,
  controls,
}: ScreenHeaderProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="gap-1.5 border-b border-line bg-surface px-4 pb-2"
      style={{ paddingTop: insets.top + 4 }}
    >
      <View className="flex-row items-center gap-3">
        <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
        <View className="flex-1">
          <Text
            role="heading"
            variant="heading"
            weight="semibold"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="quiet" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing ? (
          <View className="max-w-[45%] flex-row items-center gap-2">{trailing}</View>
        ) : null}
      </View>
      {controls}
    </View>
  );
}
