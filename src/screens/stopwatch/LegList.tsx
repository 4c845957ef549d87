import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Lap } from '@/api/schema';
import { AthleteSheet } from '@/components/AthleteSheet';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMembersById } from '@/hooks/useMembers';
import { EMPTY_VALUE } from '@/lib/markFormat';
import { formatLapTime } from '@/lib/stopwatch/timeFormat';
import { RELAY_LEGS, sumLapsMs, type WatchSetup } from '@/lib/stopwatch/watch';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

interface LegListProps {
  laps: Lap[];
  /** The runners of legs that have no lap yet. */
  athleteIdsByLeg?: WatchSetup['athleteIdsByLeg'];
  onAssign: (leg: number, athleteId: string) => void;
}

export function LegList({ laps, athleteIdsByLeg, onAssign }: LegListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const membersById = useMembersById();
  const [editedLeg, setEditedLeg] = useState<number | null>(null);
  const fastestMs =
    laps.length === RELAY_LEGS.length ? Math.min(...laps.map((lap) => lap.ms)) : null;

  function getAthleteId(leg: number): string | undefined {
    return laps.find((lap) => lap.leg === leg)?.athleteId ?? athleteIdsByLeg?.[leg];
  }

  function renderLeg(leg: number): ReactElement {
    const lap = laps.find((other) => other.leg === leg);
    const athlete = membersById.get(getAthleteId(leg) ?? '');
    const completedLaps = laps.filter((other) => (other.leg ?? 0) <= leg);
    const time = formatLapTime(sumLapsMs(completedLaps));
    const endText = t(
      leg === RELAY_LEGS.length ? 'stopwatch.legs.finishAt' : 'stopwatch.legs.handoffAt',
      { time },
    );
    const isAssignable = lap !== undefined || athleteIdsByLeg !== undefined;
    return (
      <ListRow
        key={leg}
        title={athlete?.name ?? t('stopwatch.legs.leg', { number: leg })}
        subtitle={
          completedLaps.length === leg
            ? endText
            : isAssignable && !athlete && t('stopwatch.legs.chooseRunner')
        }
        leading={
          <View style={styles.legNumber}>
            <Text variant="numeralS" color="relays">
              {leg}
            </Text>
          </View>
        }
        trailing={
          <>
            {lap?.ms === fastestMs && <Badge hue="relays" label={t('stopwatch.legs.fastest')} />}
            <Text testID="leg-split" variant="numeral" color={lap ? 'text' : 'textSecondary'}>
              {lap ? formatLapTime(lap.ms) : EMPTY_VALUE}
            </Text>
          </>
        }
        hasChevron={false}
        onPress={isAssignable ? () => setEditedLeg(leg) : undefined}
      />
    );
  }

  return (
    <Section
      title={t('stopwatch.legs.title')}
      trailing={
        <Text variant="overline" color="textSecondary" style={styles.splitHeading}>
          {t('stopwatch.legs.split')}
        </Text>
      }
    >
      <ListCard>
        {RELAY_LEGS.map(renderLeg)}
        {laps.length > 0 && (
          <View accessible style={styles.total}>
            <Text variant="bodySemibold" style={styles.totalLabel}>
              {t('stopwatch.legs.total', { count: laps.length })}
            </Text>
            <Text testID="relay-total" variant="numeral" color="relays">
              {formatLapTime(sumLapsMs(laps))}
            </Text>
          </View>
        )}
      </ListCard>
      <AthleteSheet
        isOpen={editedLeg !== null}
        onClose={() => setEditedLeg(null)}
        selected={editedLeg === null ? null : getAthleteId(editedLeg)}
        onSelect={(athleteId) => editedLeg !== null && onAssign(editedLeg, athleteId)}
      />
    </Section>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  splitHeading: { paddingRight: 12 },
  legNumber: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.smallTile,
    backgroundColor: hues.relays.tint,
  },
  totalLabel: { flex: 1 },
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 14,
    backgroundColor: colors.surfaceRaised,
  },
}));
