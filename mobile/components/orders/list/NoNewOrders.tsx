import { availabilityOf } from '@warraq/domain/availability';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCounts } from '../../../hooks/useCounts';
import { useProducts } from '../../../hooks/useMenu';
import { useShop, useSwitchWaiting } from '../../../hooks/useShop';
import { useLocale } from '../../../i18n/useLocale';
import type { Action } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

interface NoNewOrdersProps {
  now: Date;
  onShowActive: () => void;
}

export function NoNewOrders({ now, onShowActive }: NoNewOrdersProps): ReactNode {
  const { t } = useLocale();
  const { activeOrders } = useCounts();
  const shop = useShop();
  const { state } = availabilityOf(shop, now);
  const sellsNothing = useProducts().data?.length === 0 && !shop.printingEnabled;
  const isUnsent = useSwitchWaiting();
  // A pause that has not reached the server stops no order.
  const mayGetOrders = state === 'open' || (state === 'paused' && isUnsent);

  function nextStep(): Action | undefined {
    if (activeOrders > 0) return { label: t('orders.empty.seeActive'), onPress: onShowActive };
    if (state !== 'closed') return undefined;
    return {
      label: t('orders.empty.changeHours'),
      onPress: () => router.navigate('/settings/hours'),
    };
  }

  if (sellsNothing && (state === 'open' || state === 'closed')) {
    return (
      <EmptyState
        icon="library-outline"
        tone="amber"
        title={t('orders.empty.new.title')}
        message={t('orders.empty.noProducts')}
        action={{ label: t('orders.empty.fillMenu'), onPress: () => router.navigate('/menu') }}
      />
    );
  }

  return (
    <EmptyState
      icon={mayGetOrders ? 'receipt-outline' : 'moon-outline'}
      tone={mayGetOrders ? 'green' : 'violet'}
      title={t('orders.empty.new.title')}
      message={t(mayGetOrders ? 'orders.empty.new.message' : 'orders.empty.notOpen')}
      action={nextStep()}
    />
  );
}
