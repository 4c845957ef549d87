import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playHaptic } from '@/platform/haptics';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';
import { DURATIONS_MS } from '@/theme/motion';

import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.toggle }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      hasChevron={false}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceRaised,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onAccent },
}));
