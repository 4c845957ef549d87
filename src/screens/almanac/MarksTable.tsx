import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useIsLandscapePhone } from '@/hooks/useIsTablet';
import { useMarkLabels } from '@/hooks/useMarkLabels';
import type { MarkRow } from '@/lib/markTable';
import { BLOCK_GAP, MIN_TOUCH_SIZE } from '@/theme/layout';

import { MarkTableRow } from './MarkTableRow';
import { COMPACT_COLUMNS, WIDE_COLUMNS } from './tableColumns';
import { TableHeader } from './TableHeader';
import type { MarkTable } from './useMarkTable';

const COMPACT_ROW_HEIGHT = 52;
const MAX_FONT_SCALE = 2;

interface MarksTableProps {
  table: MarkTable;
  isWide?: boolean;
  /** The row to highlight and scroll to. */
  selectedMarkId?: string;
}

/** Rows have one fixed height, so the list can jump to any offset and mount only a window. */
export function MarksTable({
  table,
  isWide = false,
  selectedMarkId,
}: MarksTableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labels = useMarkLabels();
  const hasFooter = !useIsLandscapePhone();
  const isMotionReduced = useReducedMotion();
  const isLargeText = useIsLargeText();
  const listRef = useRef<FlatList<MarkRow>>(null);
  const { rows, filter, sort } = table;
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const rowHeight = Math.ceil((isWide ? MIN_TOUCH_SIZE : COMPACT_ROW_HEIGHT) * fontScale);
  const selectedIndex = selectedMarkId
    ? rows.findIndex((row) => row.mark.id === selectedMarkId)
    : -1;
  const openMark = useCallback(
    (markId: string) => navigation.navigate('MarkEntry', { markId }),
    [navigation],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, sort]);
  useEffect(() => {
    if (selectedIndex >= 0)
      listRef.current?.scrollToIndex({
        index: selectedIndex,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
  }, [selectedIndex, isMotionReduced]);

  return (
    <Card style={styles.card}>
      <TableHeader columns={Object.values(isWide ? WIDE_COLUMNS : COMPACT_COLUMNS)} table={table} />
      <Divider />
      <FlatList
        ref={listRef}
        testID="marks-table"
        data={rows}
        // Rows hold no state, so index keys let a sort or filter reuse the mounted views.
        keyExtractor={(_, index) => String(index)}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        windowSize={3}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <MarkTableRow
            row={item}
            labels={labels}
            height={rowHeight}
            isWide={isWide}
            isLargeText={isLargeText}
            isSelected={index === selectedIndex}
            onOpen={openMark}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="filter"
            hue="neutral"
            title={t('almanac.noMatchTitle')}
            message={t('almanac.noMatchMessage')}
          >
            <TextButton label={t('common.clearFilters')} onPress={table.clearFilter} />
          </EmptyState>
        }
      />
      {hasFooter && <TableFooter rowCount={rows.length} />}
    </Card>
  );
}

function TableFooter({ rowCount }: { rowCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <View style={styles.footer}>
        <Text variant="caption" color="textSecondary" style={styles.count}>
          {t('marks.markCount', { count: rowCount })}
        </Text>
        <Text variant="caption" color="textSecondary">
          <Text variant="label">h</Text> {t('almanac.table.handTimed')}
        </Text>
        <Text variant="caption" color="textSecondary">
          <Text variant="label">w</Text> {t('almanac.table.windAided')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginBottom: BLOCK_GAP, padding: 0 },
  content: { flexGrow: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  count: { flexGrow: 1 },
});
