import type { LucideIcon } from "lucide-react-native";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { RADIUS, SPACING, type ColorName } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ACTION_WIDTH = 100;
/** The action's fill continues this far below the row, behind its rounded corners. */
const ACTION_OVERLAP = RADIUS.card * 2;

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  color: ColorName;
  onPress: () => unknown;
}

interface SwipeRowProps {
  /** The row closes when a list recycles it for another id. */
  itemId: string;
  leftAction: SwipeAction;
  rightAction: SwipeAction;
  isDisabled?: boolean;
  children: ReactNode;
}

export function SwipeRow({ itemId, leftAction, rightAction, isDisabled, children }: SwipeRowProps) {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The buttons exist only during a swipe, so closed rows are cheap and quiet for screen readers.
  const [swipedItemId, setSwipedItemId] = useState<string | null>(null);
  useEffect(() => swipeableRef.current?.reset(), [itemId, isDisabled]);

  function renderAction({ label, icon, color, onPress }: SwipeAction, side: "left" | "right") {
    return (
      <View style={styles.slot}>
        {swipedItemId === itemId && !isDisabled && (
          <Touchable
            onPress={() => {
              swipeableRef.current?.close();
              return onPress();
            }}
            style={[layout.center, styles.action, styles[side], { backgroundColor: colors[color] }]}
          >
            <Icon icon={icon} color="onPrimary" />
            <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isDisabled}
      overshootLeft={false}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setSwipedItemId(itemId)}
      onSwipeableClose={() => setSwipedItemId(null)}
      renderLeftActions={() => renderAction(leftAction, "left")}
      renderRightActions={() => renderAction(rightAction, "right")}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "visible" },
  slot: { width: ACTION_WIDTH },
  action: { flex: 1, gap: SPACING.xs, borderRadius: RADIUS.card },
  left: { marginRight: -ACTION_OVERLAP, paddingRight: ACTION_OVERLAP },
  right: { marginLeft: -ACTION_OVERLAP, paddingLeft: ACTION_OVERLAP },
});
