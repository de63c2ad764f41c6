import type { OrderStatus } from '@warraq/domain/order';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLocale } from '../../i18n/useLocale';
import { Appear } from '../ui/Appear';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { statusLooks } from './status-looks';

/** Stands in the buttons' place for a moment after a move. */
export function MovedNotice({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useLocale();
  const { icon, tone } = statusLooks[status];
  const message = t(`orders.moved.${status}`);
  useAnnouncement(message);

  return (
    <Appear rise={8}>
      <View className="min-h-[54px] flex-row items-center justify-center gap-2.5">
        <IconTile round icon={icon} tone={tone} size={36} />
        <Text variant="subheading" color={tone} className="shrink">
          {message}
        </Text>
      </View>
    </Appear>
  );
}
