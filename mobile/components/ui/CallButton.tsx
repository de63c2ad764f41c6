import type { ReactNode } from 'react';

import { useCall } from '../../hooks/ui/useCall';
import { useLocale } from '../../i18n/useLocale';
import { Button } from './Button';
import { IconButton } from './IconButton';

interface CallButtonProps {
  name: string;
  phone: string;
  /** Shows the word "Call" beside the icon. */
  worded?: boolean;
}

export function CallButton({ name, phone, worded = false }: CallButtonProps): ReactNode {
  const { t } = useLocale();
  const call = useCall();
  const spokenLabel = t('common.callName', { name });

  return worded ? (
    <Button
      small
      variant="tinted"
      icon="call"
      label={t('common.call')}
      spokenLabel={spokenLabel}
      onPress={() => call(phone)}
    />
  ) : (
    <IconButton variant="tinted" icon="call" label={spokenLabel} onPress={() => call(phone)} />
  );
}
