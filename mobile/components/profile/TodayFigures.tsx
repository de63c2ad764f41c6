import { formatAmount } from '@warraq/domain/amount';
import { baghdadDay } from '@warraq/domain/baghdad-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useCashWeek } from '../../hooks/useCash';
import { useCounts } from '../../hooks/useCounts';
import { useNow } from '../../hooks/useNow';
import { useLocale } from '../../i18n/useLocale';
import { shadows } from '../../theme/tokens';
import { Text } from '../ui/Text';

/** Overlaps the foot of the hero, and opens the cash summary. */
export function TodayFigures(): ReactNode {
  const { t } = useLocale();
  const { activeOrders } = useCounts();
  const today = useCashWeek(baghdadDay(useNow())).data?.at(-1);

  return (
    <Pressable
      role="button"
      accessibilityHint={t('cash.title')}
      onPress={() => router.navigate('/cash')}
      className="mx-4 -mt-12 flex-row flex-wrap justify-evenly gap-2 rounded-card border border-line bg-card px-1 py-4 active:bg-page"
      style={shadows.floating}
    >
      <Figure label={t('profile.today.delivered')} value={today?.ordersDelivered} />
      <Figure label={t('profile.today.sales')} value={today?.sales} />
      <Figure label={t('profile.today.active')} value={activeOrders} />
    </Pressable>
  );
}

/** A figure that is not known shows as a dash, never as zero. */
function Figure({ label, value }: { label: string; value: number | undefined }): ReactNode {
  return (
    <View className="min-w-[92px] items-center">
      <Text variant="heading" color={value === undefined ? 'quiet' : 'ink'}>
        {value === undefined ? '–' : formatAmount(value)}
      </Text>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
    </View>
  );
}
