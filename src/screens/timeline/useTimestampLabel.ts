import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';

const MINUTE_MS = 60_000;
// Beyond this age a date without its year is ambiguous.
const MAX_DAYS_WITHOUT_YEAR = 300;

/** Returns "Just now", "5 min ago", "2 h ago", "Sat, May 8" or "May 8, 2026". */
export function useTimestampLabel(createdAt: string): string {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const minutes = Math.floor((useNow(MINUTE_MS) - Date.parse(createdAt)) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('timeline.justNow');
  if (hours < 1) return t('timeline.minutesAgo', { minutes });
  if (hours < 24) return t('timeline.hoursAgo', { hours });
  return formatInstant(
    createdAt,
    hours < 24 * MAX_DAYS_WITHOUT_YEAR ? 'weekdayAndDay' : 'dayAndYear',
  );
}
