import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LeaderboardEntry, LeaderboardKind } from '@/api/schema';
import { Avatar } from '@/components/ui/Avatar';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { formatLeaderboardValue } from '@/lib/leaderboards';
import { createStyleHook } from '@/theme/createStyleHook';

interface RankRowProps {
  kind: LeaderboardKind;
  entry: LeaderboardEntry;
  /** The value at which the bar is full. */
  leadingValue: number;
  isOwn: boolean;
}

export function RankRow({ kind, entry, leadingValue, isOwn }: RankRowProps): ReactElement {
  const styles = useStyles();
  const hasBar = !useIsLargeText();
  return (
    <View accessible role="listitem" style={[styles.row, isOwn && styles.ownRow]}>
      <Text
        variant="numeralS"
        color={isOwn ? 'accent' : 'textSecondary'}
        align="center"
        style={styles.rank}
      >
        {entry.rank}
      </Text>
      <Avatar name={entry.name} hue={entry.group} size={32} />
      <Text variant="bodySemibold" numberOfLines={2} style={styles.name}>
        {entry.name}
      </Text>
      {hasBar && (
        <ProgressBar
          fraction={leadingValue > 0 ? entry.value / leadingValue : 0}
          color={entry.group}
          height={5}
          style={styles.bar}
        />
      )}
      <Text
        variant="numeralS"
        align="right"
        style={kind === 'attendance' ? styles.count : styles.value}
      >
        {formatLeaderboardValue(kind, entry.value)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ hues }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingVertical: 6,
    paddingLeft: 12,
    paddingRight: 14,
  },
  ownRow: { backgroundColor: hues.accent.subtleFill },
  rank: { minWidth: 24 },
  name: { flex: 1 },
  bar: { width: '14%' },
  count: { minWidth: 32 },
  value: { minWidth: 58 },
}));
