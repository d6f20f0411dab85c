import { useTranslation } from "react-i18next";
import { useAccount } from "../../contexts/AccountContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import {
  classifyTasks,
  countBlockedTasks,
  listOpenSubtreeIds,
  tagTasks,
} from "../../services/bulk/bulkEdit";
import { completeTasks } from "../../services/tasks/completion";
import { deleteTasks } from "../../services/tasks/recycleBin";
import type { CalendarDate } from "../../types/dates";
import type { Category, Priority } from "../../types/tasks";
import { useTaskCompletion } from "../tasks/useTaskCompletion";
import { useRunAction } from "../useRunAction";
import { useBulkReschedule } from "./useBulkReschedule";
import type { TaskSelection } from "./useTaskSelection";

/** The actions on the selected tasks. Each is one undo step, and ends the selection. */
export function useBulkActions({ selectedIds, clearSelection }: TaskSelection) {
  const { t } = useTranslation();
  const { serviceContext } = useAccount();
  const { requestConfirmation, showDialog, showToast } = useFeedback();
  const { runAction, showErrorToast } = useRunAction();
  const { announceReadyTasks } = useTaskCompletion();
  const { rescheduleTasks, reschedulePrompt } = useBulkReschedule(clearSelection);
  const taskIds = [...selectedIds];
  const updateOptions = {
    successMessage: t("bulk.toasts.updated", { count: taskIds.length }),
    onSuccess: clearSelection,
  };

  /** Resolves to the open tasks to complete, with or without their subtasks, or to null to cancel. */
  async function chooseTasksToComplete() {
    const { openTaskIds, openSubtaskIds } = await listOpenSubtreeIds(serviceContext, taskIds);
    if (openSubtaskIds.length === 0) return openTaskIds;
    return showDialog({
      title: t("tasks.openSubtasks.title"),
      message: t("bulk.openSubtasks.message", { count: openSubtaskIds.length }),
      choices: [
        { label: t("tasks.openSubtasks.completeAll"), value: [...openTaskIds, ...openSubtaskIds] },
        { label: t("bulk.openSubtasks.onlySelected"), value: openTaskIds, variant: "secondary" },
      ],
    });
  }

  async function confirmOverride(targetIds: string[]) {
    const count = await countBlockedTasks(serviceContext, targetIds);
    if (count === 0) return true;
    return requestConfirmation({
      title: t("bulk.blocked.title", { count }),
      message: t("bulk.blocked.message", { count }),
      confirmLabel: t("tasks.override.confirm"),
    });
  }

  async function confirmAndCompleteTasks() {
    const targetIds = await chooseTasksToComplete();
    if (!targetIds || !(await confirmOverride(targetIds))) return;
    if (targetIds.length === 0) return showToast({ message: t("bulk.toasts.alreadyDone") });

    await runAction((context) => completeTasks(context, targetIds), {
      successMessage: t("bulk.toasts.completed", { count: targetIds.length }),
      onSuccess(result) {
        clearSelection();
        void announceReadyTasks(result);
      },
    });
  }

  return {
    reschedulePrompt,
    completeSelection: () => confirmAndCompleteTasks().catch(showErrorToast),
    setDueDate: (dueDate: CalendarDate | null) => rescheduleTasks(taskIds, dueDate),
    setPriority: (priority: Priority) =>
      runAction((context) => classifyTasks(context, taskIds, { priority }), updateOptions),
    setCategory: (category: Category) =>
      runAction((context) => classifyTasks(context, taskIds, { category }), updateOptions),
    addTag: (path: string) =>
      runAction((context) => tagTasks(context, taskIds, path), updateOptions),
    deleteSelection: () =>
      runAction((context) => deleteTasks(context, taskIds), {
        successMessage: ({ deletedCount }) => t("tasks.toasts.deleted", { count: deletedCount }),
        onSuccess: clearSelection,
      }),
  };
}
