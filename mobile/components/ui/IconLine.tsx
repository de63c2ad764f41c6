import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface IconLineProps {
  icon: IconName;
  text: string;
  numberOfLines?: number;
  trailing?: ReactNode;
}

/** A fact that its icon names, such as an address. */
export function IconLine({ icon, text, numberOfLines, trailing }: IconLineProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={17} color="quiet" />
      <Text variant="detail" color="soft" numberOfLines={numberOfLines} className="flex-1">
        {text}
      </Text>
      {trailing}
    </View>
  );
}
