import { type RouteProp, useIsFocused, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { Mark } from '@/api/schema';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useMarkSeries } from '@/hooks/useMarkSeries';
import { useMarks } from '@/hooks/useRecords';
import { type SeasonSelection, useSelectedSeason } from '@/hooks/useSelectedSeason';
import { type AlmanacSubject, resolveSubject, type SubjectIds } from '@/lib/almanacSubject';
import { type SeasonSummary, summarizeSeason } from '@/lib/markSeries';
import { buildMarkRows, type MarkRow } from '@/lib/markTable';
import type { TabParamList } from '@/navigation/types';

type AlmanacView = 'chart' | 'table';

export interface Almanac {
  seasonSelection: SeasonSelection;
  summaries: SeasonSummary[];
  isTableShown: boolean;
  /** Every mark of the season, the latest first. Empty unless `isTableShown`. */
  rows: MarkRow[];
  subject: AlmanacSubject;
  view: AlmanacView;
  selectSubject: (ids: SubjectIds) => void;
  selectView: (view: AlmanacView) => void;
}

/** A tab stays mounted. Holding its marks while it is hidden saves a rebuild per mark entered. */
function useMarksWhileFocused(): Mark[] {
  const marks = useMarks();
  const [heldMarks, setHeldMarks] = useState(marks);
  if (useIsFocused() && heldMarks !== marks) setHeldMarks(marks);
  return heldMarks;
}

export function useAlmanac(): Almanac {
  const { params } = useRoute<RouteProp<TabParamList, 'Almanac'>>();
  const seasonSelection = useSelectedSeason();
  const [view, selectView] = useState<AlmanacView>('chart');
  const [subjectIds, setSubjectIds] = useState<SubjectIds>({});
  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setSubjectIds(params);
    selectView('chart');
    if (params.seasonId) seasonSelection.selectSeason(params.seasonId);
  }

  const isTableShown = useIsTablet() || view === 'table';
  const { range } = seasonSelection;
  const allSeries = useMarkSeries(useMarksWhileFocused());
  const summaries = useMemo(() => summarizeSeason(allSeries, range), [allSeries, range]);
  const subject = useMemo(() => resolveSubject(summaries, subjectIds), [summaries, subjectIds]);
  return {
    seasonSelection,
    summaries,
    isTableShown,
    rows: useMemo(() => (isTableShown ? buildMarkRows(summaries) : []), [isTableShown, summaries]),
    subject,
    view,
    selectSubject: (ids) => setSubjectIds({ ...subject.ids, ...ids }),
    selectView,
  };
}
