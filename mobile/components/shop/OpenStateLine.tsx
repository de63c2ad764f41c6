import { availabilityOf } from '@warraq/domain/availability';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/ui/useNow';
import { useShop, useSwitchWaiting } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';
import { describeOpenState } from './open-state';

/** What customers see, which the switch alone does not say: the hours and approval count too. */
export function OpenStateLine(): ReactNode {
  const locale = useLocale();
  const now = useNow();
  const availability = availabilityOf(useShop(), now);
  const { word, rest, tone } = describeOpenState(availability, useSwitchWaiting(), now, locale);
  return (
    <Text variant="detail" color="quiet">
      <Text variant="detail" weight="bold" color={tone}>
        {word}
      </Text>
      {rest}
    </Text>
  );
}
