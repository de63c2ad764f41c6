import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';

export interface TabHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Sits before the title. */
  leading?: ReactNode;
  /** Sits opposite the title. */
  action?: ReactNode;
  /** A search well, segments or the tab's main button, under the title. */
  controls?: ReactNode;
}

export function TabHeader({
  title,
  subtitle,
  leading,
  action,
  controls,
}: TabHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-1.5 border-b border-line bg-surface px-4 pb-2"
      style={{ paddingTop: insets.top + 4 }}
    >
      <View className="min-h-11 flex-row items-center gap-2">
        {leading}
        <View className="flex-1">
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {action}
      </View>
      {controls}
    </View>
  );
}
