import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useImageUri } from '../../hooks/ui/useImageUri';
import type { Tone } from '../../theme/tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface PhotoProps {
  /** The photo's path on the server. */
  url: string | null;
  /** A photo still on the phone, which takes the place of the server's. */
  waitingPhoto?: string;
  size: number;
  thumbnail?: boolean;
  round?: boolean;
  /** The tile that shows without a photo, and until one has loaded. */
  icon: IconName;
  tone?: Tone;
}

export function Photo({
  url,
  waitingPhoto,
  size,
  thumbnail = false,
  round = false,
  icon,
  tone,
}: PhotoProps): ReactNode {
  const uri = useImageUri(url, waitingPhoto, thumbnail ? 'thumbnail' : 'full');
  const tile = <IconTile icon={icon} tone={tone} size={size} round={round} />;
  if (uri === null) return tile;

  return (
    <View
      className={`overflow-hidden ${round ? 'rounded-full' : 'rounded-tile'}`}
      style={{ width: size, height: size }}
    >
      {tile}
      <Image
        source={{ uri }}
        recyclingKey={uri}
        contentFit="cover"
        style={{ position: 'absolute', width: size, height: size }}
      />
    </View>
  );
}
