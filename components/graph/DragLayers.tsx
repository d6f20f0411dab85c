import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from "react-native-reanimated";
import { Path } from "react-native-svg";
import { useColors } from "../../contexts/ThemeContext";
import { groupBy } from "../../lib/collections";
import { getEndLabelSize } from "../../lib/graph/buildScene";
import { buildAnchorCurve, buildCurve, toArrowheadPath, toCurvePath } from "../../lib/graph/curves";
import type { EdgeKind, NodeShape, Point, SceneEdge, SceneNode } from "../../types/graph";
import { getShapeStyle, getStrokeProps } from "./graphStyles";
import { NodeBody, NodeLabel } from "./NodeBody";
import { NodeHalo } from "./NodeHighlights";

// These parts follow `dragPoint` on the UI thread.

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DragProps {
  dragPoint: SharedValue<Point>;
}

/** The edge that is being drawn. It belongs in a `WorldSvg`. */
export function LiveEdge({
  source,
  anchor,
  dragPoint,
}: DragProps & { source: Point; anchor: Point }) {
  const colors = useColors();
  const animatedProps = useAnimatedProps(() => ({
    d: toCurvePath(buildAnchorCurve(source, anchor, dragPoint.get())),
  }));
  return (
    <AnimatedPath
      testID="graph-live-edge"
      animatedProps={animatedProps}
      fill="none"
      stroke={colors.accent}
      strokeWidth={4}
      strokeDasharray={[7, 9]}
      strokeLinecap="round"
    />
  );
}

interface MovingEdgesProps extends DragProps {
  nodeId: string;
  edges: SceneEdge[];
}

function MovingEdgeGroup({
  kind,
  nodeId,
  edges,
  dragPoint,
}: MovingEdgesProps & { kind: EdgeKind }) {
  const strokeProps = getStrokeProps(kind, useColors());
  const curveInputs = edges.map((edge) => ({
    from: edge.from.shape,
    to: edge.to.shape,
    controlOffset: edge.controlOffset,
    endLabelSize: getEndLabelSize(edge),
  }));
  const curves = useDerivedValue(() => {
    const { x, y } = dragPoint.get();
    const applyDrag = (shape: NodeShape) => (shape.id === nodeId ? { ...shape, x, y } : shape);
    return curveInputs.map(({ from, to, controlOffset, endLabelSize }) =>
      buildCurve(applyDrag(from), applyDrag(to), controlOffset, endLabelSize),
    );
  });
  const lineProps = useAnimatedProps(() => ({ d: curves.get().map(toCurvePath).join("") }));
  const arrowheadProps = useAnimatedProps(() => ({
    d: curves.get().map(toArrowheadPath).join(""),
  }));
  return (
    <>
      <AnimatedPath animatedProps={lineProps} {...strokeProps} />
      {kind === "dependency" && (
        <AnimatedPath animatedProps={arrowheadProps} fill={strokeProps.stroke} />
      )}
    </>
  );
}

/** Those of `edges` that touch the moving node. It belongs in a `WorldSvg`. */
export function MovingEdges({ edges, ...props }: MovingEdgesProps) {
  const ownEdges = edges.filter(({ from, to }) =>
    [from.node.id, to.node.id].includes(props.nodeId),
  );
  return [...groupBy(ownEdges, (edge) => edge.kind)].map(([kind, group]) => (
    <MovingEdgeGroup key={kind} kind={kind} edges={group} {...props} />
  ));
}

export function MovingNode({ sceneNode, dragPoint }: DragProps & { sceneNode: SceneNode }) {
  const { node, shape, label } = sceneNode;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: dragPoint.get().x - shape.x },
      { translateY: dragPoint.get().y - shape.y },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.layer, animatedStyle]}>
      <NodeHalo shape={shape} tone="accent" />
      <NodeLabel sceneNode={sceneNode} />
      <View testID="graph-moving-node" style={getShapeStyle(shape)}>
        <NodeBody node={node} label={label} isFilled={false} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
