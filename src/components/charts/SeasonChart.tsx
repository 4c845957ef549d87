import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Discipline } from '@/api/schema';
import { computeChartLayout, findNearestPoint } from '@/lib/chartLayout';
import type { HistoryEntry } from '@/lib/personalRecords';
import { playHaptic } from '@/platform/haptics';

import { ChartAnnotations } from './ChartAnnotations';
import { ChartCanvas, PLOT_INSETS } from './ChartCanvas';
import { ChartTooltip } from './ChartTooltip';

const PAN_THRESHOLD = 10;

interface SeasonChartProps {
  entries: readonly HistoryEntry[];
  discipline: Discipline;
  height: number;
  /** Reports the mark whose tooltip is shown. */
  onSelectMark?: (markId: string | undefined) => void;
}

/** Plots marks over time, with better always up. A tap or a horizontal drag shows a tooltip. */
export function SeasonChart({
  entries,
  discipline,
  height,
  onSelectMark,
}: SeasonChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [selectedMarkId, setSelectedMarkId] = useState<string>();
  const layout = useMemo(() => computeChartLayout(entries, discipline), [entries, discipline]);
  const size = useMemo(
    () => ({
      width: width - PLOT_INSETS.left - PLOT_INSETS.right,
      height: height - PLOT_INSETS.top - PLOT_INSETS.bottom,
    }),
    [width, height],
  );
  const selectedPoint = layout.points.find((point) => point.entry.mark.id === selectedMarkId);

  function findMarkId({ x, y }: { x: number; y: number }): string | undefined {
    const touch = { left: x - PLOT_INSETS.left, top: y - PLOT_INSETS.top };
    return findNearestPoint(layout.points, touch, size)?.entry.mark.id;
  }

  function selectMark(markId: string | undefined): void {
    if (markId === selectedMarkId) return;
    playHaptic('selection');
    setSelectedMarkId(markId);
    onSelectMark?.(markId);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
      .onUpdate((touch) => selectMark(findMarkId(touch))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(PAN_THRESHOLD)
      .onStart((touch) => {
        const markId = findMarkId(touch);
        selectMark(markId === selectedMarkId ? undefined : markId);
      }),
  );

  return (
    <View
      testID="season-chart"
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <ChartCanvas layout={layout} hue={discipline.group} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {size.width > 0 && (
            <View style={styles.plotArea}>
              <ChartAnnotations layout={layout} discipline={discipline} size={size} />
              {selectedPoint && (
                <ChartTooltip point={selectedPoint} discipline={discipline} size={size} />
              )}
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ plotArea: { position: 'absolute', ...PLOT_INSETS } });
