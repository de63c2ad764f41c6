import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useConnection } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBar(): ReactNode {
  const { t } = useLocale();
  const { offline, waitingEdits } = useConnection();
  if (!offline) return null;

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="flex-row flex-wrap items-center justify-center gap-x-2 bg-soft px-4 py-1.5"
    >
      <Icon name="cloud-offline" size={15} color="page" />
      <Text variant="label" weight="bold" color="page">
        {t('notices.offline')}
      </Text>
      {waitingEdits > 0 && (
        <Text variant="detail" color="page">
          {t('notices.waitingEdits', { count: waitingEdits })}
        </Text>
      )}
    </View>
  );
}
