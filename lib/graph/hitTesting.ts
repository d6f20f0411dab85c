import { MIN_TOUCH_SIZE } from "../../constants/design/tokens";
import { ANCHOR_GAP } from "../../constants/graph";
import type { Curve, NodeShape, Point, SceneEdge } from "../../types/graph";
import { getCurvePoint } from "./curves";
import {
  containsPoint,
  expandRectangle,
  getBounds,
  getDistance,
  getSegmentDistance,
} from "./geometry";

// Points are in world units. `scale` keeps each target as wide as a finger at any zoom.

const TOUCH_RADIUS = MIN_TOUCH_SIZE / 2;
const CURVE_SEGMENT_COUNT = 12;

/** The distance is negative inside the shape. */
export function getOutlineDistance(shape: NodeShape, point: Point): number {
  "worklet";
  const deltaX = Math.max(0, Math.abs(point.x - shape.x) - (shape.halfWidth - shape.halfHeight));
  return Math.hypot(deltaX, point.y - shape.y) - shape.halfHeight;
}

export function findShapeAt(
  shapes: readonly NodeShape[],
  point: Point,
  scale: number,
): NodeShape | null {
  "worklet";
  let nearestShape: NodeShape | null = null;
  let nearestDistance = Infinity;
  for (const shape of shapes) {
    const distance = getOutlineDistance(shape, point);
    if (
      distance < nearestDistance &&
      distance <= Math.max(0, TOUCH_RADIUS / scale - shape.halfHeight)
    ) {
      nearestShape = shape;
      nearestDistance = distance;
    }
  }
  return nearestShape;
}

/** Finds the node that an edge from `source` would join. Its target is larger than a tap's. */
export function findDropTarget(
  shapes: readonly NodeShape[],
  source: NodeShape,
  point: Point,
  scale: number,
): NodeShape | null {
  "worklet";
  const shape = findShapeAt(shapes, point, scale / 1.5);
  return shape && shape.id !== source.id && (shape.isTask || source.isTask) ? shape : null;
}

/** Returns the top, right, bottom and left anchors. */
export function listAnchors({ x, y, halfWidth, halfHeight }: NodeShape): Point[] {
  "worklet";
  return [
    { x, y: y - halfHeight - ANCHOR_GAP },
    { x: x + halfWidth + ANCHOR_GAP, y },
    { x, y: y + halfHeight + ANCHOR_GAP },
    { x: x - halfWidth - ANCHOR_GAP, y },
  ];
}

export function getNearestAnchor(shape: NodeShape, point: Point): Point {
  "worklet";
  return listAnchors(shape).reduce((nearest, anchor) =>
    getDistance(anchor, point) < getDistance(nearest, point) ? anchor : nearest,
  );
}

export function findAnchorAt(shape: NodeShape, point: Point, scale: number): Point | null {
  "worklet";
  const anchor = getNearestAnchor(shape, point);
  const isHit =
    getOutlineDistance(shape, point) > 0 && getDistance(anchor, point) <= TOUCH_RADIUS / scale;
  return isHit ? anchor : null;
}

export function getCurveBounds({ start, control, end }: Curve) {
  return getBounds([start, control, end]);
}

function getCurveDistance(curve: Curve, point: Point): number {
  const getVertex = (index: number) => getCurvePoint(curve, index / CURVE_SEGMENT_COUNT);
  return Math.min(
    ...Array.from({ length: CURVE_SEGMENT_COUNT }, (_, index) =>
      getSegmentDistance(point, getVertex(index), getVertex(index + 1)),
    ),
  );
}

export function findEdgeAt(
  edges: readonly SceneEdge[],
  point: Point,
  scale: number,
): SceneEdge | null {
  let nearestEdge: SceneEdge | null = null;
  let nearestDistance = TOUCH_RADIUS / scale;
  for (const edge of edges) {
    if (!containsPoint(expandRectangle(getCurveBounds(edge.curve), nearestDistance), point))
      continue;
    const distance = getCurveDistance(edge.curve, point);
    if (distance <= nearestDistance) {
      nearestEdge = edge;
      nearestDistance = distance;
    }
  }
  return nearestEdge;
}
