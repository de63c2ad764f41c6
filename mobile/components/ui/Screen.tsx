import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OfflineBar } from './OfflineBar';
import { ScreenBody } from './ScreenBody';
import type { ScreenBodyProps } from './ScreenBody';
import { ScreenHeader } from './ScreenHeader';
import type { ScreenHeaderProps } from './ScreenHeader';

/** The frame of every pushed screen. */
export function Screen({
  title,
  subtitle,
  trailing,
  controls,
  ...body
}: ScreenHeaderProps & ScreenBodyProps): ReactNode {
  return (
    <View className="flex-1 bg-page">
      <ScreenHeader title={title} subtitle={subtitle} trailing={trailing} controls={controls} />
      <OfflineBar />
      <ScreenBody {...body} />
    </View>
  );
}
