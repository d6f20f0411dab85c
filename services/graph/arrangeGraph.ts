import { OccupancyGrid } from "../../lib/graph/OccupancyGrid";
import { yieldToEventLoop } from "../../lib/yieldToEventLoop";
import type { GraphEdge, Point, Positions } from "../../types/graph";

const SLICE_DURATION_MS = 12;

/** Runs `steps` to its end, and returns to the event loop after each slice. */
async function runInSlices<Result>(steps: Generator<void, Result>): Promise<Result> {
  let sliceStartMs = performance.now();
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  }
}

/** A node that was hidden can find its cell taken. One of the two then moves aside. */
function separatePositions(nodeIds: readonly string[], knownPositions: Positions): Positions {
  const grid = new OccupancyGrid();
  const positions: Positions = {};
  const overlappingEntries: [string, Point][] = [];
  for (const id of nodeIds) {
    const position = knownPositions[id];
    if (!position) continue;
    if (grid.isCellFree(position)) {
      grid.occupyCell(position);
      positions[id] = position;
    } else {
      overlappingEntries.push([id, position]);
    }
  }
  for (const [id, position] of overlappingEntries) positions[id] = grid.occupyNearestCell(position);
  return positions;
}

/** Gives every node a position. The layout module is loaded only if a node has no known one. */
export async function arrangeGraph(
  nodeIds: readonly string[],
  edges: readonly GraphEdge[],
  knownPositions: Positions,
) {
  let positions = separatePositions(nodeIds, knownPositions);
  if (Object.keys(positions).length < nodeIds.length) {
    const { computeGraphLayout } = await import("../../lib/graph/computeGraphLayout");
    positions = await runInSlices(computeGraphLayout(nodeIds, edges, positions));
  }
  const changedEntries = Object.entries(positions).filter(
    ([id, position]) => position !== knownPositions[id],
  );
  return { positions, changedPositions: Object.fromEntries(changedEntries) };
}
