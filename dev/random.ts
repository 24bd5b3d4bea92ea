import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = {
  chance(odds: number): boolean;
  below(limit: number): number;
  pick<Item>(items: readonly Item[]): Item;
};

export function seededRandom(seed: number): Random {
  const generator = mersenne(seed);
  const below = (limit: number): number => Math.floor(uniformFloat64(generator) * limit);
  return {
    below,
    chance: (odds) => uniformFloat64(generator) < odds,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
  };
}

export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));
