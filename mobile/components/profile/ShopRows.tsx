import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/ui/useNow';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { describeHoursToday, describePrinting } from './shop-summaries';

export function ShopRows(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const shop = useShop();
  const now = useNow();

  return (
    <RowGroup>
      <SettingsRow
        icon="storefront-outline"
        tone="green"
        title={t('settings.title')}
        subtitle={t('profile.shopDetails')}
        onPress={() => router.navigate('/settings/shop')}
      />
      <SettingsRow
        icon="time-outline"
        tone="amber"
        title={t('settings.hours.title')}
        subtitle={describeHoursToday(locale, shop, now)}
        onPress={() => router.navigate('/settings/hours')}
      />
      <SettingsRow
        icon="print-outline"
        tone="blue"
        title={t('printing.title')}
        subtitle={describePrinting(locale, shop)}
        onPress={() => router.navigate('/settings/printing')}
      />
      <SettingsRow
        icon="cash-outline"
        tone="violet"
        title={t('cash.title')}
        subtitle={t('profile.cashDetails')}
        onPress={() => router.navigate('/cash')}
      />
    </RowGroup>
  );
}
