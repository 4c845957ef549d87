import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Member } from '@/api/schema';
import { ExportRow } from '@/components/ExportRow';
import { LatestMarks } from '@/components/marks/LatestMarks';
import { OtherDisciplines } from '@/components/marks/OtherDisciplines';
import { SeasonBestCard } from '@/components/marks/SeasonBestCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { MetricTile } from '@/components/ui/MetricTile';
import { useExport } from '@/hooks/useExport';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { SeasonSelection } from '@/hooks/useSelectedSeason';
import { useViewer } from '@/hooks/useViewer';
import { formatAttendedRatio } from '@/lib/attendanceSummary';
import { formatImprovement } from '@/lib/markFormat';
import { computeMeanImprovement, countRecords } from '@/lib/markSeries';
import { getFirstName } from '@/lib/names';
import { shareSeasonReport } from '@/services/exports';
import { syncNow } from '@/services/syncedData';
import { BLOCK_GAP } from '@/theme/layout';

import { AttendanceCard } from './AttendanceCard';
import { PersonalRecordList } from './PersonalRecordList';
import { RecentWorkouts } from './RecentWorkouts';
import { useProgress } from './useProgress';

interface AthleteProgressProps {
  athlete: Member;
  selection: SeasonSelection;
}

export function AthleteProgress({ athlete, selection }: AthleteProgressProps): ReactElement {
  const { t } = useTranslation();
  const { canSee } = useViewer();
  const { runExport } = useExport();
  const scrollRef = useRef<ScrollView>(null);
  const refreshControl = useRefreshControl(syncNow);
  const progress = useProgress(athlete.id, selection.range);
  const { summaries, chartedSummary, attendance } = progress;

  function chartDiscipline(disciplineId: string): void {
    progress.selectDiscipline(disciplineId);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {chartedSummary && (
        <>
          <View style={styles.metrics}>
            <MetricTile
              value={String(countRecords(summaries))}
              label={t('progress.recordCount')}
              icon="star"
              hue="personalRecord"
            />
            <MetricTile
              value={formatImprovement(computeMeanImprovement(summaries))}
              label={t('progress.meanImprovement')}
              icon="trendingUp"
              hue="accent"
            />
            {attendance && (
              <MetricTile
                value={formatAttendedRatio(attendance)}
                label={t('progress.practices')}
                icon="checkAll"
                hue="distance"
              />
            )}
          </View>
          <SeasonBestCard summary={chartedSummary} />
          <OtherDisciplines
            summaries={summaries.filter((summary) => summary !== chartedSummary)}
            onSelect={chartDiscipline}
          />
          <LatestMarks summary={chartedSummary} />
        </>
      )}
      {!chartedSummary && canSee('marks') && (
        <EmptyState
          icon="chart"
          title={t('progress.emptyTitle')}
          message={t('progress.emptyMessage', { name: getFirstName(athlete.name) })}
        />
      )}
      <PersonalRecordList allSeries={progress.allSeries} />
      {canSee('marks') && <RecentWorkouts athleteId={athlete.id} range={selection.range} />}
      {attendance && <AttendanceCard summary={attendance} />}
      {chartedSummary && (
        <ListCard>
          <ExportRow
            kind="seasonReport"
            subtitle={t('dataExport.seasonReportHint')}
            onPress={() => runExport((context) => shareSeasonReport(summaries, selection, context))}
          />
        </ListCard>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: BLOCK_GAP, paddingBottom: BLOCK_GAP },
  metrics: { flexDirection: 'row', gap: 8 },
});
