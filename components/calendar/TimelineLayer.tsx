import { StyleSheet, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { TimelineViewport } from "../../hooks/calendar/useTimeline";

/** Rows have a fixed height, which leaves no room for larger text. */
export const MAX_CHART_FONT_SCALE = 1.3;

/** Converts a chart coordinate to the distance from the viewport's left edge. */
export function toViewportX(chartX: number, viewport: TimelineViewport): number {
  "worklet";
  const { centerDay, originDay, dayWidth, width } = viewport;
  return chartX + width / 2 - (centerDay.get() - originDay) * dayWidth;
}

/** Makes a view whose `left` is a chart coordinate follow the horizontal scroll. */
export function useScrollStyle(viewport: TimelineViewport) {
  return useAnimatedStyle(() => ({ transform: [{ translateX: toViewportX(0, viewport) }] }));
}

/** Scrolls decorative children that are positioned in chart coordinates. It takes no touches. */
export function TimelineLayer({
  viewport,
  children,
}: Pick<ViewProps, "children"> & { viewport: TimelineViewport }) {
  return (
    <Animated.View aria-hidden style={[styles.layer, useScrollStyle(viewport)]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
