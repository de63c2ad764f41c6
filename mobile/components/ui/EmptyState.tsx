import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme/tokens';
import { Button } from './Button';
import type { Action } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center px-4 py-6">
      <IconTile round icon={icon} tone={tone} size={96} />
      <Text role="heading" variant="heading" className="mt-5 text-center">
        {title}
      </Text>
      <Text color="quiet" className="mt-1.5 max-w-80 text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-5 min-w-44" />}
    </View>
  );
}
