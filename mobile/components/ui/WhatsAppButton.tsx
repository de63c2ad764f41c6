import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useToast } from '../../contexts/toast';
import { useLocale } from '../../i18n/useLocale';
import { IconButton } from './IconButton';

export function WhatsAppButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const { t } = useLocale();
  const toast = useToast();

  // Not wa.me: without the app, that would hand the customer's number to a web page.
  function openChat(): void {
    Linking.openURL(`whatsapp://send?phone=${phone.replace('+', '')}`).catch(() =>
      toast(t('orders.whatsApp.missing'), 'failure'),
    );
  }

  return (
    <IconButton
      variant="tinted"
      icon="logo-whatsapp"
      label={t('orders.whatsApp.message', { name })}
      onPress={openChat}
    />
  );
}
