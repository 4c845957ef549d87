import type { InfiniteData, QueryKey, UseQueryOptions } from '@tanstack/react-query';

import { getApi, readData } from './client';
import {
  createPagedQuery,
  flattenPages,
  type Page,
  type PagedQueryOptions,
  updatePagedItems,
} from './pagedQuery';
import { queryClient } from './queryClient';
import type { Post, PostInput, ReactionEmoji, Reply, ReplyInput, ReportedReply } from './schema';

const ROOT_KEY = 'posts';
const FEED_KEY = [ROOT_KEY, 'feed'];

function getPostKey(postId: string): QueryKey {
  return [ROOT_KEY, 'detail', postId];
}

export function getFeedQuery(): PagedQueryOptions<Post> {
  return createPagedQuery(FEED_KEY, (query) => getApi().GET('/posts', { params: { query } }));
}

/** Starts from the feed's copy of the post, so that its screen opens at once and offline. */
export function getPostQuery(id: string): UseQueryOptions<Post> {
  return {
    queryKey: getPostKey(id),
    queryFn: () => readData(getApi().GET('/posts/{id}', { params: { path: { id } } })),
    initialData: () => {
      const feed = queryClient.getQueryData<InfiniteData<Page<Post>>>(FEED_KEY);
      return feed && flattenPages(feed).find((post) => post.id === id);
    },
    initialDataUpdatedAt: () => queryClient.getQueryState(FEED_KEY)?.dataUpdatedAt,
  };
}

export function getRepliesQuery(id: string): PagedQueryOptions<Reply> {
  return createPagedQuery([ROOT_KEY, 'replies', id], (query) =>
    getApi().GET('/posts/{id}/replies', { params: { path: { id }, query } }),
  );
}

export function getReportedRepliesQuery(): PagedQueryOptions<ReportedReply> {
  return createPagedQuery([ROOT_KEY, 'reportedReplies'], (query) =>
    getApi().GET('/reported-replies', { params: { query } }),
  );
}

/** Resolves once the mounted timeline queries have refetched. It never rejects. */
export function refreshTimeline(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
}

/** Applies `update` to both cached copies of a post: the feed's and its own. */
export function updateCachedPost(postId: string, update: (post: Post) => Post): void {
  queryClient.setQueryData<Post>(getPostKey(postId), (post) => post && update(post));
  queryClient.setQueryData<InfiniteData<Page<Post>>>(FEED_KEY, (feed) =>
    updatePagedItems(feed, (post) => (post.id === postId ? update(post) : post)),
  );
}

async function writeAndRefresh(call: Promise<{ data?: unknown }>): Promise<void> {
  await readData(call);
  await refreshTimeline();
}

export function createPost(body: PostInput): Promise<void> {
  return writeAndRefresh(getApi().POST('/posts', { body }));
}

export async function deletePost(id: string): Promise<void> {
  await readData(getApi().DELETE('/posts/{id}', { params: { path: { id } } }));
  // The post's own queries would be refused, and show an error on the screen that is closing.
  await queryClient.invalidateQueries({
    queryKey: [ROOT_KEY],
    predicate: ({ queryKey }) => !queryKey.includes(id),
  });
}

export async function saveReaction(
  id: string,
  emoji: ReactionEmoji,
  hasReacted: boolean,
): Promise<void> {
  const path = '/posts/{id}/reactions/{emoji}';
  const options = { params: { path: { id, emoji } } };
  await readData(hasReacted ? getApi().PUT(path, options) : getApi().DELETE(path, options));
}

export function createReply(id: string, body: ReplyInput): Promise<void> {
  return writeAndRefresh(getApi().POST('/posts/{id}/replies', { params: { path: { id } }, body }));
}

export function deleteReply(id: string): Promise<void> {
  return writeAndRefresh(getApi().DELETE('/replies/{id}', { params: { path: { id } } }));
}

export function reportReply(id: string): Promise<void> {
  return writeAndRefresh(getApi().POST('/replies/{id}/reports', { params: { path: { id } } }));
}

export function dismissReplyReports(id: string): Promise<void> {
  return writeAndRefresh(getApi().DELETE('/replies/{id}/reports', { params: { path: { id } } }));
}
