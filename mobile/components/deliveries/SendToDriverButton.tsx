import { canSendOutsideOrders } from '@warraq/domain/delivery-request';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useShop } from '../../hooks/useShop';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function openForm(): void {
  router.navigate('/delivery/new');
}

/** `compact` fits beside a tab's title. */
export function SendToDriverButton({ compact = false }: { compact?: boolean }): ReactNode {
  const { t } = useLocale();
  const shop = useShop();
  const label = t('deliveries.send.title');
  const disabled = !canSendOutsideOrders(shop);
  const reason = shop.status === 'suspended' ? 'whileSuspended' : 'afterApproval';

  if (compact) return <CompactButton label={label} disabled={disabled} />;
  return (
    <View className="gap-1">
      <Button small icon="bicycle-outline" label={label} disabled={disabled} onPress={openForm} />
      {disabled && (
        <Text variant="caption" color="quiet" className="text-center">
          {t(`deliveries.send.${reason}`)}
        </Text>
      )}
    </View>
  );
}

function CompactButton({ label, disabled }: { label: string; disabled: boolean }): ReactNode {
  const isNarrow = useIsNarrow();
  const color = disabled ? 'quiet' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={openForm}
      className={`min-h-11 flex-row items-center gap-1.5 rounded-tile border border-line bg-card px-2.5 active:opacity-60 ${isNarrow ? 'max-w-[96px]' : 'max-w-[124px]'}`}
    >
      {!isNarrow && <Icon name="bicycle-outline" size={18} color={color} />}
      <Text
        variant="caption"
        weight="bold"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}
