import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Leaderboard, LeaderboardKind, Member } from '@/api/schema';
import { AthleteSheet } from '@/components/AthleteSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { useViewer } from '@/hooks/useViewer';
import { formatLeaderboardValue, formatOrdinal } from '@/lib/leaderboards';
import { selectChild } from '@/stores/selectedChildStore';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

interface OwnRankProps {
  athlete: Member;
  kind: LeaderboardKind;
  leaderboard: Leaderboard;
}

/** The rank of the viewer or the selected child. With several children, a press switches the child. */
export function OwnRank(props: OwnRankProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { children } = useViewer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (children.length < 2) {
    return (
      <View accessible testID="own-rank" style={styles.card}>
        <OwnRankContent {...props} />
      </View>
    );
  }
  return (
    <>
      <Touchable
        testID="own-rank"
        accessibilityHint={t('leaderboards.switchChild')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.card}
      >
        <OwnRankContent {...props} hasChildSwitch />
      </Touchable>
      <AthleteSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('leaderboards.switchChild')}
        athletes={children}
        selected={props.athlete.id}
        onSelect={selectChild}
      />
    </>
  );
}

function OwnRankContent({
  athlete,
  kind,
  leaderboard,
  hasChildSwitch = false,
}: OwnRankProps & { hasChildSwitch?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const entry = leaderboard.familyEntries.find(({ athleteId }) => athleteId === athlete.id);

  function describeRank(): string {
    if (!entry)
      return t(athlete.isArchived ? 'leaderboards.archived' : `leaderboards.${kind}.unranked`);
    return [
      t('leaderboards.rankOfTotal', {
        rank: formatOrdinal(entry.rank, locale),
        total: leaderboard.rankedCount,
      }),
      t(`leaderboards.${kind}.source`, { count: entry.sourceCount }),
    ].join(' · ');
  }

  return (
    <>
      {entry && (
        <Text variant="numeralS" color="accent" align="center" style={styles.rank}>
          {entry.rank}
        </Text>
      )}
      <Avatar name={athlete.name} hue={athlete.group} />
      <View style={styles.details}>
        <View style={styles.nameRow}>
          <Text variant="bodySemibold" numberOfLines={1} style={styles.name}>
            {athlete.name}
          </Text>
          {hasChildSwitch && <Icon name="chevronDown" size={16} color="accent" />}
        </View>
        <Text variant="caption" color="textSecondary">
          {describeRank()}
        </Text>
      </View>
      {entry && (
        <Text variant="numeral" color="accent">
          {formatLeaderboardValue(kind, entry.value)}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 64,
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: hues.accent.tint,
  },
  rank: { minWidth: 24 },
  details: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
}));
