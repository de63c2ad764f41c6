import { formatAmount } from '@warraq/domain/amount';
import { baghdadDay } from '@warraq/domain/baghdad-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useNow } from '../../hooks/ui/useNow';
import { useCashWeek } from '../../hooks/useCash';
import { useCounts } from '../../hooks/useCounts';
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
      className="mx-4 -mt-12 flex-row gap-1 rounded-card border border-line bg-card px-2 py-4 active:bg-page"
      style={shadows.floating}
    >
      <Figure
        label={t('profile.today.delivered')}
        value={today?.ordersDelivered}
        className="flex-1"
      />
      <Figure label={t('profile.today.sales')} value={today?.sales} className="min-w-[72px]" />
      <Figure label={t('profile.today.active')} value={activeOrders} className="flex-1" />
    </Pressable>
  );
}

interface FigureProps {
  label: string;
  value: number | undefined;
  className: string;
}

/** A figure that is not known shows as a dash, never as zero. */
function Figure({ label, value, className }: FigureProps): ReactNode {
  return (
    <View className={`items-center ${className}`}>
      <Text
        variant="heading"
        color={value === undefined ? 'quiet' : 'ink'}
        maxFontSizeMultiplier={1.5}
      >
        {value === undefined ? '–' : formatAmount(value)}
      </Text>
      <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.5} className="text-center">
        {label}
      </Text>
    </View>
  );
}
