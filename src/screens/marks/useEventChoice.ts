import { useMemo, useState } from 'react';

import type { Event, EventKind } from '@/api/schema';
import { useEvent, useEvents } from '@/hooks/useEvents';
import { useToday } from '@/hooks/useToday';
import { useTodaysPractice } from '@/hooks/useTodaysPractice';
import { useViewer } from '@/hooks/useViewer';
import { listHeldEvents } from '@/lib/markDefaults';
import { getSeasonRange, isInRange } from '@/lib/seasons';

export interface EventChoice {
  kind: EventKind;
  /** Undefined when no meet has been held, or when today's practice has not been started. */
  event: Event | undefined;
  /** The events of `kind` up to today, the latest first. */
  candidates: Event[];
  hasPracticeToday: boolean;
  selectKind: (kind: EventKind) => void;
  /** Undefined selects the default of `kind`: the latest meet, or today's practice. */
  selectEvent: (eventId: string | undefined) => void;
  /** Resolves to the id of `event`, or starts today's practice. */
  ensureEvent: () => Promise<string>;
}

/** Chooses the meet or practice of a mark. It starts as today's meet, or else today's practice. */
export function useEventChoice(initialEventId: string | undefined): EventChoice {
  const { timeZone } = useViewer().club;
  const today = useToday();
  const events = useEvents();
  const { practice, ensurePractice } = useTodaysPractice();
  const [eventId, selectEvent] = useState(initialEventId);
  const [selectedKind, selectKind] = useState<EventKind>();
  const selectedEvent = useEvent(eventId);

  const todayRange = useMemo(
    () => getSeasonRange({ startsOn: today, endsOn: today }, timeZone),
    [today, timeZone],
  );
  const heldEvents = useMemo(() => listHeldEvents(events, todayRange.endMs), [events, todayRange]);
  const latestMeet = heldEvents.find((event) => event.kind === 'meet');
  const isMeetDay = latestMeet && isInRange(Date.parse(latestMeet.startsAt), todayRange);
  const kind = selectedKind ?? selectedEvent?.kind ?? (isMeetDay ? 'meet' : 'practice');
  const defaultEvent = kind === 'meet' ? latestMeet : practice;
  const event = selectedEvent?.kind === kind ? selectedEvent : defaultEvent;

  return {
    kind,
    event,
    candidates: useMemo(() => heldEvents.filter((held) => held.kind === kind), [heldEvents, kind]),
    hasPracticeToday: practice !== undefined,
    selectKind,
    selectEvent(nextEventId) {
      selectKind(kind);
      selectEvent(nextEventId);
    },
    ensureEvent: async () => event?.id ?? ensurePractice(),
  };
}
