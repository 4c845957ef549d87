import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { Member } from '@/api/schema';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useIsTablet } from '@/hooks/useIsTablet';
import { EMPTY_VALUE } from '@/lib/markFormat';
import { getFirstName } from '@/lib/names';
import { formatHandTime, formatLapTime } from '@/lib/stopwatch/timeFormat';
import { isWatchRunning, listCurrentLaps, type Watch } from '@/lib/stopwatch/watch';
import { createStyleHook } from '@/theme/createStyleHook';

import { TimingButton } from './TimingButton';

const MAX_TALL_TILE_COUNT = 9;

interface AthleteTilesProps {
  watch: Watch;
  athletes: Member[];
  isCompact: boolean;
  onTime: (touchedAtMs: number, athleteId: string) => void;
}

export function AthleteTiles({
  watch,
  athletes,
  isCompact,
  onTime,
}: AthleteTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // In a grid that scrolls, a touch down can be the start of a scroll and must not record a time.
  const isScrollable = contentHeight > viewportHeight + 1;
  const currentLaps = listCurrentLaps(watch);
  const timedCount = athletes.filter(({ id }) =>
    currentLaps.some((lap) => lap.athleteId === id),
  ).length;
  const isShort = isCompact || athletes.length > MAX_TALL_TILE_COUNT;

  function renderTile({ id, name }: Member): ReactElement {
    const lap = currentLaps.findLast(({ athleteId }) => athleteId === id);
    const previousLap = watch.laps.findLast(({ athleteId }) => athleteId === id);
    const isFirstNameShared = athletes.some(
      (other) => other.id !== id && getFirstName(other.name) === getFirstName(name),
    );
    return (
      <View key={id} style={styles.cell}>
        <TimingButton
          label={lap ? `${name}, ${formatLapTime(lap.ms)}` : name}
          trigger={isScrollable ? 'release' : 'touchDown'}
          isDisabled={lap !== undefined || !isWatchRunning(watch)}
          onTrigger={(touchedAtMs) => onTime(touchedAtMs, id)}
          style={[
            styles.tile,
            isTablet && styles.tabletTile,
            isShort && styles.shortTile,
            lap && styles.timedTile,
          ]}
        >
          <View style={styles.nameRow}>
            <Text
              variant={isFirstNameShared ? 'label' : 'heading'}
              numberOfLines={isFirstNameShared ? 2 : 1}
              style={styles.name}
            >
              {isFirstNameShared ? name : getFirstName(name)}
            </Text>
            {lap && <Icon name="checkCircle" size={18} color="accent" />}
          </View>
          <View style={styles.timeRow}>
            {lap ? (
              <Text variant="numeral" color="accent" numberOfLines={1} adjustsFontSizeToFit>
                {formatLapTime(lap.ms)}
              </Text>
            ) : (
              <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
                {previousLap
                  ? t('stopwatch.tiles.last', { time: formatHandTime(previousLap.ms) })
                  : EMPTY_VALUE}
              </Text>
            )}
          </View>
        </TimingButton>
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('stopwatch.tiles.title')}
        caption={t('stopwatch.tiles.timedCount', { timed: timedCount, total: athletes.length })}
      />
      <ScrollView
        scrollEnabled={isScrollable}
        persistentScrollbar
        style={styles.viewport}
        contentContainerStyle={styles.grid}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
      >
        {athletes.map(renderTile)}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  section: { flexShrink: 1 },
  viewport: { margin: -4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.33%', padding: 4 },
  tile: {
    flexGrow: 1,
    minHeight: 76,
    justifyContent: 'space-evenly',
    paddingHorizontal: 9,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceRaised,
  },
  tabletTile: { minHeight: 112, paddingHorizontal: 14 },
  shortTile: { minHeight: 60 },
  timedTile: { borderColor: colors.accent, backgroundColor: hues.accent.tint },
  nameRow: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  timeRow: { minHeight: 26, justifyContent: 'center' },
}));
