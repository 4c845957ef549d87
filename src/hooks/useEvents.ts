import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import type { Event } from '@/api/schema';
import { sortEventsByStart } from '@/lib/events';
import { memoizeByIdentity } from '@/lib/memoize';
import { getAllRows, getRowsById, type SyncedTables } from '@/lib/sync/tables';
import { useSyncStore } from '@/stores/syncStore';

const sortEvents = memoizeByIdentity(sortEventsByStart);

const selectListedEvents = memoizeByIdentity(
  ({ events, attendance, marks, notes, stopwatchSessions }: SyncedTables) =>
    sortEvents(getAllRows(events)).filter(
      ({ id, isHidden }) =>
        !isHidden || [attendance, marks, notes, stopwatchSessions].some((table) => table.has(id)),
    ),
);

/** Returns the events, the earliest first, except hidden ones that have no records. */
export function useEvents(): Event[] {
  return useSyncStore(useShallow(({ tables }) => selectListedEvents(tables)));
}

/** Includes hidden events. */
export function useEventsById(): ReadonlyMap<string, Event> {
  return useSyncStore(({ tables }) => getRowsById(tables.events));
}

export function useEvent(eventId: string | undefined): Event | undefined {
  return useSyncStore(({ tables }) => getRowsById(tables.events).get(eventId ?? ''));
}

/** Returns a function that gives an event's title, or its translated kind if the title is empty. */
export function useEventTitleFormatter(): (event: Pick<Event, 'title' | 'kind'>) => string {
  const { t } = useTranslation();
  return useCallback((event) => event.title || t(`common.eventKinds.${event.kind}`), [t]);
}
