import type { Poll } from '@/api/schema';

type Tally = Pick<Poll, 'voteCounts'>;

export function countVotes({ voteCounts }: Tally): number {
  return voteCounts.reduce((sum, voteCount) => sum + voteCount, 0);
}

/** Returns the indexes of the options with the most votes: several on a tie, none without votes. */
export function findLeadingIndexes({ voteCounts }: Tally): number[] {
  const maxCount = Math.max(1, ...voteCounts);
  return voteCounts.flatMap((voteCount, index) => (voteCount === maxCount ? [index] : []));
}
