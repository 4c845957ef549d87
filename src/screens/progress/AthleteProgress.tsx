import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Member } from '@/api/schema';
import { ExportRow } from '@/components/ExportRow';
import { LatestMarks } from '@/components/marks/LatestMarks';
import { OtherDisciplines } from '@/components/marks/OtherDisciplines';
import { SeasonBestCard } from '@/components/marks/SeasonBestCard';
import { SeasonOverview } from '@/components/marks/SeasonOverview';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { useScrollViewReset } from '@/components/ui/useScrollViewReset';
import { useExport } from '@/hooks/useExport';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { SeasonSelection } from '@/hooks/useSelectedSeason';
import { useViewer } from '@/hooks/useViewer';
import { getFirstName } from '@/lib/names';
import { shareSeasonReport } from '@/services/exports';
import { syncNow } from '@/services/syncedData';
import { BLOCK_GAP } from '@/theme/layout';

import { AttendanceCard } from './AttendanceCard';
import { PersonalRecordList } from './PersonalRecordList';
import { RecentWorkouts } from './RecentWorkouts';
import { SeasonMetrics } from './SeasonMetrics';
import { useProgress } from './useProgress';

interface AthleteProgressProps {
  athlete: Member;
  selection: SeasonSelection;
}

export function AthleteProgress({ athlete, selection }: AthleteProgressProps): ReactElement {
  const { t } = useTranslation();
  const { canSee } = useViewer();
  const { runExport } = useExport();
  const isTablet = useIsTablet();
  const [scrollRef, scrollToTop] = useScrollViewReset();
  const refreshControl = useRefreshControl(syncNow);
  const progress = useProgress(athlete.id, selection.range);
  const { allSeries, summaries, chartedSummary, attendance } = progress;
  const columnStyle = [styles.sections, isTablet && styles.fill];

  function chartDiscipline(disciplineId: string): void {
    progress.selectDiscipline(disciplineId);
    scrollToTop();
  }

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {chartedSummary && (
        <SeasonOverview
          tiles={<SeasonMetrics summaries={summaries} attendance={attendance} />}
          card={<SeasonBestCard summary={chartedSummary} />}
        />
      )}
      {!chartedSummary && canSee('marks') && (
        <EmptyState
          icon="chart"
          title={t('progress.emptyTitle')}
          message={t('progress.emptyMessage', { name: getFirstName(athlete.name) })}
        />
      )}
      <View style={[styles.sections, isTablet && styles.sideBySide]}>
        {allSeries.length > 0 && (
          <View style={columnStyle}>
            <OtherDisciplines
              summaries={summaries.filter((summary) => summary !== chartedSummary)}
              onSelect={chartDiscipline}
            />
            {chartedSummary && <LatestMarks summary={chartedSummary} />}
            <PersonalRecordList allSeries={allSeries} />
          </View>
        )}
        <View style={columnStyle}>
          {attendance && <AttendanceCard summary={attendance} />}
          {canSee('marks') && <RecentWorkouts athleteId={athlete.id} range={selection.range} />}
          {chartedSummary && (
            <ListCard>
              <ExportRow
                kind="seasonReport"
                subtitle={t('dataExport.seasonReportHint')}
                onPress={() =>
                  runExport((context) => shareSeasonReport(summaries, selection, context))
                }
              />
            </ListCard>
          )}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: BLOCK_GAP, paddingBottom: BLOCK_GAP },
  sections: { gap: BLOCK_GAP },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
});
