import type { ClipDetails } from '@/api/schema';
import { useMembersById } from '@/hooks/useMembers';
import { getFirstName } from '@/lib/names';

/** Formats "Maya · Block start", or the title alone for a clip without a tag. */
export function useClipTitleFormatter(): (details: ClipDetails) => string {
  const membersById = useMembersById();
  return ({ title, athleteId }) => {
    const firstName = getFirstName(membersById.get(athleteId ?? '')?.name ?? '');
    return firstName ? `${firstName} · ${title}` : title;
  };
}
