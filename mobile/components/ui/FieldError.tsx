import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={15} color="red" />
      </View>
      <Text role="alert" variant="detail" color="red" className="shrink">
        {message}
      </Text>
    </View>
  );
}
