import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/services';
import type { PermissionState } from '../device/device';
import { useLocale } from '../i18n/useLocale';
import { queryKeys } from '../services/query-keys';

export function useAlertPermission(): { permission?: PermissionState; ask: () => void } {
  const { push } = useServices().device;
  const { t } = useLocale();
  const { data: permission, refetch } = useQuery({
    queryKey: queryKeys.alertPermission,
    queryFn: () => push.permissionState(),
  });

  // The seller may be back from the system's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  return {
    permission,
    ask: () => void push.requestPermission(t('alerts.title')).then(() => refetch()),
  };
}
