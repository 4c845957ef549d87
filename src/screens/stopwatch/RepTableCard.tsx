import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useMembersById } from '@/hooks/useMembers';
import { EMPTY_VALUE } from '@/lib/markFormat';
import type { RepTable, RepTableRow } from '@/lib/stopwatch/repTable';
import { formatLapTime } from '@/lib/stopwatch/timeFormat';
import { createStyleHook } from '@/theme/createStyleHook';

const ROW_HEIGHT = 48;

/** The athlete-by-rep table. Names stay in place while the times scroll sideways. */
export function RepTableCard({ table }: { table: RepTable }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const membersById = useMembersById();
  const cell = [styles.cell, { height: ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale) }];
  const getName = (row: RepTableRow): string =>
    membersById.get(row.athleteId)?.name ?? t('stopwatch.laps.noAthlete');

  function renderColumn(
    heading: string,
    getTimeMs: (row: RepTableRow) => number | undefined,
  ): ReactElement {
    return (
      <View key={heading} style={styles.timeColumn}>
        <View style={[cell, styles.headerCell]}>
          <Text variant="overline" color="textSecondary" align="right">
            {heading}
          </Text>
        </View>
        {table.rows.map((row) => {
          const timeMs = getTimeMs(row);
          const time = timeMs === undefined ? EMPTY_VALUE : formatLapTime(timeMs);
          return (
            <View
              key={row.athleteId}
              accessible
              aria-label={`${getName(row)}, ${heading}: ${time}`}
              style={cell}
            >
              <Text
                variant="numeralS"
                align="right"
                color={timeMs === row.bestMs ? 'accent' : 'text'}
              >
                {time}
              </Text>
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.nameColumn}>
        <View style={[cell, styles.headerCell]}>
          <Text variant="overline" color="textSecondary">
            {t('stopwatch.session.athlete')}
          </Text>
        </View>
        {table.rows.map((row) => (
          <View key={row.athleteId} style={cell}>
            <Text variant="label" numberOfLines={2}>
              {getName(row)}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView horizontal contentContainerStyle={styles.timeColumn}>
        {renderColumn(t('stopwatch.session.average'), (row) => row.averageMs)}
        {renderColumn(t('stopwatch.session.best'), (row) => row.bestMs)}
        {table.repNumbers.map((number) =>
          renderColumn(t('stopwatch.rep', { number }), (row) => row.timesMsByRep.get(number)),
        )}
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', padding: 0 },
  nameColumn: { width: '33%', borderRightWidth: 1, borderColor: colors.border },
  timeColumn: { flexGrow: 1 },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  headerCell: { borderTopWidth: 0, backgroundColor: colors.surfaceRaised },
}));
