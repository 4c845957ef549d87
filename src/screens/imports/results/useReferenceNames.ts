import { useDisciplinesById } from '@/hooks/useClubData';
import { useLocale } from '@/hooks/useLocale';
import { useMembersById } from '@/hooks/useMembers';
import { getDisciplineName } from '@/lib/disciplines';

/** Returns a function that gives the name of the athlete or discipline with an id, if it is known. */
export function useReferenceNames(): (id: string | undefined) => string | undefined {
  const locale = useLocale();
  const membersById = useMembersById();
  const disciplinesById = useDisciplinesById();
  return (id = '') => {
    const discipline = disciplinesById.get(id);
    return discipline ? getDisciplineName(discipline, locale) : membersById.get(id)?.name;
  };
}
