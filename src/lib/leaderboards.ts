import type { LeaderboardKind, Locale, VisibilityResource } from '@/api/schema';

import { formatImprovement, roundToTenth } from './markFormat';

const KIND_RESOURCES: [LeaderboardKind, VisibilityResource][] = [
  ['attendance', 'attendance'],
  ['miles', 'attendance'],
  ['improvement', 'marks'],
];

const ENGLISH_ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

/** A leaderboard needs the `leaderboards` resource and the one that it is computed from. */
export function listVisibleLeaderboards(
  canSee: (resource: VisibilityResource) => boolean,
): LeaderboardKind[] {
  if (!canSee('leaderboards')) return [];
  return KIND_RESOURCES.filter(([, resource]) => canSee(resource)).map(([kind]) => kind);
}

/** Hermes has no Intl.PluralRules, which i18next needs for ordinals. */
export function formatOrdinal(rank: number, locale: Locale): string {
  if (locale === 'es') return `${rank}.º`;
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${isTeen ? 'th' : (ENGLISH_ORDINAL_SUFFIXES[rank % 10] ?? 'th')}`;
}

export function formatLeaderboardValue(kind: LeaderboardKind, value: number): string {
  switch (kind) {
    case 'attendance':
      return String(value);
    case 'miles':
      return `${roundToTenth(value)} mi`;
    case 'improvement':
      return formatImprovement(value);
  }
}
