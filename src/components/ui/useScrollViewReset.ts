import { type RefObject, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns a ScrollView's ref, and a function that scrolls it to the top, at once under Reduce Motion. */
export function useScrollViewReset(): [RefObject<ScrollView | null>, () => void] {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  return [scrollRef, () => scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced })];
}
