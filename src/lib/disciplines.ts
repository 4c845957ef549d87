import type { Discipline, Locale } from '@/api/schema';

export function getDisciplineName(
  discipline: Pick<Discipline, 'name' | 'nameEs'>,
  locale: Locale,
): string {
  return locale === 'es' && discipline.nameEs !== '' ? discipline.nameEs : discipline.name;
}

export function isVerticalJump({ key }: Pick<Discipline, 'key'>): boolean {
  return key === 'high_jump' || key === 'pole_vault';
}

/** Names what a better mark is, as a key of the `marks.directions` translations. */
export function getBetterDirection(
  discipline: Discipline,
): 'faster' | 'higher' | 'farther' | 'better' {
  if (discipline.lowerIsBetter !== (discipline.unit === 'seconds')) return 'better';
  if (discipline.unit === 'seconds') return 'faster';
  return isVerticalJump(discipline) ? 'higher' : 'farther';
}
