import type { ReactNode, Ref } from 'react';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { fontFamilies, MAX_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

/** Written right to left, 0770 123 would read 123 0770. */
const GROUPS_OF_DIGITS = /^\+?[\d ]+$/;

export interface BareInputProps extends Omit<TextInputProps, 'style' | 'className'> {
  ref?: Ref<TextInput>;
  /** Keeps phones and passcodes left to right in Arabic. */
  ltr?: boolean;
}

/** The app's type and colours on a text input that fills the row around it. */
export function BareInput({ ltr = false, ...props }: BareInputProps): ReactNode {
  const { language, direction } = useLocale();
  const { scheme, colors } = useTheme();
  const fieldDirection = ltr ? 'ltr' : direction;
  const isParagraph = props.multiline && props.submitBehavior === undefined;
  return (
    <TextInput
      className={`min-w-0 flex-1 px-0 py-2.5 ${isParagraph ? 'min-h-24' : 'min-h-12'}`}
      style={{
        color: colors.ink,
        fontFamily: fontFamilies[language].medium,
        fontSize: 16,
        // Unlike on Text, left and right are physical here.
        textAlign: fieldDirection === 'rtl' ? 'right' : 'left',
        writingDirection: GROUPS_OF_DIGITS.test(props.value ?? '') ? 'ltr' : fieldDirection,
      }}
      textAlignVertical={isParagraph ? 'top' : 'center'}
      placeholderTextColor={colors.quiet}
      cursorColor={colors.action}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
