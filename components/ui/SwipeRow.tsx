import type { LucideIcon } from "lucide-react-native";
import { useLayoutEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  RADIUS,
  SPACING,
  TRANSITION_DURATION_MS,
  type ColorName,
} from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { OpenRowCover } from "./OpenRowCover";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ACTION_WIDTH = 96;
const ACTIVATION_DISTANCE = 12;
/** A swipe this long runs its action without a tap. */
const FULL_SWIPE_DISTANCE = 220;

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

function ActionPanel({ label, icon, color, onPress, isLeft }: SwipeAction & { isLeft: boolean }) {
  const colors = useColors();
  return (
    <View style={[styles.panel, !isLeft && styles.rightPanel, { backgroundColor: colors[color] }]}>
      <Touchable onPress={onPress} style={[layout.center, styles.action]}>
        <Icon icon={icon} color="onPrimary" />
        <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

/** Gesture Handler's own Swipeable covers its left action with the invisible right one. */
export function SwipeRow({ itemId, leftAction, rightAction, isDisabled, children }: SwipeRowProps) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  // The sign of `offset`. A closed row renders no action, so it is cheap and screen readers skip it.
  const [direction, setDirection] = useState(0);

  useLayoutEffect(
    () => () => {
      offset.set(0);
      setDirection(0);
    },
    [offset, itemId, isDisabled],
  );

  function animateOffset(targetOffset: number) {
    offset.set(
      withTiming(targetOffset, { duration: TRANSITION_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(setDirection, Math.sign(targetOffset));
      }),
    );
  }

  function runAction(action: SwipeAction) {
    animateOffset(0);
    return action.onPress();
  }

  function finishSwipe(distance: number) {
    if (Math.abs(distance) > FULL_SWIPE_DISTANCE)
      runAction(distance > 0 ? leftAction : rightAction);
    else
      animateOffset(Math.abs(distance) > ACTION_WIDTH / 2 ? Math.sign(distance) * ACTION_WIDTH : 0);
  }

  const swipeGesture = Gesture.Pan()
    .enabled(!isDisabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      const nextOffset = offset.get() + changeX;
      if (Math.sign(nextOffset) !== Math.sign(offset.get()))
        scheduleOnRN(setDirection, Math.sign(nextOffset));
      offset.set(nextOffset);
    })
    .onEnd((_event, isCompleted) => scheduleOnRN(finishSwipe, isCompleted ? offset.get() : 0));

  const action = direction > 0 ? leftAction : rightAction;
  return (
    <View>
      {direction !== 0 && (
        <ActionPanel {...action} isLeft={direction > 0} onPress={() => runAction(action)} />
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={offsetStyle}>
          {children}
          {direction !== 0 && <OpenRowCover onClose={() => animateOffset(0)} />}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { position: "absolute", inset: 0, flexDirection: "row", borderRadius: RADIUS.card },
  rightPanel: { justifyContent: "flex-end" },
  action: { width: ACTION_WIDTH, gap: SPACING.xs },
});
