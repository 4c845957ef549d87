import type { Member } from '@/api/schema';
import { useSelectedChildStore } from '@/stores/selectedChildStore';

import { useViewer } from './useViewer';

/** Returns an athlete's own row, or the child that an adult chose with selectChild (the first by default). */
export function useSelectedAthlete(): Member | undefined {
  const { user, children } = useViewer();
  const athleteId = useSelectedChildStore((state) => state.athleteId);
  if (user.role === 'athlete') return user;
  return children.find((child) => child.id === athleteId) ?? children[0];
}
