import { useWindowDimensions } from 'react-native';

import { useIsTablet } from '@/hooks/useIsTablet';

// Below this height, two rows of tools leave too little room for the videos.
const MIN_TALL_PHONE_HEIGHT = 760;

export type FormFactor = 'tablet' | 'landscapePhone' | 'shortPhone' | 'tallPhone';

export function useFormFactor(): FormFactor {
  const { width, height } = useWindowDimensions();
  if (useIsTablet()) return 'tablet';
  if (width > height) return 'landscapePhone';
  return height < MIN_TALL_PHONE_HEIGHT ? 'shortPhone' : 'tallPhone';
}
