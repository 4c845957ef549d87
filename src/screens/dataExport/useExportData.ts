import { useMemo } from 'react';

import type { Member } from '@/api/schema';
import { useEventsById } from '@/hooks/useEvents';
import { useMarkSeries } from '@/hooks/useMarkSeries';
import { useGuardianLinks, useMembers } from '@/hooks/useMembers';
import { useAttendance, useMarks } from '@/hooks/useRecords';
import { type DatedAttendance, listAttendanceInRange } from '@/lib/attendanceSummary';
import { type SeasonSummary, summarizeSeason } from '@/lib/markSeries';
import { buildRoster, type RosterEntry } from '@/lib/roster';
import type { TimeRange } from '@/lib/seasons';

interface ExportData {
  members: Member[];
  summaries: SeasonSummary[];
  attendanceRows: DatedAttendance[];
  /** The members who are not archived. */
  roster: RosterEntry[];
}

export function useExportData(range: TimeRange): ExportData {
  const members = useMembers();
  const links = useGuardianLinks();
  const eventsById = useEventsById();
  const attendance = useAttendance();
  const allSeries = useMarkSeries(useMarks());
  return useMemo(
    () => ({
      members,
      summaries: summarizeSeason(allSeries, range),
      attendanceRows: listAttendanceInRange(attendance, eventsById, range),
      roster: buildRoster(
        members.filter((member) => !member.isArchived),
        links,
      ),
    }),
    [members, links, eventsById, attendance, allSeries, range],
  );
}
