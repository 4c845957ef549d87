import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

const LARGE_FONT_SIZE = 22;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  return (
    <NativeText
      // Headings and numerals are large already, so they grow less with the system font size.
      maxFontSizeMultiplier={(textStyle.fontSize ?? 0) >= LARGE_FONT_SIZE ? 1.3 : 2}
      {...props}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}
