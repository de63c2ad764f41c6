import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { useCall } from '../../hooks/ui/useCall';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { Banner } from '../ui/Banner';

export function ShopStatusBanner(): ReactNode {
  const { t } = useLocale();
  const { status, rejectReason } = useShop();
  const { settings } = useServices();
  const call = useCall();

  switch (status) {
    case 'approved':
      return null;
    case 'pending':
      return <Banner tone="amber" icon="hourglass-outline" title={t('notices.pending')} />;
    case 'rejected':
      return (
        <Banner
          tone="red"
          icon="close-circle-outline"
          title={t('notices.rejected')}
          message={rejectReason}
          action={{
            label: t('notices.resubmit'),
            onPress: () => router.navigate('/settings/shop'),
          }}
        />
      );
    case 'suspended':
      return (
        <Banner
          tone="red"
          icon="ban-outline"
          title={t('notices.suspended')}
          message={rejectReason}
          action={{ label: t('notices.callSupport'), onPress: () => call(settings.supportPhone) }}
        />
      );
  }
}
