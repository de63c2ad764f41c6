import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tintClasses } from '../../theme/tints';
import type { Tone } from '../../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Chip({ label, tone, icon }: ChipProps): ReactNode {
  return (
    <View
      className={`min-h-6 max-w-full shrink flex-row items-center gap-1 rounded-tile px-2.5 py-0.5 ${tintClasses[tone]}`}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="caption" weight="semibold" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
