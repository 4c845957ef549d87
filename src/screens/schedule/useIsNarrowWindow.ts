import { useWindowDimensions } from 'react-native';

import { MIN_TOUCH_SIZE, PHONE_GUTTER } from '@/theme/layout';

export const WEEK_ROW_PADDING = 2;
const CARD_BORDER_WIDTH = 1;

/** True if a card between the screen's gutters has no room for a row of seven touch targets. */
export function useIsNarrowWindow(): boolean {
  const sideWidth = PHONE_GUTTER + CARD_BORDER_WIDTH + WEEK_ROW_PADDING;
  return useWindowDimensions().width < 7 * MIN_TOUCH_SIZE + 2 * sideWidth;
}
