import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LeaderboardEntry, LeaderboardKind } from '@/api/schema';
import { Avatar } from '@/components/ui/Avatar';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { formatLeaderboardValue, formatOrdinal } from '@/lib/leaderboards';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

const ENTRY_INDEXES_LEFT_TO_RIGHT = [1, 0, 2];
const STEP_HEIGHTS_BY_RANK: Record<number, number> = { 1: 86, 2: 70, 3: 56 };

export const PODIUM_SIZE = ENTRY_INDEXES_LEFT_TO_RIGHT.length;

interface PodiumProps {
  kind: LeaderboardKind;
  entries: LeaderboardEntry[];
}

/** Shows the first PODIUM_SIZE entries. Tied athletes stand at the same height. */
export function Podium({ kind, entries }: PodiumProps): ReactElement {
  const styles = useStyles();
  return (
    <HeroCard role="list" hue="personalRecord" contentStyle={styles.podium}>
      {ENTRY_INDEXES_LEFT_TO_RIGHT.map((entryIndex) => {
        const entry = entries[entryIndex];
        return (
          <View key={entryIndex} style={styles.column}>
            {entry && <PodiumEntry kind={kind} entry={entry} />}
          </View>
        );
      })}
    </HeroCard>
  );
}

export function PodiumSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <HeroCard hue="neutral" contentStyle={styles.podium}>
      {ENTRY_INDEXES_LEFT_TO_RIGHT.map((entryIndex) => (
        <View key={entryIndex} style={[styles.column, styles.entry]}>
          <View style={styles.skeletonAthlete}>
            <SkeletonBlock width={60} height={60} radius={RADII.pill} />
            <SkeletonBlock width="70%" height={12} />
          </View>
          <View style={[styles.step, { minHeight: STEP_HEIGHTS_BY_RANK[entryIndex + 1] }]} />
        </View>
      ))}
    </HeroCard>
  );
}

interface PodiumEntryProps {
  kind: LeaderboardKind;
  entry: LeaderboardEntry;
}

function PodiumEntry({ kind, entry }: PodiumEntryProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const isFirst = entry.rank === 1;
  return (
    <View accessible role="listitem" style={styles.entry}>
      <View style={[styles.ring, isFirst && styles.firstRing]}>
        <Avatar name={entry.name} hue={entry.group} size={isFirst ? 56 : 46} />
      </View>
      <Text variant="label" align="center" numberOfLines={2}>
        {entry.name}
      </Text>
      <View
        style={[
          styles.step,
          isFirst && styles.firstStep,
          { minHeight: STEP_HEIGHTS_BY_RANK[entry.rank] },
        ]}
      >
        {isFirst && <Icon name="trophy" size={20} color="personalRecord" />}
        <Text
          variant="numeral"
          color={isFirst ? 'personalRecord' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatLeaderboardValue(kind, entry.value)}
        </Text>
        <Text variant="badge" color={isFirst ? 'personalRecord' : 'textSecondary'}>
          {formatOrdinal(entry.rank, locale)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingTop: 16,
    paddingBottom: 0,
  },
  column: { flex: 1, maxWidth: 170 },
  entry: { gap: 6 },
  skeletonAthlete: { alignItems: 'center', gap: 12, paddingBottom: 4 },
  ring: {
    alignSelf: 'center',
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.borderEmphasis,
  },
  firstRing: { borderColor: colors.personalRecordFill },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    borderTopLeftRadius: RADII.control,
    borderTopRightRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  firstStep: { backgroundColor: hues.personalRecord.tint },
}));
