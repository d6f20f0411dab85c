import { createContext, use, useLayoutEffect, useRef, type Ref } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { TRANSITION_DURATION_MS } from "../../constants/design/tokens";

const TIMING = { duration: TRANSITION_DURATION_MS };

export interface RowChange {
  itemIds: string[];
  addedIds: string[];
  isAnimated: boolean;
}

export const RowChangeContext = createContext<RowChange>({
  itemIds: [],
  addedIds: [],
  isAnimated: false,
});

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
  const { itemIds, addedIds, isAnimated } = use(RowChangeContext);
  const itemId = itemIds[index] ?? "";
  const isAdded = addedIds.includes(itemId);
  const { top } = viewProps.style;
  const previousRef = useRef({ itemId: "", top });
  const offset = useSharedValue(0);
  const opacity = useSharedValue(1);
  const contentStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: offset.get() }],
  }));

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { itemId, top };
    if (!isAnimated) return;
    if (isAdded && previous.itemId !== itemId) {
      opacity.set(0);
      opacity.set(withTiming(1, TIMING));
    } else if (previous.itemId === itemId && previous.top !== top) {
      offset.set(previous.top - top);
      offset.set(withTiming(0, TIMING));
    }
  }, [itemId, top, isAdded, isAnimated, offset, opacity]);

  return (
    <View {...viewProps}>
      <Animated.View style={contentStyle}>{children}</Animated.View>
    </View>
  );
}
