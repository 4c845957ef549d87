import { useDeferredValue, useMemo, useState } from 'react';

import {
  filterRoster,
  isStaffMember,
  ROSTER_FILTERS,
  type RosterEntry,
  type RosterFilter,
} from '@/lib/roster';
import { matchesSearch } from '@/lib/search';

import { useRoster } from './useRoster';

export interface MemberSection {
  key: 'staff' | 'athletes' | 'guardians' | 'families';
  data: RosterEntry[];
}

interface MemberList {
  query: string;
  setQuery: (query: string) => void;
  filter: RosterFilter;
  setFilter: (filter: RosterFilter) => void;
  /** The filters that match a member, and the selected one. */
  filterCounts: { filter: RosterFilter; count: number }[];
  sections: MemberSection[];
}

export function useMemberList(): MemberList {
  const roster = useRoster();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<RosterFilter>('all');
  const deferredQuery = useDeferredValue(query);

  const filterCounts = useMemo(
    () =>
      ROSTER_FILTERS.map((option) => ({
        filter: option,
        count: filterRoster(roster, option).length,
      })).filter((option) => option.count > 0 || option.filter === filter),
    [roster, filter],
  );

  const sections = useMemo(() => {
    const entries = filterRoster(roster, filter).filter(({ member }) =>
      matchesSearch(`${member.name} ${member.email ?? ''}`, deferredQuery),
    );
    const allSections: MemberSection[] = [
      { key: 'staff', data: entries.filter(({ member }) => isStaffMember(member)) },
      {
        key: filter === 'athletes' || filter === 'guardians' ? filter : 'families',
        data: entries.filter(({ member }) => !isStaffMember(member)),
      },
    ];
    return allSections.filter((section) => section.data.length > 0);
  }, [roster, filter, deferredQuery]);

  return { query, setQuery, filter, setFilter, filterCounts, sections };
}
