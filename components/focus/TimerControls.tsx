import type { LucideIcon } from "lucide-react-native";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import SkipForward from "lucide-react-native/icons/skip-forward";
import Square from "lucide-react-native/icons/square";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { useTimerCommands } from "../../hooks/focus/useTimerCommands";
import type { FocusTimer } from "../../types/focus";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Touchable } from "../ui/Touchable";

const PRIMARY_COMMAND_TYPES = { idle: "start", running: "pause", paused: "resume" } as const;

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

function RoundButton({ icon, label, onPress, isPrimary, isDisabled }: RoundButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.center, isPrimary ? styles.primary : styles.secondary]}
    >
      <Icon icon={icon} size={isPrimary ? 28 : 20} color={isPrimary ? "onPrimary" : "secondary"} />
    </Touchable>
  );
}

export function TimerControls({ timer }: { timer: FocusTimer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sendCommand, startFocus, endPhaseEarly } = useTimerCommands();
  const isIdle = timer.status === "idle";
  const type = PRIMARY_COMMAND_TYPES[timer.status];

  return (
    <View style={styles.controls}>
      <RoundButton
        icon={Square}
        label={t("focus.controls.stop")}
        isDisabled={isIdle}
        onPress={() => endPhaseEarly(timer, "stop")}
      />
      <RoundButton
        isPrimary
        icon={type === "pause" ? Pause : Play}
        label={t(`focus.controls.${type}`)}
        onPress={() => (type === "start" ? startFocus() : sendCommand({ type }))}
      />
      <RoundButton
        icon={SkipForward}
        label={t(timer.phase === "focus" ? "focus.controls.skipFocus" : "focus.controls.skipBreak")}
        isDisabled={isIdle}
        onPress={() => endPhaseEarly(timer, "skip")}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: { flexDirection: "row", alignItems: "center", gap: SPACING.xl },
  primary: { width: 72, height: 72, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  secondary: {
    width: 52,
    height: 52,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
