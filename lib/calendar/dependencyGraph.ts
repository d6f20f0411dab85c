import type { DependencyEdge } from "../../types/calendar";
import { groupBy } from "../collections";

/** Orders `edges` so that every edge into a task comes before every edge out of it. */
export function sortEdgesTopologically(edges: readonly DependencyEdge[]): DependencyEdge[] {
  const edgesByPredecessorId = groupBy(edges, (edge) => edge.predecessorId);
  const inDegreeById = new Map<string, number>();
  for (const { successorId } of edges) {
    inDegreeById.set(successorId, (inDegreeById.get(successorId) ?? 0) + 1);
  }

  // `sortedEdges` is also the queue: the loop visits the edges that it appends.
  const sortedEdges = edges.filter((edge) => !inDegreeById.has(edge.predecessorId));
  for (const { successorId } of sortedEdges) {
    const inDegree = (inDegreeById.get(successorId) ?? 0) - 1;
    inDegreeById.set(successorId, inDegree);
    if (inDegree === 0) sortedEdges.push(...(edgesByPredecessorId.get(successorId) ?? []));
  }
  return sortedEdges;
}

interface Chain {
  lastTaskId: string;
  previous: Chain | null;
  dayCount: number;
  taskCount: number;
}

function isLongerChain(chain: Chain, other: Chain | undefined): boolean {
  return !other || (chain.dayCount - other.dayCount || chain.taskCount - other.taskCount) > 0;
}

/** Returns the path with the most days, or on a tie the most tasks. Null if `edges` is empty. */
export function findLongestChain(
  edges: readonly DependencyEdge[],
  dayCountById: ReadonlyMap<string, number>,
): { taskIds: string[]; dayCount: number } | null {
  const extendChain = (previous: Chain | null, lastTaskId: string): Chain => ({
    lastTaskId,
    previous,
    dayCount: (previous?.dayCount ?? 0) + (dayCountById.get(lastTaskId) ?? 0),
    taskCount: (previous?.taskCount ?? 0) + 1,
  });

  const chainByLastTaskId = new Map<string, Chain>();
  let longestChain: Chain | undefined;
  for (const { predecessorId, successorId } of sortEdgesTopologically(edges)) {
    const previous = chainByLastTaskId.get(predecessorId) ?? extendChain(null, predecessorId);
    const chain = extendChain(previous, successorId);
    if (isLongerChain(chain, chainByLastTaskId.get(successorId))) {
      chainByLastTaskId.set(successorId, chain);
    }
    if (isLongerChain(chain, longestChain)) longestChain = chain;
  }
  if (!longestChain) return null;

  const taskIds: string[] = [];
  for (let chain: Chain | null = longestChain; chain; chain = chain.previous) {
    taskIds.push(chain.lastTaskId);
  }
  return { taskIds: taskIds.reverse(), dayCount: longestChain.dayCount };
}
