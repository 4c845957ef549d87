import { useCallback, useMemo, useState } from 'react';

import type { Event } from '@/api/schema';
import { createUnscheduledPractice, filterHeldEvents, findCurrentPractice } from '@/lib/events';
import { saveRow } from '@/services/syncedData';

import { useEvents } from './useEvents';
import { useToday } from './useToday';
import { useViewer } from './useViewer';

interface TodaysPractice {
  /** Today's practices that are not cancelled, the earliest first. */
  practices: Event[];
  /** The one that had not ended when the caller mounted, or else the last. */
  practice: Event | undefined;
  /** Resolves to the id of `practice`, after starting an unscheduled one if there is none. */
  ensurePractice: () => Promise<string>;
}

export function useTodaysPractice(): TodaysPractice {
  const { club } = useViewer();
  const events = useEvents();
  const today = useToday();
  const [mountedAtMs] = useState(Date.now);
  const practices = useMemo(
    () => filterHeldEvents(events, 'practice', today, club.timeZone),
    [events, today, club.timeZone],
  );
  const practice = findCurrentPractice(practices, mountedAtMs);
  const practiceId = practice?.id;

  const ensurePractice = useCallback(async () => {
    if (practiceId) return practiceId;
    const draft = createUnscheduledPractice(club, Date.now());
    await saveRow('events', draft);
    return draft.id;
  }, [practiceId, club]);

  return { practices, practice, ensurePractice };
}
