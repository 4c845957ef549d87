import { useTranslation } from 'react-i18next';

import type { Clip } from '@/api/schema';

import { useDateFormatter } from './useDateFormatter';

/** Formats "May 8", or "Apr 15 and May 8" for a composite of two days. */
export function useClipDateFormatter(): (clip: Pick<Clip, 'createdAt' | 'sourceDates'>) => string {
  const { t } = useTranslation();
  const { formatInstant, formatRelativeDay } = useDateFormatter();
  return ({ createdAt, sourceDates }) => {
    const [first, second] = sourceDates.map((date) => formatInstant(date, 'day'));
    return first === second
      ? formatRelativeDay(sourceDates[0] ?? createdAt)
      : t('film.twoDates', { first, second });
  };
}
