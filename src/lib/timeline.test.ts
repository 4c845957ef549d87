import type { Post } from '@/api/schema';

import { applyReaction, getReaction, postSchema } from './timeline';

const POST = { reactions: [{ emoji: 'flame', count: 3, hasViewerReacted: true }] } as Post;

test('a first reaction starts its count at 1', () => {
  expect(getReaction(applyReaction(POST, 'clap', true), 'clap').count).toBe(1);
});

test('removing a reaction lowers its count', () => {
  expect(getReaction(applyReaction(POST, 'flame', false), 'flame').count).toBe(2);
});

test('a reaction that a refetch already includes is not counted twice', () => {
  expect(getReaction(applyReaction(POST, 'flame', true), 'flame').count).toBe(3);
});

test('a blank post without files is invalid', () => {
  expect(() => postSchema.validateSync({ body: ' \n', files: [] })).toThrow('post_empty');
});

test('a post with a file needs no text', () => {
  expect(postSchema.isValidSync({ body: '', files: [{}] })).toBe(true);
});
