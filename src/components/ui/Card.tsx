import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Hue } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';
import { useTheme } from '@/theme/ThemeContext';

export interface CardProps extends ViewProps {
  /** Colors the border. */
  hue?: Hue;
}

export function Card({ hue, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const { hues } = useTheme();
  return <View {...props} style={[styles.card, hue && { borderColor: hues[hue].border }, style]} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    padding: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
