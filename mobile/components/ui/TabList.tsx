import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { ViewProps } from 'react-native';

// iOS ignores the tab roles. It calls a control a tab when its native parent is a tab bar.
const role: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabList(props: ViewProps): ReactNode {
  return <View collapsable={false} {...role} {...props} />;
}
