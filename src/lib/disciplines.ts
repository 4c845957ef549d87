import type { Discipline, Locale } from '@/api/schema';

export function getDisciplineName(
  discipline: Pick<Discipline, 'name' | 'nameEs'>,
  locale: Locale,
): string {
  return locale === 'es' && discipline.nameEs !== '' ? discipline.nameEs : discipline.name;
}

export function compareDisciplines(first: Discipline, second: Discipline): number {
  return first.sortOrder - second.sortOrder;
}
