import type { GraphEdge } from "../../types/graph";

/** The ids of each node's neighbors, in either direction. A node with no edge has no entry. */
export type Adjacency = Map<string, Set<string>>;

export function buildAdjacency(edges: readonly GraphEdge[]): Adjacency {
  const adjacency: Adjacency = new Map();
  for (const { fromId, toId } of edges) {
    adjacency.set(fromId, (adjacency.get(fromId) ?? new Set<string>()).add(toId));
    adjacency.set(toId, (adjacency.get(toId) ?? new Set<string>()).add(fromId));
  }
  return adjacency;
}

/** Maps each node that `rootIds` reach to its parent, in breadth-first order. A root maps to null. */
export function buildSpanningTree(adjacency: Adjacency, rootIds: readonly string[]) {
  const parentIds = new Map<string, string | null>(rootIds.map((id) => [id, null]));
  for (const id of parentIds.keys()) {
    for (const neighborId of adjacency.get(id) ?? []) {
      if (!parentIds.has(neighborId)) parentIds.set(neighborId, id);
    }
  }
  return parentIds;
}

/** Returns the component of `rootId` with neighbors in depth-first order, which keeps connected siblings together. */
export function sortDepthFirst(adjacency: Adjacency, rootId: string): Adjacency {
  const visitIndexes = new Map<string, number>();
  const stack = [rootId];
  const getDegree = (id: string) => adjacency.get(id)?.size ?? 0;
  const sortNeighbors = (id: string, getRank: (id: string) => number) =>
    [...(adjacency.get(id) ?? [])].sort((first, second) => getRank(first) - getRank(second));
  for (let id = stack.pop(); id !== undefined; id = stack.pop()) {
    if (visitIndexes.has(id)) continue;
    visitIndexes.set(id, visitIndexes.size);
    // The neighbor of lowest degree is visited first, so a chain of siblings is entered at its end.
    stack.push(...sortNeighbors(id, getDegree).reverse());
  }
  const getVisitIndex = (id: string) => visitIndexes.get(id) ?? 0;
  return new Map(
    [...visitIndexes.keys()].map((id) => [id, new Set(sortNeighbors(id, getVisitIndex))]),
  );
}
