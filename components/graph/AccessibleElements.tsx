import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { NODE_RADIUS } from "../../constants/graph";
import { useDates } from "../../contexts/DateContext";
import type { CanvasHandlers } from "../../hooks/graph/useCanvasInteraction";
import { toNodeRelation } from "../../lib/graph/buildScene";
import { getCurvePoint } from "../../lib/graph/curves";
import { describeNode, describeRelation } from "../../lib/graph/descriptions";
import type { SceneEdge, SceneNode } from "../../types/graph";
import { getShapeStyle } from "./graphStyles";
import { NodeBody } from "./NodeBody";

// The canvas's gestures handle touches. These views give screen readers the same actions.

const EDGE_ACTIONS = [{ name: "activate" }];

interface NodeElementsProps {
  nodes: SceneNode[];
  filledNodeId: string | undefined;
  /** Stays mounted, because removing the view under a finger cancels the gesture. */
  hiddenNodeId: string | undefined;
  handlers: CanvasHandlers;
}

export function NodeElements({ nodes, filledNodeId, hiddenNodeId, handlers }: NodeElementsProps) {
  const { t } = useTranslation();
  const actions = [{ name: "activate" }, { name: "connect", label: t("graph.connectTo") }];
  return nodes.map(({ node, shape, label }) => (
    <View
      key={node.id}
      accessible
      role="button"
      aria-label={describeNode(node, label, t)}
      aria-expanded={node.kind === "tag" && node.isCollapsible ? !node.isCollapsed : undefined}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === "connect"
          ? handlers.onConnectNodes(node)
          : handlers.onPressNode(node)
      }
      style={[getShapeStyle(shape), node.id === hiddenNodeId && styles.hidden]}
    >
      <NodeBody node={node} label={label} isFilled={node.id === filledNodeId} />
    </View>
  ));
}

/** An empty view at the middle of each edge. */
export function EdgeElements({
  edges,
  handlers,
}: {
  edges: SceneEdge[];
  handlers: CanvasHandlers;
}) {
  const { t } = useTranslation();
  const dates = useDates();
  return edges.map((edge) => (
    <View
      key={edge.id}
      accessible
      role="button"
      aria-label={describeRelation(toNodeRelation(edge), t, dates)}
      accessibilityActions={EDGE_ACTIONS}
      onAccessibilityAction={() => handlers.onPressEdge(toNodeRelation(edge))}
      style={getShapeStyle({
        ...getCurvePoint(edge.curve, 0.5),
        halfWidth: NODE_RADIUS,
        halfHeight: NODE_RADIUS,
      })}
    />
  ));
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
