import { useImperativeHandle, useRef, useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { Platform, Pressable, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { fontFamilies, MAX_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

/** Written right to left, 0770 123 would read 123 0770. */
const GROUPS_OF_DIGITS = /^\+?[\d ()-]+$/;

export interface BareInputProps extends Omit<TextInputProps, 'style' | 'className'> {
  ref?: Ref<TextInput>;
  /** Keeps phones and passcodes left to right in Arabic. */
  ltr?: boolean;
}

/** The app's type and colours on a text input that fills the row around it. */
export function BareInput({
  ref,
  ltr = false,
  onFocus,
  onBlur,
  ...props
}: BareInputProps): ReactNode {
  const { language, direction } = useLocale();
  const { scheme, colors } = useTheme();
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);
  const [isFocused, setFocused] = useState(false);

  const fieldDirection = ltr ? 'ltr' : direction;
  const textDirection = GROUPS_OF_DIGITS.test(props.value ?? '') ? 'ltr' : fieldDirection;
  const isParagraph = props.multiline && props.submitBehavior === undefined;
  // Android's right-aligned line keeps every drag, so until it is in use a cover takes the touch
  // and the form can scroll: https://github.com/react/react-native/issues/12167
  const keepsDrags = Platform.OS === 'android' && fieldDirection === 'rtl' && !props.multiline;

  return (
    <View className="min-w-0 flex-1">
      <TextInput
        ref={input}
        className={`px-0 py-2.5 ${isParagraph ? 'min-h-24' : 'min-h-12'}`}
        style={{
          color: colors.ink,
          fontFamily: fontFamilies[language].medium,
          fontSize: 16,
          // Unlike on Text, left and right are physical here.
          textAlign: fieldDirection === 'rtl' ? 'right' : 'left',
          // iOS reads the first, and Android only the second.
          writingDirection: textDirection,
          direction: textDirection,
        }}
        textAlignVertical={isParagraph ? 'top' : 'center'}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.action}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {keepsDrags && !isFocused && (
        <Pressable
          aria-hidden
          focusable={false}
          testID="input-cover"
          className="absolute inset-0"
          onPress={() => input.current?.focus()}
        />
      )}
    </View>
  );
}
