import type { ShopNotification } from '@warraq/domain/notification';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/ui/useNow';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { kindLooks } from './kind-looks';

export function Note({ note }: { note: ShopNotification }): ReactNode {
  const { t, format } = useLocale();
  const now = useNow(60);
  const { status } = useShop();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile round {...kindLooks[note.kind]} />
        <View className="flex-1">
          <Text variant="strong">{t('notifications.note.sender')}</Text>
          <Text variant="caption" color="quiet">
            {format.dayAndTime(note.createdAt, now)}
          </Text>
        </View>
      </View>
      <Divider />
      <Text role="heading" variant="heading">
        {note.title}
      </Text>
      <Text selectable variant="lead" color="soft">
        {note.body}
      </Text>
      {note.kind === 'approval' && status === 'rejected' && (
        <Button label={t('notices.resubmit')} onPress={() => router.replace('/settings/shop')} />
      )}
    </Card>
  );
}
