import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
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
  const colorStyles = useColorStyles();
  const textStyle = variantStyles[variant];
  return (
    <NativeText
      // Headings and numerals are large already, so they grow less with the system font size.
      maxFontSizeMultiplier={(textStyle.fontSize ?? 0) >= LARGE_FONT_SIZE ? 1.3 : 2}
      {...props}
      style={[textStyle, colorStyles[color], align && alignStyles[align], style]}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createStyleHook(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
