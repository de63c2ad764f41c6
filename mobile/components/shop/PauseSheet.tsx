import { baghdadClock, baghdadDay, shiftDay } from '@warraq/domain/baghdad-time';
import { nextTimeOfDay, openingFrom } from '@warraq/domain/pause';
import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/services';
import { useNow } from '../../hooks/ui/useNow';
import { useEdits } from '../../hooks/useEdits';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { lightTap } from '../ui/haptics';
import { RowGroup } from '../ui/RowGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';
import { pauseChoices } from './pause-choices';

export function PauseSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, format } = useLocale();
  const { queueSwitch } = useEdits();
  const { hours, pausedUntil } = useShop();
  const { DatePicker, TimePicker } = useServices().device;
  const now = useNow();
  const [picking, setPicking] = useState<'time' | 'date' | null>(null);

  function pauseUntil(end: Date | null): void {
    lightTap();
    queueSwitch({ isOpen: false, pausedUntil: end?.toISOString() ?? null });
    onClose();
  }

  if (picking === 'time') {
    return (
      <TimePicker
        title={t('shop.pause.timeTitle')}
        value={lightFormat(baghdadClock(addHours(now, 2)), 'HH:00')}
        onPick={(time) => pauseUntil(nextTimeOfDay(time, new Date()))}
        onDismiss={() => setPicking(null)}
      />
    );
  }

  if (picking === 'date') {
    const tomorrow = shiftDay(baghdadDay(now), 1);
    return (
      <DatePicker
        title={t('shop.pause.dateTitle')}
        value={tomorrow}
        earliest={tomorrow}
        onPick={(day) => pauseUntil(openingFrom(hours, day))}
        onDismiss={() => setPicking(null)}
      />
    );
  }

  return (
    <Sheet
      icon="pause"
      tone="amber"
      title={t('shop.pause.question')}
      subtitle={t('shop.pause.promise')}
      onClose={onClose}
    >
      <RowGroup>
        {pauseChoices(hours, now).map(({ icon, title, end, reopensAt }) => (
          <SettingsRow
            key={title}
            icon={icon}
            tone="green"
            title={t(title)}
            subtitle={format.dayAndTime(reopensAt, now)}
            trailing={null}
            onPress={() => pauseUntil(end)}
          />
        ))}
        {pausedUntil !== null && (
          <SettingsRow
            icon="hand-left-outline"
            title={t('shop.pause.byHand')}
            trailing={null}
            onPress={() => pauseUntil(null)}
          />
        )}
      </RowGroup>
      <View className="flex-row gap-2">
        <Button
          small
          variant="secondary"
          icon="alarm-outline"
          label={t('shop.pause.time')}
          onPress={() => setPicking('time')}
          className="flex-1 !px-2"
        />
        <Button
          small
          variant="secondary"
          icon="calendar-outline"
          label={t('shop.pause.date')}
          onPress={() => setPicking('date')}
          className="flex-1 !px-2"
        />
      </View>
    </Sheet>
  );
}
