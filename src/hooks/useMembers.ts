import type { GuardianLink, Member } from '@/api/schema';
import { memoizeByIdentity } from '@/lib/memoize';
import { foldText } from '@/lib/search';
import { getAllRows, getRowsById } from '@/lib/sync/tables';
import { useSyncStore } from '@/stores/syncStore';

const sortByName = memoizeByIdentity((members: Member[]) =>
  members
    .map((member) => ({ member, sortKey: `${foldText(member.name)}\0${member.id}` }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ member }) => member),
);

const filterActiveAthletes = memoizeByIdentity((members: Member[]) =>
  members.filter((member) => member.role === 'athlete' && !member.isArchived),
);

/** Returns every member, archived ones too, sorted by name. */
export function useMembers(): Member[] {
  return useSyncStore(({ tables }) => sortByName(getAllRows(tables.members)));
}

export function useMembersById(): ReadonlyMap<string, Member> {
  return useSyncStore(({ tables }) => getRowsById(tables.members));
}

export function useMember(memberId: string | undefined): Member | undefined {
  return useSyncStore(({ tables }) => getRowsById(tables.members).get(memberId ?? ''));
}

/** Returns the athletes who are not archived, sorted by name. */
export function useActiveAthletes(): Member[] {
  return filterActiveAthletes(useMembers());
}

export function useGuardianLinks(): GuardianLink[] {
  return useSyncStore(({ tables }) => getAllRows(tables.guardianLinks));
}
