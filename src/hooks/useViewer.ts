import type { Club, Member } from '@/api/schema';

import { useSession } from './useSession';

export interface Viewer {
  user: Member;
  club: Club;
  isAdmin: boolean;
  isStaff: boolean;
}

export function useViewer(): Viewer {
  const { user, club } = useSession();
  const isAdmin = user.role === 'admin';
  return { user, club, isAdmin, isStaff: isAdmin || user.role === 'coach' };
}
