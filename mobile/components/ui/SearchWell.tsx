import { toLatinDigits } from '@warraq/domain/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { useTheme } from '../../theme/useTheme';
import { BareInput } from './BareInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchWellProps {
  /** The placeholder, and what a screen reader says. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchWell({ label, ...input }: SearchWellProps): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-2 rounded-button bg-well pe-1 ps-3.5">
      <Icon name="search" color="soft" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.soft}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...input}
        // Groups of Arabic digits turn round in either direction.
        onChangeText={(text) => input.onChangeText(toLatinDigits(text))}
      />
      {input.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}
