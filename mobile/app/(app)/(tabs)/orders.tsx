import type { OrderSegment } from '@warraq/domain/order';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SendToDriverButton } from '../../../components/deliveries/SendToDriverButton';
import { BeforeApproval } from '../../../components/orders/BeforeApproval';
import { OrderSegments } from '../../../components/orders/OrderSegments';
import { SegmentList } from '../../../components/orders/SegmentList';
import { useOrdersHaveStarted } from '../../../components/orders/useOrdersHaveStarted';
import { OpenStateLine } from '../../../components/shop/OpenStateLine';
import { OpenSwitch } from '../../../components/shop/OpenSwitch';
import { PauseNotice } from '../../../components/shop/PauseNotice';
import { TabScreen } from '../../../components/ui/TabScreen';
import { Text } from '../../../components/ui/Text';
import { useLocale } from '../../../i18n/useLocale';

export default function OrdersScreen(): ReactNode {
  const { t } = useLocale();
  const [segment, setSegment] = useState<OrderSegment>('new');
  const haveStarted = useOrdersHaveStarted();

  return (
    <TabScreen
      title={t('orders.title')}
      subtitle={<OpenStateLine />}
      action={
        <View className="max-w-[50%] flex-row items-center gap-2.5">
          <Text aria-hidden variant="label" maxFontSizeMultiplier={1.3} className="shrink">
            {t('shop.switch.label')}
          </Text>
          <OpenSwitch />
        </View>
      }
      controls={
        <>
          <PauseNotice />
          {haveStarted && <OrderSegments value={segment} onChange={setSegment} />}
        </>
      }
      pinned={haveStarted && <SendToDriverButton />}
    >
      {haveStarted ? (
        <SegmentList key={segment} segment={segment} onShowActive={() => setSegment('active')} />
      ) : (
        <BeforeApproval />
      )}
    </TabScreen>
  );
}
