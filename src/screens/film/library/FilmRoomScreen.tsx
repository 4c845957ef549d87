import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { refreshFilm } from '@/api/clips';
import type { RenderJob } from '@/api/schema';
import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { type LibraryClip, toggleSelection } from '@/lib/film/clips';
import type { ScreenProps } from '@/navigation/types';
import { BLOCK_GAP, RAIL_WIDTH, TABLET_GUTTER } from '@/theme/layout';

import { AddClipSheets } from './AddClipSheets';
import { AthleteFilter } from './AthleteFilter';
import { CapacityCard } from './CapacityCard';
import { ClipCard, ClipCardSkeleton } from './ClipCard';
import { ClipRow } from './ClipRow';
import { ClipSheets, type ClipSheetState } from './ClipSheets';
import { RemoveJobSheet } from './RemoveJobSheet';
import { RenderJobList } from './RenderJobList';
import { useClipLibrary } from './useClipLibrary';

const MIN_COLUMN_WIDTH = 240;
const SIDE_PANEL_WIDTH = 400;

export function FilmRoomScreen({ navigation }: ScreenProps<'FilmRoom'>): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const gridWidth = useWindowDimensions().width - (isTablet ? RAIL_WIDTH + SIDE_PANEL_WIDTH : 0);
  const columnCount = Math.max(2, Math.floor(gridWidth / MIN_COLUMN_WIDTH));
  const refreshControl = useRefreshControl(refreshFilm);
  const [athleteId, setAthleteId] = useState<string>();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isAdding, setIsAdding] = useState(false);
  const [sheetState, setSheetState] = useState<ClipSheetState>();
  const [removal, setRemoval] = useState<{ job: RenderJob; isOpen: boolean }>();
  const { query, hasMore, showMore } = useClipLibrary(athleteId, columnCount);
  const [clipAId, clipBId] = selectedIds;
  const hasClips = athleteId !== undefined || Boolean(query.data?.length);

  function handleClipPress(clip: LibraryClip): void {
    if (clip.isComposite) navigation.navigate('ClipPlayer', { clipId: clip.id });
    else if (clip.media.state === 'failed' && !selectedIds.includes(clip.id))
      setSheetState({ clip, sheet: 'menu' });
    else setSelectedIds(toggleSelection(selectedIds, clip.id));
  }

  function renderClip(clip: LibraryClip | undefined): ReactNode {
    return (
      clip && (
        <ClipCard
          key={clip.id}
          clip={clip}
          selectionIndex={selectedIds.indexOf(clip.id)}
          onPress={() => handleClipPress(clip)}
          onOpenMenu={() => setSheetState({ clip, sheet: 'menu' })}
        />
      )
    );
  }

  const emptyState = hasClips ? (
    <EmptyState
      icon="filter"
      hue="relays"
      title={t('film.library.noMatchTitle')}
      message={t('film.library.noMatchMessage')}
    >
      <TextButton label={t('common.clearFilters')} onPress={() => setAthleteId(undefined)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="film"
      hue="relays"
      title={t('film.library.emptyTitle')}
      message={t('film.library.emptyMessage')}
      action={{ label: t('film.add.title'), icon: 'video', onPress: () => setIsAdding(true) }}
    />
  );
  const skeletonRow = <ClipRow columnCount={columnCount} renderCell={() => <ClipCardSkeleton />} />;
  const skeleton = (
    <>
      {!isTablet && <CapacityCard />}
      <SkeletonBlock width={64} height={12} />
      {skeletonRow}
      {skeletonRow}
      {!isTablet && <SkeletonRows rowCount={3} />}
    </>
  );
  const jobList = (
    <RenderJobList
      onShare={(clip) => setSheetState({ clip, sheet: 'share' })}
      onRemove={(job) => setRemoval({ job, isOpen: true })}
    />
  );
  const compareButton = hasClips && (
    <PrimaryButton
      label={
        clipBId
          ? t('film.library.compare')
          : t('film.library.pickMore', { count: 2 - selectedIds.length })
      }
      icon="compare"
      isDisabled={!clipBId}
      onPress={() => clipAId && clipBId && navigation.navigate('FilmCompare', { clipAId, clipBId })}
    />
  );

  return (
    <ScreenLayout
      title={t('film.title')}
      isScrollable={false}
      isFullWidth
      actions={
        <>
          <IconButton
            icon="video"
            hue="accent"
            label={t('film.add.title')}
            onPress={() => setIsAdding(true)}
          />
          {isTablet && compareButton}
        </>
      }
      footer={!isTablet && compareButton}
    >
      <View style={styles.columns}>
        <View style={styles.clips}>
          <QueryBoundary
            query={query}
            errorTitle={t('film.library.loadFailed')}
            skeleton={skeleton}
          >
            {(rows) => (
              <FlatList
                data={rows}
                renderItem={({ item: row }) => (
                  <ClipRow
                    columnCount={columnCount}
                    renderCell={(index) => renderClip(row[index])}
                  />
                )}
                refreshControl={refreshControl}
                showsVerticalScrollIndicator={false}
                contentContainerStyle={styles.content}
                ListHeaderComponent={
                  <>
                    {!isTablet && <CapacityCard />}
                    {hasClips && <AthleteFilter athleteId={athleteId} onChange={setAthleteId} />}
                  </>
                }
                ListEmptyComponent={emptyState}
                ListFooterComponent={
                  <>
                    {hasMore && (
                      <TextButton
                        label={t('film.library.showMore')}
                        icon="chevronDown"
                        onPress={showMore}
                      />
                    )}
                    {!isTablet && jobList}
                  </>
                }
              />
            )}
          </QueryBoundary>
        </View>
        {isTablet && (
          <ScrollView style={styles.sidePanel} contentContainerStyle={styles.sidePanelContent}>
            <CapacityCard />
            {jobList}
          </ScrollView>
        )}
      </View>
      <AddClipSheets
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        defaultAthleteId={athleteId}
        onAdded={(details) => details.athleteId !== athleteId && setAthleteId(undefined)}
      />
      {sheetState && (
        <ClipSheets
          state={sheetState}
          onChange={setSheetState}
          onDeleted={(clipId) => setSelectedIds((ids) => ids.filter((id) => id !== clipId))}
        />
      )}
      {removal && (
        <RemoveJobSheet {...removal} onClose={() => setRemoval({ ...removal, isOpen: false })} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: BLOCK_GAP },
  columns: { flex: 1, flexDirection: 'row', gap: TABLET_GUTTER },
  clips: { flex: 1 },
  sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH },
  sidePanelContent: { gap: BLOCK_GAP, paddingBottom: BLOCK_GAP },
});
