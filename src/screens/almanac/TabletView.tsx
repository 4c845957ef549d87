import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SeasonBestCard } from '@/components/marks/SeasonBestCard';
import { Text } from '@/components/ui/Text';
import { BLOCK_GAP } from '@/theme/layout';

import { DisciplineRanking } from './DisciplineRanking';
import { MarkFilters } from './MarkFilters';
import { MarksTable } from './MarksTable';
import { SeasonStatistics } from './SeasonStatistics';
import type { Almanac } from './useAlmanac';
import type { MarkTable } from './useMarkTable';

/** The chart or the ranking above the table. With no single discipline, the table has the screen. */
export function TabletView({
  almanac,
  table,
}: {
  almanac: Almanac;
  table: MarkTable;
}): ReactElement {
  const { t } = useTranslation();
  const [selectedMarkId, setSelectedMarkId] = useState<string>();
  const { athlete, discipline, disciplineSummaries } = almanac.subject;
  const [summary] = disciplineSummaries;
  return (
    <View style={styles.view}>
      {discipline && athlete && summary && (
        <View style={styles.overview}>
          <SeasonBestCard summary={summary} onSelectMark={setSelectedMarkId} style={styles.card} />
          <SeasonStatistics summary={summary} />
        </View>
      )}
      {discipline && !athlete && <DisciplineRanking almanac={almanac} />}
      <View style={styles.toolbar}>
        <Text role="heading" variant="heading">
          {t('almanac.allMarks')}
        </Text>
        <View style={styles.filters}>
          <MarkFilters almanac={almanac} table={table} />
        </View>
      </View>
      <MarksTable isWide table={table} selectedMarkId={selectedMarkId} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, gap: 4 },
  overview: { flexDirection: 'row', gap: BLOCK_GAP },
  card: { flex: 1 },
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 24 },
  filters: { flexShrink: 1 },
});
