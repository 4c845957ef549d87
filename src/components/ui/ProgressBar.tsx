import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';
import { DURATIONS_MS, EASING } from '@/theme/motion';
import { useTheme } from '@/theme/ThemeContext';

interface ProgressBarProps {
  /** Between 0 and 1. */
  fraction: number;
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers; the text beside a bar states its value. */
export function ProgressBar({
  fraction,
  color = 'accent',
  height = 6,
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const fillWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: DURATIONS_MS.sheet, easing: EASING }),
  }));
  return (
    <View aria-hidden style={[styles.track, style]}>
      <Animated.View style={[styles.fill, { height, backgroundColor: colors[color] }, fillWidth]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { borderRadius: RADII.pill },
}));
