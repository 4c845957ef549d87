import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getCalendarDate } from '@/lib/dates';

import { useViewer } from './useViewer';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the club's current date as YYYY-MM-DD, and renders again when it changes. */
export function useToday(): string {
  const { timeZone } = useViewer().club;
  const [today, setToday] = useState(() => getCalendarDate(Date.now(), timeZone));
  useEffect(() => {
    const refreshDate = (): void => setToday(getCalendarDate(Date.now(), timeZone));
    const intervalId = setInterval(refreshDate, REFRESH_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(refreshDate);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [timeZone]);
  return today;
}
