import type { DayRange } from "../../types/calendar";
import type { DragMode } from "./taskDates";

// Lengths are in points. x is 0 at the start of `originDay`, and y is 0 at the top of the first row.

export const ROW_HEIGHT = 54;
export const BAR_TOP = 28;
export const BAR_HEIGHT = 20;

const BAR_INSET = 1;
const MIN_BAR_WIDTH = 6;
const RESIZE_ZONE_WIDTH = 16;
const MIN_MOVE_ZONE_WIDTH = 26;
const ARROW_INDENT = 14;
const ARROW_CORNER_RADIUS = 5;
const ARROW_HEAD_LENGTH = 7;
const ARROW_HEAD_HALF_WIDTH = 4.5;

export interface TimeScale {
  originDay: number;
  dayWidth: number;
}

interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export function getRangeFrame({ firstDay, lastDay }: DayRange, { originDay, dayWidth }: TimeScale) {
  return { left: (firstDay - originDay) * dayWidth, width: (lastDay + 1 - firstDay) * dayWidth };
}

/** A bar stays visible at any zoom, centered on its days. */
export function getBarFrame(range: DayRange, scale: TimeScale) {
  const frame = getRangeFrame(range, scale);
  const width = Math.max(MIN_BAR_WIDTH, frame.width - 2 * BAR_INSET);
  return { left: frame.left + (frame.width - width) / 2, width };
}

/** `touchX` is measured from the bar's left edge, and may be outside the bar. */
export function getDragMode(touchX: number, barWidth: number): DragMode {
  const moveZoneWidth = Math.max(MIN_MOVE_ZONE_WIDTH, barWidth - 2 * RESIZE_ZONE_WIDTH);
  const centerOffset = touchX - barWidth / 2;
  if (Math.abs(centerOffset) <= moveZoneWidth / 2) return "move";
  return centerOffset < 0 ? "start" : "end";
}

interface ArrowEnd {
  range: DayRange;
  rowIndex: number;
}

/**
 * Routes an arrow from the predecessor's bar to the start of the successor's. Returns its frame
 * within `clipBounds` and SVG paths relative to that frame, or null if it is outside them.
 */
export function routeArrow(from: ArrowEnd, to: ArrowEnd, scale: TimeScale, clipBounds: Bounds) {
  const fromBar = getBarFrame(from.range, scale);
  const fromY = from.rowIndex * ROW_HEIGHT + BAR_TOP + BAR_HEIGHT / 2;
  const toX = getBarFrame(to.range, scale).left;
  const toY = to.rowIndex * ROW_HEIGHT + BAR_TOP + BAR_HEIGHT / 2;
  const exitX = fromBar.left + Math.max(fromBar.width / 2, fromBar.width - ARROW_INDENT);
  const verticalX = Math.min(exitX, toX - ARROW_INDENT);
  const isBelowBar = verticalX >= fromBar.left + MIN_BAR_WIDTH / 2;
  const fromX = isBelowBar ? verticalX : fromBar.left + Math.min(fromBar.width / 2, ARROW_INDENT);
  // An arrow that must go back does so below the bar, clear of any arrow that enters it.
  const detourY = isBelowBar ? fromY : (from.rowIndex + 1) * ROW_HEIGHT;

  const left = Math.max(clipBounds.left, verticalX - ARROW_HEAD_LENGTH);
  const right = Math.min(clipBounds.right, Math.max(fromX + ARROW_HEAD_LENGTH, toX));
  const top = Math.max(clipBounds.top, Math.min(fromY, toY) - ARROW_HEAD_LENGTH);
  const bottom = Math.min(clipBounds.bottom, Math.max(detourY, toY) + ARROW_HEAD_LENGTH);
  if (left >= right || top >= bottom) return null;

  const formatPoint = (x: number, y: number) => `${(x - left).toFixed(1)} ${y - top}`;
  const headX = toX - ARROW_HEAD_LENGTH;
  const linePath = [
    `M ${formatPoint(fromX, fromY)}`,
    `L ${formatPoint(fromX, detourY)}`,
    `L ${formatPoint(verticalX, detourY)}`,
    `L ${formatPoint(verticalX, toY - Math.sign(toY - fromY) * ARROW_CORNER_RADIUS)}`,
    `Q ${formatPoint(verticalX, toY)} ${formatPoint(verticalX + ARROW_CORNER_RADIUS, toY)}`,
    `L ${formatPoint(headX, toY)}`,
  ].join(" ");
  const headPath = [
    `M ${formatPoint(toX, toY)}`,
    `L ${formatPoint(headX, toY - ARROW_HEAD_HALF_WIDTH)}`,
    `L ${formatPoint(headX, toY + ARROW_HEAD_HALF_WIDTH)} Z`,
  ].join(" ");
  return { left, top, width: right - left, height: bottom - top, linePath, headPath };
}

export type ArrowRoute = NonNullable<ReturnType<typeof routeArrow>>;
