import { useMemo } from 'react';

import { useEvents, useEventTitleFormatter } from '@/hooks/useEvents';
import { findClipEvent, type LibraryClip } from '@/lib/film/clips';

/** Returns the title of the practice or meet during which a clip was added. */
export function useClipEventTitle({ createdAt, isComposite }: LibraryClip): string | undefined {
  const events = useEvents();
  const formatEventTitle = useEventTitleFormatter();
  const event = useMemo(
    () => findClipEvent({ createdAt, isComposite }, events),
    [createdAt, isComposite, events],
  );
  return event && formatEventTitle(event);
}
