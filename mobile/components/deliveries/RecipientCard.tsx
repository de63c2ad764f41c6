import type { Recipient } from '@warraq/domain/delivery';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { MapPreview } from '../location/MapPreview';
import { CallButton } from '../ui/CallButton';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Text } from '../ui/Text';
import { WhatsAppButton } from '../ui/WhatsAppButton';

interface RecipientCardProps {
  /** An order or a delivery. */
  recipient: Recipient;
  note?: string | null;
}

export function RecipientCard({ recipient, note = null }: RecipientCardProps): ReactNode {
  const { t, format } = useLocale();
  const name = recipient.customerName || t('deliveries.customer');

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="subheading" weight="semibold">
            {name}
          </Text>
          <Text variant="detail" color="quiet">
            {format.phone(recipient.customerPhone)}
          </Text>
        </View>
        <WhatsAppButton name={name} phone={recipient.customerPhone} />
        <CallButton name={name} phone={recipient.customerPhone} />
      </View>
      <IconLine icon="location-outline" text={recipient.addressText} />
      {note !== null && <IconLine icon="chatbox-ellipses-outline" text={note} />}
      <MapPreview pin={recipient} />
    </Card>
  );
}
