import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '@/hooks/useNow';
import { useWatchLabels } from '@/hooks/useWatchLabels';
import { isWatchRunning } from '@/lib/stopwatch/watch';
import { useStopwatchStore } from '@/stores/stopwatchStore';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

import { Icon } from './ui/Icon';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

const MAX_CHIP_COUNT_WITH_ICONS = 2;

interface WatchChipsProps {
  /** Without it, every running watch is highlighted. */
  selectedWatchId?: string;
  onSelect: (watchId: string) => void;
}

/** The open watches with their clocks. The chips share the width, so none moves or scrolls away. */
export function WatchChips({ selectedWatchId, onSelect }: WatchChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWatchName, formatWatchClock } = useWatchLabels();
  const watches = useStopwatchStore((state) => state.watches);
  const nowMs = useNow(1000);
  return (
    <View style={styles.row}>
      {watches.map((watch, index) => {
        const isHighlighted = selectedWatchId
          ? watch.id === selectedWatchId
          : isWatchRunning(watch);
        const color = isWatchRunning(watch) ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={watch.id}
            aria-selected={watch.id === selectedWatchId}
            haptic="selection"
            onPress={() => onSelect(watch.id)}
            style={[styles.chip, isHighlighted && styles.highlighted]}
          >
            {watches.length <= MAX_CHIP_COUNT_WITH_ICONS && <Icon name="timer" color={color} />}
            <View style={styles.texts}>
              <Text variant="badge" numberOfLines={1}>
                {formatWatchName(watch, index)}
              </Text>
              <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {formatWatchClock(watch, nowMs) ??
                  t(watch.reps.length > 0 ? 'stopwatch.unsaved' : 'stopwatch.statuses.idle')}
              </Text>
            </View>
            {watches.length === 1 && <Icon name="chevronRight" size={18} color={color} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, hues }) => ({
  row: { flexDirection: 'row', gap: 6 },
  chip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 10,
    paddingRight: 4,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: hues.accent.tint },
  texts: { flex: 1 },
}));
