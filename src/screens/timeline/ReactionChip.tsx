import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post, ReactionEmoji } from '@/api/schema';
import { saveReaction, updateCachedPost } from '@/api/timeline';
import { Chip } from '@/components/ui/Chip';
import { applyReaction, getReaction } from '@/lib/timeline';
import { showErrorToast } from '@/stores/toastStore';

/** Shows a tap at once, and reverts it if the server does not store it. */
export function ReactionChip({ post, emoji }: { post: Post; emoji: ReactionEmoji }): ReactElement {
  const { t } = useTranslation();
  const mutation = useMutation({
    // Mutations of one scope run in order, so quick taps cannot overtake each other.
    scope: { id: `reaction:${post.id}:${emoji}` },
    mutationFn: (hasReacted: boolean) => saveReaction(post.id, emoji, hasReacted),
    onSuccess: (_result, hasReacted) =>
      updateCachedPost(post.id, (cachedPost) => applyReaction(cachedPost, emoji, hasReacted)),
    onError: showErrorToast,
  });
  const displayedPost = mutation.isPending ? applyReaction(post, emoji, mutation.variables) : post;
  const { count, hasViewerReacted } = getReaction(displayedPost, emoji);
  return (
    <Chip
      icon={emoji}
      label={count > 0 ? String(count) : ''}
      aria-label={`${t(`timeline.reactions.${emoji}`)}, ${count}`}
      isSelected={hasViewerReacted}
      onPress={() => mutation.mutate(!hasViewerReacted)}
    />
  );
}
