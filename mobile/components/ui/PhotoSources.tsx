import type { PhotoShape } from '@warraq/domain/image-url';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useServices } from '../../contexts/services';
import type { PhotoSource } from '../../device/device';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from './Banner';
import { Button } from './Button';
import { FailureBanner } from './FailureBanner';
import type { IconName } from './Icon';

const sources: { source: PhotoSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
];

interface Attempt {
  source: PhotoSource;
  outcome: 'picking' | 'cancelled' | 'denied' | 'failed';
}

interface PhotoSourcesProps {
  shape: PhotoShape;
  onPick: (photo: string) => void;
  onRemove?: () => void;
}

/** A sheet's ways to get a photo. It stays under the system's picker, so that it can say why none came. */
export function PhotoSources({ shape, onPick, onRemove }: PhotoSourcesProps): ReactNode {
  const { t } = useLocale();
  const { device } = useServices();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const picking = attempt?.outcome === 'picking';

  async function pickFrom(source: PhotoSource): Promise<void> {
    setAttempt({ source, outcome: 'picking' });
    const picked = await device.photos.pick(source, shape).catch(() => 'failed' as const);
    if (typeof picked === 'string') {
      setAttempt({ source, outcome: picked });
      return;
    }
    setAttempt(null);
    onPick(picked.name);
  }

  return (
    <>
      <FailureBanner message={attempt?.outcome === 'failed' ? t('common.photo.failed') : null} />
      {attempt?.outcome === 'denied' && (
        <Banner
          tone="amber"
          icon="lock-closed-outline"
          title={t(`common.photo.denied.${attempt.source}`)}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {sources.map(({ source, icon }) => (
        <Button
          key={source}
          variant="tinted"
          icon={icon}
          label={t(`common.photo.${source}`)}
          busy={picking && attempt.source === source}
          disabled={picking && attempt.source !== source}
          onPress={() => void pickFrom(source)}
        />
      ))}
      {onRemove && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('common.photo.remove')}
          disabled={picking}
          onPress={onRemove}
        />
      )}
    </>
  );
}
