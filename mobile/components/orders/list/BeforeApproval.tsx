import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../../i18n/useLocale';
import { SendToDriverButton } from '../../deliveries/SendToDriverButton';
import { ReadinessChecklist } from '../../menu/ReadinessChecklist';
import { IconTile } from '../../ui/IconTile';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';

/** The checklist is what the seller can act on, so nothing pushes it out of view. */
export function BeforeApproval(): ReactNode {
  const { t } = useLocale();
  return (
    <ScrollBody>
      <View className="flex-row items-center gap-4 px-1 py-2">
        <IconTile round icon="receipt-outline" size={64} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="subheading">
            {t('orders.beforeApproval.title')}
          </Text>
          <Text variant="detail" color="quiet">
            {t('orders.beforeApproval.message')}
          </Text>
        </View>
      </View>
      <ReadinessChecklist />
      <SendToDriverButton />
    </ScrollBody>
  );
}
