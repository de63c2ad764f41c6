import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useToastWhenSaved, useWaitingEdits } from '../../hooks/useEdits';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import type { Repricing } from './useRepricing';

export function UndoBar({ repricing }: { repricing: Repricing }): ReactNode {
  const { t } = useLocale();
  const toastWhenSaved = useToastWhenSaved();
  const isWaiting = useWaitingEdits('products').some(({ action }) => action === 'setPrices');
  const message = t(isWaiting ? 'catalogue.prices.waiting' : 'catalogue.prices.changed', {
    count: repricing.made.length,
  });
  useAnnouncement(message);

  function undo(): void {
    repricing.undo();
    toastWhenSaved(
      t('catalogue.prices.undone'),
      repricing.made.map(({ id }) => id),
    );
  }

  return (
    <View className="flex-row items-center rounded-row border border-line bg-card ps-3">
      <Icon name={isWaiting ? 'time' : 'checkmark-circle'} color={isWaiting ? 'amber' : 'green'} />
      <Text variant="label" className="flex-1 ps-2">
        {message}
      </Text>
      <Button small variant="plain" label={t('catalogue.prices.undo')} onPress={undo} />
      <IconButton
        variant="plain"
        icon="close"
        label={t('common.dismiss')}
        onPress={repricing.keep}
      />
    </View>
  );
}
