import { useMemo } from 'react';

import type { Club, Member, VisibilityResource } from '@/api/schema';
import { getAllRows } from '@/lib/sync/tables';
import { useSyncStore } from '@/stores/syncStore';

import { useVisibilityRules } from './useClubData';
import { useGuardianLinks, useMember, useMembers } from './useMembers';
import { useSession } from './useSession';

export interface Viewer {
  user: Member;
  club: Club;
  isAdmin: boolean;
  isStaff: boolean;
  /** The linked athletes, archived ones too, sorted by name. */
  children: Member[];
  /** Applies the club's visibility matrix. Admins see everything. */
  canSee: (resource: VisibilityResource) => boolean;
}

/** Returns the last pulled user and club, or those of the sign-in before the first pull. */
export function useViewer(): Viewer {
  const session = useSession();
  const user = useMember(session.user.id) ?? session.user;
  const club = useSyncStore(({ tables }) => getAllRows(tables.club)[0]) ?? session.club;
  const members = useMembers();
  const links = useGuardianLinks();
  const rules = useVisibilityRules();

  return useMemo(() => {
    const isAdmin = user.role === 'admin';
    const childIds = links
      .filter((link) => link.guardianId === user.id)
      .map((link) => link.athleteId);
    return {
      user,
      club,
      isAdmin,
      isStaff: isAdmin || user.role === 'coach',
      children: members.filter((member) => childIds.includes(member.id)),
      canSee: (resource) =>
        isAdmin ||
        (rules.find((rule) => rule.resource === resource)?.roles.includes(user.role) ?? true),
    };
  }, [user, club, members, links, rules]);
}
