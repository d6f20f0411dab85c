import { randomLcg } from "d3-random";

/** A seeded generator, so that generated data is the same on every run. */
export function createRandom(seed: number) {
  const getFraction = randomLcg(seed);
  /** Both bounds are inclusive. */
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));
  const pickItem = <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item;
  return { getFraction, getInteger, pickItem };
}

export type Random = ReturnType<typeof createRandom>;
