import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import SkipForward from "lucide-react-native/icons/skip-forward";
import Square from "lucide-react-native/icons/square";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { useTimerCommands } from "../../hooks/focus/useTimerCommands";
import type { FocusTimer } from "../../types/focus";
import { IconButton } from "../ui/IconButton";

const PRIMARY_COMMAND_TYPES = { idle: "start", running: "pause", paused: "resume" } as const;

export function TimerControls({ timer }: { timer: FocusTimer }) {
  const { t } = useTranslation();
  const { sendCommand, startFocus, endPhaseEarly } = useTimerCommands();
  const isIdle = timer.status === "idle";
  const type = PRIMARY_COMMAND_TYPES[timer.status];

  return (
    <View style={styles.controls}>
      <IconButton
        diameter={52}
        icon={Square}
        label={t("focus.controls.stop")}
        isDisabled={isIdle}
        onPress={() => endPhaseEarly(timer, "stop")}
      />
      <IconButton
        variant="filled"
        diameter={72}
        icon={type === "pause" ? Pause : Play}
        label={t(`focus.controls.${type}`)}
        onPress={() => (type === "start" ? startFocus() : sendCommand({ type }))}
      />
      <IconButton
        diameter={52}
        icon={SkipForward}
        label={t(timer.phase === "focus" ? "focus.controls.skipFocus" : "focus.controls.skipBreak")}
        isDisabled={isIdle}
        onPress={() => endPhaseEarly(timer, "skip")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", gap: SPACING.xl },
});
