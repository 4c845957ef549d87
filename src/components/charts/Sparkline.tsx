import type { ReactElement } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';

import type { Discipline } from '@/api/schema';
import { computeChartLayout, formatPolyline, getPointOffset } from '@/lib/chartLayout';
import type { HistoryEntry } from '@/lib/personalRecords';
import { useTheme } from '@/theme/ThemeContext';

const INSET = 4;

interface SparklineProps {
  entries: readonly HistoryEntry[];
  discipline: Discipline;
  width?: number;
  height?: number;
}

/** Uses SVG, because a list shows many at once and each Skia canvas holds a GPU surface. */
export function Sparkline({
  entries,
  discipline,
  width = 56,
  height = 30,
}: SparklineProps): ReactElement | null {
  const { colors } = useTheme();
  if (entries.length < 2) return null;

  const size = { width: width - 2 * INSET, height: height - 2 * INSET };
  const { points } = computeChartLayout(entries, discipline);
  const recordPoint = points.find((point) => point.entry.recordStatus === 'current');
  const recordOffset = recordPoint && getPointOffset(recordPoint, size);
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${-INSET} ${-INSET} ${width} ${height}`}
    >
      <Polyline
        points={formatPolyline(points, size)}
        fill="none"
        stroke={colors[discipline.group]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {recordOffset && (
        <Circle
          cx={recordOffset.left}
          cy={recordOffset.top}
          r={3.2}
          fill={colors.personalRecordFill}
          stroke={colors.personalRecord}
        />
      )}
    </Svg>
  );
}
