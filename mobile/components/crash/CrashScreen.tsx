import { reloadAppAsync } from 'expo';
import { useSegments } from 'expo-router';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/services';
import { useConnection } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import { sendCrashReport } from '../../services/api/crash-reports';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';
import { describeCrash } from './describe-crash';

function useCrashReport(error: unknown): void {
  const { http, settings } = useServices();
  const segments = useSegments();
  const [route] = useState(`/${segments.join('/')}`);

  useEffect(() => {
    const report = { ...describeCrash(error), route, version: settings.version };
    // The seller can do nothing about a report that does not get through.
    sendCrashReport(http, report).catch(() => undefined);
  }, [error, http, route, settings]);
}

export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocale();
  const { clearCache } = useServices();
  const { offline } = useConnection();
  useCrashReport(error);

  async function restart(): Promise<void> {
    // A cached record may be the cause. Offline, though, the cache is all that the seller has.
    if (!offline) await clearCache();
    await reloadAppAsync();
  }

  return (
    <View className="flex-1 bg-page">
      <ScrollBody>
        <EmptyState
          icon="construct-outline"
          tone="amber"
          title={t('alerts.crash.title')}
          message={t('alerts.crash.message')}
          action={{
            label: t('alerts.crash.restart'),
            icon: 'refresh',
            onPress: () => void restart(),
          }}
        />
      </ScrollBody>
    </View>
  );
}
