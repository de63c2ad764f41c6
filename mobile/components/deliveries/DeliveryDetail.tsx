import type { Delivery } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';

import { useMarkReadAbout } from '../../hooks/useNotifications';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Screen } from '../ui/Screen';
import { driverToCall } from './delivery-state';
import { orderName } from './delivery-words';
import { DeliveryChip } from './DeliveryChip';
import { DeliveryExtras } from './DeliveryExtras';
import { DeliveryMoney } from './DeliveryMoney';
import { DeliveryStanding } from './DeliveryStanding';
import { RecipientCard } from './RecipientCard';
import { StepTimeline } from './StepTimeline';
import { useNextActions } from './useNextActions';

export function DeliveryDetail({ delivery }: { delivery: Delivery }): ReactNode {
  const locale = useLocale();
  const [mainAction, otherAction] = useNextActions(delivery);
  useMarkReadAbout(delivery.id, delivery.revision);

  return (
    <Screen
      title={locale.t('deliveries.detailTitle')}
      subtitle={orderName(locale, delivery)}
      trailing={<DeliveryChip delivery={delivery} />}
      footer={
        mainAction && (
          <>
            <Button {...mainAction} />
            {otherAction && <Button small variant="secondary" {...otherAction} />}
          </>
        )
      }
    >
      <Card className="gap-3">
        <DeliveryStanding delivery={delivery} offersCall={driverToCall(delivery) === null} />
        <Divider />
        <StepTimeline delivery={delivery} />
      </Card>
      <DeliveryMoney delivery={delivery} />
      <RecipientCard recipient={delivery} note={delivery.note} />
      <DeliveryExtras delivery={delivery} />
    </Screen>
  );
}
