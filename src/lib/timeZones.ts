/** For each zone that an older phone may lack, a long-established one with the same current rules. */
const EQUIVALENT_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Argentina/Rio_Gallegos',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'America/Argentina/Rio_Gallegos',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const resolvedZones = new Map<string, string | undefined>();

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch (error) {
    if (error instanceof Error && error.name === 'RangeError') return false;
    throw error;
  }
}

/**
 * Returns `timeZone`, or its equivalent if this device's time zone database lacks it. If it lacks
 * both, returns undefined, for which dayjs uses the device's own zone.
 */
export function resolveTimeZone(timeZone: string): string | undefined {
  if (!resolvedZones.has(timeZone)) {
    const candidates = [timeZone, EQUIVALENT_ZONES[timeZone] ?? timeZone];
    resolvedZones.set(timeZone, candidates.find(isKnownTimeZone));
  }
  return resolvedZones.get(timeZone);
}
