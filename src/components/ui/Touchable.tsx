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
export const PRESSED_OPACITY = 0.8;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

type AnimatedViewStyle = Animated.WithAnimatedObject<ViewStyle>;

function createPressedStyle(progress: Animated.Value, isMotionReduced: boolean): AnimatedViewStyle {
  const interpolateTo = (pressedValue: number): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });
  return {
    opacity: interpolateTo(PRESSED_OPACITY),
    transform: [{ scale: interpolateTo(isMotionReduced ? 1 : PRESSED_SCALE) }],
  };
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
  // Most controls are never pressed, so the animated nodes are created at the first press.
  const [pressedStyle, setPressedStyle] = useState<AnimatedViewStyle>();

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
        if (!pressedStyle) setPressedStyle(createPressedStyle(progress, isMotionReduced));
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
