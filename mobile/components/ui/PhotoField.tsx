import type { PhotoShape } from '@warraq/domain/image-url';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Photo } from './Photo';
import { PhotoSources } from './PhotoSources';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SIDE = 76;

interface PhotoFieldProps {
  label: string;
  url: string | null;
  waitingPhoto?: string;
  shape?: PhotoShape;
  /** Gets the name under which the photo waits on the phone. */
  onPick: (photo: string) => void;
  onRemove: () => void;
}

export function PhotoField({
  label,
  url,
  waitingPhoto,
  shape = 'original',
  onPick,
  onRemove,
}: PhotoFieldProps): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const hasPhoto = url !== null || waitingPhoto !== undefined;

  function pick(photo: string): void {
    setChoosing(false);
    onPick(photo);
  }

  function remove(): void {
    setChoosing(false);
    onRemove();
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setChoosing(true)}
        className="active:opacity-70"
        style={{ width: SIDE, height: SIDE }}
      >
        {hasPhoto ? (
          <>
            <Photo
              thumbnail
              url={url}
              waitingPhoto={waitingPhoto}
              size={SIDE}
              icon="image-outline"
            />
            <View className="absolute -bottom-1 -end-1 rounded-full border-2 border-card bg-action p-1">
              <Icon name="camera" size={14} color="on-action" />
            </View>
          </>
        ) : (
          <View className="flex-1 items-center justify-center rounded-tile border border-dashed border-green bg-green-tint">
            <Icon name="camera-outline" size={24} color="green" />
            <Text variant="caption" color="green" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </View>
        )}
      </Pressable>
      {choosing && (
        <Sheet title={label} onClose={() => setChoosing(false)}>
          <PhotoSources shape={shape} onPick={pick} onRemove={hasPhoto ? remove : undefined} />
        </Sheet>
      )}
    </View>
  );
}
