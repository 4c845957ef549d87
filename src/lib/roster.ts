import type { GuardianLink, Member } from '@/api/schema';

export interface RosterEntry {
  member: Member;
  /** An athlete's guardians or an adult's children, archived ones too. */
  relatives: Member[];
}

/** Entries and their relatives keep the order of `members`. */
export function buildRoster(members: Member[], links: GuardianLink[]): RosterEntry[] {
  const entries = members.map((member): RosterEntry => ({ member, relatives: [] }));
  const entriesById = new Map(entries.map((entry) => [entry.member.id, entry]));
  const relativeIdsById = new Map<string, string[]>(members.map(({ id }) => [id, []]));
  for (const { guardianId, athleteId } of links) {
    relativeIdsById.get(guardianId)?.push(athleteId);
    relativeIdsById.get(athleteId)?.push(guardianId);
  }
  for (const member of members) {
    for (const relativeId of relativeIdsById.get(member.id) ?? [])
      entriesById.get(relativeId)?.relatives.push(member);
  }
  return entries;
}

export function isStaffMember({ role }: Member): boolean {
  return role === 'admin' || role === 'coach';
}

/** False for an athlete without an email, who has no login to activate. */
export function isAwaitingActivation(member: Member): boolean {
  return !member.isArchived && !member.isActivated && member.email !== undefined;
}

export function lacksGuardian({ member, relatives }: RosterEntry): boolean {
  return member.role === 'athlete' && relatives.every((guardian) => guardian.isArchived);
}

const FILTER_PREDICATES = {
  all: () => true,
  athletes: ({ member }) => member.role === 'athlete',
  guardians: ({ member }) => member.role === 'guardian',
  staff: ({ member }) => isStaffMember(member),
  notActivated: ({ member }) => isAwaitingActivation(member),
  noGuardian: lacksGuardian,
  archived: () => true,
} satisfies Record<string, (entry: RosterEntry) => boolean>;

export type RosterFilter = keyof typeof FILTER_PREDICATES;
export const ROSTER_FILTERS = Object.keys(FILTER_PREDICATES) as RosterFilter[];

/** Archived members match only the `archived` filter. */
export function filterRoster(roster: RosterEntry[], filter: RosterFilter): RosterEntry[] {
  return roster.filter(
    (entry) =>
      entry.member.isArchived === (filter === 'archived') && FILTER_PREDICATES[filter](entry),
  );
}

// The server enforces the rules below; the app uses them to omit what it would refuse.

export function canEditMember(viewer: Member, member: Member): boolean {
  if (viewer.role === 'admin') return true;
  return viewer.role === 'coach' && member.role === 'athlete' && !member.isArchived;
}

export function canShowCode(viewer: Member, member: Member): boolean {
  return isAwaitingActivation(member) && canEditMember(viewer, member);
}

export function canInviteMember(viewer: Member, member: Member): boolean {
  if (!isAwaitingActivation(member)) return false;
  return viewer.role === 'admin' || (viewer.role === 'coach' && !isStaffMember(member));
}
