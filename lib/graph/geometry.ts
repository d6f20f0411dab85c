import { CELL_HEIGHT, CELL_WIDTH, NODE_RADIUS } from "../../constants/graph";
import type { Point, Rectangle } from "../../types/graph";

export function getDistance(first: Point, second: Point): number {
  "worklet";
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = clampValue(projection / (deltaX ** 2 + deltaY ** 2 || 1), 0, 1);
  return getDistance(point, { x: start.x + deltaX * fraction, y: start.y + deltaY * fraction });
}

type Segment = [start: Point, end: Point];

/** Whether the segments cross. Sharing an end is not a crossing. */
export function hasCrossing(first: Segment, second: Segment): boolean {
  const getSide = ([start, end]: Segment, point: Point) =>
    (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return (
    getSide(first, second[0]) * getSide(first, second[1]) < 0 &&
    getSide(second, first[0]) * getSide(second, first[1]) < 0
  );
}

/** Without `points`, it returns an empty rectangle at the origin. */
export function getBounds(points: readonly Point[]): Rectangle {
  if (points.length === 0) return { x: 0, y: 0, width: 0, height: 0 };
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the bounds of the nodes at `centers`, with their labels. */
export function getCellBounds(centers: readonly Point[]): Rectangle {
  const { x, y, width, height } = getBounds(centers);
  return {
    x: x - CELL_WIDTH / 2,
    y: y - NODE_RADIUS,
    width: width + CELL_WIDTH,
    height: height + CELL_HEIGHT,
  };
}

export function expandRectangle({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

export function hasIntersection(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}
