import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import type { Tone } from '../../theme/tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface TileRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Follows the title, and stays whole when a long title is cut. */
  titleEnd?: string;
  detail: string;
  detailLines?: number;
  trailing?: ReactNode;
  onPress?: () => void;
  className?: string;
}

/** A compact row of a list: an icon's tile, two lines, and a figure or a chip at the end. */
export function TileRow({
  icon,
  tone,
  title,
  titleEnd,
  detail,
  detailLines = 1,
  trailing,
  onPress,
  className = 'px-3 py-2.5',
}: TileRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const look = `flex-row items-center gap-2.5 ${className}`;
  const content = (
    <>
      {!isNarrow && <IconTile icon={icon} tone={tone} size={40} />}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="shrink">
            {title}
          </Text>
          {titleEnd !== undefined && (
            <Text variant="strong" className="shrink-0">
              {titleEnd}
            </Text>
          )}
        </View>
        <Text variant="caption" color="quiet" numberOfLines={detailLines}>
          {detail}
        </Text>
      </View>
      {trailing ? <View className="max-w-[45%] items-end gap-0.5">{trailing}</View> : null}
    </>
  );

  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className={`active:opacity-60 ${look}`}>
      {content}
    </Pressable>
  ) : (
    <View accessible className={look}>
      {content}
    </View>
  );
}
