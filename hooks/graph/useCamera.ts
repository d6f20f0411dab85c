import { useState } from "react";
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { MAX_SCALE } from "../../constants/graph";
import { alignCamera, getFitCamera, toWorldPoint } from "../../lib/graph/camera";
import { clampValue, getDistance } from "../../lib/graph/geometry";
import type { Camera, Point, Rectangle, Size } from "../../types/graph";

/** While the camera moves, React renders once per this many points, or per this zoom factor. */
const RENDER_STEP_DISTANCE = 200;
const RENDER_STEP_ZOOM_FACTOR = 1.4;
/** Points of the graph that a pan cannot move out of the viewport. */
const MIN_VISIBLE_LENGTH = 100;

interface CameraOptions {
  initialCamera: Camera;
  bounds: Rectangle;
  viewport: Size;
  onSettle: (camera: Camera) => void;
}

/** The pan and zoom, which live on the UI thread. The returned functions are worklets. */
export function useCamera({ initialCamera, bounds, viewport, onSettle }: CameraOptions) {
  const offsetX = useSharedValue(initialCamera.x);
  const offsetY = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);
  const reportedCamera = useSharedValue(initialCamera);
  const settledCamera = useSharedValue(initialCamera);
  const runningAnimationCount = useSharedValue(0);
  /** An animation to a known camera is short, and renders none of the views on its way. */
  const isTransitioning = useSharedValue(false);
  const [renderedCamera, setRenderedCamera] = useState(initialCamera);
  const minScale = getFitCamera(bounds, viewport).scale / 2;

  function getCamera(): Camera {
    "worklet";
    return { x: offsetX.get(), y: offsetY.get(), scale: scale.get() };
  }

  function reportCamera(camera: Camera) {
    "worklet";
    reportedCamera.set(camera);
    scheduleOnRN(setRenderedCamera, camera);
  }

  function isCameraMoving(): boolean {
    "worklet";
    const previous = settledCamera.get();
    return scale.get() !== previous.scale || getDistance(getCamera(), previous) > 0;
  }

  /** Redraws at the exact zoom. */
  function settleCamera() {
    "worklet";
    isTransitioning.set(false);
    if (!isCameraMoving()) return;
    const camera = getCamera();
    settledCamera.set(camera);
    reportCamera(camera);
    scheduleOnRN(onSettle, camera);
  }

  function finishAnimation(isFinished?: boolean) {
    "worklet";
    if (!isFinished) return;
    runningAnimationCount.set(runningAnimationCount.get() - 1);
    if (runningAnimationCount.get() === 0) settleCamera();
  }

  function getOffsetRange(axis: keyof Point): [number, number] {
    "worklet";
    const dimension = axis === "x" ? "width" : "height";
    const start = bounds[axis] * scale.get();
    const length = bounds[dimension] * scale.get();
    const visibleLength = Math.min(length, MIN_VISIBLE_LENGTH);
    return [visibleLength - start - length, viewport[dimension] - visibleLength - start];
  }

  function stopCamera() {
    "worklet";
    cancelAnimation(offsetX);
    cancelAnimation(offsetY);
    cancelAnimation(scale);
    settleCamera();
  }

  function panCamera(changeX: number, changeY: number) {
    "worklet";
    const [minX, maxX] = getOffsetRange("x");
    const [minY, maxY] = getOffsetRange("y");
    offsetX.set(clampValue(offsetX.get() + changeX, minX, maxX));
    offsetY.set(clampValue(offsetY.get() + changeY, minY, maxY));
  }

  function flingCamera(velocityX: number, velocityY: number) {
    "worklet";
    runningAnimationCount.set(2);
    offsetX.set(withDecay({ velocity: velocityX, clamp: getOffsetRange("x") }, finishAnimation));
    offsetY.set(withDecay({ velocity: velocityY, clamp: getOffsetRange("y") }, finishAnimation));
  }

  function zoomCamera(focalPoint: Point, factor: number) {
    "worklet";
    const nextScale = clampValue(scale.get() * factor, minScale, MAX_SCALE);
    const camera = alignCamera(toWorldPoint(focalPoint, getCamera()), focalPoint, nextScale);
    offsetX.set(camera.x);
    offsetY.set(camera.y);
    scale.set(camera.scale);
  }

  function animateCamera(camera: Camera) {
    "worklet";
    isTransitioning.set(true);
    runningAnimationCount.set(3);
    offsetX.set(withTiming(camera.x, undefined, finishAnimation));
    offsetY.set(withTiming(camera.y, undefined, finishAnimation));
    scale.set(withTiming(camera.scale, undefined, finishAnimation));
  }

  useAnimatedReaction(
    () => ({ x: offsetX.get(), y: offsetY.get(), scale: scale.get() }),
    (camera) => {
      if (isTransitioning.get()) return;
      const previous = reportedCamera.get();
      const center = { x: viewport.width / 2, y: viewport.height / 2 };
      const distance =
        getDistance(toWorldPoint(center, camera), toWorldPoint(center, previous)) * camera.scale;
      const zoomFactor = Math.max(camera.scale / previous.scale, previous.scale / camera.scale);
      if (distance > RENDER_STEP_DISTANCE || zoomFactor > RENDER_STEP_ZOOM_FACTOR)
        reportCamera(camera);
    },
  );

  return {
    offsetX,
    offsetY,
    scale,
    renderedCamera,
    getCamera,
    isCameraMoving,
    settleCamera,
    stopCamera,
    panCamera,
    flingCamera,
    zoomCamera,
    animateCamera,
  };
}

export type CameraControls = ReturnType<typeof useCamera>;
