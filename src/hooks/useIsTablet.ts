import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '@/theme/layout';

// A large phone in landscape is as wide as a tablet, but has no room for its layouts.
const TABLET_MIN_HEIGHT = 500;

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_HEIGHT;
}

export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < TABLET_MIN_HEIGHT;
}
