import { createContext, use, useLayoutEffect, useRef, type Ref } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { TRANSITION_DURATION_MS } from "../../constants/design/tokens";
import type { ListItem, RowChange } from "./useRowChange";

const TIMING = { duration: TRANSITION_DURATION_MS };

export const RowChangeContext = createContext<{
  change: RowChange | null;
  renderedItems: ListItem[];
}>({ change: null, renderedItems: [] });

interface AnimatedCellProps extends ViewProps {
  index: number;
  style: ViewStyle & { top: number };
  ref: Ref<View>;
}

/**
 * A FlashList cell that animates its own content. Layout animations cannot: Reanimated disables
 * React Native's, and its own would also run when a cell is recycled.
 */
export function AnimatedCell({ index, children, ...viewProps }: AnimatedCellProps) {
  const { change, renderedItems } = use(RowChangeContext);
  const itemId = renderedItems[index]?.id ?? "";
  const isAnimated = change !== null;
  const isAdded = change?.addedIds.includes(itemId);
  const isRemoved = change?.removedRows.some(({ item }) => item.id === itemId);
  const { top } = viewProps.style;
  const previousRef = useRef({ itemId: "", top });
  const offset = useSharedValue(0);
  const opacity = useSharedValue(1);
  const contentStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: offset.get() }],
  }));

  useLayoutEffect(() => {
    if (!isRemoved) return;
    opacity.set(withTiming(0, TIMING));
    return () => opacity.set(1);
  }, [isRemoved, opacity]);

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { itemId, top };
    if (isAdded && previous.itemId !== itemId) {
      opacity.set(0);
      opacity.set(withTiming(1, TIMING));
    } else if (isAnimated && previous.itemId === itemId && previous.top !== top) {
      offset.set(previous.top - top);
      offset.set(withTiming(0, TIMING));
    }
  }, [itemId, top, isAdded, isAnimated, offset, opacity]);

  return (
    <View {...viewProps}>
      <Animated.View aria-hidden={isRemoved} style={[isRemoved && styles.removed, contentStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A removed row takes no height, so the rows below it slide up while it fades.
  removed: { position: "absolute", width: "100%", pointerEvents: "none" },
});
