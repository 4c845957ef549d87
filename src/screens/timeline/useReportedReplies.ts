import { useInfiniteQuery } from '@tanstack/react-query';

import type { Reply } from '@/api/schema';
import { getReportedRepliesQuery } from '@/api/timeline';
import { useViewer } from '@/hooks/useViewer';

/** Returns the replies that wait for the viewer's review. Only staff have any. */
export function useReportedReplies(): Reply[] {
  const { isStaff } = useViewer();
  const { data = [] } = useInfiniteQuery({ ...getReportedRepliesQuery(), enabled: isStaff });
  return isStaff ? data.map((report) => report.reply) : [];
}
