import { useWindowDimensions } from 'react-native';

import { useIsTablet } from '@/hooks/useIsTablet';
import type { LibraryClip } from '@/lib/film/clips';

// Below this height, two rows of tools leave too little room for the videos.
const MIN_TALL_PHONE_HEIGHT = 760;

/** `sidePanelTablet` and `landscapePhone` have the controls beside the videos. */
export type FormFactor =
  'tablet' | 'sidePanelTablet' | 'landscapePhone' | 'shortPhone' | 'tallPhone';

/** Returns the arrangement of the controls that leaves the most room for `clips`. */
export function useFormFactor(clips: readonly LibraryClip[]): FormFactor {
  const { width, height, fontScale } = useWindowDimensions();
  const isPortraitPair = clips.length > 1 && clips.every(({ media }) => media.height > media.width);
  if (useIsTablet()) return width > height && isPortraitPair ? 'sidePanelTablet' : 'tablet';
  if (width > height) return 'landscapePhone';
  return height < MIN_TALL_PHONE_HEIGHT * Math.max(1, fontScale) ? 'shortPhone' : 'tallPhone';
}
