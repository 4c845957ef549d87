import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SeasonSkeleton } from '@/components/marks/SeasonSkeleton';
import { SeasonPicker } from '@/components/SeasonPicker';
import { SyncedDataBoundary } from '@/components/SyncedDataBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextButton } from '@/components/ui/TextButton';
import { useIsLandscapePhone, useIsTablet } from '@/hooks/useIsTablet';
import { useLoadStatus } from '@/hooks/useSyncStatus';

import { AlmanacShareButton } from './AlmanacShareButton';
import { ChartView } from './ChartView';
import { MarkFilters } from './MarkFilters';
import { MarksTable } from './MarksTable';
import { SubjectPicker } from './SubjectPicker';
import { TabletView } from './TabletView';
import { useAlmanac } from './useAlmanac';
import { useMarkTable } from './useMarkTable';

export function AlmanacScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const isLandscapePhone = useIsLandscapePhone();
  const isLoaded = useLoadStatus() === 'ready';
  const almanac = useAlmanac();
  const table = useMarkTable(almanac.rows, isTablet ? almanac.subject : undefined);
  const hasMarks = isLoaded && almanac.summaries.length > 0;
  const isEmpty = isLoaded && !hasMarks;
  const { isTableShown } = almanac;
  const { athlete, discipline } = almanac.subject;
  const isSubjectShown = isTablet || almanac.view === 'chart';
  const entryParams = isSubjectShown
    ? { athleteId: athlete?.id, disciplineId: discipline?.id }
    : {};
  const newMarkAction = {
    label: t('marks.newMark'),
    icon: 'add',
    onPress: () => navigation.navigate('MarkEntry', entryParams),
  } as const;

  const viewControl = !isTablet && !isEmpty && (
    <SegmentedControl
      label={t('almanac.view')}
      options={[
        { value: 'chart', label: t('almanac.seasonChart') },
        { value: 'table', label: t('almanac.allMarks') },
      ]}
      value={almanac.view}
      onChange={almanac.selectView}
      style={isLandscapePhone && styles.headerViewControl}
    />
  );

  function renderContent(): ReactElement {
    if (isEmpty) {
      return (
        <EmptyState
          icon="chart"
          title={t('almanac.emptyTitle')}
          message={t('almanac.emptyMessage')}
          action={newMarkAction}
        >
          <TextButton
            label={t('almanac.importResults')}
            onPress={() => navigation.navigate('ResultsImport')}
          />
        </EmptyState>
      );
    }
    if (isTablet) return <TabletView almanac={almanac} table={table} />;
    if (!isTableShown) return <ChartView almanac={almanac} />;
    return (
      <View style={styles.table}>
        <MarkFilters hasSubjectFilters almanac={almanac} table={table} />
        <MarksTable table={table} />
      </View>
    );
  }

  return (
    <ScreenLayout
      isFullWidth
      isScrollable={!hasMarks}
      title={t('common.tabs.Almanac')}
      overline={<SeasonPicker hasAllTime selection={almanac.seasonSelection} />}
      actions={
        <>
          {isLandscapePhone && viewControl}
          {hasMarks && isTablet && (
            <SubjectPicker hasAllDisciplines almanac={almanac} style={styles.headerPicker} />
          )}
          {hasMarks && (
            <AlmanacShareButton
              almanac={almanac}
              tableRows={isTableShown ? table.rows : undefined}
            />
          )}
          {!isEmpty &&
            (isTablet ? (
              <PrimaryButton {...newMarkAction} />
            ) : (
              <IconButton hue="accent" {...newMarkAction} />
            ))}
        </>
      }
    >
      {!isLandscapePhone && viewControl}
      <SyncedDataBoundary
        errorTitle={t('almanac.loadFailed')}
        skeleton={<SeasonSkeleton tileCount={isTablet ? 3 : 2} />}
      >
        {renderContent()}
      </SyncedDataBoundary>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, gap: 4, paddingTop: 4 },
  headerPicker: { width: '42%' },
  headerViewControl: { width: 300 },
});
