import { useState } from 'react';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { FormTextField } from './FormTextField';
import type { FormTextFieldProps } from './FormTextField';
import { IconButton } from './IconButton';

export function PasscodeField<Typed extends FieldValues, Clean>(
  props: FormTextFieldProps<Typed, Clean>,
): ReactNode {
  const { t } = useLocale();
  const [revealed, setRevealed] = useState(false);
  return (
    <FormTextField
      ltr
      secureTextEntry={!revealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      suffix={
        <View className="-mx-2.5">
          <IconButton
            variant="plain"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hidePasscode' : 'common.showPasscode')}
            onPress={() => setRevealed(!revealed)}
          />
        </View>
      }
      {...props}
    />
  );
}
