import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useClearHeight } from '../../contexts/clear-height';
import type { Tone } from '../../theme/tokens';
import { Button } from './Button';
import type { Action } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const HEIGHT_FOR_FULL_SIZE = 380;
const HEIGHT_FOR_A_DISC = 240;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
  /** A quieter alternative, under `action`. */
  otherAction?: Action;
}

/** Where room is short it shrinks, and then drops its disc, so that its action stays in view. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  otherAction,
}: EmptyStateProps): ReactNode {
  const height = useClearHeight();
  const isShort = height < HEIGHT_FOR_FULL_SIZE;
  return (
    <View
      className={`grow items-center justify-center px-4 ${isShort ? 'gap-3 py-2' : 'gap-5 py-6'}`}
    >
      {height >= HEIGHT_FOR_A_DISC && (
        <IconTile round icon={icon} tone={tone} size={isShort ? 72 : 96} />
      )}
      <View className="items-center gap-1.5">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="quiet" className="max-w-80 text-center">
          {message}
        </Text>
      </View>
      {action && (
        <View className="items-center gap-2">
          <Button {...action} small={isShort} className="min-w-44" />
          {otherAction && <Button {...otherAction} small variant="plain" />}
        </View>
      )}
    </View>
  );
}
