import {
  LABEL_FONT_SIZE,
  LABEL_LINE_HEIGHT,
  LABEL_WIDTH,
  NODE_RADIUS,
  PILL_HEIGHT,
  PILL_PADDING,
} from "../../constants/graph";
import type {
  Graph,
  GraphNode,
  NodeRelation,
  NodeShape,
  Point,
  Positions,
  Scene,
  SceneEdge,
  Size,
} from "../../types/graph";
import { groupBy } from "../collections";
import { buildCurve } from "./curves";
import {
  clampValue,
  expandRectangle,
  getBounds,
  getCellBounds,
  getSegmentDistance,
} from "./geometry";

const PARALLEL_EDGE_SPACING = 72;
const DETOUR_OFFSET = 130;
const OBSTACLE_RADIUS = NODE_RADIUS + 6;
/** Characters from U+2E80 on, such as Chinese ones and emoji, are a full em wide. */
const FIRST_WIDE_CHARACTER = "\u2E80";
const NARROW_CHARACTER_EMS = 0.58;
/** Covers the error of the estimate for a short text of wide letters. */
const PILL_WIDTH_TOLERANCE = 14;

function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    width += LABEL_FONT_SIZE * (character >= FIRST_WIDE_CHARACTER ? 1 : NARROW_CHARACTER_EMS);
    if (width > LABEL_WIDTH) break;
  }
  return Math.round(width);
}

/** Returns the size of the label that the edge's arrowhead must avoid, or null if it has no arrowhead. */
export function getEndLabelSize({ kind, to }: Pick<SceneEdge, "kind" | "to">): Size | null {
  if (kind !== "dependency") return null;
  const width = estimateTextWidth(to.label);
  return {
    width: Math.min(width, LABEL_WIDTH),
    height: (width > LABEL_WIDTH ? 2 : 1) * LABEL_LINE_HEIGHT,
  };
}

function buildShape({ id, kind }: GraphNode, { x, y }: Point, label: string): NodeShape {
  if (kind === "task")
    return { id, x, y, isTask: true, halfWidth: NODE_RADIUS, halfHeight: NODE_RADIUS };
  const width = estimateTextWidth(label) + 2 * PILL_PADDING + PILL_WIDTH_TOLERANCE;
  const halfWidth = clampValue(width, 2 * NODE_RADIUS, LABEL_WIDTH) / 2;
  return { id, x, y, isTask: false, halfWidth, halfHeight: PILL_HEIGHT / 2 };
}

/** An edge through a third node would look like two edges, so it arcs above that node. */
function getDetourOffset(from: NodeShape, to: NodeShape, shapes: NodeShape[]): number {
  const { x, y, width, height } = expandRectangle(getBounds([from, to]), OBSTACLE_RADIUS);
  const isObstructed = shapes.some(
    (shape) =>
      shape.y > y &&
      shape.y < y + height &&
      shape.x > x &&
      shape.x < x + width &&
      shape !== from &&
      shape !== to &&
      getSegmentDistance(shape, from, to) < OBSTACLE_RADIUS,
  );
  if (!isObstructed) return 0;
  return (to.x - from.x || to.y - from.y) > 0 ? DETOUR_OFFSET : -DETOUR_OFFSET;
}

export function buildScene(
  graph: Pick<Graph, "nodes" | "edges">,
  positions: Positions,
  getLabel: (node: GraphNode) => string,
): Scene {
  const nodes = graph.nodes.flatMap((node) => {
    const position = positions[node.id];
    const label = getLabel(node);
    return position ? { node, label, shape: buildShape(node, position, label) } : [];
  });
  const shapes = nodes.map(({ shape }) => shape);
  const nodeById = new Map(nodes.map((sceneNode) => [sceneNode.node.id, sceneNode]));
  const edgesByPair = groupBy(graph.edges, ({ fromId, toId }) => [fromId, toId].sort().join());

  const edges = [...edgesByPair.values()].flatMap((parallelEdges) =>
    parallelEdges.flatMap(({ kind, fromId, toId }, index) => {
      const from = nodeById.get(fromId);
      const to = nodeById.get(toId);
      if (!from || !to) return [];
      // An offset is relative to the edge's direction, so opposite edges need opposite signs.
      const spacing = fromId < toId ? PARALLEL_EDGE_SPACING : -PARALLEL_EDGE_SPACING;
      const controlOffset =
        (index - (parallelEdges.length - 1) / 2) * spacing +
        getDetourOffset(from.shape, to.shape, shapes);
      const curve = buildCurve(from.shape, to.shape, controlOffset, getEndLabelSize({ kind, to }));
      return { id: [kind, fromId, toId].join(), kind, from, to, controlOffset, curve };
    }),
  );
  return { nodes, edges, bounds: getCellBounds(shapes) };
}

export function toNodeRelation({ kind, from, to }: SceneEdge): NodeRelation {
  return { kind, from: from.node, to: to.node };
}
