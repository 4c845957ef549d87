import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Event } from '@/api/schema';
import { createUnscheduledPractice, filterHeldEvents, findCurrentPractice } from '@/lib/events';
import { saveRow } from '@/services/syncedData';

import { useEvents } from './useEvents';
import { useToday } from './useToday';
import { useViewer } from './useViewer';

interface TodaysPractice {
  /** Today's practices that are not cancelled, the earliest first. */
  practices: Event[];
  /** The nearest one when the app last came to the foreground, so it never changes during use. */
  practice: Event | undefined;
  /** Resolves to the id of `practice`, after starting an unscheduled one if there is none. */
  ensurePractice: () => Promise<string>;
}

export function useTodaysPractice(): TodaysPractice {
  const { club } = useViewer();
  const events = useEvents();
  const today = useToday();
  const [openedAtMs, setOpenedAtMs] = useState(Date.now);
  useEffect(() => focusManager.subscribe(() => setOpenedAtMs(Date.now())), []);
  const practices = useMemo(
    () => filterHeldEvents(events, 'practice', today, club.timeZone),
    [events, today, club.timeZone],
  );
  const practice = findCurrentPractice(practices, openedAtMs);
  const practiceId = practice?.id;

  const ensurePractice = useCallback(async () => {
    if (practiceId) return practiceId;
    const draft = createUnscheduledPractice(club, Date.now());
    await saveRow('events', draft);
    return draft.id;
  }, [practiceId, club]);

  return { practices, practice, ensurePractice };
}
