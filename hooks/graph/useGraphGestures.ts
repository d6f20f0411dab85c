import { useEffect } from "react";
import { Gesture, PointerType } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { ANCHOR_GAP, DEFAULT_SCALE, LABEL_FADE_SCALES } from "../../constants/graph";
import { alignCamera, toWorldPoint } from "../../lib/graph/camera";
import { getDistance } from "../../lib/graph/geometry";
import {
  findAnchorAt,
  findDropTarget,
  findShapeAt,
  getNearestAnchor,
  getOutlineDistance,
} from "../../lib/graph/hitTesting";
import type { NodeShape, Point, SceneNode } from "../../types/graph";
import type { CameraControls } from "./useCamera";
import { useIsTalkBackEnabled } from "./useIsTalkBackEnabled";

const LONG_PRESS_DURATION_MS = 350;
const DRAG_THRESHOLD = 8;

/** A drag that moves `shape`, or that draws an edge from it. */
export interface NodeDrag {
  mode: "move" | "connect";
  shape: NodeShape;
  /** Set once the finger has moved, or if it came down on an anchor. */
  anchor?: Point;
  targetId?: string;
}

interface GestureOptions {
  camera: CameraControls;
  nodes: SceneNode[];
  selectedShape: NodeShape | undefined;
  onSelectNode: (nodeId: string | null) => void;
  onLongPressNode: (nodeId: string) => void;
  onTap: (worldPoint: Point, scale: number) => void;
  /** Called when a drag starts, gets another target or is cancelled. It is not called per frame. */
  onChangeDrag: (drag: NodeDrag | null) => void;
  onDrop: (drag: NodeDrag, worldPoint: Point) => void;
}

/**
 * All of the canvas's gestures. They hit-test on the UI thread, because Android gives no touches
 * to a view outside its parent's bounds.
 */
export function useGraphGestures(options: GestureOptions) {
  const { nodes, selectedShape, onSelectNode, onLongPressNode, onTap, onChangeDrag, onDrop } =
    options;
  const {
    scale,
    getCamera,
    isCameraMoving,
    stopCamera,
    settleCamera,
    panCamera,
    flingCamera,
    zoomCamera,
    animateCamera,
  } = options.camera;
  const isTalkBackEnabled = useIsTalkBackEnabled();
  const shapes = useSharedValue<NodeShape[]>([]);
  /** What the finger is on, from touch down to release. Null pans the camera. */
  const activeDrag = useSharedValue<NodeDrag | null>(null);
  const dragPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const hoveredShape = useSharedValue<NodeShape | null>(null);
  const hoverStartPoint = useSharedValue<Point>({ x: 0, y: 0 });
  /** A touch that stops a fling is not a tap. */
  const hasStoppedCamera = useSharedValue(false);
  useEffect(() => shapes.set(nodes.map(({ shape }) => shape)), [nodes, shapes]);

  function findDragAt(point: Point): NodeDrag | null {
    "worklet";
    const anchor = selectedShape && findAnchorAt(selectedShape, point, scale.get());
    if (anchor) return { mode: "connect", shape: selectedShape, anchor };
    // Zoomed out, finger-wide nodes would leave no room to pan.
    if (scale.get() < LABEL_FADE_SCALES[0]) return null;
    const shape = findShapeAt(shapes.get(), point, scale.get());
    return shape && { mode: "move", shape };
  }

  function reportDrag(drag: NodeDrag) {
    "worklet";
    activeDrag.set(drag);
    scheduleOnRN(onChangeDrag, drag);
  }

  const pan = Gesture.Pan()
    .withTestId("graph-pan")
    .minDistance(DRAG_THRESHOLD)
    .averageTouches(true)
    .onBegin((event) => {
      hasStoppedCamera.set(isCameraMoving());
      stopCamera();
      activeDrag.set(hasStoppedCamera.get() ? null : findDragAt(toWorldPoint(event, getCamera())));
    })
    .onStart((event) => {
      if (event.numberOfPointers > 1) activeDrag.set(null);
      const drag = activeDrag.get();
      if (!drag) return;
      const point = toWorldPoint(event, getCamera());
      dragPoint.set(point);
      reportDrag({ ...drag, anchor: drag.anchor ?? getNearestAnchor(drag.shape, point) });
    })
    .onChange((event) => {
      const drag = activeDrag.get();
      if (!drag) return panCamera(event.changeX, event.changeY);
      const point = toWorldPoint(event, getCamera());
      if (drag.mode === "move") return dragPoint.set(point);

      const target = findDropTarget(shapes.get(), drag.shape, point, scale.get());
      // The edge leaves from the side that faces the finger, and so never crosses its own node.
      const anchor = getNearestAnchor(drag.shape, point);
      dragPoint.set(target ?? point);
      if (target?.id !== drag.targetId || !drag.anchor || getDistance(anchor, drag.anchor) > 0) {
        reportDrag({ ...drag, anchor, targetId: target?.id });
      }
    })
    .onEnd((event, isReleased) => {
      const drag = activeDrag.get();
      if (!drag) flingCamera(event.velocityX, event.velocityY);
      else if (isReleased) scheduleOnRN(onDrop, drag, dragPoint.get());
      else scheduleOnRN(onChangeDrag, null);
    })
    .onFinalize(() => activeDrag.set(null));

  const pinch = Gesture.Pinch()
    .onStart(() => {
      activeDrag.set(null);
      scheduleOnRN(onChangeDrag, null);
    })
    .onChange((event) => zoomCamera({ x: event.focalX, y: event.focalY }, event.scaleChange))
    .onEnd(() => settleCamera());

  const longPress = Gesture.LongPress()
    .withTestId("graph-long-press")
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      const shape = findShapeAt(shapes.get(), toWorldPoint(event, getCamera()), scale.get());
      if (!shape || activeDrag.get()?.anchor) return;
      // The finger can go on to draw an edge without lifting.
      activeDrag.set({ mode: "connect", shape });
      scheduleOnRN(onLongPressNode, shape.id);
      if (scale.get() < LABEL_FADE_SCALES[1])
        animateCamera(alignCamera(shape, event, DEFAULT_SCALE));
    });

  const tap = Gesture.Tap()
    .withTestId("graph-tap")
    .maxDistance(DRAG_THRESHOLD)
    .onEnd((event, isRecognized) => {
      if (isRecognized && !hasStoppedCamera.get())
        scheduleOnRN(onTap, toWorldPoint(event, getCamera()), scale.get());
    });

  // TalkBack explores by touch through hover events, which an active gesture would intercept.
  const hover = Gesture.Hover()
    .enabled(!isTalkBackEnabled)
    .onStart(({ x, y }) => hoverStartPoint.set({ x, y }))
    .onUpdate((event) => {
      // A pointer that has only entered the canvas may be a finger coming down.
      if (getDistance(event, hoverStartPoint.get()) === 0) return;
      if (event.pointerType === PointerType.TOUCH || activeDrag.get()) return;
      const point = toWorldPoint(event, getCamera());
      const previousShape = hoveredShape.get();
      if (previousShape && getOutlineDistance(previousShape, point) < 2 * ANCHOR_GAP) return;
      const shape = findShapeAt(shapes.get(), point, scale.get());
      hoveredShape.set(shape);
      if (shape?.id !== previousShape?.id) scheduleOnRN(onSelectNode, shape?.id ?? null);
    });

  const gesture = Gesture.Simultaneous(pan, pinch, hover, Gesture.Race(longPress, tap));
  return { gesture, activeDrag, dragPoint };
}
