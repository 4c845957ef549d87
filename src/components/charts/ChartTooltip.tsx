import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Discipline } from '@/api/schema';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import { type ChartPoint, getPointOffset, type PlotSize } from '@/lib/chartLayout';
import { formatMark, joinDetails } from '@/lib/markFormat';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import { PLOT_INSETS } from './ChartCanvas';
import { Text } from '../ui/Text';

const WIDTH = 200;
const HEIGHT = 48;
const POINT_GAP = 26;
const HALO_SIZE = 20;

interface ChartTooltipProps {
  point: ChartPoint;
  discipline: Discipline;
  size: PlotSize;
}

export function ChartTooltip({ point, discipline, size }: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  const { formatEventDay, formatEventTitle, formatWindReading } = useMarkLabels();
  const { mark, event } = point.entry;
  const offset = getPointOffset(point, size);
  const maxLeft = size.width + PLOT_INSETS.right - WIDTH;
  const left = Math.min(Math.max(offset.left - WIDTH / 2, -HALO_SIZE / 2), maxLeft);
  const fitsAbove = offset.top + PLOT_INSETS.top >= HEIGHT + POINT_GAP;
  const verticalPosition = fitsAbove
    ? { bottom: size.height - offset.top + POINT_GAP }
    : { top: offset.top + POINT_GAP };
  return (
    <>
      <View style={[styles.guide, { left: offset.left }]} />
      <View style={[styles.halo, offset]} />
      <View accessible role="tooltip" style={[styles.bubble, { left }, verticalPosition]}>
        <Text variant="label" align="center">
          {joinDetails(formatMark(mark, discipline), formatWindReading(mark))}
        </Text>
        <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
          {joinDetails(formatEventDay(event), formatEventTitle(event))}
        </Text>
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  guide: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.borderEmphasis,
  },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    margin: -HALO_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderEmphasis,
  },
  bubble: {
    position: 'absolute',
    justifyContent: 'center',
    width: WIDTH,
    minHeight: HEIGHT,
    paddingHorizontal: 8,
    borderRadius: RADII.smallTile,
    borderWidth: 1,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.surfaceOverlay,
  },
}));
