import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

import { Card, type CardProps } from './Card';

interface HeroCardProps extends CardProps {
  contentStyle?: StyleProp<ViewStyle>;
}

/** The ringed card for the subject of a screen. A screen has at most one. */
export function HeroCard({
  hue = 'accent',
  style,
  contentStyle,
  children,
  ...props
}: HeroCardProps): ReactElement {
  const shades = useTheme().hues[hue];
  return (
    <View
      {...props}
      style={[
        styles.ring,
        { backgroundColor: shades.subtleFill, borderColor: shades.border },
        style,
      ]}
    >
      <Card style={[styles.content, contentStyle]}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 5, borderRadius: RADII.hero, borderWidth: 1 },
  content: { flexGrow: 1, borderRadius: 22 },
});
