import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { loadNextPage } from '@/api/pagedQuery';
import type { Post } from '@/api/schema';
import { getFeedQuery, refreshTimeline } from '@/api/timeline';
import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePendingUploads } from '@/hooks/usePendingUploads';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useViewer } from '@/hooks/useViewer';
import { BLOCK_GAP } from '@/theme/layout';

import { FeedPost } from './FeedPost';
import { PendingPostCard } from './PendingPostCard';
import { PostSkeleton } from './PostSkeleton';
import { ReportsBanner } from './ReportsBanner';
import { useReportedReplies } from './useReportedReplies';

export function TimelineScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { club, isStaff } = useViewer();
  const feed = useInfiniteQuery(getFeedQuery());
  const refreshControl = useRefreshControl(refreshTimeline);
  const reportedReplyCount = useReportedReplies().length;
  const uploads = usePendingUploads('post');
  const pendingPosts = uploads.filter(({ id }) => !feed.data?.some((post) => post.id === id));
  const listRef = useRef<FlatList<Post>>(null);
  useScrollToTop(listRef);

  const newestUploadId = uploads[0]?.id;
  useEffect(() => {
    if (newestUploadId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestUploadId]);

  const composeAction = {
    label: t('timeline.newPost'),
    icon: 'edit',
    onPress: () => navigation.navigate('PostCompose'),
  } as const;
  const header = (
    <View style={styles.header}>
      <ReportsBanner replyCount={reportedReplyCount} />
      {pendingPosts.map((upload) => (
        <PendingPostCard key={upload.id} upload={upload} />
      ))}
    </View>
  );
  // The boundary is inside the list, so that unsent posts stay visible when the feed fails to load.
  const footer = (
    <QueryBoundary
      query={feed}
      errorTitle={t('timeline.loadFailed')}
      skeleton={
        <>
          <PostSkeleton />
          <PostSkeleton hasMedia />
        </>
      }
    >
      {(posts) =>
        posts.length + pendingPosts.length === 0 ? (
          <EmptyState
            icon="timeline"
            title={t('timeline.empty.title')}
            message={t(isStaff ? 'timeline.empty.staffMessage' : 'timeline.empty.memberMessage')}
            action={isStaff ? { ...composeAction, label: t('timeline.empty.action') } : undefined}
          />
        ) : (
          feed.isFetchingNextPage && (
            <Skeleton>
              <PostSkeleton />
            </Skeleton>
          )
        )
      }
    </QueryBoundary>
  );

  return (
    <ScreenLayout
      isScrollable={false}
      overline={club.name}
      title={t('common.tabs.Timeline')}
      actions={isStaff && <IconButton {...composeAction} icon="add" hue="accent" />}
    >
      <FlatList
        ref={listRef}
        data={feed.data}
        keyExtractor={(post) => post.id}
        renderItem={({ item }) => <FeedPost post={item} />}
        initialNumToRender={4}
        windowSize={7}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
        refreshControl={refreshControl}
        onEndReached={() => loadNextPage(feed)}
        ListHeaderComponent={reportedReplyCount + pendingPosts.length > 0 ? header : null}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: BLOCK_GAP },
  header: { gap: BLOCK_GAP },
  footer: { flexGrow: 1 },
});
