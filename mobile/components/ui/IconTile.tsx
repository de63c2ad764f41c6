import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tintClasses } from '../../theme/tints';
import type { Tone } from '../../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon,
  tone = 'green',
  size = 44,
  round = false,
}: IconTileProps): ReactNode {
  return (
    <View
      className={`items-center justify-center ${tintClasses[tone]} ${round ? 'rounded-full' : 'rounded-tile'}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />
    </View>
  );
}
