import { baghdadDay, shiftDay } from '@warraq/domain/baghdad-time';
import { openingFrom, tomorrowsOpening } from '@warraq/domain/pause';
import { addMinutes } from 'date-fns/addMinutes';
import { useState } from 'react';
import type { ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { useNow } from '../../hooks/ui/useNow';
import { useEdits } from '../../hooks/useEdits';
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
  const { DatePicker } = useServices().device;
  const now = useNow();
  const [pickingDate, setPickingDate] = useState(false);

  function pauseUntil(end: Date | null): void {
    lightTap();
    queueSwitch({ isOpen: false, pausedUntil: end?.toISOString() ?? null });
    onClose();
  }

  if (pickingDate) {
    const tomorrow = shiftDay(baghdadDay(now), 1);
    return (
      <DatePicker
        title={t('shop.pause.dateTitle')}
        value={tomorrow}
        earliest={tomorrow}
        onPick={(day) => pauseUntil(openingFrom(hours, day))}
        onDismiss={() => setPickingDate(false)}
      />
    );
  }

  const opening = tomorrowsOpening(hours, now);
  const ends: { icon: IconName; title: string; end: Date }[] = [
    { icon: 'timer-outline', title: t('shop.pause.halfHour'), end: addMinutes(now, 30) },
    { icon: 'time-outline', title: t('shop.pause.hour'), end: addMinutes(now, 60) },
    {
      icon: 'sunny-outline',
      title: t(isTomorrow(opening, now) ? 'shop.pause.tomorrow' : 'shop.pause.nextWorkingDay'),
      end: opening,
    },
  ];

  return (
    <Sheet
      icon="pause"
      tone="amber"
      title={t('shop.pause.question')}
      subtitle={t('shop.pause.promise')}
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
            trailing={null}
            onPress={() => pauseUntil(end)}
          />
        ))}
        <SettingsRow
          icon="calendar-outline"
          tone="violet"
          title={t('shop.pause.date')}
          subtitle={t('shop.pause.dateHint')}
          onPress={() => setPickingDate(true)}
        />
        {pausedUntil !== null && (
          <SettingsRow
            icon="hand-left-outline"
            title={t('shop.pause.byHand')}
            trailing={null}
            onPress={() => pauseUntil(null)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
