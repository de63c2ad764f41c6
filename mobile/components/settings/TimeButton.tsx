import { useState } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useServices } from '../../contexts/services';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';

interface TimeButtonProps {
  /** For the picker and for screen readers. */
  title: string;
  /** HH:mm */
  time: string;
  nextDay?: boolean;
  refused: boolean;
  onChange: (time: string) => void;
}

/** Shows a time, and opens the phone's own picker to change it. */
export function TimeButton({
  title,
  time,
  nextDay = false,
  refused,
  onChange,
}: TimeButtonProps): ReactNode {
  const { t, format } = useLocale();
  const { TimePicker } = useServices().device;
  const [picking, setPicking] = useState(false);
  const isNarrow = useIsNarrow();
  const clock = format.clock(time);

  function pick(picked: string): void {
    setPicking(false);
    onChange(picked);
  }

  return (
    <View className="flex-1">
      <Pressable
        role="button"
        aria-label={title}
        aria-valuetext={nextDay ? `${clock} ${t('settings.hours.nextDay')}` : clock}
        onPress={() => setPicking(true)}
        className="min-h-11 py-0.5 active:opacity-70"
      >
        <View
          className={`grow justify-center rounded-tile border bg-page ${refused ? 'border-red' : 'border-line'}`}
        >
          <Text variant={isNarrow ? 'label' : 'strong'} className="text-center">
            {clock}
          </Text>
          {nextDay && (
            <Text variant="tiny" color="violet" className="text-center">
              {t('settings.hours.nextDay')}
            </Text>
          )}
        </View>
      </Pressable>
      {picking && (
        <TimePicker title={title} value={time} onPick={pick} onDismiss={() => setPicking(false)} />
      )}
    </View>
  );
}
