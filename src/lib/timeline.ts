import * as yup from 'yup';

import type { Post, ReactionEmoji, ReactionSummary } from '@/api/schema';

export const REACTION_EMOJIS: readonly ReactionEmoji[] = ['flame', 'clap', 'heart'];
export const MAX_POST_FILE_COUNT = 10;
export const MAX_BODY_LENGTH = 10_000;

const MIN_FRAME_ASPECT_RATIO = 4 / 5;
const MAX_FRAME_ASPECT_RATIO = 16 / 9;

export const postSchema = yup.object({
  files: yup.array(),
  body: yup
    .string()
    .trim()
    .max(MAX_BODY_LENGTH, 'too_long')
    .when('files', ([files], body) => (files.length === 0 ? body.required('post_empty') : body)),
});

export const replySchema = yup.object({
  body: yup.string().trim().required('required').max(MAX_BODY_LENGTH, 'too_long'),
});

export function getReaction(post: Post, emoji: ReactionEmoji): ReactionSummary {
  return (
    post.reactions.find((reaction) => reaction.emoji === emoji) ?? {
      emoji,
      count: 0,
      hasViewerReacted: false,
    }
  );
}

/** Returns `post` as it will be once the server has stored the viewer's choice. */
export function applyReaction(post: Post, emoji: ReactionEmoji, hasViewerReacted: boolean): Post {
  const reaction = getReaction(post, emoji);
  if (reaction.hasViewerReacted === hasViewerReacted) return post;
  const count = reaction.count + (hasViewerReacted ? 1 : -1);
  const otherReactions = post.reactions.filter((other) => other !== reaction);
  return { ...post, reactions: [...otherReactions, { emoji, count, hasViewerReacted }] };
}

/** Returns the shape of a picture in the feed, which crops very tall and very wide ones. */
export function getFrameAspectRatio({ width, height }: { width: number; height: number }): number {
  return Math.min(MAX_FRAME_ASPECT_RATIO, Math.max(MIN_FRAME_ASPECT_RATIO, width / height));
}
