import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useNow } from '../../hooks/ui/useNow';
import { useConnection, useUnsavedEdits, USUAL_SENDING_MS } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shows while the server is out of reach, and also online while an edit is slow to be sent. */
export function OfflineBar(): ReactNode {
  const { offline } = useConnection();
  const waiting = useUnsavedEdits('waiting');
  const [oldest] = waiting;
  const bar = <Bar offline={offline} count={waiting.length} />;
  if (offline) return bar;
  return oldest && <OnceOverdue queuedAt={oldest.queuedAt}>{bar}</OnceOverdue>;
}

function OnceOverdue({ queuedAt, children }: { queuedAt: number; children: ReactNode }): ReactNode {
  // The clock may have been set back since.
  return Math.abs(useNow(1).getTime() - queuedAt) >= USUAL_SENDING_MS && children;
}

function Bar({ offline, count }: { offline: boolean; count: number }): ReactNode {
  const { t } = useLocale();
  const opensList = usePathname() !== '/edits' && count > 0;

  const words = (
    <View className="flex-row flex-wrap items-center justify-center gap-x-2 px-4 py-1.5">
      <Icon name={offline ? 'cloud-offline' : 'cloud-upload'} size={15} color="page" />
      {offline && (
        <Text variant="label" weight="bold" color="page">
          {t('notices.offline')}
        </Text>
      )}
      {count > 0 && (
        <Text variant="detail" color="page">
          {t('notices.waitingEdits', { count })}
        </Text>
      )}
      {opensList && <Icon name="chevron-forward" size={15} color="page" />}
    </View>
  );

  return (
    <View accessible={!opensList} role="status" aria-live="polite" className="bg-soft">
      {opensList ? (
        <Pressable
          role="button"
          onPress={() => router.navigate('/edits')}
          className="min-h-11 justify-center active:opacity-70"
        >
          {words}
        </Pressable>
      ) : (
        words
      )}
    </View>
  );
}
