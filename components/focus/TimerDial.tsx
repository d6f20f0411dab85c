import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { FOCUS_COUNT_PER_CYCLE } from "../../constants/focus";
import { useColors } from "../../contexts/ThemeContext";
import type { FocusTimer } from "../../types/focus";
import { Dot } from "../ui/Dot";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { useAnnouncement } from "../ui/useAnnouncement";
import { Countdown } from "./Countdown";
import { getTimerColor } from "./getTimerColor";
import { RING_SIZE, TimerRing } from "./TimerRing";

/** The ring around the phase, the digits and one dot for each focus of the cycle. */
export function TimerDial({ timer }: { timer: FocusTimer }) {
  const { t } = useTranslation();
  const colors = useColors();
  const color = getTimerColor(timer);
  const label = t(timer.status === "paused" ? "focus.paused" : `focus.phases.${timer.phase}`);
  useAnnouncement(timer.status === "idle" ? undefined : label);

  return (
    <View accessible role="timer" style={[layout.center, styles.dial]}>
      <TimerRing timer={timer} />
      <Text variant="sectionTitle" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Countdown timer={timer} variant="timer" maxFontSizeMultiplier={1} />
      <View style={[layout.row, styles.dots]}>
        {Array.from({ length: FOCUS_COUNT_PER_CYCLE }, (_, index) => (
          <Dot
            key={index}
            color={index < timer.completedFocusCount ? color : "transparent"}
            style={[styles.dot, { borderColor: colors[color] }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: RING_SIZE, height: RING_SIZE, gap: SPACING.xs },
  dots: { height: 18 },
  dot: { borderWidth: 1.5 },
});
