import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE } from '@/theme/layout';

// The heights, inside the safe area, from which the whole form fits without scrolling.
const FULL_SIZE_MIN_HEIGHT = 760;
const FOUR_ROW_MIN_HEIGHT = 690;
const STACKED_MIN_HEIGHT = 500;
const FULL_KEY_HEIGHT = 58;

interface EntryLayout {
  isCompact: boolean;
  /** True on a phone in landscape, where the keypad is beside the fields. */
  isSideBySide: boolean;
  keypad: { rowCount: 3 | 4; keyHeight: number };
}

export function useEntryLayout(): EntryLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const height = window.height - insets.top - insets.bottom;
  const isCompact = height < FULL_SIZE_MIN_HEIGHT * window.fontScale;
  return {
    isCompact,
    isSideBySide: height < STACKED_MIN_HEIGHT && window.width > window.height,
    keypad: {
      rowCount: height < FOUR_ROW_MIN_HEIGHT * window.fontScale ? 3 : 4,
      keyHeight: isCompact ? MIN_TOUCH_SIZE : FULL_KEY_HEIGHT,
    },
  };
}
