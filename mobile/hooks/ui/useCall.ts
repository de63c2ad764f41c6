import { Linking } from 'react-native';

import { useToast } from '../../contexts/toast';
import { useLocale } from '../../i18n/useLocale';

/** Opens the dialler. A tablet that has none shows the number instead. */
export function useCall(): (phone: string) => void {
  const { t, format } = useLocale();
  const toast = useToast();
  return (phone) => {
    Linking.openURL(`tel:${phone}`).catch(() =>
      toast(t('common.cannotCall', { phone: format.phone(phone) }), 'failure'),
    );
  };
}
