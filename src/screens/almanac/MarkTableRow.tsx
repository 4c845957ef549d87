import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecordStatusBadge } from '@/components/marks/RecordStatusBadge';
import { PendingIcon } from '@/components/PendingIcon';
import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MarkLabels } from '@/hooks/useMarkLabels';
import { EMPTY_VALUE, formatMargin, formatMark, formatWind, joinDetails } from '@/lib/markFormat';
import { isNewRecord } from '@/lib/markSeries';
import type { MarkRow } from '@/lib/markTable';
import type { ColorName } from '@/theme/colors';
import { createStyleHook } from '@/theme/createStyleHook';
import type { TextVariant } from '@/theme/typography';

import { COMPACT_COLUMNS, TABLE_ROW_STYLE, WIDE_COLUMNS } from './tableColumns';

interface CellsProps {
  row: MarkRow;
  labels: MarkLabels;
  isLargeText: boolean;
}

interface MarkTableRowProps extends CellsProps {
  height: number;
  isWide: boolean;
  isSelected: boolean;
  onOpen: (markId: string) => void;
}

export const MarkTableRow = memo(function MarkTableRow({
  height,
  isWide,
  isSelected,
  onOpen,
  ...cellsProps
}: MarkTableRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      testID="mark-row"
      aria-selected={isSelected}
      onPress={() => onOpen(cellsProps.row.mark.id)}
      style={[styles.row, isSelected && styles.selected, { height }]}
    >
      {isWide ? <WideCells {...cellsProps} /> : <CompactCells {...cellsProps} />}
    </Touchable>
  );
});

function CellText(props: {
  variant?: TextVariant;
  color?: ColorName;
  children: string;
}): ReactElement {
  return <Text {...props} numberOfLines={1} style={useStyles().text} />;
}

function CompactCells({ row, labels, isLargeText }: CellsProps): ReactElement {
  const styles = useStyles();
  const { athlete, discipline, event, mark } = row;
  const badge = <RecordStatusBadge status={row.recordStatus} />;
  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <View style={COMPACT_COLUMNS.athlete.style}>
          <CellText variant="bodySemibold">{athlete.name}</CellText>
          <PendingIcon rowId={mark.id} />
        </View>
        <View style={COMPACT_COLUMNS.date.style}>
          <CellText variant="bodySmall" color="textSecondary">
            {labels.formatEventDay(event)}
          </CellText>
        </View>
        <View style={COMPACT_COLUMNS.mark.style}>
          {!isLargeText && badge}
          <Text variant="numeralS" style={styles.trailing}>
            {formatMark(mark, discipline)}
          </Text>
        </View>
      </View>
      <View style={styles.line}>
        <ColorDot color={discipline.group} size={7} />
        <CellText variant="caption" color="textSecondary">
          {joinDetails(
            labels.formatDiscipline(discipline),
            mark.wind !== undefined && formatWind(mark.wind),
            labels.formatEventTitle(event),
          )}
        </CellText>
        {isLargeText && <View style={styles.trailing}>{badge}</View>}
      </View>
    </View>
  );
}

function WideCells({ row, labels }: CellsProps): ReactElement {
  const { t } = useTranslation();
  const { athlete, discipline, event, mark, previousBest } = row;
  const timing = t(mark.isHandTimed ? 'almanac.table.hand' : 'almanac.table.automatic');
  return (
    <>
      <View style={WIDE_COLUMNS.date.style}>
        <CellText>{labels.formatEventDay(event)}</CellText>
      </View>
      <View style={WIDE_COLUMNS.athlete.style}>
        <CellText variant="bodySemibold">{athlete.name}</CellText>
        <PendingIcon rowId={mark.id} />
      </View>
      <View style={WIDE_COLUMNS.discipline.style}>
        <ColorDot color={discipline.group} />
        <CellText>{labels.formatDiscipline(discipline)}</CellText>
      </View>
      <View style={WIDE_COLUMNS.event.style}>
        <CellText>{labels.formatEventTitle(event)}</CellText>
      </View>
      <View style={WIDE_COLUMNS.timing.style}>
        <CellText color="textSecondary">
          {discipline.unit === 'seconds' ? timing : EMPTY_VALUE}
        </CellText>
      </View>
      <View style={WIDE_COLUMNS.wind.style}>
        <CellText color="textSecondary">
          {mark.wind === undefined ? EMPTY_VALUE : formatWind(mark.wind)}
        </CellText>
      </View>
      <View style={WIDE_COLUMNS.mark.style}>
        <CellText variant="numeralS">{formatMark(mark, discipline)}</CellText>
      </View>
      <View style={WIDE_COLUMNS.margin.style}>
        <CellText variant="numeralS" color={isNewRecord(row) ? 'personalRecord' : 'textSecondary'}>
          {previousBest ? formatMargin(mark, previousBest, discipline) : EMPTY_VALUE}
        </CellText>
      </View>
      <View style={WIDE_COLUMNS.record.style}>
        <RecordStatusBadge status={row.recordStatus} />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { ...TABLE_ROW_STYLE, borderBottomWidth: 1, borderColor: colors.border },
  selected: { backgroundColor: colors.surfaceRaised },
  lines: { flex: 1, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  trailing: { marginLeft: 'auto' },
}));
