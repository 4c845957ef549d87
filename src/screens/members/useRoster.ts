import { useMemo } from 'react';

import { useGuardianLinks, useMembers } from '@/hooks/useMembers';
import { buildRoster, type RosterEntry } from '@/lib/roster';

/** Returns every member with their relatives, sorted by name. */
export function useRoster(): RosterEntry[] {
  const members = useMembers();
  const links = useGuardianLinks();
  return useMemo(() => buildRoster(members, links), [members, links]);
}
