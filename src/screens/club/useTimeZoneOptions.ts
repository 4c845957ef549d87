import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetOption } from '@/components/ui/OptionSheet';

// The zones of the IANA database's zone.tab. Hermes has no Intl.supportedValuesOf.
import TIME_ZONES from './timeZones.json';

const NAMED_ZONES = new Map([
  ['America/New_York', 'eastern'],
  ['America/Chicago', 'central'],
  ['America/Denver', 'mountain'],
  ['America/Phoenix', 'arizona'],
  ['America/Los_Angeles', 'pacific'],
  ['America/Anchorage', 'alaska'],
  ['Pacific/Honolulu', 'hawaii'],
] as const);

/** Lists `currentTimeZone` first, then the zones that people know by a name, then all others. */
export function useTimeZoneOptions(currentTimeZone: string): SheetOption[] {
  const { t } = useTranslation();
  return useMemo(() => {
    const labelsByZone = new Map<string, string>(
      [...NAMED_ZONES].map(([timeZone, key]) => [timeZone, t(`club.timeZones.${key}`)]),
    );
    return [...new Set([currentTimeZone, ...NAMED_ZONES.keys(), ...TIME_ZONES])].map((timeZone) => {
      const caption = timeZone.replace(/_/g, ' ');
      const cityName = caption.slice(caption.lastIndexOf('/') + 1);
      return { value: timeZone, label: labelsByZone.get(timeZone) ?? cityName, caption };
    });
  }, [currentTimeZone, t]);
}
