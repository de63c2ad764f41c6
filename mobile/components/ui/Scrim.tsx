import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Appear } from './Appear';

/** Dims the screen behind a sheet or a dialog, and closes it when tapped. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useLocale();
  return (
    <Appear style={{ position: 'absolute', inset: 0 }}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => onPress()}
        className="flex-1 bg-scrim/50"
      />
    </Appear>
  );
}
