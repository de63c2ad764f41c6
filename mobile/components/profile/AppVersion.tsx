import type { ReactNode } from 'react';

import { useServices } from '../../contexts/services';
import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';

export function AppVersion(): ReactNode {
  const { t } = useLocale();
  const { version } = useServices().settings;
  return (
    <Text variant="caption" color="quiet" className="pt-1 text-center">
      {t('profile.version', { version })}
    </Text>
  );
}
