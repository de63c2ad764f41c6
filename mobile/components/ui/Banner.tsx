import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { tintClasses } from '../../theme/tints';
import type { Tone } from '../../theme/tokens';
import type { Action } from './Button';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string | null;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({ tone, icon, title, message, action, onDismiss }: BannerProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className={`flex-row items-start rounded-row ${tintClasses[tone]}`}>
      <View className="flex-1 flex-row gap-3 px-3.5 pt-3">
        <Icon name={icon} color={tone} />
        <View className={`flex-1 ${action ? '' : 'pb-3'}`}>
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {message ? (
            <Text variant="detail" className="mt-0.5">
              {message}
            </Text>
          ) : null}
          {action && (
            <Pressable
              role="button"
              aria-label={action.label}
              onPress={() => action.onPress()}
              className="min-h-11 flex-row items-center gap-1 active:opacity-60"
            >
              <Text variant="strong" weight="bold" color={tone} className="shrink">
                {action.label}
              </Text>
              <Icon name={action.icon ?? 'chevron-forward'} size={15} color={tone} />
            </Pressable>
          )}
        </View>
      </View>
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="close"
          color={tone}
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
