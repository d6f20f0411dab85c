import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { TRANSITION_DURATION_MS } from "../../constants/design/tokens";
import { usePlatform } from "../../contexts/PlatformContext";
import { useColors } from "../../contexts/ThemeContext";
import { subscribeToTicks } from "../../hooks/focus/useTimerValue";
import { getElapsedMs } from "../../lib/focus/timer";
import type { FocusTimer } from "../../types/focus";
import { getTimerColor } from "./getTimerColor";

export const RING_SIZE = 244;
const STROKE_WIDTH = 12;
const RING_RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: "none",
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function getDashOffset(timer: FocusTimer, now: Date): number {
  return (CIRCUMFERENCE * getElapsedMs(timer, now)) / timer.durationMs;
}

/** The arc is the remaining time. A shared value moves it, so a tick renders nothing. */
export function TimerRing({ timer }: { timer: FocusTimer }) {
  const colors = useColors();
  const { clock } = usePlatform().adapters;
  const isVisible = useIsFocused();
  const dashOffset = useSharedValue(getDashOffset(timer, clock.getNow()));
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    if (!isVisible) return;
    function moveArc() {
      const offset = getDashOffset(timer, clock.getNow());
      dashOffset.set(withTiming(offset, { duration: TRANSITION_DURATION_MS }));
    }
    moveArc();
    return subscribeToTicks(timer, clock, moveArc);
  }, [timer, clock, isVisible, dashOffset]);

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        <AnimatedCircle
          {...CIRCLE_PROPS}
          stroke={colors[getTimerColor(timer)]}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  ring: { position: "absolute", top: 0, left: 0, transform: [{ rotate: "-90deg" }] },
});
