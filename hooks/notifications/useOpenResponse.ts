import { useTranslation } from "react-i18next";
import { useAccount } from "../../contexts/AccountContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import { getReminderDueDate } from "../../lib/notifications/getReminderDueDate";
import { isRepeatKind } from "../../lib/tasks/schedule";
import { findTaskDueOn } from "../../services/notifications/reminderActions";
import { getTask } from "../../services/tasks/getTask";
import type { NotificationResponse } from "../../types/adapters/notifications";
import type { CalendarDate } from "../../types/dates";
import { openTask, openTab } from "../navigation";
import { useTaskCompletion } from "../tasks/useTaskCompletion";

/** Returns the function that carries out a response for the signed-in account. */
export function useOpenResponse() {
  const { t } = useTranslation();
  const { serviceContext } = useAccount();
  const { showToast } = useFeedback();
  const { toggleDone } = useTaskCompletion();

  async function completeDueTask(taskId: string, dueDate: CalendarDate) {
    const task = await getTask(serviceContext, taskId);
    if (!task || !(await findTaskDueOn(serviceContext, taskId, dueDate))) {
      return showToast({ message: t("notifications.responses.outdated") });
    }
    // `task.isDone` describes a repeating task's current occurrence, not the one on `dueDate`.
    const occurrenceDate = isRepeatKind(task.scheduleKind) ? dueDate : undefined;
    await toggleDone({ ...task, isDone: false }, occurrenceDate);
  }

  return async function openResponse({ action, target, deliveredAt }: NotificationResponse) {
    if (target.type === "reminder" && action === "complete") {
      await completeDueTask(target.taskId, getReminderDueDate(target, deliveredAt));
    } else if ("taskId" in target) {
      openTask(target.taskId);
    } else {
      openTab(target.type === "timer" ? "/focus" : "/");
    }
  };
}
