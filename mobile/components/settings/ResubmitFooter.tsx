import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';

interface ResubmitFooterProps {
  busy: boolean;
  onSave: () => void;
  onResubmit: () => void;
}

/** Save stays beside Resubmit, because it works offline and Resubmit does not. */
export function ResubmitFooter({ busy, onSave, onResubmit }: ResubmitFooterProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        label={t('common.save')}
        disabled={busy}
        onPress={onSave}
        className="min-w-28"
      />
      <Button
        label={t('settings.resubmit.action')}
        busy={busy}
        onPress={onResubmit}
        className="flex-1"
      />
    </View>
  );
}
