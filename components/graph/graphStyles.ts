import type { ViewStyle } from "react-native";
import type { ColorName, Colors } from "../../constants/design/tokens";
import type { EdgeKind, GraphNode, NodeShape } from "../../types/graph";

/** Lengths are in world units. Each kind has its own line, so that color is never the only cue. */
const EDGE_STYLES: Record<EdgeKind, { color: ColorName; width: number; dashes?: number[] }> = {
  dependency: { color: "accent", width: 3 },
  parentChild: { color: "subtaskEdge", width: 5 },
  reference: { color: "study", width: 2.5, dashes: [8, 8] },
  tag: { color: "life", width: 3.2, dashes: [0.1, 7.5] },
  log: { color: "urgent", width: 2.5, dashes: [12, 6.5, 0.1, 6.5] },
  dateMention: { color: "outline", width: 1.5 },
};

const STATE_COLORS = { done: "done", blocked: "hint", overdue: "danger" } as const;

export function getStrokeProps(kind: EdgeKind, colors: Colors, strokeScale = 1) {
  const { color, width, dashes } = EDGE_STYLES[kind];
  return {
    fill: "none",
    stroke: colors[color],
    strokeWidth: width * strokeScale,
    strokeDasharray: dashes?.map((length) => length * strokeScale),
    strokeLinecap: dashes ? "round" : "butt",
  } as const;
}

export function getNodeColor(node: GraphNode): ColorName {
  if (node.kind === "task") return node.state === "open" ? node.category : STATE_COLORS[node.state];
  return node.kind === "tag" ? "life" : "secondary";
}

/** Positions a view on `shape`, `margin` larger on each side. */
export function getShapeStyle(
  { x, y, halfWidth, halfHeight }: Omit<NodeShape, "id" | "isTask">,
  margin = 0,
) {
  "worklet";
  return {
    position: "absolute",
    left: x - halfWidth - margin,
    top: y - halfHeight - margin,
    width: 2 * (halfWidth + margin),
    height: 2 * (halfHeight + margin),
    borderRadius: halfHeight + margin,
  } satisfies ViewStyle;
}
