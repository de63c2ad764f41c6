import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';

export interface TabHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Sits opposite the title. */
  action?: ReactNode;
  /** A search well, segments or filter chips, under the title. */
  controls?: ReactNode;
}

export function TabHeader({ title, subtitle, action, controls }: TabHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-3 border-b border-line bg-surface px-4 pb-3"
      style={{ paddingTop: insets.top + 12 }}
    >
      <View className="min-h-11 flex-row items-center gap-3">
        <View className="flex-1">
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="detail" color="quiet" maxFontSizeMultiplier={1.5}>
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
