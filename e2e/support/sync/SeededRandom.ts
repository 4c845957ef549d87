import { createHash } from 'node:crypto';

/** Derives each number from the seed and a counter, so one seed always gives one sequence. */
export class SeededRandom {
  private counter = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer in [0, limit). */
  pickIndex(limit: number) {
    this.counter += 1;
    return (
      createHash('sha256').update(`${this.seed}:${this.counter}`).digest().readUInt32BE() % limit
    );
  }

  pickItem<Item>(items: readonly Item[]) {
    return items[this.pickIndex(items.length)]!;
  }
}
