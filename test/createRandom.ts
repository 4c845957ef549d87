import { createHash } from 'node:crypto';

/** Returns a generator of numbers in [0, 1) whose sequence depends only on `seed`. */
export function createRandom(seed: number | string) {
  let counter = 0;
  return () =>
    createHash('sha256').update(`${seed}:${counter++}`).digest().readUInt32BE() / 2 ** 32;
}
