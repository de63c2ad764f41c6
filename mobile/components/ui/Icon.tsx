import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import type { ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const POINTS_ALONG_THE_LINE = /-back|-forward|^log-|^arrow-(undo|redo)|^send/;
const mirrored = { transform: [{ scaleX: -1 }] };

/** Decoration only: screen readers skip it. Arrows turn round in Arabic. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactNode {
  const { direction } = useLocale();
  const { colors } = useTheme();
  const isMirrored = direction === 'rtl' && POINTS_ALONG_THE_LINE.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored ? mirrored : undefined}
    />
  );
}
