import type { ReactElement } from 'react';

import { ReviewedChildContext } from '@/hooks/useReviewedChildId';
import type { ScreenProps } from '@/navigation/types';
import { ClipPlayer } from '@/screens/film/ClipPlayerScreen';

export function ChildClipScreen({ route }: ScreenProps<'ChildClip'>): ReactElement {
  const { athleteId, clip } = route.params;
  return (
    <ReviewedChildContext value={athleteId}>
      <ClipPlayer clip={clip} />
    </ReviewedChildContext>
  );
}
