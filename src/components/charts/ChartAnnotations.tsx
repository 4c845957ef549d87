import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Discipline } from '@/api/schema';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import {
  type ChartLayout,
  getPointOffset,
  type PlotSize,
  selectDatePoints,
  spacePoints,
} from '@/lib/chartLayout';
import { formatMark, getMarkParts } from '@/lib/markFormat';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import { PLOT_INSETS } from './ChartCanvas';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MARKER_SIZE = 30;
const LABEL_WIDTH = 84;
const RECORD_LABEL_GAP = 40;
const CHARACTER_WIDTH = 9;

interface ChartAnnotationsProps {
  layout: ChartLayout;
  discipline: Discipline;
  size: PlotSize;
}

/** The axis labels and PR markers. They are views, so that screen readers can reach them. */
export const ChartAnnotations = memo(function ChartAnnotations({
  layout: { points, valueTicks },
  discipline,
  size,
}: ChartAnnotationsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatEventDay } = useMarkLabels();
  const recordPoints = points.filter(({ entry }) => entry.recordStatus !== 'none');
  const labeledPoints = spacePoints(recordPoints, RECORD_LABEL_GAP / size.width).filter(
    ({ entry }) => entry.recordStatus === 'earlier',
  );
  const dateLength = Math.max(6, points[0] ? formatEventDay(points[0].entry.event).length : 0);
  const dateWidth = dateLength * CHARACTER_WIDTH;
  const maxDateLeft = size.width + PLOT_INSETS.right - dateWidth / 3;

  return (
    <>
      {valueTicks.map(({ y, label }) => (
        <Text
          key={y}
          aria-hidden
          allowFontScaling={false}
          variant="caption"
          color="textSecondary"
          style={[styles.valueLabel, { top: (1 - y) * size.height }]}
        >
          {label}
        </Text>
      ))}
      {selectDatePoints(points, dateWidth / size.width).map(({ x, entry }) => (
        <Text
          key={entry.mark.id}
          aria-hidden
          allowFontScaling={false}
          variant="caption"
          color="textSecondary"
          align="center"
          style={[styles.dateLabel, { left: Math.min(x * size.width, maxDateLeft) }]}
        >
          {formatEventDay(entry.event)}
        </Text>
      ))}
      {labeledPoints.map((point) => (
        <Text
          key={point.entry.mark.id}
          aria-hidden
          allowFontScaling={false}
          variant="badge"
          color="personalRecord"
          align="center"
          style={[styles.recordLabel, getPointOffset(point, size)]}
        >
          {getMarkParts(point.entry.mark, discipline).numeral}
        </Text>
      ))}
      {recordPoints.map((point) => {
        const { mark, event, recordStatus } = point.entry;
        const isCurrent = recordStatus === 'current';
        return (
          <View
            key={mark.id}
            accessible
            role="img"
            aria-label={t(isCurrent ? 'marks.chart.currentPoint' : 'marks.chart.earlierPoint', {
              mark: formatMark(mark, discipline),
              date: formatEventDay(event),
            })}
            style={[styles.marker, isCurrent && styles.halo, getPointOffset(point, size)]}
          >
            <View style={isCurrent ? styles.star : styles.ring}>
              {isCurrent && <Icon name="star" size={12} color="onPersonalRecord" />}
            </View>
          </View>
        );
      })}
    </>
  );
});

const useStyles = createStyleHook(({ colors, hues }) => ({
  valueLabel: { position: 'absolute', left: -PLOT_INSETS.left, marginTop: -8, fontSize: 11 },
  dateLabel: {
    position: 'absolute',
    bottom: -PLOT_INSETS.bottom,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    fontSize: 11,
  },
  recordLabel: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2 - 5,
    marginTop: -23,
  },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
  },
  halo: { backgroundColor: hues.personalRecord.tint },
  star: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.personalRecord,
    backgroundColor: colors.personalRecordFill,
  },
  ring: {
    width: 12,
    height: 12,
    borderRadius: RADII.pill,
    borderWidth: 2.5,
    borderColor: colors.personalRecord,
    backgroundColor: colors.surface,
  },
}));
