import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaderboardEntry, LeaderboardKind } from '@/api/schema';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { Podium, PODIUM_SIZE } from './Podium';
import { RankRow } from './RankRow';

interface RankingProps {
  kind: LeaderboardKind;
  entries: LeaderboardEntry[];
  ownAthleteId: string | undefined;
}

export function Ranking({ kind, entries, ownAthleteId }: RankingProps): ReactElement {
  const { t } = useTranslation();
  const [leader] = entries;
  if (!leader) {
    return (
      <EmptyState
        icon="trophy"
        hue="personalRecord"
        title={t('leaderboards.emptyTitle')}
        message={t(`leaderboards.${kind}.empty`)}
      />
    );
  }
  const caption = t(`leaderboards.${kind}.caption`);
  return (
    <>
      <Podium kind={kind} entries={entries} />
      {entries.length > PODIUM_SIZE ? (
        <Section title={t('leaderboards.top')} caption={caption}>
          <ListCard role="list">
            {entries.slice(PODIUM_SIZE).map((entry) => (
              <RankRow
                key={entry.athleteId}
                kind={kind}
                entry={entry}
                leadingValue={leader.value}
                isOwn={entry.athleteId === ownAthleteId}
              />
            ))}
          </ListCard>
        </Section>
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      )}
    </>
  );
}
