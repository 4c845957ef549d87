import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';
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
  /**
   * When `onTrigger` is called. `everyTouchDown` also counts a finger that lands while another is
   * down. `release` suits a button in a list that can scroll.
   */
  trigger: 'touchDown' | 'everyTouchDown' | 'release' | 'hold';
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
  trigger,
  onTrigger,
  isDisabled = false,
  style,
  children,
}: TimingButtonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const touchedAtMs = useSharedValue<number | null>(null);
  const pressProgress = useSharedValue(0);
  const isHold = trigger === 'hold';
  const pressedScale = isHold ? HELD_SCALE : PRESSED_SCALE;

  function handleTouchDown({ changedTouches, numberOfTouches }: GestureTouchEvent): void {
    'worklet';
    if (isDisabled) return;
    // eslint-disable-next-line react-hooks/purity -- The gesture calls this on a touch, not in render.
    const nowMs = Date.now();
    if (trigger === 'everyTouchDown') changedTouches.forEach(() => scheduleOnRN(onTrigger, nowMs));
    const isAlreadyPressed = numberOfTouches > changedTouches.length;
    if (isAlreadyPressed) return;
    touchedAtMs.set(nowMs);
    pressProgress.set(isHold ? withTiming(1, { duration: HOLD_DURATION_MS }) : 1);
    if (trigger === 'touchDown') scheduleOnRN(onTrigger, nowMs);
  }

  function handleRecognition(): void {
    'worklet';
    const timeMs = touchedAtMs.get();
    if (timeMs !== null && (isHold || trigger === 'release')) scheduleOnRN(onTrigger, timeMs);
  }

  function handleRelease(): void {
    'worklet';
    touchedAtMs.set(null);
    pressProgress.set(withTiming(0, { duration: DURATIONS_MS.press }));
  }

  function handleAccessibilityTap(): void {
    if (!isDisabled) onTrigger(Date.now());
  }

  const gesture = isHold
    ? Gesture.LongPress().minDuration(HOLD_DURATION_MS)
    : Gesture.Tap().maxDuration(MAX_TAP_DURATION_MS);
  // The handlers check isDisabled, because on iOS a tap that is disabled in mid-touch enables itself.
  gesture
    .withTestId(label)
    .maxDistance(MAX_FINGER_TRAVEL)
    .onTouchesDown(handleTouchDown)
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
        onAccessibilityAction={handleAccessibilityTap}
        onAccessibilityTap={handleAccessibilityTap}
        style={[style, pressedStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
