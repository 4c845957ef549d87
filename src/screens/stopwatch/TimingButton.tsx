import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS, PRESSED_SCALE } from '@/theme/motion';

const HOLD_DURATION_MS = 600;
const HELD_SCALE = 0.88;
const MAX_TAP_DURATION_MS = 5000;
const MAX_FINGER_TRAVEL = 40;

interface TimingButtonProps {
  label: string;
  /** When `onTrigger` is called. `release` suits a button in a list that can scroll. */
  trigger?: 'touchDown' | 'release' | 'hold';
  /** Always receives the time of the touch down. */
  onTrigger: (touchedAtMs: number) => void;
  isDisabled?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Reads the clock on the UI thread, so a busy JavaScript thread cannot add to a time. Unlike
 * Pressables, several of these accept fingers at once.
 */
export function TimingButton({
  label,
  trigger = 'touchDown',
  onTrigger,
  isDisabled = false,
  style,
  children,
}: TimingButtonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const touchedAtMs = useSharedValue(0);
  const pressProgress = useSharedValue(0);
  const isHold = trigger === 'hold';
  const pressedScale = isHold ? HELD_SCALE : PRESSED_SCALE;

  function handleTouchDown(): void {
    'worklet';
    // eslint-disable-next-line react-hooks/purity -- The gesture calls this on a touch, not in render.
    touchedAtMs.set(Date.now());
    pressProgress.set(isHold ? withTiming(1, { duration: HOLD_DURATION_MS }) : 1);
    if (trigger === 'touchDown') scheduleOnRN(onTrigger, touchedAtMs.get());
  }

  function handleRecognition(): void {
    'worklet';
    if (trigger !== 'touchDown') scheduleOnRN(onTrigger, touchedAtMs.get());
  }

  function handleRelease(): void {
    'worklet';
    pressProgress.set(withTiming(0, { duration: DURATIONS_MS.press }));
  }

  const gesture = isHold
    ? Gesture.LongPress().minDuration(HOLD_DURATION_MS)
    : Gesture.Tap().maxDuration(MAX_TAP_DURATION_MS);
  gesture
    .maxDistance(MAX_FINGER_TRAVEL)
    .enabled(!isDisabled)
    .onBegin(handleTouchDown)
    .onStart(handleRecognition)
    .onFinalize(handleRelease);

  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: isMotionReduced ? 1 : 1 - (1 - pressedScale) * pressProgress.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction={trigger === 'release' ? 'pan-y' : 'none'}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={isDisabled}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onTrigger(Date.now())}
        onAccessibilityTap={() => onTrigger(Date.now())}
        style={[style, pressedStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
