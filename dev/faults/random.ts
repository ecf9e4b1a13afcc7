import { hash } from 'node:crypto';

export interface Random {
  /** Returns an integer from 0 to `bound` - 1. */
  getInteger(bound: number): number;
  pick<Item>(items: readonly Item[]): Item;
  shuffle<Item>(items: readonly Item[]): Item[];
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string): Random {
  let drawCount = 0;
  const getInteger = (bound: number): number =>
    hash('sha256', `${seed}:${drawCount++}`, 'buffer').readUInt32BE() % bound;

  return {
    getInteger,
    pick(items) {
      const item = items[getInteger(items.length)];
      if (item === undefined) throw new RangeError('Expected at least one item');
      return item;
    },
    shuffle: (items) =>
      items
        .map((item) => ({ item, rank: getInteger(2 ** 32) }))
        .sort((left, right) => left.rank - right.rank)
        .map(({ item }) => item),
  };
}
