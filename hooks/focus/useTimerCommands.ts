import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../contexts/FeedbackContext";
import { usePlatform } from "../../contexts/PlatformContext";
import { getElapsedMs } from "../../lib/focus/timer";
import type { TimerCommand } from "../../lib/focus/timerCommands";
import { startLinkedFocus } from "../../services/focus/startLinkedFocus";
import { runTimerCommand } from "../../services/focus/timer";
import type { FocusTimer } from "../../types/focus";
import { useRunAction } from "../useRunAction";

export function useTimerCommands() {
  const { t } = useTranslation();
  const { clock } = usePlatform().adapters;
  const { runAction } = useRunAction();
  const { requestConfirmation } = useFeedback();

  /** Resolves to whether the command was stored. */
  function sendCommand(command: TimerCommand) {
    void impactAsync(ImpactFeedbackStyle.Light);
    return runAction((context) => runTimerCommand(context, command));
  }

  function startFocus() {
    void impactAsync(ImpactFeedbackStyle.Medium);
    return runAction(startLinkedFocus);
  }

  /** Asks first if a minute or more of focus would go uncounted. */
  async function endPhaseEarly(timer: FocusTimer, type: "skip" | "stop") {
    const { phase } = timer;
    const minuteCount = Math.floor(getElapsedMs(timer, clock.getNow()) / 60_000);
    if (phase === "focus" && minuteCount > 0) {
      const isConfirmed = await requestConfirmation({
        title: t("focus.endEarly.title"),
        message: t("focus.endEarly.message", { count: minuteCount }),
        confirmLabel: t(`focus.endEarly.${type}`),
        cancelLabel: t("focus.endEarly.cancel"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await sendCommand({ type, phase });
  }

  return { sendCommand, startFocus, endPhaseEarly };
}
