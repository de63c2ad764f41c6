import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface TopicRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
}

/** A titled paragraph in a RowGroup. */
export function TopicRow({ icon, tone, title, text }: TopicRowProps): ReactNode {
  return (
    <View accessible className="flex-row gap-3 px-4 py-3">
      <IconTile icon={icon} tone={tone} size={38} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="detail" color="soft">
          {text}
        </Text>
      </View>
    </View>
  );
}
