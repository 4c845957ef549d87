import { object, string } from 'yup';

import type { Season, SeasonInput } from '@/api/schema';

import { addDays, addMonths } from './dates';
import { resolveTimeZone } from './timeZones';

export const clubSchema = object({
  name: string().trim().required('required').max(200, 'too_long'),
  timeZone: string()
    .required()
    .test('isKnown', 'invalid_time_zone', (timeZone) => resolveTimeZone(timeZone) !== undefined),
});

export const seasonSchema = object({
  name: string().trim().required('required').max(40, 'too_long'),
  endsOn: string()
    .required()
    .test('isOrdered', 'end_before_start', (endsOn, { parent }) => endsOn >= parent.startsOn),
});

/** Returns six months from today or from the end of `latestSeason`, whichever is later. */
export function suggestNextSeason(latestSeason: Season | undefined, today: string): SeasonInput {
  const startsOn =
    latestSeason && latestSeason.endsOn >= today ? addDays(latestSeason.endsOn, 1) : today;
  const endsOn = addDays(addMonths(startsOn, 6), -1);
  const year = endsOn.slice(0, 4);
  return { name: year === latestSeason?.name ? '' : year, startsOn, endsOn };
}
