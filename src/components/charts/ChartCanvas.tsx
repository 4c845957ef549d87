import { DashPathEffect, LinearGradient, vec } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { Area, CartesianChart, Line, Scatter } from 'victory-native';

import type { ChartLayout } from '@/lib/chartLayout';
import { applyOpacity, type Hue } from '@/theme/colors';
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
          <Line points={points.y} color={color} strokeWidth={2.5} strokeJoin="round" />
          <Scatter points={points.y} color={colors.surface} radius={6} />
          <Scatter points={points.y} color={color} radius={4} />
        </>
      )}
    >
      {({ points, chartBounds }) => (
        <Area points={points.y} y0={chartBounds.bottom}>
          <LinearGradient
            start={vec(0, chartBounds.top)}
            end={vec(0, chartBounds.bottom)}
            colors={[applyOpacity(color, 0.3), applyOpacity(color, 0.02)]}
          />
        </Area>
      )}
    </CartesianChart>
  );
});
