import { useScrollToTop } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { getLockerQuery, refetchMessages } from '@/api/messages';
import { loadNextPage } from '@/api/pagedQuery';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SharedClipCard } from '@/components/SharedClipCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useSharedClips } from '@/hooks/useSharedClips';
import { type LockerItem, mergeLockerItems } from '@/lib/lockerItems';
import { BLOCK_GAP } from '@/theme/layout';

import { LockerMessageCard } from './LockerMessageCard';
import { LockerSkeleton } from './LockerSkeleton';

export function LockerList({ athleteId }: { athleteId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getLockerQuery(athleteId));
  const { sharedClips, refetch: refetchClips } = useSharedClips();
  const clips = sharedClips.filter((clip) => clip.athleteId === athleteId);
  const refreshControl = useRefreshControl(() => Promise.all([refetchMessages(), refetchClips()]));
  const listRef = useRef<FlatList<LockerItem>>(null);
  useScrollToTop(listRef);
  return (
    <QueryBoundary query={query} errorTitle={t('locker.loadFailed')} skeleton={<LockerSkeleton />}>
      {(messages) => (
        <FlatList
          ref={listRef}
          data={mergeLockerItems(messages, clips, query.hasNextPage)}
          keyExtractor={(item) => ('clip' in item ? item.clip.id : item.message.id)}
          renderItem={({ item, index }) =>
            'clip' in item ? (
              <SharedClipCard sharedClip={item} />
            ) : (
              <LockerMessageCard item={item} isFirst={index === 0} />
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon="locker"
              title={t('locker.emptyTitle')}
              message={t('locker.emptyMessage')}
            />
          }
          initialNumToRender={6}
          contentContainerStyle={styles.content}
          showsVerticalScrollIndicator={false}
          refreshControl={refreshControl}
          onEndReached={() => loadNextPage(query)}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: BLOCK_GAP, paddingBottom: BLOCK_GAP },
});
