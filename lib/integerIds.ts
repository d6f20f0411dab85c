// These ids are small non-negative integers, so they index arrays, which is far faster than a Map.

export type IdPair = readonly [number, number];

/** Returns a function that finds the index of an id in `ids`, or -1, in constant time. */
export function createIndexFinder(ids: readonly number[]) {
  const maxId = ids.reduce((max, id) => (id > max ? id : max), 0);
  const indexById = new Int32Array(maxId + 1).fill(-1);
  ids.forEach((id, index) => (indexById[id] = index));
  return (id: number) => indexById[id] ?? -1;
}

/** Returns, for each id, the index of the first id that `pairs` connect it to (union-find). */
function findRootIndexes(ids: readonly number[], pairs: readonly IdPair[]): number[] {
  const findIndex = createIndexFinder(ids);
  const parentIndexes = ids.map((_, index) => index);

  function findRootIndex(index: number): number {
    let rootIndex = index;
    while (parentIndexes[rootIndex] !== rootIndex) rootIndex = parentIndexes[rootIndex] as number;
    parentIndexes[index] = rootIndex;
    return rootIndex;
  }

  for (const pair of pairs) {
    const firstIndex = findIndex(pair[0]);
    const secondIndex = findIndex(pair[1]);
    if (firstIndex < 0 || secondIndex < 0) continue;
    const firstRoot = findRootIndex(firstIndex);
    const secondRoot = findRootIndex(secondIndex);
    parentIndexes[Math.max(firstRoot, secondRoot)] = Math.min(firstRoot, secondRoot);
  }
  return parentIndexes.map(findRootIndex);
}

/** Moves the ids that `pairs` connect up to the first of them, and otherwise keeps the order. */
export function groupConnectedIds(ids: readonly number[], pairs: readonly IdPair[]): number[] {
  const idCount = ids.length;
  // Each key orders by `rootIndex` and then by `index`. A typed array sorts with no callback.
  const sortKeys = new Float64Array(
    findRootIndexes(ids, pairs).map((rootIndex, index) => rootIndex * idCount + index),
  ).sort();
  return ids.map((_, index) => ids[(sortKeys[index] as number) % idCount] as number);
}
