import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { TRANSITION_DURATION_MS } from "../../constants/design/tokens";
import { useAccount } from "../../contexts/AccountContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import type { Undoable } from "../../services/database/undo";
import {
  describeReadyTasks,
  notifyReadyTasks,
} from "../../services/notifications/notifyReadyTasks";
import {
  completeTask,
  countOpenSubtasks,
  reopenTask,
  skipOccurrence,
} from "../../services/tasks/completion";
import type { CalendarDate } from "../../types/dates";
import type { TaskReference, TaskSummary } from "../../types/tasks";
import { useRunAction } from "../useRunAction";

type CompletionResult = Undoable & { readyTasks: TaskReference[] };

/** Keeps the checked row in view, so that a second tap cannot reach the row that follows it. */
function waitForCheckAnimation(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, TRANSITION_DURATION_MS * 1.5));
}

/** Completing, reopening and skipping, with their questions and notifications. Stable. */
export function useTaskCompletion() {
  const { serviceContext } = useAccount();
  const { runAction, showSuccessToast, showErrorToast } = useRunAction();
  const { requestConfirmation, showDialog } = useFeedback();
  const { t } = useTranslation();

  return useMemo(() => {
    /** Sends "Ready to start", or shows it as a toast if no notification can be sent. */
    async function announceReadyTasks(result: CompletionResult) {
      const { readyTasks } = result;
      if (readyTasks.length === 0) return;
      if (await notifyReadyTasks(serviceContext, readyTasks).catch(() => false)) return;
      showSuccessToast(describeReadyTasks(readyTasks), result);
    }

    function confirmOverride(task: TaskSummary) {
      return requestConfirmation({
        title: t("tasks.override.title"),
        message: t("tasks.override.message", { title: task.title, blocker: task.blockerTitle }),
        confirmLabel: t("tasks.override.confirm"),
      });
    }

    /** Resolves to whether to complete the open subtasks too, or to null to cancel. */
    async function askAboutSubtasks(task: TaskSummary) {
      const count = task.stepCount > 0 ? await countOpenSubtasks(serviceContext, task.id) : 0;
      if (count === 0) return false;
      return showDialog({
        title: t("tasks.openSubtasks.title"),
        message: t("tasks.openSubtasks.message", { title: task.title, count }),
        choices: [
          { label: t("tasks.openSubtasks.completeAll"), value: true },
          { label: t("tasks.openSubtasks.onlyThis"), value: false, variant: "secondary" },
        ],
      });
    }

    async function confirmAndCompleteTask(task: TaskSummary, occurrenceDate?: CalendarDate) {
      if (task.isBlocked && !(await confirmOverride(task))) return;
      const shouldCompleteSubtasks = await askAboutSubtasks(task);
      if (shouldCompleteSubtasks === null) return;

      await runAction(
        (context) => completeTask(context, task.id, { occurrenceDate, shouldCompleteSubtasks }),
        {
          successMessage: t("tasks.toasts.completed"),
          onSuccess: (result) => {
            void announceReadyTasks(result);
            return waitForCheckAnimation();
          },
        },
      );
    }

    /** `occurrenceDate` selects an occurrence other than a repeating task's current one. */
    async function toggleDone(task: TaskSummary, occurrenceDate?: CalendarDate) {
      if (!task.isDone) return confirmAndCompleteTask(task, occurrenceDate).catch(showErrorToast);
      await runAction((context) => reopenTask(context, task.id, occurrenceDate), {
        successMessage: t("tasks.toasts.reopened"),
        onSuccess: waitForCheckAnimation,
      });
    }

    function skipDate(taskId: string, date: CalendarDate) {
      return runAction((context) => skipOccurrence(context, taskId, date), {
        successMessage: t("tasks.toasts.skipped"),
        onSuccess: (result) => void announceReadyTasks(result),
      });
    }

    return { toggleDone, skipDate, announceReadyTasks };
  }, [
    serviceContext,
    runAction,
    showSuccessToast,
    showErrorToast,
    requestConfirmation,
    showDialog,
    t,
  ]);
}
