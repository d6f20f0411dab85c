import { useQueryClient } from "@tanstack/react-query";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../contexts/FeedbackContext";
import { usePlatform } from "../../contexts/PlatformContext";
import { getElapsedMs } from "../../lib/focus/timer";
import type { TimerCommand } from "../../lib/focus/timerCommands";
import type { ServiceContext } from "../../services/context";
import { startLinkedFocus } from "../../services/focus/startLinkedFocus";
import { runTimerCommand } from "../../services/focus/timer";
import type { FocusTimer } from "../../types/focus";
import { useRunAction } from "../useRunAction";
import { TIMER_QUERY_KEY } from "./focusQueries";

export function useTimerCommands() {
  const { t } = useTranslation();
  const { clock } = usePlatform().adapters;
  const queryClient = useQueryClient();
  const { runAction } = useRunAction();
  const { requestConfirmation } = useFeedback();

  /** Shows the stored timer without waiting for the reload. Resolves to whether `write` committed. */
  function writeTimer(write: (context: ServiceContext) => Promise<FocusTimer>) {
    void impactAsync(ImpactFeedbackStyle.Light);
    return runAction(write, {
      onSuccess: (timer) => queryClient.setQueryData(TIMER_QUERY_KEY, timer),
    });
  }

  function sendCommand(command: TimerCommand) {
    return writeTimer((context) => runTimerCommand(context, command));
  }

  function startFocus() {
    return writeTimer(startLinkedFocus);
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
