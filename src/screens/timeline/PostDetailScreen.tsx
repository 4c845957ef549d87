import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { deletePost, getPostQuery } from '@/api/timeline';
import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { useViewer } from '@/hooks/useViewer';
import type { ScreenProps } from '@/navigation/types';
import { discardUpload } from '@/services/uploads/uploads';

import { ConfirmActionSheet } from './ConfirmActionSheet';
import { PostSkeleton } from './PostSkeleton';
import { PostThread } from './PostThread';
import { ReplyComposer } from './ReplyComposer';

export function PostDetailScreen({ navigation, route }: ScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation();
  const { postId, isReplying = false } = route.params;
  const { user, isStaff } = useViewer();
  const query = useQuery(getPostQuery(postId));
  const [isRemoving, setIsRemoving] = useState(false);
  const [sentReplyId, setSentReplyId] = useState<string | null>(null);
  const isRemoved = getErrorCode(query.error) === 'access_denied';
  const post = isRemoved ? undefined : query.data;

  async function removePost(): Promise<void> {
    await deletePost(postId);
    // An upload whose response was lost would create the post again.
    await discardUpload(postId);
    navigation.goBack();
  }

  return (
    <ScreenLayout
      isScrollable={false}
      overline={t('common.tabs.Timeline')}
      title={t(post?.isAnnouncement ? 'timeline.announcement' : 'timeline.post')}
      actions={
        post &&
        (isStaff || post.author.id === user.id) && (
          <IconButton
            icon="deleteOutline"
            label={t('timeline.removePost.action')}
            onPress={() => setIsRemoving(true)}
          />
        )
      }
      footer={
        post && (
          <ReplyComposer
            key={postId}
            postId={postId}
            autoFocus={isReplying}
            onSend={setSentReplyId}
          />
        )
      }
    >
      {isRemoved ? (
        <EmptyState
          icon="timeline"
          hue="neutral"
          title={t('timeline.removed.title')}
          message={t('timeline.removed.message')}
        />
      ) : (
        <QueryBoundary
          query={query}
          errorTitle={t('timeline.postLoadFailed')}
          skeleton={<PostSkeleton hasMedia />}
        >
          {(loadedPost) => <PostThread key={postId} post={loadedPost} sentReplyId={sentReplyId} />}
        </QueryBoundary>
      )}
      <ConfirmActionSheet
        action="removePost"
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        onConfirm={removePost}
      />
    </ScreenLayout>
  );
}
