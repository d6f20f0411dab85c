import { forceCollide, forceLink, forceManyBody, forceSimulation } from "d3-force";
import { CELL_WIDTH, EDGE_LENGTH, NODE_RADIUS } from "../../constants/graph";
import type { GraphEdge } from "../../types/graph";
import { buildSpanningTree, sortDepthFirst, type Adjacency } from "./adjacency";
import { getSegmentDistance, hasCrossing } from "./geometry";
import { OccupancyGrid } from "./OccupancyGrid";
import { orientComponent, type LayoutLink, type LayoutNode } from "./orientation";

const INITIAL_ALPHA = 0.5;
const FINAL_ALPHA = 0.05;
const BARNES_HUT_THETA = 1.5;
const CHARGE_STRENGTH = -900;
/** Repulsion stretches a link to about `EDGE_LENGTH`. */
const LINK_DISTANCE = 0.85 * EDGE_LENGTH;
const COLLISION_TICK_COUNT = 5;
const MIN_EDGE_CLEARANCE = 2 * NODE_RADIUS;

export interface Component {
  nodeIds: string[];
  edges: GraphEdge[];
}

interface ComponentOptions {
  adjacency: Adjacency;
  tickCount: number;
  /** The number of start positions to try. */
  attemptCount: number;
  preferredWidth: number;
}

/** Draws a spanning tree in rings around `rootId`, which starts with few crossings. */
function buildRadialTree(rootId: string, adjacency: Adjacency): LayoutNode[] {
  const entries = [...buildSpanningTree(sortDepthFirst(adjacency, rootId), [rootId])].map(
    ([id, parentId]) => ({
      id,
      parentId,
      depth: 0,
      leafCount: 0,
      nextLeafIndex: 0,
    }),
  );
  const entryById = new Map<string | null, (typeof entries)[number]>(
    entries.map((entry) => [entry.id, entry]),
  );

  let totalLeafCount = 0;
  for (const entry of [...entries].reverse()) {
    entry.leafCount ||= 1;
    const parent = entryById.get(entry.parentId);
    if (parent) parent.leafCount += entry.leafCount;
    else totalLeafCount = entry.leafCount;
  }

  return entries.map((entry) => {
    const parent = entryById.get(entry.parentId);
    if (parent) {
      entry.depth = parent.depth + 1;
      entry.nextLeafIndex = parent.nextLeafIndex;
      parent.nextLeafIndex += entry.leafCount;
    }
    const angle = (2 * Math.PI * (entry.nextLeafIndex + entry.leafCount / 2)) / totalLeafCount;
    const radius = entry.depth * EDGE_LENGTH;
    return { id: entry.id, x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });
}

function buildLinks(nodes: LayoutNode[], edges: GraphEdge[]): LayoutLink[] {
  const nodeById = new Map(nodes.map((node) => [node.id, node]));
  return edges.flatMap(({ kind, fromId, toId }) => {
    const source = nodeById.get(fromId);
    const target = nodeById.get(toId);
    return source && target ? { kind, source, target } : [];
  });
}

/** Moves `nodes` in place, and yields after each tick. */
function* simulateForces(nodes: LayoutNode[], links: LayoutLink[], tickCount: number) {
  const simulation = forceSimulation(nodes)
    .stop()
    .alpha(INITIAL_ALPHA)
    .alphaDecay(1 - (FINAL_ALPHA / INITIAL_ALPHA) ** (1 / tickCount))
    .force("link", forceLink(links).distance(LINK_DISTANCE))
    .force("charge", forceManyBody().strength(CHARGE_STRENGTH).theta(BARNES_HUT_THETA));
  for (let remainingCount = tickCount; remainingCount > 0; remainingCount--) {
    if (remainingCount === COLLISION_TICK_COUNT)
      simulation.force("collision", forceCollide(CELL_WIDTH / 2));
    simulation.tick();
    yield;
  }
}

/** Counts the pairs of links that cross, and the links that pass close to a third node. */
function countConflicts(nodes: LayoutNode[], links: LayoutLink[]): number {
  return links.flatMap(({ source, target }, index) => [
    ...links
      .slice(0, index)
      .filter((other) => hasCrossing([source, target], [other.source, other.target])),
    ...nodes.filter(
      (node) =>
        node !== source &&
        node !== target &&
        getSegmentDistance(node, source, target) < MIN_EDGE_CLEARANCE,
    ),
  ]).length;
}

/** Puts two or three nodes side by side, with `centerId` second and the first edge running rightward. */
function buildRow(centerId: string, outerIds: string[], edges: GraphEdge[]): LayoutNode[] {
  const rowIds = [...outerIds.slice(0, 1), centerId, ...outerIds.slice(1)];
  const [firstEdge] = edges;
  if (firstEdge && rowIds.indexOf(firstEdge.fromId) > rowIds.indexOf(firstEdge.toId))
    rowIds.reverse();
  return rowIds.map((id, index) => ({ id, x: index * EDGE_LENGTH, y: 0 }));
}

/** Lays out one connected component around the origin, with no overlapping labels. */
export function* computeComponentLayout(
  { nodeIds, edges }: Component,
  { adjacency, tickCount, attemptCount, preferredWidth }: ComponentOptions,
): Generator<void, LayoutNode[]> {
  const getDegree = (id: string) => adjacency.get(id)?.size ?? 0;
  const idsByDegree = [...nodeIds].sort((first, second) => getDegree(second) - getDegree(first));
  const [centerId, ...outerIds] = idsByDegree;
  if (centerId && (edges.length <= 2 || nodeIds.length === 2))
    return buildRow(centerId, outerIds, edges);

  let best = { nodes: [] as LayoutNode[], conflictCount: Infinity };
  for (const rootId of idsByDegree.slice(0, attemptCount)) {
    const simulatedNodes = buildRadialTree(rootId, adjacency);
    const links = buildLinks(simulatedNodes, edges);
    yield* simulateForces(simulatedNodes, links, tickCount);

    const grid = new OccupancyGrid();
    const nodes: LayoutNode[] = [];
    for (const node of orientComponent(simulatedNodes, links, preferredWidth)) {
      nodes.push({ id: node.id, ...grid.occupyNearestCell(node) });
      yield;
    }
    const conflictCount = attemptCount > 1 ? countConflicts(nodes, buildLinks(nodes, edges)) : 0;
    if (conflictCount < best.conflictCount) best = { nodes, conflictCount };
    if (conflictCount === 0) break;
  }
  return best.nodes;
}
