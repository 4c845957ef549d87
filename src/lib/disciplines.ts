import type { Discipline, Locale } from '@/api/schema';

export function getDisciplineName(
  discipline: Pick<Discipline, 'name' | 'nameEs'>,
  locale: Locale,
): string {
  return locale === 'es' && discipline.nameEs !== '' ? discipline.nameEs : discipline.name;
}
