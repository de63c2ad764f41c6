import { Children } from 'react';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

import { useLanguage } from '../../hooks/usePreferences';
import { keepNumbersInOrder } from '../../i18n/left-to-right';
import type { ColorName } from '../../theme/tokens';
import { MAX_FONT_SCALE, textStyle } from '../../theme/typography';
import type { FontWeight, TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

const ARABIC_LETTER = /[\u0621-\u064A]/;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

function withNumbersInOrder(children: ReactNode): ReactNode {
  return Children.map(children, (child) =>
    typeof child === 'string' ? keepNumbersInOrder(child) : child,
  );
}

export function Text({
  variant = 'body',
  weight,
  color = 'ink',
  className = '',
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const language = useLanguage();
  const { colors } = useTheme();
  // An Arabic name keeps its own type, and the room that it needs, on an English screen.
  const isArabic = typeof children === 'string' && ARABIC_LETTER.test(children);
  const script = isArabic ? 'ar' : language;
  const { lineHeight, ...font } = textStyle(script, variant, weight);
  // iOS cannot shrink a set line height, so a box rounded a hair too low would get 4-point text.
  const type = props.adjustsFontSizeToFit ? font : { ...font, lineHeight };

  return (
    <NativeText
      // On Text, left means the start of the line, whichever script the text is in.
      className={`text-left ${className}`}
      style={[type, { color: colors[color] }, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    >
      {script === 'ar' ? withNumbersInOrder(children) : children}
    </NativeText>
  );
}
