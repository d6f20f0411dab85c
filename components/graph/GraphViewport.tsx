import { useMemo, useState } from "react";
import { View, type LayoutChangeEvent } from "react-native";
import { useDates } from "../../contexts/DateContext";
import type { PositionedGraph } from "../../hooks/graph/useGraph";
import { buildScene } from "../../lib/graph/buildScene";
import { getNodeLabel } from "../../lib/graph/descriptions";
import { filterEdges } from "../../lib/graph/nodes";
import type { EdgeKind, Size } from "../../types/graph";
import { layout } from "../ui/layout";
import { GraphCanvas, type GraphCanvasProps } from "./GraphCanvas";

interface GraphViewportProps extends Omit<
  GraphCanvasProps,
  "scene" | "neighborhood" | "viewport" | "storedCamera"
> {
  positionedGraph: PositionedGraph;
  selectedKinds: EdgeKind[];
}

/** Measures the space for the canvas, and builds the scene that it draws. */
export function GraphViewport({
  positionedGraph,
  selectedKinds,
  ...canvasProps
}: GraphViewportProps) {
  const dates = useDates();
  const { graph, positions, storedCamera, viewKey } = positionedGraph;
  const [viewport, setViewport] = useState<Size | null>(null);
  const scene = useMemo(() => {
    const edges = filterEdges(graph.edges, selectedKinds);
    return buildScene({ nodes: graph.nodes, edges }, positions, (node) =>
      getNodeLabel(node, dates),
    );
  }, [graph, positions, selectedKinds, dates]);

  function measureViewport({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A hidden tab can report an empty layout.
    if (width > 0 && height > 0) setViewport({ width, height });
  }

  return (
    <View testID="graph-viewport" onLayout={measureViewport} style={layout.fill}>
      {viewport && (
        <GraphCanvas
          key={viewKey}
          scene={scene}
          neighborhood={graph.neighborhood}
          viewport={viewport}
          storedCamera={storedCamera}
          {...canvasProps}
        />
      )}
    </View>
  );
}
