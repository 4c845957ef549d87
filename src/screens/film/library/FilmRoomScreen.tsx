import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { refreshFilm } from '@/api/clips';
import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { type LibraryClip, toggleSelection } from '@/lib/film/clips';
import type { ScreenProps } from '@/navigation/types';
import { BLOCK_GAP, RADII } from '@/theme/layout';

import { AddClipSheets } from './AddClipSheets';
import { AthleteFilter } from './AthleteFilter';
import { CapacityCard } from './CapacityCard';
import { ClipCard } from './ClipCard';
import { ClipSheets, type ClipSheetState } from './ClipSheets';
import { RenderJobList } from './RenderJobList';
import { useClipLibrary } from './useClipLibrary';

const MIN_COLUMN_WIDTH = 240;

export function FilmRoomScreen({ navigation }: ScreenProps<'FilmRoom'>): ReactElement {
  const { t } = useTranslation();
  const columnCount = Math.max(2, Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH));
  const refreshControl = useRefreshControl(refreshFilm);
  const [athleteId, setAthleteId] = useState<string>();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isAdding, setIsAdding] = useState(false);
  const [sheetState, setSheetState] = useState<ClipSheetState>();
  const { query, hasMore, showMore } = useClipLibrary(athleteId, columnCount);
  const [clipAId, clipBId] = selectedIds;
  const hasClips = athleteId !== undefined || Boolean(query.data?.length);

  function handleClipPress(clip: LibraryClip): void {
    if (clip.isComposite) navigation.navigate('ClipPlayer', { clipId: clip.id });
    else if (clip.media.state === 'failed' && !selectedIds.includes(clip.id))
      setSheetState({ clip, sheet: 'menu' });
    else setSelectedIds(toggleSelection(selectedIds, clip.id));
  }

  function renderRow(row: LibraryClip[]): ReactElement {
    return (
      <View style={styles.row}>
        {Array.from({ length: columnCount }, (_, columnIndex) => row[columnIndex]).map(
          (clip, columnIndex) => (
            <View key={clip?.id ?? columnIndex} style={styles.cell}>
              {clip && (
                <ClipCard
                  clip={clip}
                  selectionIndex={selectedIds.indexOf(clip.id)}
                  onPress={() => handleClipPress(clip)}
                  onOpenMenu={() => setSheetState({ clip, sheet: 'menu' })}
                />
              )}
            </View>
          ),
        )}
      </View>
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
  const skeleton = (
    <>
      <SkeletonBlock height={96} radius={RADII.hero} />
      <SkeletonBlock height={250} />
      <SkeletonRows rowCount={3} />
    </>
  );

  return (
    <ScreenLayout
      title={t('film.title')}
      isScrollable={false}
      isFullWidth
      actions={
        <IconButton
          icon="video"
          hue="accent"
          label={t('film.add.title')}
          onPress={() => setIsAdding(true)}
        />
      }
      footer={
        hasClips && (
          <PrimaryButton
            label={
              clipBId
                ? t('film.library.compare')
                : t('film.library.pickMore', { count: 2 - selectedIds.length })
            }
            icon="compare"
            isDisabled={!clipBId}
            onPress={() =>
              clipAId && clipBId && navigation.navigate('FilmCompare', { clipAId, clipBId })
            }
          />
        )
      }
    >
      <QueryBoundary query={query} errorTitle={t('film.library.loadFailed')} skeleton={skeleton}>
        {(rows) => (
          <FlatList
            data={rows}
            renderItem={({ item }) => renderRow(item)}
            refreshControl={refreshControl}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
              <>
                <CapacityCard />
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
                <RenderJobList onShare={(clip) => setSheetState({ clip, sheet: 'share' })} />
              </>
            }
          />
        )}
      </QueryBoundary>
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
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: BLOCK_GAP },
  row: { flexDirection: 'row', gap: 8, marginBottom: 4 },
  cell: { flex: 1 },
});
