import type { TFunction } from 'i18next';

import type { Season } from '@/api/schema';

/** Adds the word "season" to a name that is only years. No season means all time. */
export function formatSeasonName(season: Season | undefined, t: TFunction): string {
  if (!season) return t('marks.allTime');
  return /^[\d\s/–-]+$/.test(season.name)
    ? t('marks.seasonName', { name: season.name })
    : season.name;
}
