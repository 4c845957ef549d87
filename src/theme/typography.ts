import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  SpaceGrotesk_600SemiBold,
  SpaceGrotesk_700Bold,
};

function createTextStyle(
  fontFamily: keyof typeof FONT_FILES,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  timer: { ...createTextStyle('SpaceGrotesk_700Bold', 76, 80, -1), ...TABULAR },
  numeralDisplay: createTextStyle('SpaceGrotesk_700Bold', 56, 60, -1),
  numeralL: createTextStyle('SpaceGrotesk_700Bold', 40, 44, -0.4),
  numeral: { ...createTextStyle('SpaceGrotesk_700Bold', 22, 26), ...TABULAR },
  numeralS: { ...createTextStyle('SpaceGrotesk_600SemiBold', 17, 22), ...TABULAR },
  display: createTextStyle('SpaceGrotesk_700Bold', 32, 36, -0.8),
  title: createTextStyle('SpaceGrotesk_700Bold', 24, 28, -0.5),
  heading: createTextStyle('SpaceGrotesk_600SemiBold', 18, 24, -0.2),
  overline: {
    ...createTextStyle('SpaceGrotesk_600SemiBold', 11, 14, 1.8),
    textTransform: 'uppercase',
  },
  button: createTextStyle('Inter_600SemiBold', 16, 20),
  body: createTextStyle('Inter_400Regular', 15, 22),
  bodySemibold: createTextStyle('Inter_600SemiBold', 15, 20),
  label: createTextStyle('Inter_600SemiBold', 13, 18),
  bodySmall: createTextStyle('Inter_400Regular', 13, 18),
  caption: createTextStyle('Inter_400Regular', 12, 16),
  badge: createTextStyle('Inter_600SemiBold', 11, 14),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
