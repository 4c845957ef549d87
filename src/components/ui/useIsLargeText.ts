import { useWindowDimensions } from 'react-native';

const REGULAR_MAX_FONT_SCALE = 1.15;

/** True when the system font size is too large for a row's regular layout. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > REGULAR_MAX_FONT_SCALE;
}
