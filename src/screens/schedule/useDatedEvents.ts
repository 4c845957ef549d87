import { useMemo } from 'react';

import type { Event } from '@/api/schema';
import { useEvents } from '@/hooks/useEvents';
import { useViewer } from '@/hooks/useViewer';
import { memoizeByIdentity } from '@/lib/memoize';
import { type DatedEvent, toDatedEvent } from '@/lib/schedule/calendar';

/** Returns the listed events, the earliest first. Only a changed event is dated again. */
export function useDatedEvents(): DatedEvent[] {
  const { timeZone } = useViewer().club;
  const events = useEvents();
  const getDatedEvent = useMemo(
    () => memoizeByIdentity((event: Event) => toDatedEvent(event, timeZone)),
    [timeZone],
  );
  return useMemo(() => events.map(getDatedEvent), [events, getDatedEvent]);
}
