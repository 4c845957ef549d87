import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 380;

/** True on a small phone, and on a larger one whose font scale leaves as little room for text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_MIN_WIDTH;
}
