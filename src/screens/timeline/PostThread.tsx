import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Post, Reply } from '@/api/schema';
import { deleteReply, getRepliesQuery, refreshTimeline, reportReply } from '@/api/timeline';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListCardCell } from '@/components/ui/ListCardCell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useViewer } from '@/hooks/useViewer';
import { BLOCK_GAP } from '@/theme/layout';

import { ConfirmActionSheet } from './ConfirmActionSheet';
import { PostCard } from './PostCard';
import { ReplyRow } from './ReplyRow';
import { ReportsBanner } from './ReportsBanner';
import { useReportedReplies } from './useReportedReplies';

const REPLY_ACTIONS = {
  removeReply: { icon: 'deleteOutline', sendRequest: deleteReply },
  reportReply: { icon: 'flagOutline', sendRequest: reportReply },
} as const;

interface Confirmation {
  action: keyof typeof REPLY_ACTIONS;
  replyId: string;
  isOpen: boolean;
}

interface PostThreadProps {
  post: Post;
  /** The list scrolls to this reply when it appears. */
  sentReplyId: string | null;
}

/** A post above its replies, oldest first. */
export function PostThread({ post, sentReplyId }: PostThreadProps): ReactElement {
  const { t } = useTranslation();
  const { user, isStaff } = useViewer();
  const isMotionReduced = useReducedMotion();
  const query = useInfiniteQuery(getRepliesQuery(post.id));
  const replies = [...(query.data ?? [])].reverse();
  const refreshControl = useRefreshControl(refreshTimeline);
  const reportedReplies = useReportedReplies().filter((reply) => reply.postId === post.id);
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const listRef = useRef<FlatList<Reply>>(null);
  const revealedReplyIdRef = useRef<string>(null);

  function revealSentReply(_contentWidth: number, contentHeight: number): void {
    const isListed = replies.some((reply) => reply.id === sentReplyId);
    if (!isListed || revealedReplyIdRef.current === sentReplyId) return;
    revealedReplyIdRef.current = sentReplyId;
    listRef.current?.scrollToOffset({ offset: contentHeight, animated: !isMotionReduced });
  }

  function renderReply({ item: reply, index }: ListRenderItemInfo<Reply>): ReactElement {
    const action = isStaff || reply.author.id === user.id ? 'removeReply' : 'reportReply';
    const isReported = reply.hasViewerReported || reportedReplies.some(({ id }) => id === reply.id);
    return (
      <ListCardCell isFirst={index === 0} isLast={index === replies.length - 1}>
        <ReplyRow
          reply={reply}
          reportLabel={isReported ? t('timeline.reported') : undefined}
          action={
            (action === 'removeReply' || !isReported) && (
              <IconButton
                isPlain
                hue="neutral"
                icon={REPLY_ACTIONS[action].icon}
                label={t(`timeline.${action}.label`, { name: reply.author.name })}
                onPress={() => setConfirmation({ action, replyId: reply.id, isOpen: true })}
              />
            )
          }
        />
      </ListCardCell>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={replies}
        keyExtractor={(reply) => reply.id}
        renderItem={renderReply}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
        refreshControl={refreshControl}
        onContentSizeChange={revealSentReply}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReportsBanner replyCount={reportedReplies.length} />
            <PostCard post={post} />
            <SectionHeader title={t('timeline.replies')} caption={String(post.replyCount)} />
            {query.hasNextPage && (
              <Button
                label={t('timeline.earlierReplies')}
                isSubmitting={query.isFetchingNextPage}
                style={styles.earlierButton}
                onPress={query.fetchNextPage}
              />
            )}
          </View>
        }
        ListFooterComponent={
          <QueryBoundary
            query={query}
            errorTitle={t('timeline.repliesLoadFailed')}
            skeleton={<SkeletonRows rowCount={3} />}
          >
            {({ length }) =>
              length === 0 && (
                <Text color="textSecondary" align="center" style={styles.empty}>
                  {t('timeline.noReplies')}
                </Text>
              )
            }
          </QueryBoundary>
        }
      />
      {confirmation && (
        <ConfirmActionSheet
          action={confirmation.action}
          isOpen={confirmation.isOpen}
          onClose={() => setConfirmation({ ...confirmation, isOpen: false })}
          onConfirm={() => REPLY_ACTIONS[confirmation.action].sendRequest(confirmation.replyId)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: BLOCK_GAP },
  header: { gap: BLOCK_GAP },
  earlierButton: { marginBottom: 8 },
  empty: { paddingVertical: 24 },
});
