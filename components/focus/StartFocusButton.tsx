import Play from "lucide-react-native/icons/play";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../contexts/FeedbackContext";
import { useFocusTimer } from "../../hooks/focus/focusQueries";
import { useTimerCommands } from "../../hooks/focus/useTimerCommands";
import { openTab } from "../../hooks/navigation";
import { isFocusInProgress } from "../../lib/focus/timer";
import type { TaskSummary } from "../../types/tasks";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";

/** Starts a focus on `task` and opens the Focus tab. A completed task has no button. */
export function StartFocusButton({ task }: { task: TaskSummary }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const { sendCommand } = useTimerCommands();
  const timer = useFocusTimer().data;
  if (task.isDone) return null;

  const isInProgress = timer !== undefined && isFocusInProgress(timer);
  const isLinked = isInProgress && timer.taskId === task.id;

  function confirmTaskSwitch() {
    return requestConfirmation({
      title: t("focus.switchTask.title"),
      message: t("focus.switchTask.message", { title: task.title }),
      confirmLabel: t("focus.switchTask.confirm"),
    });
  }

  async function startFocus() {
    if (isInProgress && !(await confirmTaskSwitch())) return;
    if (await sendCommand({ type: "start", taskId: task.id })) openTab("/focus");
  }

  return (
    <Button
      variant="secondary"
      icon={isLinked ? Timer : Play}
      label={t(isLinked ? "focus.openTimer" : "focus.controls.start")}
      onPress={isLinked ? () => openTab("/focus") : startFocus}
      style={layout.grow}
    />
  );
}
