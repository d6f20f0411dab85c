import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { TONES, type Tone } from "../../constants/design/tokens";
import { ANCHOR_GAP } from "../../constants/graph";
import { createStyleHook, useColors } from "../../contexts/ThemeContext";
import type { NodeDrag } from "../../hooks/graph/useGraphGestures";
import { getDistance } from "../../lib/graph/geometry";
import { listAnchors } from "../../lib/graph/hitTesting";
import type { NodeShape, Point } from "../../types/graph";
import { getShapeStyle } from "./graphStyles";

const HALO_WIDTH = 13;
const HALO_OPACITY = 0.24;
const ANCHOR_RADIUS = 12;

export function NodeHalo({ shape, tone }: { shape: NodeShape; tone: Tone }) {
  const backgroundColor = useColors()[TONES[tone].color];
  return (
    <View
      testID={`graph-halo-${tone}`}
      style={[getShapeStyle(shape, HALO_WIDTH), { backgroundColor, opacity: HALO_OPACITY }]}
    />
  );
}

/** Press feedback, from touch down until the finger lifts or starts to drag. */
export function PressHalo({ activeDrag }: { activeDrag: SharedValue<NodeDrag | null> }) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const drag = activeDrag.get();
    if (drag?.mode !== "move" || drag.anchor) return { opacity: 0 };
    const { position, ...frame } = getShapeStyle(drag.shape, HALO_WIDTH);
    return { ...frame, opacity: HALO_OPACITY };
  });
  return <Animated.View style={[styles.pressHalo, animatedStyle]} />;
}

export function AnchorRing({ shape }: { shape: NodeShape }) {
  return <View style={[getShapeStyle(shape, ANCHOR_GAP), useStyles().ring]} />;
}

export function Anchors({
  shape,
  activeAnchor,
}: {
  shape: NodeShape;
  activeAnchor: Point | undefined;
}) {
  const styles = useStyles();
  return listAnchors(shape).map((anchor, index) => (
    <View
      key={index}
      testID="graph-anchor"
      style={[
        getShapeStyle({ ...anchor, halfWidth: ANCHOR_RADIUS, halfHeight: ANCHOR_RADIUS }),
        styles.anchor,
        activeAnchor && getDistance(anchor, activeAnchor) === 0 && styles.activeAnchor,
      ]}
    />
  ));
}

const useStyles = createStyleHook((colors) => ({
  pressHalo: { position: "absolute", backgroundColor: colors.accent },
  ring: {
    borderWidth: 1.5,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentOverlay,
  },
  anchor: { borderWidth: 3, borderColor: colors.accent, backgroundColor: colors.card },
  activeAnchor: { backgroundColor: colors.accent },
}));
