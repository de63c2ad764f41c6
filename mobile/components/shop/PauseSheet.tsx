import { tomorrowsOpening } from '@warraq/domain/pause';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactNode } from 'react';

import { useEdits } from '../../hooks/useEdits';
import { useNow } from '../../hooks/useNow';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { lightTap } from '../ui/haptics';
import type { IconName } from '../ui/Icon';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';
import { isTomorrow } from './open-state';

export function PauseSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, format } = useLocale();
  const { queueSwitch } = useEdits();
  const { hours, pausedUntil } = useShop();
  const now = useNow();

  function pauseUntil(end: Date | null): void {
    lightTap();
    queueSwitch({ isOpen: false, pausedUntil: end?.toISOString() ?? null });
    onClose();
  }

  const opening = tomorrowsOpening(hours, now);
  const ends: { icon: IconName; title: string; end: Date }[] = [
    { icon: 'timer-outline', title: t('orders.pause.halfHour'), end: addMinutes(now, 30) },
    { icon: 'time-outline', title: t('orders.pause.hour'), end: addMinutes(now, 60) },
    {
      icon: 'sunny-outline',
      title: t(isTomorrow(opening, now) ? 'orders.pause.tomorrow' : 'orders.pause.nextWorkingDay'),
      end: opening,
    },
  ];

  return (
    <Sheet
      icon="pause"
      tone="amber"
      title={t('orders.pause.question')}
      subtitle={t('orders.pause.promise')}
      onClose={onClose}
    >
      <RowGroup>
        {ends.map(({ icon, title, end }) => (
          <SettingsRow
            key={title}
            icon={icon}
            tone="green"
            title={title}
            subtitle={format.dayAndTime(end, now)}
            onPress={() => pauseUntil(end)}
          />
        ))}
        {pausedUntil !== null && (
          <SettingsRow
            icon="hand-left-outline"
            title={t('orders.pause.byHand')}
            onPress={() => pauseUntil(null)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
