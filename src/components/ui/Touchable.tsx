import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type HapticEffect, playHaptic } from '@/platform/haptics';
import { DURATIONS_MS, PRESSED_SCALE } from '@/theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that shrinks and dims while it is pressed. */
export function Touchable({
  haptic,
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...props
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [pressedStyle] = useState(() => ({
    opacity: progress.interpolate({ inputRange: [0, 1], outputRange: [1, PRESSED_OPACITY] }),
    transform: [
      {
        scale: progress.interpolate({
          inputRange: [0, 1],
          outputRange: [1, isMotionReduced ? 1 : PRESSED_SCALE],
        }),
      },
    ],
  }));

  function animateTo(toValue: number): void {
    Animated.timing(progress, {
      toValue,
      duration: DURATIONS_MS.press,
      useNativeDriver: true,
    }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={[style, pressedStyle]}
      onPressIn={(event) => {
        onPressIn?.(event);
        animateTo(1);
      }}
      onPressOut={(event) => {
        onPressOut?.(event);
        animateTo(0);
      }}
      onPress={(event) => {
        if (haptic) playHaptic(haptic);
        onPress?.(event);
      }}
    />
  );
}
