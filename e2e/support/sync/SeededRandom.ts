import { createRandom } from '@test/createRandom';

export class SeededRandom {
  private readonly getRandom;

  constructor(seed: string) {
    this.getRandom = createRandom(seed);
  }

  /** Returns an integer in [0, limit). */
  pickIndex(limit: number) {
    return Math.floor(this.getRandom() * limit);
  }

  pickItem<Item>(items: readonly Item[]) {
    return items[this.pickIndex(items.length)]!;
  }
}
