import { useWindowDimensions } from 'react-native';

import { useIsTablet } from '@/hooks/useIsTablet';
import { RAIL_WIDTH } from '@/theme/layout';

// The screen width at which a tablet's timing panel would be as wide as a phone.
const UNSCALED_SCREEN_WIDTH = 710;

/** The factor by which a tablet enlarges the timer's digits. */
export function useHeroScale(): number {
  const { width } = useWindowDimensions();
  return useIsTablet() ? (width - RAIL_WIDTH) / UNSCALED_SCREEN_WIDTH : 1;
}
