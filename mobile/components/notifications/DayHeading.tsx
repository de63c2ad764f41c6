import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/ui/useNow';
import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';

export function DayHeading({ day }: { day: BaghdadDay }): ReactNode {
  const { format } = useLocale();
  const now = useNow(60);
  return (
    <Text role="heading" variant="subheading" className="px-1 pt-1">
      {format.day(day, now)}
    </Text>
  );
}
