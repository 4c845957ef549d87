import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SeasonBestCard } from '@/components/marks/SeasonBestCard';
import { SeasonOverview } from '@/components/marks/SeasonOverview';
import { Text } from '@/components/ui/Text';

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
        <SeasonOverview
          card={<SeasonBestCard summary={summary} onSelectMark={setSelectedMarkId} />}
          tiles={<SeasonStatistics summary={summary} />}
        />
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
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 24 },
  filters: { flexShrink: 1 },
});
