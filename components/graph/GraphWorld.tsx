import { useDeferredValue, useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";
import { LABEL_FADE_SCALES } from "../../constants/graph";
import type { CameraControls } from "../../hooks/graph/useCamera";
import type { CanvasHandlers, CanvasInteraction } from "../../hooks/graph/useCanvasInteraction";
import { getIconFadeScales, getVisibleRegion } from "../../lib/graph/camera";
import { containsPoint, expandRectangle } from "../../lib/graph/geometry";
import type { Neighborhood, Scene, Size } from "../../types/graph";
import { EdgeElements, NodeElements } from "./AccessibleElements";
import { DependencyHalos } from "./DependencyHighlights";
import { LiveEdge, MovingEdges, MovingNode } from "./DragLayers";
import { NodeLabel } from "./NodeBody";
import { AnchorRing, Anchors, NodeHalo, PressHalo } from "./NodeHighlights";
import { DetailDrawing, OverviewDrawing } from "./SceneDrawing";
import { WorldSvg } from "./WorldSvg";

/** Points beyond each side of the viewport that the sharp SVG covers. */
const SVG_OVERSCAN = 80;
/** World units beyond each side of the viewport in which nodes have views. */
const VIEW_OVERSCAN = 380;
/** Android redraws the whole bitmap of a changing SVG on each frame, so a drag gets a smaller one. */
const DRAG_RESOLUTION = 0.6;

interface GraphWorldProps {
  scene: Scene;
  neighborhood: Neighborhood | null;
  viewport: Size;
  camera: CameraControls;
  interaction: CanvasInteraction;
  handlers: CanvasHandlers;
}

function useFadeStyle(scale: SharedValue<number>, fadeScales: readonly number[]) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(scale.get(), fadeScales, [0, 1], Extrapolation.CLAMP),
  }));
}

/** Everything that moves with the camera. A pan or pinch changes one transform and two opacities. */
export function GraphWorld({
  scene,
  neighborhood,
  viewport,
  camera,
  interaction,
  handlers,
}: GraphWorldProps) {
  const { offsetX, offsetY, scale, renderedCamera } = camera;
  const { drag, dragPoint, movedNode, targetNode } = interaction;
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  const labelFadeStyle = useFadeStyle(scale, LABEL_FADE_SCALES);
  const iconFadeStyle = useFadeStyle(scale, getIconFadeScales(scene));
  // The nodes that are out of view mount in a second render, so they do not delay the first.
  const viewOverscan = useDeferredValue(VIEW_OVERSCAN, 0);

  const { svgWindow, dragWindow, nearbyNodes, labeledNodes, visibleEdges } = useMemo(() => {
    const { scale } = renderedCamera;
    const visibleRegion = getVisibleRegion(renderedCamera, viewport);
    const nearbyRegion = expandRectangle(visibleRegion, viewOverscan);
    const hasLabels = scale >= LABEL_FADE_SCALES[0];
    const nodes =
      scale >= getIconFadeScales(scene)[0]
        ? scene.nodes.filter(({ shape }) => containsPoint(nearbyRegion, shape))
        : [];
    return {
      svgWindow: { region: expandRectangle(visibleRegion, SVG_OVERSCAN / scale), scale },
      dragWindow: { region: visibleRegion, scale: scale * DRAG_RESOLUTION },
      nearbyNodes: nodes,
      labeledNodes: hasLabels ? nodes : [],
      visibleEdges: hasLabels
        ? scene.edges.filter(({ curve }) => containsPoint(visibleRegion, curve.control))
        : [],
    };
  }, [renderedCamera, scene, viewport, viewOverscan]);

  const anchoredShape = movedNode ? undefined : interaction.selectedNode?.shape;
  return (
    <Animated.View style={[styles.layer, styles.world, cameraStyle]}>
      <OverviewDrawing scene={scene} viewport={viewport} />
      <DetailDrawing scene={scene} svgWindow={svgWindow} hiddenNodeId={movedNode?.node.id} />
      {anchoredShape && <AnchorRing shape={anchoredShape} />}
      {drag?.anchor && (
        <WorldSvg {...dragWindow}>
          {drag.mode === "move" ? (
            <MovingEdges nodeId={drag.shape.id} edges={scene.edges} dragPoint={dragPoint} />
          ) : (
            <LiveEdge source={drag.shape} anchor={drag.anchor} dragPoint={dragPoint} />
          )}
        </WorldSvg>
      )}
      <Animated.View aria-hidden style={[styles.layer, labelFadeStyle]}>
        {labeledNodes
          .filter((sceneNode) => sceneNode !== movedNode)
          .map((sceneNode) => (
            <NodeLabel
              key={sceneNode.node.id}
              sceneNode={sceneNode}
              hasAnchors={sceneNode.shape === anchoredShape}
            />
          ))}
      </Animated.View>
      {neighborhood && (
        <DependencyHalos
          nodes={nearbyNodes.filter((sceneNode) => sceneNode !== movedNode)}
          neighborhood={neighborhood}
        />
      )}
      {targetNode && <NodeHalo shape={targetNode.shape} tone="accent" />}
      <PressHalo activeDrag={interaction.activeDrag} />
      <Animated.View style={[styles.layer, iconFadeStyle]}>
        <EdgeElements edges={visibleEdges} handlers={handlers} />
        <NodeElements
          nodes={nearbyNodes}
          filledNodeId={anchoredShape?.id ?? neighborhood?.taskId}
          hiddenNodeId={movedNode?.node.id}
          handlers={handlers}
        />
      </Animated.View>
      {anchoredShape && <Anchors shape={anchoredShape} activeAnchor={drag?.anchor} />}
      {movedNode && <MovingNode sceneNode={movedNode} dragPoint={dragPoint} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0 },
  world: { transformOrigin: "left top" },
});
