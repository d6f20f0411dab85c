import {
  DEFAULT_SCALE,
  ICON_FADE_SCALES,
  LABEL_FADE_SCALES,
  MAX_SCALE,
  MAX_SINGLE_COLUMN_NODE_COUNT,
  MIN_INITIAL_SCALE,
} from "../../constants/graph";
import type { Camera, Point, Rectangle, Scene, Size } from "../../types/graph";
import { groupBy } from "../collections";
import { clampValue, containsPoint } from "./geometry";

/** In points. The bottom inset clears the toolbar. */
const INSETS = { top: 24, side: 8, bottom: 68 };

export function toWorldPoint(point: Point, camera: Camera): Point {
  "worklet";
  return { x: (point.x - camera.x) / camera.scale, y: (point.y - camera.y) / camera.scale };
}

/** Returns the camera that shows `worldPoint` at `viewportPoint`. */
export function alignCamera(worldPoint: Point, viewportPoint: Point, scale: number): Camera {
  "worklet";
  return {
    x: viewportPoint.x - worldPoint.x * scale,
    y: viewportPoint.y - worldPoint.y * scale,
    scale,
  };
}

export function getVisibleRegion(camera: Camera, viewport: Size): Rectangle {
  const origin = toWorldPoint({ x: 0, y: 0 }, camera);
  return {
    ...origin,
    width: viewport.width / camera.scale,
    height: viewport.height / camera.scale,
  };
}

/** A large graph turns into dots as its labels fade, which bounds the number of node views. */
export function getIconFadeScales({ nodes }: Scene) {
  return nodes.length > MAX_SINGLE_COLUMN_NODE_COUNT ? LABEL_FADE_SCALES : ICON_FADE_SCALES;
}

function getContentArea({ width, height }: Size): Rectangle {
  return {
    x: INSETS.side,
    y: INSETS.top,
    width: Math.max(1, width - 2 * INSETS.side),
    height: Math.max(1, height - INSETS.top - INSETS.bottom),
  };
}

function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getCenteredCamera(worldPoint: Point, viewport: Size, scale: number): Camera {
  return alignCamera(worldPoint, getCenter(getContentArea(viewport)), scale);
}

export function getFitCamera(bounds: Rectangle, viewport: Size): Camera {
  const area = getContentArea(viewport);
  const scale = Math.min(area.width / bounds.width, area.height / bounds.height, DEFAULT_SCALE);
  return getCenteredCamera(getCenter(bounds), viewport, scale);
}

/** A small graph starts at its top, and a large one at the node with the most edges. */
function getStartPoint({ nodes, edges, bounds }: Scene): Point {
  const shapes = nodes.map(({ shape }) => shape).sort((first, second) => first.y - second.y);
  if (nodes.length > MAX_SINGLE_COLUMN_NODE_COUNT) {
    const endsById = groupBy(
      edges.flatMap(({ from, to }) => [from.shape, to.shape]),
      ({ id }) => id,
    );
    const getDegree = (id: string) => endsById.get(id)?.length ?? 0;
    shapes.sort((first, second) => getDegree(second.id) - getDegree(first.id));
  }
  return shapes[0] ?? bounds;
}

interface InitialCameraOptions {
  /** Restored if it shows a node. */
  storedCamera: Camera | null;
  focusNodeId: string | undefined;
  /** The system's font scale enlarges the whole graph, because labels have a fixed box. */
  fontScale: number;
}

/** Shows as much of the scene as stays readable. */
export function getInitialCamera(
  scene: Scene,
  viewport: Size,
  { storedCamera, focusNodeId, fontScale }: InitialCameraOptions,
): Camera {
  const { nodes, bounds } = scene;
  if (storedCamera) {
    const region = getVisibleRegion(storedCamera, viewport);
    if (nodes.some(({ shape }) => containsPoint(region, shape))) return storedCamera;
  }

  const focusPoint =
    nodes.find(({ node }) => node.id === focusNodeId)?.shape ?? getStartPoint(scene);
  const area = getContentArea(viewport);
  const readableScale = Math.max(getFitCamera(bounds, viewport).scale, MIN_INITIAL_SCALE);
  const scale = Math.min(readableScale * Math.max(1, fontScale), MAX_SCALE);
  const center = getCenter(bounds);
  const rangeX = Math.max(0, bounds.width - area.width / scale) / 2;
  const rangeY = Math.max(0, bounds.height - area.height / scale) / 2;
  const target = {
    x: clampValue(focusPoint.x, center.x - rangeX, center.x + rangeX),
    y: clampValue(focusPoint.y, center.y - rangeY, center.y + rangeY),
  };
  return getCenteredCamera(target, viewport, scale);
}
