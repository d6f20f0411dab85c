import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { useTimerValue } from "../../hooks/focus/useTimerValue";
import { formatCountdown } from "../../lib/focus/formatDuration";
import { getRemainingMs } from "../../lib/focus/timer";
import type { FocusTimer } from "../../types/focus";
import { Text } from "../ui/Text";

interface CountdownProps extends Omit<ComponentProps<typeof Text>, "style"> {
  timer: FocusTimer;
}

function getRemainingSeconds(timer: FocusTimer, now: Date): number {
  return Math.ceil(getRemainingMs(timer, now) / 1000);
}

/** The digits. No other component renders on a tick. */
export function Countdown({ timer, ...textProps }: CountdownProps) {
  const remainingSeconds = useTimerValue(timer, getRemainingSeconds);
  return (
    <Text numberOfLines={1} style={styles.digits} {...textProps}>
      {formatCountdown(remainingSeconds)}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ["tabular-nums"] } });
