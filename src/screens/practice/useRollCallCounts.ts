import { useActiveAthletes } from '@/hooks/useMembers';
import { useEventAttendance } from '@/hooks/useRecords';
import { countStatuses, type RollCallCounts } from '@/lib/rollCall';

export function useRollCallCounts(eventId: string): RollCallCounts {
  return countStatuses(useActiveAthletes(), useEventAttendance(eventId));
}
