import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";
import { useState } from "react";
import { DEFAULT_SCALE, LABEL_FADE_SCALES } from "../../constants/graph";
import { toNodeRelation } from "../../lib/graph/buildScene";
import { getCenteredCamera, getIconFadeScales } from "../../lib/graph/camera";
import { getDistance } from "../../lib/graph/geometry";
import { findEdgeAt, findShapeAt } from "../../lib/graph/hitTesting";
import { OccupancyGrid } from "../../lib/graph/OccupancyGrid";
import type { GraphNode, NodeRelation, Point, Scene, Size } from "../../types/graph";
import type { CameraControls } from "./useCamera";
import { useGraphGestures, type NodeDrag } from "./useGraphGestures";

export interface CanvasHandlers {
  onSelectNode: (nodeId: string | null) => void;
  onPressNode: (node: GraphNode) => void;
  onPressEdge: (relation: NodeRelation) => void;
  onMoveNode: (nodeId: string, position: Point) => void;
  /** Without `to`, the user has yet to pick the other end. */
  onConnectNodes: (from: GraphNode, to?: GraphNode) => void;
}

interface InteractionOptions {
  scene: Scene;
  viewport: Size;
  camera: CameraControls;
  selectedNodeId: string | null;
  handlers: CanvasHandlers;
}

/** Turns the canvas's gestures into calls of `handlers`, and holds the drag that is in progress. */
export function useCanvasInteraction({
  scene,
  viewport,
  camera,
  selectedNodeId,
  handlers,
}: InteractionOptions) {
  const [drag, setDrag] = useState<NodeDrag | null>(null);
  const [sceneAtDrop, setSceneAtDrop] = useState<Scene | null>(null);
  const findNode = (nodeId?: string | null) => scene.nodes.find(({ node }) => node.id === nodeId);
  const selectedNode = findNode(selectedNodeId);
  const draggedNode = findNode(drag?.shape.id);

  // A move ends when the scene has the new position, so the node never flashes at its old one.
  if (sceneAtDrop && sceneAtDrop !== scene) {
    setSceneAtDrop(null);
    setDrag(null);
  }

  function changeDrag(nextDrag: NodeDrag | null) {
    if (nextDrag?.targetId) void selectionAsync();
    setDrag(nextDrag);
  }

  function finishDrag({ mode, shape, targetId }: NodeDrag, point: Point) {
    if (mode === "move") {
      const otherShapes = scene.nodes
        .map((other) => other.shape)
        .filter(({ id }) => id !== shape.id);
      const position = new OccupancyGrid(otherShapes).occupyNearestCell(point);
      if (getDistance(position, shape) > 0) {
        setSceneAtDrop(scene);
        return handlers.onMoveNode(shape.id, position);
      }
    }
    setDrag(null);
    const source = findNode(shape.id);
    const target = findNode(targetId);
    if (source && target) handlers.onConnectNodes(source.node, target.node);
  }

  function showAnchors(nodeId: string) {
    void impactAsync(ImpactFeedbackStyle.Medium);
    handlers.onSelectNode(nodeId);
  }

  function dispatchTap(point: Point, scale: number) {
    handlers.onSelectNode(null);
    const shapes = scene.nodes.map(({ shape }) => shape);
    const tappedNode = findNode(findShapeAt(shapes, point, scale)?.id);
    if (tappedNode && scale >= getIconFadeScales(scene)[0])
      return handlers.onPressNode(tappedNode.node);
    if (scale < LABEL_FADE_SCALES[0])
      return camera.animateCamera(getCenteredCamera(point, viewport, DEFAULT_SCALE));
    const edge = findEdgeAt(scene.edges, point, scale);
    if (edge) handlers.onPressEdge(toNodeRelation(edge));
  }

  const gestures = useGraphGestures({
    camera,
    nodes: scene.nodes,
    selectedShape: selectedNode?.shape,
    onSelectNode: handlers.onSelectNode,
    onLongPressNode: showAnchors,
    onTap: dispatchTap,
    onChangeDrag: changeDrag,
    onDrop: finishDrag,
  });

  const movedNode = drag?.mode === "move" ? draggedNode : undefined;
  return { ...gestures, drag, selectedNode, movedNode, targetNode: findNode(drag?.targetId) };
}

export type CanvasInteraction = ReturnType<typeof useCanvasInteraction>;
