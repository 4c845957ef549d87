import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import type { Event } from '@/api/schema';
import { sortEventsByStart } from '@/lib/events';
import { memoizeByIdentity } from '@/lib/memoize';
import { getAllRows, getRowsById, type SyncedTables } from '@/lib/sync/tables';
import { useSyncStore } from '@/stores/syncStore';

const sortEvents = memoizeByIdentity(sortEventsByStart);
const filterHiddenEvents = memoizeByIdentity((events: Event[]) =>
  events.filter((event) => event.isHidden),
);

/** Runs after every write, such as a roll-call tap, so it visits the hidden events only. */
function selectOmittedEvents(tables: SyncedTables): Event[] {
  const recordTables = [tables.attendance, tables.marks, tables.notes, tables.stopwatchSessions];
  return filterHiddenEvents(getAllRows(tables.events)).filter(
    ({ id }) => !recordTables.some((table) => table.has(id)),
  );
}

/** Returns the events, the earliest first, except hidden ones that have no records. */
export function useEvents(): Event[] {
  const events = useSyncStore(({ tables }) => sortEvents(getAllRows(tables.events)));
  const omittedEvents = useSyncStore(useShallow(({ tables }) => selectOmittedEvents(tables)));
  return useMemo(
    () => events.filter((event) => !event.isHidden || !omittedEvents.includes(event)),
    [events, omittedEvents],
  );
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
