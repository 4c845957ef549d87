import type { Discipline, Season, VisibilityRule } from '@/api/schema';
import { memoizeByIdentity } from '@/lib/memoize';
import { getAllRows, getRowsById } from '@/lib/sync/tables';
import { useSyncStore } from '@/stores/syncStore';

const sortSeasons = memoizeByIdentity((seasons: Season[]) =>
  [...seasons].sort((a, b) => (a.startsOn < b.startsOn ? 1 : -1)),
);

const sortDisciplines = memoizeByIdentity((disciplines: Discipline[]) =>
  [...disciplines].sort((a, b) => a.sortOrder - b.sortOrder),
);

/** Returns the seasons, the latest first. */
export function useSeasons(): Season[] {
  return useSyncStore(({ tables }) => sortSeasons(getAllRows(tables.seasons)));
}

export function useVisibilityRules(): VisibilityRule[] {
  return useSyncStore(({ tables }) => getAllRows(tables.visibility));
}

/** Returns the disciplines by `sortOrder`. */
export function useDisciplines(): Discipline[] {
  return useSyncStore(({ tables }) => sortDisciplines(getAllRows(tables.disciplines)));
}

export function useDisciplinesById(): ReadonlyMap<string, Discipline> {
  return useSyncStore(({ tables }) => getRowsById(tables.disciplines));
}
