import { CELL_WIDTH } from "../../constants/graph";
import type { EdgeKind, Point } from "../../types/graph";
import { clampValue, getCellBounds } from "./geometry";

const ROTATION_COUNT = 12;
/** The cost of a unit of excess width and the gain of a unit of descent, relative to a unit of height. */
const OVERFLOW_WEIGHT = 3;
const DESCENT_WEIGHT = 3;
const MIN_COMPRESSION = 0.8;
/** Cycles pull a component tight, and the labels below its nodes then cover its edges. */
const DENSE_STRETCH = 1.3;

export interface LayoutNode extends Point {
  id: string;
}

export interface LayoutLink {
  kind: EdgeKind;
  source: LayoutNode;
  target: LayoutNode;
}

/** Returns the mean vector of the dependency and subtask edges. */
function getFlowDirection(links: LayoutLink[]): Point {
  const directedLinks = links.filter(({ kind }) => kind === "dependency" || kind === "parentChild");
  const direction = { x: 0, y: 0 };
  for (const { source, target } of directedLinks) {
    direction.x += (target.x - source.x) / directedLinks.length;
    direction.y += (target.y - source.y) / directedLinks.length;
  }
  return direction;
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/**
 * Rotates, mirrors and scales a component, so that it is compact, fits `preferredWidth` if it can,
 * and its dependencies and subtasks mostly run downward and rightward.
 */
export function orientComponent(
  nodes: LayoutNode[],
  links: LayoutLink[],
  preferredWidth: number,
): LayoutNode[] {
  const flowDirection = getFlowDirection(links);
  const candidates = Array.from({ length: ROTATION_COUNT }, (_, index) => {
    const angle = (Math.PI * index) / ROTATION_COUNT;
    const flow = rotatePoint(flowDirection, angle);
    const { width, height } = getCellBounds(nodes.map((node) => rotatePoint(node, angle)));
    const cost =
      height +
      OVERFLOW_WEIGHT * Math.max(0, width - preferredWidth) -
      DESCENT_WEIGHT * Math.abs(flow.y);
    return { angle, flow, width, cost };
  });
  const { angle, flow, width } = candidates.reduce((best, other) =>
    other.cost < best.cost ? other : best,
  );

  const requiredCompression = clampValue(
    (preferredWidth - CELL_WIDTH) / (width - CELL_WIDTH),
    0,
    1,
  );
  const scaleX =
    (flow.x < 0 ? -1 : 1) * (requiredCompression < MIN_COMPRESSION ? 1 : requiredCompression);
  const scaleY = (flow.y < 0 ? -1 : 1) * (links.length > nodes.length ? DENSE_STRETCH : 1);
  return nodes.map((node) => {
    const { x, y } = rotatePoint(node, angle);
    return { id: node.id, x: x * scaleX, y: y * scaleY };
  });
}
