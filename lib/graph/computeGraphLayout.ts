import {
  CELL_HEIGHT,
  CELL_WIDTH,
  EDGE_LENGTH,
  MAX_SINGLE_COLUMN_NODE_COUNT,
  NODE_RADIUS,
} from "../../constants/graph";
import type { GraphEdge, Positions, Rectangle, Size } from "../../types/graph";
import { groupBy } from "../collections";
import { buildAdjacency, buildSpanningTree, type Adjacency } from "./adjacency";
import { computeComponentLayout, type Component } from "./componentLayout";
import { getBounds, getCellBounds } from "./geometry";
import { OccupancyGrid } from "./OccupancyGrid";
import type { LayoutNode } from "./orientation";

/** What a phone shows at a readable zoom. A small graph is one column of this width. */
const COLUMN_WIDTH = 640;
/** Width over height of a large graph. */
const ASPECT_RATIO = 0.9;
const COMPONENT_GAP = 24;
const GRID_COLUMN_WIDTH = CELL_WIDTH + COMPONENT_GAP;
const GRID_ROW_HEIGHT = CELL_HEIGHT + COMPONENT_GAP;
const SMALL_GRAPH_OPTIONS = { tickCount: 60, attemptCount: 5, preferredWidth: COLUMN_WIDTH };
const LARGE_GRAPH_OPTIONS = { tickCount: 30, attemptCount: 1, preferredWidth: 2 * COLUMN_WIDTH };

interface PackedRow extends Size {
  items: { nodes: LayoutNode[]; bounds: Rectangle; offset: number }[];
}

interface Layout {
  adjacency: Adjacency;
  positions: Positions;
  grid: OccupancyGrid;
}

/** Returns the largest component first. */
function listComponents(nodeIds: string[], edges: readonly GraphEdge[], adjacency: Adjacency) {
  const edgesByFromId = groupBy(edges, (edge) => edge.fromId);
  const remainingIds = new Set(nodeIds);
  const components: Component[] = [];
  for (const rootId of remainingIds) {
    const memberIds = [...buildSpanningTree(adjacency, [rootId]).keys()];
    for (const id of memberIds) remainingIds.delete(id);
    components.push({
      nodeIds: memberIds,
      edges: memberIds.flatMap((id) => edgesByFromId.get(id) ?? []),
    });
  }
  return components.sort((first, second) => second.nodeIds.length - first.nodeIds.length);
}

/** Positions each new node that is connected to a positioned one, beside that neighbor. */
function* attachNewNeighbors({ adjacency, positions, grid }: Layout) {
  for (const [id, parentId] of buildSpanningTree(adjacency, Object.keys(positions))) {
    const origin = parentId && positions[parentId];
    if (!origin) continue;
    positions[id] = grid.occupyNearestCell(origin, EDGE_LENGTH);
    yield;
  }
}

function getNextRowTop(positions: Positions): number {
  const { y, height } = getCellBounds(Object.values(positions));
  return y + height + COMPONENT_GAP;
}

function getPackingWidth(components: LayoutNode[][], nodeCount: number): number {
  let area = nodeCount * GRID_COLUMN_WIDTH * GRID_ROW_HEIGHT;
  for (const nodes of components) {
    const { width, height } = getCellBounds(nodes);
    area +=
      (width + COMPONENT_GAP) * (height + COMPONENT_GAP) -
      nodes.length * GRID_COLUMN_WIDTH * GRID_ROW_HEIGHT;
  }
  return Math.sqrt(area * ASPECT_RATIO);
}

/** Packs components into rows below the positioned nodes. Each row is centered on x = 0. */
function packComponents({ positions, grid }: Layout, components: LayoutNode[][], maxWidth: number) {
  const rows: PackedRow[] = [];
  for (const nodes of components) {
    const bounds = getCellBounds(nodes);
    let row = rows.find(({ width }) => width + bounds.width <= maxWidth);
    if (!row) {
      row = { width: 0, height: 0, items: [] };
      rows.push(row);
    }
    row.items.push({ nodes, bounds, offset: row.width });
    row.width += bounds.width + COMPONENT_GAP;
    row.height = Math.max(row.height, bounds.height);
  }

  let rowTop = getNextRowTop(positions);
  for (const row of rows) {
    for (const { nodes, bounds, offset } of row.items) {
      const shiftX = offset - (row.width - COMPONENT_GAP) / 2 - bounds.x;
      const shiftY = rowTop + (row.height - bounds.height) / 2 - bounds.y;
      for (const { id, x, y } of nodes)
        positions[id] = grid.occupyNearestCell({ x: x + shiftX, y: y + shiftY });
    }
    rowTop += row.height + COMPONENT_GAP;
  }
}

/** Puts unconnected nodes in a grid below the rest, and reuses the cells that others have left. */
function fillGrid({ positions, grid }: Layout, unconnectedIds: string[], maxWidth: number) {
  const columnCount = Math.floor(maxWidth / GRID_COLUMN_WIDTH);
  const knownCenters = unconnectedIds.flatMap((id) => positions[id] ?? []);
  const firstRowY =
    knownCenters.length > 0 ? getBounds(knownCenters).y : getNextRowTop(positions) + NODE_RADIUS;
  const getCellCenter = (cellIndex: number) => ({
    x: ((cellIndex % columnCount) - Math.floor(columnCount / 2)) * GRID_COLUMN_WIDTH,
    y: firstRowY + Math.floor(cellIndex / columnCount) * GRID_ROW_HEIGHT,
  });

  let cellIndex = 0;
  for (const id of unconnectedIds.filter((id) => !positions[id])) {
    while (!grid.isCellFree(getCellCenter(cellIndex))) cellIndex++;
    positions[id] = grid.occupyNearestCell(getCellCenter(cellIndex));
  }
}

/**
 * Returns a position for every node. Those in `fixedPositions` do not move.
 * It yields wherever the caller may pause it.
 */
export function* computeGraphLayout(
  nodeIds: readonly string[],
  edges: readonly GraphEdge[],
  fixedPositions: Positions,
): Generator<void, Positions> {
  const adjacency = buildAdjacency(edges);
  const positions = { ...fixedPositions };
  const layout = { adjacency, positions, grid: new OccupancyGrid(Object.values(positions)) };
  yield* attachNewNeighbors(layout);

  const newConnectedIds = nodeIds.filter((id) => adjacency.has(id) && !positions[id]);
  const isSmall = nodeIds.length <= MAX_SINGLE_COLUMN_NODE_COUNT;
  const options = { adjacency, ...(isSmall ? SMALL_GRAPH_OPTIONS : LARGE_GRAPH_OPTIONS) };
  const components: LayoutNode[][] = [];
  for (const component of listComponents(newConnectedIds, edges, adjacency)) {
    components.push(yield* computeComponentLayout(component, options));
  }

  const maxWidth = isSmall ? COLUMN_WIDTH : getPackingWidth(components, nodeIds.length);
  packComponents(layout, components, maxWidth);
  yield;
  fillGrid(
    layout,
    nodeIds.filter((id) => !adjacency.has(id)),
    maxWidth,
  );
  return positions;
}
