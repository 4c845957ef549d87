import { useMemo, useState } from 'react';

import { useDisciplinesById } from '@/hooks/useClubData';
import type { AlmanacSubject } from '@/lib/almanacSubject';
import {
  DEFAULT_SORT,
  filterMarkRows,
  getNextSort,
  type MarkFilter,
  type MarkRow,
  type MarkSort,
  type SortColumn,
  sortMarkRows,
} from '@/lib/markTable';

export interface MarkTable {
  /** Filtered and sorted. */
  rows: MarkRow[];
  filter: MarkFilter;
  sort: MarkSort;
  changeFilter: (change: MarkFilter) => void;
  clearFilter: () => void;
  sortByColumn: (column: SortColumn) => void;
}

/** With `subject`, its athlete and discipline replace the table's own filters for them. */
export function useMarkTable(
  seasonRows: MarkRow[],
  subject: AlmanacSubject | undefined,
): MarkTable {
  const disciplinesById = useDisciplinesById();
  const [ownFilter, setOwnFilter] = useState<MarkFilter>({});
  const [sort, setSort] = useState(DEFAULT_SORT);
  const athleteId = subject ? subject.athlete?.id : ownFilter.athleteId;
  const disciplineId = subject ? subject.discipline?.id : ownFilter.disciplineId;
  const filter = useMemo(
    () => ({ ...ownFilter, athleteId, disciplineId }),
    [ownFilter, athleteId, disciplineId],
  );
  return {
    rows: useMemo(
      () => sortMarkRows(filterMarkRows(seasonRows, filter), sort),
      [seasonRows, filter, sort],
    ),
    filter,
    sort,
    changeFilter: (change) => setOwnFilter({ ...ownFilter, ...change }),
    clearFilter: () => setOwnFilter({}),
    sortByColumn: (column) =>
      setSort(getNextSort(sort, column, disciplinesById.get(disciplineId ?? ''))),
  };
}
