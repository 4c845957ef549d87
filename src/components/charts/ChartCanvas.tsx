import { DashPathEffect, Group, LinearGradient, vec } from '@shopify/react-native-skia';
import { memo, type ReactElement, useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import {
  Area,
  CartesianChart,
  type ChartBounds,
  Line,
  type PointsArray,
  Scatter,
} from 'victory-native';

import type { ChartLayout } from '@/lib/chartLayout';
import { applyOpacity, type Hue } from '@/theme/colors';
import { DURATIONS_MS, EASING } from '@/theme/motion';
import { useTheme } from '@/theme/ThemeContext';

/** The space around the plot area, for the axis labels and the PR star. */
export const PLOT_INSETS = { top: 24, right: 18, bottom: 26, left: 58 };

interface ChartCanvasProps {
  layout: ChartLayout;
  hue: Hue;
}

/** Draws the grid, the line, its area and the dots. Each instance holds one GPU surface. */
export const ChartCanvas = memo(function ChartCanvas({
  layout,
  hue,
}: ChartCanvasProps): ReactElement {
  const { colors } = useTheme();
  const color = colors[hue];
  // Another series replays the animation; a mark that a sync adds does not.
  const seriesKey = layout.points[0]?.entry.mark.id;
  return (
    <CartesianChart
      data={layout.points.map(({ x, y }) => ({ x, y }))}
      xKey="x"
      yKeys={['y']}
      domain={{ x: [0, 1], y: [0, 1] }}
      padding={PLOT_INSETS}
      yAxis={[
        {
          tickValues: layout.valueTicks.map((tick) => tick.y),
          tickCount: layout.valueTicks.length,
          lineColor: colors.border,
          lineWidth: 1,
          linePathEffect: <DashPathEffect intervals={[3, 5]} />,
        },
      ]}
      // Children are clipped to the plot area, which would cut the dots on its edges.
      renderOutside={({ points }) => (
        <>
          <AnimatedLine key={seriesKey} points={points.y} color={color} />
          <Scatter points={points.y} color={colors.surface} radius={6} />
          <Scatter points={points.y} color={color} radius={4} />
        </>
      )}
    >
      {({ points, chartBounds }) => (
        <AnimatedArea key={seriesKey} points={points.y} color={color} bounds={chartBounds} />
      )}
    </CartesianChart>
  );
});

interface SeriesProps {
  points: PointsArray;
  color: string;
}

/** Goes from 0 to 1 after the caller mounts, or at once under Reduce Motion. */
function useMountProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATIONS_MS.sheet, easing: EASING }));
  }, [progress]);
  return progress;
}

function AnimatedLine(props: SeriesProps): ReactElement {
  const progress = useMountProgress();
  return <Line {...props} end={progress} strokeWidth={2.5} strokeJoin="round" />;
}

function AnimatedArea({
  points,
  color,
  bounds,
}: SeriesProps & { bounds: ChartBounds }): ReactElement {
  const progress = useMountProgress();
  return (
    <Group opacity={progress}>
      <Area points={points} y0={bounds.bottom}>
        <LinearGradient
          start={vec(0, bounds.top)}
          end={vec(0, bounds.bottom)}
          colors={[applyOpacity(color, 0.3), applyOpacity(color, 0.02)]}
        />
      </Area>
    </Group>
  );
}
