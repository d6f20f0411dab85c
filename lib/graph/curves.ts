import { LABEL_GAP } from "../../constants/graph";
import type { Curve, NodeShape, Point, Size } from "../../types/graph";
import { getDistance } from "./geometry";

const ARROW_LENGTH = 15;
const ARROW_HALF_WIDTH = 7.5;
const END_GAP = 2;
/** Ends an edge under a pill, so that its round corner leaves no gap. */
const PILL_CORNER_INSET = 16;

function getDirection(from: Point, to: Point): Point {
  "worklet";
  const distance = getDistance(from, to) || 1;
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

/** Returns where the ray to `target` leaves `shape`, or leaves the label below it if it crosses that. */
function getExitPoint(shape: NodeShape, target: Point, labelSize: Size | null): Point {
  "worklet";
  const direction = getDirection(shape, target);
  let distance = shape.isTask
    ? shape.halfWidth + END_GAP
    : Math.min(
        (shape.halfWidth - PILL_CORNER_INSET) / Math.abs(direction.x),
        shape.halfHeight / Math.abs(direction.y),
      );
  if (labelSize && direction.y > 0) {
    const labelTop = shape.halfHeight + LABEL_GAP;
    const sideDistance = labelSize.width / 2 / Math.abs(direction.x);
    const entryDistance = labelTop / direction.y;
    if (entryDistance < Math.min(sideDistance, distance + ARROW_LENGTH)) {
      distance = Math.min(sideDistance, (labelTop + labelSize.height) / direction.y) + END_GAP;
    }
  }
  distance = Math.min(distance, 2 * getDistance(shape, target));
  return { x: shape.x + direction.x * distance, y: shape.y + direction.y * distance };
}

function getControlPoint(from: Point, to: Point, controlOffset: number): Point {
  "worklet";
  const direction = getDirection(from, to);
  return {
    x: (from.x + to.x) / 2 + direction.y * controlOffset,
    y: (from.y + to.y) / 2 - direction.x * controlOffset,
  };
}

/** With `endLabelSize`, the curve stops before a label that would cover its arrowhead. */
export function buildCurve(
  from: NodeShape,
  to: NodeShape,
  controlOffset: number,
  endLabelSize: Size | null,
): Curve {
  "worklet";
  const control = getControlPoint(from, to, controlOffset);
  const start = getExitPoint(from, control, null);
  const end = getExitPoint(to, control, endLabelSize);
  return { start, end, control: controlOffset === 0 ? getControlPoint(start, end, 0) : control };
}

/** Returns the curve that leaves `anchor` straight out of `source` and bends toward `end`. */
export function buildAnchorCurve(source: Point, anchor: Point, end: Point): Curve {
  "worklet";
  const direction = getDirection(source, anchor);
  const distance = getDistance(anchor, end) / 2;
  return {
    start: anchor,
    end,
    control: { x: anchor.x + direction.x * distance, y: anchor.y + direction.y * distance },
  };
}

export function getCurvePoint({ start, control, end }: Curve, fraction: number): Point {
  const interpolateAxis = (axis: keyof Point) =>
    (1 - fraction) ** 2 * start[axis] +
    2 * fraction * (1 - fraction) * control[axis] +
    fraction ** 2 * end[axis];
  return { x: interpolateAxis("x"), y: interpolateAxis("y") };
}

function formatPoint(x: number, y: number): string {
  "worklet";
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function toCurvePath({ start, control, end }: Curve): string {
  "worklet";
  return `M${formatPoint(start.x, start.y)}Q${formatPoint(control.x, control.y)} ${formatPoint(end.x, end.y)}`;
}

export function toArrowheadPath({ control, end }: Curve): string {
  "worklet";
  const direction = getDirection(control, end);
  const baseX = end.x - direction.x * (ARROW_LENGTH - END_GAP);
  const baseY = end.y - direction.y * (ARROW_LENGTH - END_GAP);
  const sideX = direction.y * ARROW_HALF_WIDTH;
  const sideY = -direction.x * ARROW_HALF_WIDTH;
  const tip = formatPoint(end.x + direction.x * END_GAP, end.y + direction.y * END_GAP);
  return `M${tip}L${formatPoint(baseX + sideX, baseY + sideY)}L${formatPoint(baseX - sideX, baseY - sideY)}Z`;
}

/** Returns the outline of a circle or pill, `inset` inside the shape's own. */
export function toShapePath({ x, y, halfWidth, halfHeight }: NodeShape, inset: number): string {
  const radius = halfHeight - inset;
  const straightLength = 2 * (halfWidth - halfHeight);
  const arc = `a${radius} ${radius} 0 0 1 0`;
  return `M${formatPoint(x - straightLength / 2, y - radius)}h${straightLength}${arc} ${2 * radius}h${-straightLength}${arc} ${-2 * radius}Z`;
}
