import { useWindowDimensions } from 'react-native';

import { useIsTablet } from '@/hooks/useIsTablet';

// The window width at which a tablet's timing panel would be as wide as a phone.
const UNSCALED_WINDOW_WIDTH = 710;

/** The factor by which a tablet enlarges the timer's digits. */
export function useHeroScale(): number {
  const { width } = useWindowDimensions();
  return useIsTablet() ? width / UNSCALED_WINDOW_WIDTH : 1;
}
