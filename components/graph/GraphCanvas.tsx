import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { DEFAULT_SCALE, LABEL_FADE_SCALES } from "../../constants/graph";
import { useCamera } from "../../hooks/graph/useCamera";
import { useCanvasInteraction, type CanvasHandlers } from "../../hooks/graph/useCanvasInteraction";
import { getCenteredCamera, getFitCamera, getInitialCamera } from "../../lib/graph/camera";
import type { Camera, Neighborhood, Scene, Size } from "../../types/graph";
import { DependencyKey } from "./DependencyHighlights";
import { GraphToolbar } from "./GraphToolbar";
import { GraphWorld } from "./GraphWorld";

export interface GraphCanvasProps {
  scene: Scene;
  neighborhood: Neighborhood | null;
  viewport: Size;
  storedCamera: Camera | null;
  selectedNodeId: string | null;
  /** The camera moves to this node once the scene has it, and then calls `onNodeCentered`. */
  pendingCenterNodeId: string | null;
  handlers: CanvasHandlers;
  onNodeCentered: () => void;
  onCameraSettle: (camera: Camera) => void;
}

export function GraphCanvas(props: GraphCanvasProps) {
  const { scene, neighborhood, viewport, storedCamera, selectedNodeId, handlers } = props;
  const { fontScale } = useWindowDimensions();
  const [initialCamera] = useState(() =>
    getInitialCamera(scene, viewport, {
      storedCamera,
      focusNodeId: neighborhood?.taskId,
      fontScale,
    }),
  );
  const camera = useCamera({
    initialCamera,
    bounds: scene.bounds,
    viewport,
    onSettle: props.onCameraSettle,
  });
  const interaction = useCanvasInteraction({ scene, viewport, camera, selectedNodeId, handlers });

  const shapeToCenter = scene.nodes.find(
    ({ node }) => node.id === props.pendingCenterNodeId,
  )?.shape;
  const centerShape = useEffectEvent(() => {
    if (!shapeToCenter) return;
    const scale = Math.max(camera.renderedCamera.scale, DEFAULT_SCALE);
    camera.animateCamera(getCenteredCamera(shapeToCenter, viewport, scale));
    props.onNodeCentered();
  });
  useEffect(() => centerShape(), [shapeToCenter]);

  return (
    <>
      <GestureDetector gesture={interaction.gesture}>
        <View
          collapsable={false}
          // The gestures consume the touch, so it must not also press a sheet that it opens.
          onTouchEnd={(event) => event.cancelable && event.preventDefault()}
          style={styles.canvas}
        >
          <GraphWorld
            scene={scene}
            neighborhood={neighborhood}
            viewport={viewport}
            camera={camera}
            interaction={interaction}
            handlers={handlers}
          />
        </View>
      </GestureDetector>
      <GraphToolbar
        interaction={interaction}
        idleContent={
          neighborhood && <DependencyKey nodes={scene.nodes} neighborhood={neighborhood} />
        }
        isZoomedOut={camera.renderedCamera.scale < LABEL_FADE_SCALES[0]}
        onConnectNode={handlers.onConnectNodes}
        onFit={() => camera.animateCamera(getFitCamera(scene.bounds, viewport))}
      />
    </>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, overflow: "hidden" } });
